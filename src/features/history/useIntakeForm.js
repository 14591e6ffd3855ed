import { formatDrugDose, formatTimeZone, getInstantNear } from '@dosewave/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createDoseInput } from '../../components/dose/index.js';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useRecordIntake } from '../../hooks/useRecordIntake.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { useWriteIntakes } from '../../hooks/useWriteIntakes.js';
import { showToast } from '../../utils/toast.js';
import { deleteRecord } from './history.api.js';
import { getFormValues, resolveIntake } from './intakeForm.js';
import { usePlanZoneTime } from './usePlanZoneTime.js';

/** The state and actions of the editor for `intake`, which is null for a new dose. */
export function useIntakeForm(intake) {
  const client = useClient();
  const { clock } = useServices();
  const catalog = useCatalog();
  const { timeZone } = useTimeFormat();
  const recordIntake = useRecordIntake();
  const writeIntakes = useWriteIntakes();
  const [isSaved, setIsSaved] = useState(false);

  const getContext = () => ({ catalog, intake, now: clock.getNow(), timeZone });
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: getFormValues(getContext()),
    resolver: (values) => resolveIntake(values, getContext()),
  });
  const { drugId, status, date, time } = useWatch({ control });
  const planZoneTime = usePlanZoneTime({
    planId: intake?.planId,
    at: getInstantNear({ date, time, timeZone, referenceAt: intake?.at ?? clock.getNow() }),
  });
  const formatIntake = (record) =>
    formatDrugDose({ ...record, drug: catalog.getDrug(record.drugId) });

  async function markSkipped(data) {
    // Only a user who saw the dose as taken may replace a taken dose.
    const preservesTaken = intake.status !== 'taken';
    const result = await writeIntakes([{ type: 'set', id: data.id, data, preservesTaken }]);
    if (result.isSaved) {
      showToast({ message: `${formatIntake(data)} skipped`, action: result.undoAction });
    }
    return result.isSaved;
  }

  const request = useAsyncAction(async (storeChange) => setIsSaved(await storeChange()));

  return {
    control,
    drug: drugId && catalog.getDrug(drugId),
    status,
    timeHint: planZoneTime && `${formatTimeZone(timeZone)} time. That is ${planZoneTime}.`,
    errors: formState.errors,
    hasChanges: formState.isDirty,
    isSaved,
    // The screen stays open for a moment after a save, when a second tap would add a second dose.
    isBusy: request.isRunning || isSaved,

    selectDrug(drug) {
      setValue('dose', createDoseInput({ drug }));
      setValue('drugId', drug.id, { shouldDirty: true, shouldValidate: true });
    },
    saveIntake: handleSubmit((dose) =>
      request.run(() => (dose.status === 'taken' ? recordIntake(dose) : markSkipped(dose))),
    ),
    deleteIntake: () =>
      request.run(() =>
        deleteRecord(client, { collection: 'intakes', record: intake, name: formatIntake(intake) }),
      ),
  };
}
