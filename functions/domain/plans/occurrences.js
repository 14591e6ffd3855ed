import { DAY_MS, getDayRange, HOUR_MS } from '../time/index.js';
import { expandSchedule, sortByTime } from './expandPlan.js';
import { MAX_PERIOD_DAYS } from './planFieldsSchema.js';
import { getVersionRanges, groupVersionsBySeries } from './versions.js';

/** A recorded intake replaces the nearest assumed dose within this distance. */
const ASSUMED_DOSE_TOLERANCE_MS = 12 * HOUR_MS;

/** Ranges to search for an adjacent occurrence. The last covers the longest gap of any plan. */
const SEARCH_RANGES_MS = [2 * DAY_MS, (MAX_PERIOD_DAYS + 2) * DAY_MS];

/** Returns the occurrences of all plans in [startAt, endAt), earliest first, versions resolved. */
export function expandPlans({ plans, startAt, endAt }) {
  const occurrenceLists = groupVersionsBySeries(plans)
    .flatMap((versions) => getVersionRanges({ versions, startAt, endAt }))
    .map(expandSchedule);
  return sortByTime([].concat(...occurrenceLists));
}

/** Returns the first occurrence of `plans` at or after `at`, or null. */
export function findNextOccurrence({ plans, at }) {
  for (const rangeMs of SEARCH_RANGES_MS) {
    const [occurrence] = expandPlans({ plans, startAt: at, endAt: at + rangeMs });
    if (occurrence) return occurrence;
  }
  const laterStartTimes = plans
    .map((plan) => getDayRange(plan.startDate, plan.timeZone).startAt)
    .filter((startAt) => startAt > at);
  if (laterStartTimes.length === 0) return null;
  return findNextOccurrence({ plans, at: Math.min(...laterStartTimes) });
}

/** Returns the last occurrence of `plans` at or before `at`, or null. */
export function findPreviousOccurrence({ plans, at }) {
  for (const rangeMs of SEARCH_RANGES_MS) {
    const occurrence = expandPlans({ plans, startAt: at - rangeMs, endAt: at + 1 }).pop();
    if (occurrence) return occurrence;
  }
  return null;
}

/** Returns the first occurrence of a series after the instant `at`, or null. */
export function findNextSeriesOccurrence({ plans, seriesId, at }) {
  const seriesPlans = plans.filter((plan) => plan.seriesId === seriesId);
  return findNextOccurrence({ plans: seriesPlans, at: at + 1 });
}

/** True once a later occurrence of the same series has fallen due. */
export function isSuperseded({ plans, occurrence: { seriesId, at }, now }) {
  const nextOccurrence = findNextSeriesOccurrence({ plans, seriesId, at });
  return nextOccurrence !== null && nextOccurrence.at <= now;
}

/** Returns the occurrence closest in time to `at`, or undefined if there is none. */
export function findNearestOccurrence(occurrences, at) {
  const getDistanceMs = (occurrence) => Math.abs(occurrence.at - at);
  return [...occurrences].sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

function removeNearestDose(doses, { at }) {
  const nearbyDoses = doses.filter((dose) => Math.abs(dose.at - at) < ASSUMED_DOSE_TOLERANCE_MS);
  const nearestDose = findNearestOccurrence(nearbyDoses, at);
  return doses.filter((dose) => dose !== nearestDose);
}

/**
 * Returns the doses in [startAt, endAt) between a plan's `takenSinceDate` and the moment it was
 * entered. They count for the curve only. A dose that `intakes` already records is left out.
 */
export function getAssumedDoses({ plans, intakes = [], startAt, endAt }) {
  const doses = plans
    .filter((plan) => plan.takenSinceDate && !plan.previousPlanId && plan.validFrom > startAt)
    .flatMap((plan) => {
      const scheduledDoses = expandSchedule({
        plan,
        startAt,
        endAt: Math.min(endAt, plan.validFrom),
        firstDate: plan.takenSinceDate,
      });
      return intakes
        .filter(({ drugId, planId }) => drugId === plan.drugId && !planId)
        .filter(({ at }) => at >= startAt && at < plan.validFrom)
        .reduce(removeNearestDose, scheduledDoses);
    });
  return sortByTime(doses);
}
