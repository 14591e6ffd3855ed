import { groupBy } from '../collections.js';
import { DAY_MS, getLocalDate, HOUR_MS } from '../time/index.js';
import {
  findPlan,
  getEvenIntervalMs,
  getScheduledDoses,
  isOnSchedule,
  isPlannedAmount,
  isPlannedDose,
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
export const SHORTEST_DAY_MS = 23 * HOUR_MS;

/** Covers the day of a missed dose, the day of its catch-up dose and the day after. */
const CATCH_UP_PERIOD_MS = 3 * DAY_MS;

/** The shares of their planned gap and of an even interval that two shifted doses must keep. */
const PLANNED_GAP_FRACTION = 1 / 2;
const EVEN_INTERVAL_FRACTION = 1 / 3;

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

function keepsGap(plans, earlierDose, dose) {
  const plannedGapMs = Math.abs(dose.plannedAt - earlierDose.plannedAt);
  if (plannedGapMs === 0) return dose.drug !== earlierDose.drug;
  const minGapMs = Math.max(
    PLANNED_GAP_FRACTION * plannedGapMs,
    EVEN_INTERVAL_FRACTION * getEvenIntervalMs(findPlan(plans, dose)),
  );
  return dose.at - earlierDose.at >= minGapMs;
}

/** Returns the total of a full day of each series in `doses`, at its highest amount among them. */
function getPlannedDailyMg(plans, doses) {
  const getDailyMg = (dose) => dose.amountMg * findPlan(plans, dose).timesOfDay.length;
  return [...groupBy(doses, (dose) => findPlan(plans, dose).seriesId).values()]
    .map((seriesDoses) => Math.max(...seriesDoses.map(getDailyMg)))
    .reduce((totalMg, dailyMg) => totalMg + dailyMg, 0);
}

/** True if a late dose or new plan times move one more planned time into the window. */
function hasOneShiftedTime(plans, doses, limitMg) {
  const totalsMg = [doses[0], doses.at(-1)].map((outerDose) =>
    getTotalMg(doses.filter(({ plannedAt }) => plannedAt !== outerDose.plannedAt)),
  );
  return (
    !exceedsLimit(Math.max(...totalsMg), limitMg) &&
    doses.slice(1).every((dose, index) => keepsGap(plans, doses[index], dose))
  );
}

/** True if no 22 h and no calendar date exceed the limit: the next day's doses only start early. */
export function startsNextDayEarly({ profile }, { doses }, limitMg) {
  const dosesByDate = groupBy(doses, ({ at }) => getLocalDate(at, profile?.timeZone ?? 'UTC'));
  const highestDayMg = Math.max(
    getHighestTotalMg(doses, DAY_MS - ON_TIME_TOLERANCE_MS),
    ...[...dosesByDate.values()].map(getTotalMg),
  );
  return !exceedsLimit(highestDayMg, limitMg);
}

/** True if a window holds only doses of plans that keep the limit, taken early or late. */
function isShifted(context, window, limitMg) {
  const { plans } = context;
  const { doses } = window;
  if (!doses.every((dose) => isPlannedDose(plans, dose))) return false;
  if (exceedsLimit(getPlannedDailyMg(plans, doses), limitMg)) return false;
  return startsNextDayEarly(context, window, limitMg) || hasOneShiftedTime(plans, doses, limitMg);
}

function getWindowsOverLimit(context, exposure, limitMg) {
  const doses = exposure.takenDoses.filter(({ amountMg }) => amountMg !== null);
  const windows = getRollingWindows({ doses, at: exposure.dose.at, durationMs: DAY_MS }).filter(
    (window) =>
      exceedsLimit(window.totalMg, limitMg) &&
      !isOnceDailyOnTwoDays(context, window.doses, limitMg) &&
      !followsPlansWithinLimit(context, window.doses, limitMg),
  );
  return windows.length > 0 && isAllowedCatchUp(context, exposure) ? [] : windows;
}

/**
 * Returns the highest 24 h window `{ doses, totalMg }` that contains the dose and exceeds
 * `limitMg`, or null. A window that exceeds it through timing alone does not count.
 */
export function findDailyExcess(context, exposure, limitMg) {
  const windows = getWindowsOverLimit(context, exposure, limitMg);
  return windows.find((window) => !isShifted(context, window, limitMg)) ?? null;
}

/**
 * Returns the highest 24 h window that exceeds `limitMg` through timing alone, but with doses that
 * are not on schedule. Returns null if there is none, or if `findDailyExcess` finds a window.
 */
export function findShiftedExcess(context, exposure, limitMg) {
  const windows = getWindowsOverLimit(context, exposure, limitMg);
  const areShifted = windows.every((window) => isShifted(context, window, limitMg));
  return areShifted ? (windows[0] ?? null) : null;
}
