import { getLocalDate } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { memoizeOne } from 'memoize-one';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../contexts/ClientContext.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { previewDraft } from './planDraft.js';
import { createPlanFormSchema } from './planFormSchema.js';
import { createFormValues, getPlanValues, getSingleDoseValues } from './planFormValues.js';
import { useResetPrescription } from './useResetPrescription.js';

function getEditedPlans({ plan, laterSteps, isPrescribing }) {
  if (!plan) return [];
  // A proposal changes one series, so a professional edits a taper's step as a plan of its own.
  return isPrescribing ? [{ ...plan, taperId: null }] : [plan, ...laterSteps];
}

/**
 * The state of a plan form, for `PlanFields` and `PlanPreview`. It edits `plan` (and, for a taper,
 * its `laterSteps`), or starts a plan from `drugId`, an amount and an optional future time `at`.
 * On a mirrored patient's source it prescribes. `handleSubmit(onValid)` calls
 * `onValid(steps, preview)`; see `createPlanFormSchema` and `previewDraft`.
 */
export function usePlanForm({ plan, laterSteps = [], drugId, doseMg, unitCount, at }) {
  const { clock } = useServices();
  const records = usePatientRecords();
  const { catalog } = records;
  const isPrescribing = usePatientSource().isReadOnly;
  const localTimeZone = useTimeFormat().timeZone;
  const [editedPlans] = useState(() => getEditedPlans({ plan, laterSteps, isPrescribing }));
  const timeZone = plan?.timeZone ?? localTimeZone;
  const todayDate = getLocalDate(clock.getNow(), timeZone);
  const drug = catalog.getDrug(plan?.drugId ?? drugId);

  const schema = useMemo(
    () => createPlanFormSchema({ catalog, editedPlans, timeZone, clock }),
    [catalog, editedPlans, timeZone, clock],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...createFormValues({ drug, doseMg, unitCount, todayDate }),
      ...(at > clock.getNow() && getSingleDoseValues(at, timeZone)),
      ...(plan && drug && getPlanValues({ drug, editedPlans })),
      ...(isPrescribing && { isPrescribed: true }),
    },
  });
  const { isSubmitted } = form.formState;
  useResetPrescription(form, { plan, isPrescribing });

  // One field can cause or fix another's error, so after a submit each change validates them all.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return form.watch(() => form.trigger()).unsubscribe;
  }, [form, isSubmitted]);

  const createPreview = useCallback(
    (steps) => previewDraft({ steps, editedPlans, timeZone, now: clock.getNow() }, records),
    [editedPlans, timeZone, clock, records],
  );

  // The Prescribe screen has two PlanPreviews, which share one simulation.
  const getPreview = useMemo(() => memoizeOne(createPreview, isEqual), [createPreview]);

  return {
    ...form,
    handleSubmit: (onValid) => form.handleSubmit((steps) => onValid(steps, createPreview(steps))),
    schema,
    getPreview,
    editedPlans,
    isPrescribing,
    timeZone,
    todayDate,
  };
}
