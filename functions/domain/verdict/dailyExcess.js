import { groupBy } from '../collections.js';
import { DAY_MS, HOUR_MS } from '../time/index.js';
import {
  findPlan,
  getScheduledDoses,
  isOnSchedule,
  isPlannedAmount,
  ON_TIME_TOLERANCE_MS,
} from './schedule.js';
import {
  exceedsLimit,
  getDosesNear,
  getHighestTotalMg,
  getRollingWindows,
  getTotalMg,
} from './totals.js';

/** Doses of a once-daily product that are this far apart belong to different days. */
export const ONCE_DAILY_GAP_MS = 18 * HOUR_MS;

/** The same planned time on two days is 23 h apart when the clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

/** Covers the day of a missed dose, the day of its catch-up dose and the day after. */
const CATCH_UP_PERIOD_MS = 3 * DAY_MS;

function followsPlansWithinLimit({ plans, timeline }, doses, limitMg) {
  if (!doses.every((dose) => isOnSchedule(plans, dose))) return false;
  const range = { startAt: doses[0].at - DAY_MS, endAt: doses.at(-1).at + DAY_MS };
  const occurrences = [...groupBy(doses, (dose) => dose.planId)].flatMap(([planId, [dose]]) =>
    getScheduledDoses({ timeline, dose, ...range }).filter((other) => other.planId === planId),
  );
  // A dose can outlive its occurrence, when another phone's edit replaces the plan version.
  const dosesAtPlannedTimes = doses.map(({ plannedAt, amountMg }) => ({ at: plannedAt, amountMg }));
  return [occurrences, dosesAtPlannedTimes].every(
    (schedule) => !exceedsLimit(getHighestTotalMg(schedule, SHORTEST_DAY_MS), limitMg),
  );
}

function isOnceDaily(plans, dose) {
  if (dose.drug.frequency) return dose.drug.frequency === 'onceDaily';
  return isPlannedAmount(plans, dose) && findPlan(plans, dose).timesOfDay.length === 1;
}

function isOnceDailyOnTwoDays({ plans }, doses, limitMg) {
  if (!doses.every((dose) => isOnceDaily(plans, dose))) return false;
  const secondDayIndex = doses.findIndex(
    (dose, index) => index > 0 && dose.at - doses[index - 1].at >= ONCE_DAILY_GAP_MS,
  );
  if (secondDayIndex === -1) return false;
  return [doses.slice(0, secondDayIndex), doses.slice(secondDayIndex)].every(
    (dayDoses) => !exceedsLimit(getTotalMg(dayDoses), limitMg),
  );
}

/** True if the label allows a catch-up dose, and `dose` only replaces one that was not taken. */
export function isAllowedCatchUp({ timeline }, { dose, takenDoses, limits }) {
  if (!limits?.catchUpMaxMg) return false;
  const sameDayDoses = getDosesNear(takenDoses, dose.at, DAY_MS - ON_TIME_TOLERANCE_MS);
  if (exceedsLimit(getTotalMg(sameDayDoses), limits.catchUpMaxMg)) return false;

  const endAt = dose.at + ON_TIME_TOLERANCE_MS;
  const startAt = endAt - CATCH_UP_PERIOD_MS;
  const takenMg = getTotalMg(takenDoses.filter(({ at }) => at >= startAt && at < endAt));
  return !exceedsLimit(takenMg, getTotalMg(getScheduledDoses({ timeline, dose, startAt, endAt })));
}

/**
 * Returns the highest 24 h window `{ doses, totalMg }` that contains the dose and exceeds
 * `limitMg`, or null. A window that exceeds it through timing alone does not count.
 */
export function findDailyExcess(context, exposure, limitMg) {
  const doses = exposure.takenDoses.filter(({ amountMg }) => amountMg !== null);
  const window = getRollingWindows({ doses, at: exposure.dose.at, durationMs: DAY_MS }).find(
    (candidate) =>
      exceedsLimit(candidate.totalMg, limitMg) &&
      !isOnceDailyOnTwoDays(context, candidate.doses, limitMg) &&
      !followsPlansWithinLimit(context, candidate.doses, limitMg),
  );
  return window && !isAllowedCatchUp(context, exposure) ? window : null;
}
