import { getPeak, HORIZON_MS, sampleIngredient } from '../../curve/samples.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/index.js';
import { findDailyExcess, isAllowedCatchUp } from '../dailyExcess.js';
import { createFinding, getDrugIds } from '../findings.js';
import { getLimitScopes } from '../limitScopes.js';
import { getScheduledDoses } from '../schedule.js';
import { exceedsLimit, getDosesNear, getHighestTotalMg, getRollingWindows } from '../totals.js';

/** Entries this close together are one dose, so that splitting an entry evades no limit. */
const SINGLE_DOSE_WINDOW_MS = 15 * MINUTE_MS;

/** Shorter than a week, so that a weekly dose can move by up to two days. */
export const WEEKLY_WINDOW_MS = 5 * DAY_MS;

/** A weekly dose can be divided over less than two days. */
const DIVIDED_WEEKLY_DOSE_MS = 2 * DAY_MS;
const SHORTEST_WEEK_MS = 7 * DAY_MS - HOUR_MS;
const USUAL_LIMIT_DANGER_FACTOR = 2;

function createLimitFinding(scope, { rule, limitName, window, severity = 'danger' }) {
  return createFinding(scope, {
    kind: 'overdose',
    rule,
    severity: scope.isPrescribed ? 'caution' : severity,
    scope: scope.name,
    totalMg: window.totalMg,
    limitMg: scope.limits[limitName],
    drugIds: getDrugIds(window.doses),
    sourceRefs: [scope.limits.sourceRefs[limitName]],
  });
}

function findExcess({ dose, takenDoses }, { durationMs, limitMg }) {
  if (!limitMg) return null;
  const [window] = getRollingWindows({ doses: takenDoses, at: dose.at, durationMs });
  return exceedsLimit(window.totalMg, limitMg) ? window : null;
}

function checkSingleDose(context, scope) {
  const limitMg = scope.limits.maxSingleMg;
  const window = findExcess(scope, { durationMs: SINGLE_DOSE_WINDOW_MS, limitMg });
  if (!window || isAllowedCatchUp(context, scope)) return null;
  return createLimitFinding(scope, { rule: 'singleLimit', limitName: 'maxSingleMg', window });
}

/** A product's own usual dose replaces the ingredient's; its scope is the last one. */
function checkUsualSingleDose(context, scopes) {
  const scope = scopes.filter(({ limits }) => limits.usualMaxSingleMg).at(-1);
  if (!scope) return [];
  const limitMg = scope.limits.usualMaxSingleMg;
  const window = findExcess(scope, { durationMs: SINGLE_DOSE_WINDOW_MS, limitMg });
  if (!window || isAllowedCatchUp(context, scope)) return [];
  const fields = { rule: 'usualSingleLimit', limitName: 'usualMaxSingleMg', severity: 'caution' };
  return [createLimitFinding(scope, { ...fields, window })];
}

function checkDailyTotal(context, scope) {
  const { maxDailyMg } = scope.limits;
  const window = maxDailyMg && findDailyExcess(context, scope, maxDailyMg);
  if (!window) return null;
  return createLimitFinding(scope, { rule: 'dailyLimit', limitName: 'maxDailyMg', window });
}

function checkUsualTotal(context, scope) {
  const { usualMaxDailyMg, maxDailyMg } = scope.limits;
  const window = usualMaxDailyMg && findDailyExcess(context, scope, usualMaxDailyMg);
  if (!window) return null;
  const isFarAbove =
    !maxDailyMg && findDailyExcess(context, scope, USUAL_LIMIT_DANGER_FACTOR * usualMaxDailyMg);
  return createLimitFinding(scope, {
    rule: 'usualLimit',
    limitName: 'usualMaxDailyMg',
    window,
    severity: isFarAbove ? 'danger' : 'caution',
  });
}

/** Returns the shortest time between two weekly doses: the label's if it gives days, else 5 days. */
function getWeeklyWindowMs({ ingredient, dose }) {
  const intervalMs =
    (dose.drug.limits?.minIntervalH ?? ingredient.limits.minIntervalH ?? 0) * HOUR_MS;
  return intervalMs >= DIVIDED_WEEKLY_DOSE_MS
    ? Math.min(intervalMs, WEEKLY_WINDOW_MS)
    : WEEKLY_WINDOW_MS;
}

function checkWeeklyTotal(scope) {
  const limitMg = scope.limits.maxWeeklyMg;
  const window = findExcess(scope, { durationMs: getWeeklyWindowMs(scope), limitMg });
  if (!window) return null;
  return createLimitFinding(scope, { rule: 'weeklyLimit', limitName: 'maxWeeklyMg', window });
}

function checkWeeklyRepeat(exposure) {
  const { dose, takenDoses } = exposure;
  if (dose.drug.frequency !== 'weekly') return null;
  const repeatedDose = getDosesNear(takenDoses, dose.at, getWeeklyWindowMs(exposure)).find(
    ({ at }) => Math.abs(at - dose.at) >= DIVIDED_WEEKLY_DOSE_MS,
  );
  if (!repeatedDose) return null;
  return createFinding(exposure, {
    kind: 'overdose',
    rule: 'weeklyRepeat',
    severity: 'danger',
    gapH: Math.abs(repeatedDose.at - dose.at) / HOUR_MS,
    sourceRefs: [dose.drug.sourceRef],
  });
}

function checkWeeklyPlanAmount({ timeline }, exposure) {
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

/** Returns the findings for every dose limit of one ingredient. */
export function checkDoseLimits(context, exposure) {
  const scopes = getLimitScopes(context, exposure);
  const findings = [
    checkWeeklyRepeat(exposure),
    ...scopes.flatMap((scope) => [
      checkDailyTotal(context, scope) ?? checkUsualTotal(context, scope),
      checkSingleDose(context, scope),
      checkWeeklyTotal(scope),
    ]),
    checkWeeklyPlanAmount(context, exposure),
  ].filter((finding) => finding !== null);
  return findings.length > 0 ? findings : checkUsualSingleDose(context, scopes);
}

/** Compares the highest level in the 48 h after the dose with the toxic level. */
export function checkPeak({ profile }, exposure) {
  const { dose, takenDoses, assumedDoses } = exposure;
  const doses = [...assumedDoses, ...takenDoses];
  const model = dose.model ?? doses.find((other) => other.model !== null)?.model;
  if (!model?.mtcMgL) return [];

  const range = { startAt: dose.at, endAt: dose.at + HORIZON_MS };
  const peak = getPeak(sampleIngredient({ model, profile, doses, ...range }));
  if (peak.concentrationMgL <= model.mtcMgL) return [];
  return [
    createFinding(exposure, {
      kind: 'overdose',
      rule: 'toxicPeak',
      severity: 'danger',
      peakMgL: peak.concentrationMgL,
      mtcMgL: model.mtcMgL,
      sourceRefs: model.sourceRefs,
    }),
  ];
}
