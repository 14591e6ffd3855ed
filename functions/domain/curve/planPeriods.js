import { getVersionRanges, groupVersionsBySeries } from '../plans/versions.js';
import { getDayRange } from '../time/index.js';
import { getUnitCount } from './doses.js';

/**
 * Returns the period `[startAt, endAt)` in which each plan version of `drug` applies: its validity
 * among the versions of its series, limited to its dates.
 */
export function getPlanPeriods(plans, drug) {
  return groupVersionsBySeries(plans)
    .flatMap((versions) => getVersionRanges({ versions, startAt: -Infinity, endAt: Infinity }))
    .filter(({ plan }) => plan.drugId === drug.id)
    .map(({ plan, startAt, endAt }) => ({
      plan,
      drug,
      unitCount: getUnitCount(drug, plan),
      isScheduled: plan.recurrence.type !== 'asNeeded',
      startAt: Math.max(startAt, getDayRange(plan.startDate, plan.timeZone).startAt),
      endAt: plan.endDate ? Math.min(endAt, getDayRange(plan.endDate, plan.timeZone).endAt) : endAt,
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

export function containsInstant({ startAt, endAt }, at) {
  return startAt <= at && at < endAt;
}
