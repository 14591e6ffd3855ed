import { getLocalDate } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../contexts/ClientContext.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { previewDraft } from './planDraft.js';
import { createPlanFormSchema } from './planFormSchema.js';
import { createFormValues, getPlanValues } from './planFormValues.js';

function getEditedPlans({ plan, laterSteps, isPrescribing }) {
  if (!plan) return [];
  // A proposal changes one series, so a professional edits a taper's step as a plan of its own.
  return isPrescribing ? [{ ...plan, taperId: null }] : [plan, ...laterSteps];
}

/**
 * The state of a plan form, for `PlanFields` and `PlanPreview`. It edits `plan` (and, for a taper,
 * its `laterSteps`), or starts a plan from `drugId` and an amount. On a mirrored patient's source
 * it prescribes. `handleSubmit(onValid)` calls `onValid(steps, preview)`; see
 * `createPlanFormSchema` and `previewDraft`.
 */
export function usePlanForm({ plan, laterSteps = [], drugId, doseMg, unitCount }) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const patient = usePatient((state) => state);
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
      ...(plan && drug && getPlanValues({ drug, editedPlans })),
      ...(isPrescribing && { isPrescribed: true }),
    },
  });
  const getPreview = useCallback(
    (steps) =>
      previewDraft({ catalog, steps, editedPlans, timeZone, now: clock.getNow() }, patient),
    [catalog, editedPlans, timeZone, clock, patient],
  );

  return {
    ...form,
    handleSubmit: (onValid) => form.handleSubmit((steps) => onValid(steps, getPreview(steps))),
    schema,
    getPreview,
    editedPlans,
    isPrescribing,
    timeZone,
    todayDate,
  };
}
