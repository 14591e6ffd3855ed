import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { ONCE_DAILY_GAP_MS } from '../dailyExcess.js';
import { createFinding } from '../findings.js';
import { getMinIntervalH } from '../limitScopes.js';
import { getScheduledDoses, isPlannedDose } from '../schedule.js';
import { getDosesNear, getHighestTotalMg, getRollingWindows } from '../totals.js';
import {
  countDoses,
  createLimitFinding,
  findExcess,
  SINGLE_DOSE_WINDOW_MS,
} from './limitFindings.js';

/** Shorter than a week, so that a weekly dose can move by up to two days. */
export const WEEKLY_WINDOW_MS = 5 * DAY_MS;

/** A weekly dose can be divided over two days. A third day's dose can come 6 h before 48 h. */
const DIVIDED_WEEKLY_DOSE_MS = DAY_MS + ONCE_DAILY_GAP_MS;
/** A week is 1 h shorter when the clocks go forward. */
const SHORTEST_WEEK_MS = 7 * DAY_MS - HOUR_MS;

/** Labels count in days, so a dose can move from the evening to the morning of its day. */
const TIME_OF_DAY_TOLERANCE_MS = 16 * HOUR_MS;

/** Returns the longest window over which a limit sums the doses of `drug`. */
export function getLimitWindowMs(drug) {
  return drug.frequency === 'weekly' ? WEEKLY_WINDOW_MS : DAY_MS;
}

/** A label's short interval allows for a late dose, not for a plan with closer doses. */
function hasClosePlannedDose({ dose, takenDoses }) {
  return takenDoses.some(
    (other) =>
      other !== dose &&
      other.plannedAt !== null &&
      other.planId === dose.planId &&
      Math.abs(other.plannedAt - dose.plannedAt) < WEEKLY_WINDOW_MS,
  );
}

/** Returns the shortest time between two weekly doses: the label's if it gives days, else 5 days. */
function getWeeklyWindowMs(exposure) {
  const intervalMs = getMinIntervalH(exposure) * HOUR_MS;
  if (intervalMs < DAY_MS || hasClosePlannedDose(exposure)) return WEEKLY_WINDOW_MS;
  // An interval of one day stands for "not on the same day".
  return intervalMs === DAY_MS ? ONCE_DAILY_GAP_MS : Math.min(intervalMs, WEEKLY_WINDOW_MS);
}

/** Compares the total of a weekly window with `maxWeeklyMg`. */
export function checkWeeklyTotal(scope) {
  const limitMg = scope.limits.maxWeeklyMg;
  const window = findExcess(scope, { durationMs: getWeeklyWindowMs(scope), limitMg });
  if (!window) return null;
  return createLimitFinding(scope, { rule: 'weeklyLimit', limitName: 'maxWeeklyMg', window });
}

/**
 * A repeat within 5 days is a danger from 42 h up to the label's shortest interval. Any other is
 * a caution unless all doses are planned: a plan can divide a dose, and a label allow a late one.
 */
export function checkWeeklyRepeat({ plans }, exposure) {
  const { dose, takenDoses } = exposure;
  if (dose.drug.frequency !== 'weekly') return null;
  const nearbyDoses = getDosesNear(takenDoses, dose.at, WEEKLY_WINDOW_MS);
  const gapsMs = nearbyDoses
    .map(({ at }) => Math.abs(at - dose.at))
    .filter((gapMs) => gapMs >= SINGLE_DOSE_WINDOW_MS);
  const isTooSoon = gapsMs.some(
    (gapMs) => gapMs >= DIVIDED_WEEKLY_DOSE_MS && gapMs < getWeeklyWindowMs(exposure),
  );
  const arePlanned = nearbyDoses.every((other) => isPlannedDose(plans, other));
  if (gapsMs.length === 0 || (arePlanned && !isTooSoon)) return null;
  return createFinding(exposure, {
    kind: 'overdose',
    rule: 'weeklyRepeat',
    severity: isTooSoon ? 'danger' : 'caution',
    gapH: Math.min(...gapsMs) / HOUR_MS,
    sourceRefs: [dose.drug.sourceRef],
  });
}

/** Compares the total of a weekly window with the plan's weekly amount. */
export function checkWeeklyPlanAmount({ timeline }, exposure) {
  const { dose } = exposure;
  if (dose.drug.frequency !== 'weekly') return null;
  const range = { startAt: dose.at - 7 * DAY_MS, endAt: dose.at + 9 * DAY_MS };
  const occurrences = getScheduledDoses({ timeline, dose, ...range });
  const limitMg = getHighestTotalMg(occurrences, SHORTEST_WEEK_MS);
  // Another strength on its own plan adds to the planned amount, not to this plan's total.
  const takenDoses = exposure.takenDoses.filter(
    (other) => other.drug === dose.drug || other.planId === null,
  );
  const window = findExcess(
    { dose, takenDoses },
    { durationMs: getWeeklyWindowMs(exposure), limitMg },
  );
  if (!window) return null;
  return createFinding(exposure, {
    kind: 'overdose',
    rule: 'weeklyPlanAmount',
    severity: 'danger',
    totalMg: window.totalMg,
    limitMg,
    sourceRefs: [dose.drug.sourceRef],
  });
}

/**
 * A label's short interval allows for one late dose, not for a faster schedule: of three doses, two
 * must still be about a week apart.
 */
export function checkWeeklyFrequency(exposure) {
  const { dose, takenDoses } = exposure;
  const intervalMs = getWeeklyWindowMs(exposure);
  if (dose.drug.frequency !== 'weekly' || intervalMs === WEEKLY_WINDOW_MS) return null;
  const durationMs = intervalMs + SHORTEST_WEEK_MS - TIME_OF_DAY_TOLERANCE_MS;
  const doseCount = Math.max(
    ...getRollingWindows({ doses: takenDoses, at: dose.at, durationMs }).map(({ doses }) =>
      countDoses(doses),
    ),
  );
  if (doseCount < 3) return null;
  return createFinding(exposure, {
    kind: 'overdose',
    rule: 'weeklyFrequency',
    severity: 'danger',
    doseCount,
    dayCount: Math.ceil(durationMs / DAY_MS),
    sourceRefs: [dose.drug.sourceRef],
  });
}
