import { getUnitCount } from '../curve/doses.js';
import { containsInstant } from '../curve/planPeriods.js';
import { expandPlans } from '../plans/index.js';
import { DAY_MS, HOUR_MS } from '../time/index.js';
import { exceedsLimit } from './totals.js';

/** The largest distance from its occurrence at which a dose is on time. */
export const ON_TIME_TOLERANCE_MS = 2 * HOUR_MS;

/** Returns the plan version that an ingredient dose names, if it is for the same drug. */
export function findPlan(plans, dose) {
  return plans.find(({ id, drugId }) => id === dose.planId && drugId === dose.drug.id) ?? null;
}

/** Returns the as-needed plan that covers a dose by drug, time and amount, or null. */
export function findAsNeededPlan(planPeriods, dose) {
  const matchingPeriod = planPeriods.find(
    (period) =>
      !period.isScheduled &&
      period.drug === dose.drug &&
      containsInstant(period, dose.at) &&
      !exceedsLimit(dose.unitCount, period.unitCount),
  );
  return matchingPeriod?.plan ?? null;
}

/** True if a dose names a plan and is no larger than that plan's dose. */
export function isPlannedAmount(plans, dose) {
  const plan = findPlan(plans, dose);
  return plan !== null && !exceedsLimit(dose.unitCount, getUnitCount(dose.drug, plan));
}

/** True if a dose answers an occurrence, at any time, at no more than the planned amount. */
export function isPlannedDose(plans, dose) {
  return dose.plannedAt !== null && isPlannedAmount(plans, dose);
}

/** True for a planned dose within 2 h of its occurrence. */
export function isOnSchedule(plans, dose) {
  return Math.abs(dose.at - dose.plannedAt) <= ON_TIME_TOLERANCE_MS && isPlannedDose(plans, dose);
}

/** Returns the interval between a scheduled plan's doses if they were spread evenly over a day. */
export function getEvenIntervalMs(plan) {
  return DAY_MS / plan.timesOfDay.length;
}

/** Returns the occurrences of a dose's drug in `[startAt, endAt)`, in the basis of its `amountMg`. */
export function getScheduledDoses({ timeline, dose, startAt, endAt }) {
  const { drug } = dose;
  const unitAmountMg = dose.amountMg / dose.unitCount;
  return expandPlans({ plans: timeline.getSeriesPlans(drug.id), startAt, endAt })
    .filter(({ drugId }) => drugId === drug.id)
    .map((occurrence) => ({
      at: occurrence.at,
      planId: occurrence.planId,
      amountMg: getUnitCount(drug, occurrence) * unitAmountMg,
    }));
}
