import { formatTime, formatTimeZone, getLocalDate } from '@dosewave/domain';

import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

/** A proposal has no `validFrom`, and a plan that runs to its `endDate` gets no `validUntil`. */
function isValidAt({ validFrom, validUntil, endDate, timeZone }, at) {
  if (validFrom === null || at < validFrom || at >= (validUntil ?? Infinity)) return false;
  return !endDate || getLocalDate(at, timeZone) <= endDate;
}

/** An intake has no zone of its own, so an unplanned one uses that of a plan valid at its time. */
function findPlanTimeZone(plans, { planId, at }) {
  const ownPlan = plans.find((plan) => plan.id === planId);
  return (ownPlan ?? plans.find((plan) => isValidAt(plan, at)))?.timeZone;
}

/**
 * Returns the time of an intake in its plan's zone, such as '08:10 Paris time', or null if it
 * equals the time in the displayed zone.
 */
export function usePlanZoneTime({ planId, at }) {
  const timeFormat = useTimeFormat();
  const timeZone = usePatient((patient) => findPlanTimeZone(patient.plans, { planId, at }));
  if (!timeZone || timeZone === timeFormat.timeZone) return null;

  const time = formatTime(at, { ...timeFormat, timeZone });
  return time === timeFormat.formatTime(at) ? null : `${time} ${formatTimeZone(timeZone)} time`;
}
