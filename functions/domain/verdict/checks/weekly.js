import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { createFinding } from '../findings.js';
import { getScheduledDoses, isPlannedAmount } from '../schedule.js';
import { getDosesNear, getHighestTotalMg, getRollingWindows } from '../totals.js';
import { createLimitFinding, findExcess, SINGLE_DOSE_WINDOW_MS } from './limitFindings.js';

/** Shorter than a week, so that a weekly dose can move by up to two days. */
export const WEEKLY_WINDOW_MS = 5 * DAY_MS;

/** A weekly dose can be divided over less than two days. */
const DIVIDED_WEEKLY_DOSE_MS = 2 * DAY_MS;
const SHORTEST_WEEK_MS = 7 * DAY_MS - HOUR_MS;
const TIME_OF_DAY_TOLERANCE_MS = 16 * HOUR_MS;

/** Returns the shortest time between two weekly doses: the label's if it gives days, else 5 days. */
function getWeeklyWindowMs({ ingredient, dose }) {
  const intervalMs =
    (dose.drug.limits?.minIntervalH ?? ingredient.limits.minIntervalH ?? 0) * HOUR_MS;
  return intervalMs >= DIVIDED_WEEKLY_DOSE_MS
    ? Math.min(intervalMs, WEEKLY_WINDOW_MS)
    : WEEKLY_WINDOW_MS;
}

/** Compares the total of a weekly window with `maxWeeklyMg`. */
export function checkWeeklyTotal(scope) {
  const limitMg = scope.limits.maxWeeklyMg;
  const window = findExcess(scope, { durationMs: getWeeklyWindowMs(scope), limitMg });
  if (!window) return null;
  return createLimitFinding(scope, { rule: 'weeklyLimit', limitName: 'maxWeeklyMg', window });
}

/** A repeat is a danger from 2 days on, and before that a caution unless a plan divides the dose. */
export function checkWeeklyRepeat({ plans }, exposure) {
  const { dose, takenDoses } = exposure;
  if (dose.drug.frequency !== 'weekly') return null;
  const nearbyDoses = getDosesNear(takenDoses, dose.at, getWeeklyWindowMs(exposure));
  const gapsMs = nearbyDoses
    .map(({ at }) => Math.abs(at - dose.at))
    .filter((gapMs) => gapMs >= SINGLE_DOSE_WINDOW_MS);
  const isDivided = Math.max(...gapsMs) < DIVIDED_WEEKLY_DOSE_MS;
  const isPlannedDivision =
    isDivided && nearbyDoses.every((other) => isPlannedAmount(plans, other));
  if (gapsMs.length === 0 || isPlannedDivision) return null;
  return createFinding(exposure, {
    kind: 'overdose',
    rule: 'weeklyRepeat',
    severity: isDivided ? 'caution' : 'danger',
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

function countDosingTimes({ doses }) {
  return doses.filter(
    ({ at }, index) => index === 0 || at - doses[index - 1].at >= SINGLE_DOSE_WINDOW_MS,
  ).length;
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
    ...getRollingWindows({ doses: takenDoses, at: dose.at, durationMs }).map(countDosingTimes),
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
