import { getInstantNear, getLocalDate, getLocalTime, validateDose } from '@dosewave/domain';

import { createDoseInput, parseDoseInput } from '../../components/dose/index.js';

/** Returns the form's values for `intake`, or for a new dose at `now` if it is null. */
export function getFormValues({ catalog, intake, now, timeZone }) {
  const drug = intake && catalog.getDrug(intake.drugId);
  const at = intake?.at ?? now;
  return {
    drugId: drug?.id ?? null,
    dose: drug && createDoseInput({ ...intake, drug }),
    status: intake?.status === 'skipped' ? 'skipped' : 'taken',
    date: getLocalDate(at, timeZone),
    time: getLocalTime(at, timeZone),
  };
}

function getIntakeTime({ values: { status, date, time }, intake, now, timeZone }) {
  if (status === 'skipped') return intake.plannedAt;
  // A local time drops the seconds.
  const isUnchanged =
    intake &&
    date === getLocalDate(intake.at, timeZone) &&
    time === getLocalTime(intake.at, timeZone);
  if (isUnchanged) return intake.at;
  return getInstantNear({ date, time, timeZone, referenceAt: intake?.at ?? now });
}

const createFailure = (field, message) => ({
  values: {},
  errors: { [field]: { type: 'validate', message } },
});

/** A react-hook-form resolver: returns the edited intake as `values`, or the first error. */
export function resolveIntake(values, { catalog, intake, now, timeZone }) {
  const { drugId, status } = values;
  if (drugId === null) return createFailure('drugId', 'Choose a medicine.');

  const { error, ...amount } = parseDoseInput({
    drug: catalog.getDrug(drugId),
    input: values.dose,
  });
  if (error) return createFailure('dose', error);

  const dose = {
    ...intake,
    drugId,
    // With another drug's planId, the confirmation would leave out this drug's cautions.
    planId: drugId === intake?.drugId ? intake.planId : null,
    ...amount,
    status,
    at: getIntakeTime({ values, intake, now, timeZone }),
  };
  const failure = status === 'taken' && validateDose({ catalog, dose, now });
  if (failure) return createFailure(failure.field === 'at' ? 'time' : 'dose', failure.message);

  return { values: dose, errors: {} };
}
