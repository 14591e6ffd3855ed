import { useEffect } from 'react';

/** Returns whether a change of the field `name` outdates a prescription for the earlier values. */
function isPrescriptionChange({ name, values, plan }) {
  if (!plan) return name === 'drugId';
  if (name === 'timesOfDay') return values.timesOfDay.length !== plan.timesOfDay.length;
  return /^(dose|steps|scheduleType|weekdays|intervalDays|activeDays|inactiveDays)\b/.test(name);
}

/**
 * Clears `isPrescribed` when the patient changes the drug, or the dose or frequency of `plan`. A
 * prescription lifts limits, so it must be declared again for the new values.
 */
export function useResetPrescription(form, { plan, isPrescribing }) {
  useEffect(() => {
    if (isPrescribing) return undefined;
    return form.watch((values, { name }) => {
      if (values.isPrescribed && isPrescriptionChange({ name, values, plan })) {
        form.setValue('isPrescribed', false);
      }
    }).unsubscribe;
  }, [form, plan, isPrescribing]);
}
