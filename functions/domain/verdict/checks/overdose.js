import { getEliminationRate } from '../../curve/eliminationRate.js';
import { getPeak, HORIZON_MS, sampleIngredient } from '../../curve/samples.js';
import { HOUR_MS } from '../../time/index.js';
import { findDailyExcess, isAllowedCatchUp, startsNextDayEarly } from '../dailyExcess.js';
import { createFinding, isDanger } from '../findings.js';
import { getLimitScopes, isChild } from '../limitScopes.js';
import { checkDoseCount } from './doseCount.js';
import { createLimitFinding, findExcess, SINGLE_DOSE_WINDOW_MS } from './limitFindings.js';
import { checkChildCoverage } from './unchecked.js';
import {
  checkWeeklyFrequency,
  checkWeeklyPlanAmount,
  checkWeeklyRepeat,
  checkWeeklyTotal,
} from './weekly.js';

const USUAL_LIMIT_DANGER_FACTOR = 2;

function checkSingleDose(context, scope) {
  const limitMg = scope.limits.maxSingleMg;
  const window = findExcess(scope, { durationMs: SINGLE_DOSE_WINDOW_MS, limitMg });
  if (!window || isAllowedCatchUp(context, scope)) return null;
  return createLimitFinding(scope, { rule: 'singleLimit', limitName: 'maxSingleMg', window });
}

function checkUsualSingleDose(context, scope) {
  const { usualMaxSingleMg: limitMg, minIntervalH = Infinity } = scope.limits;
  // A label can allow a repeat within minutes, as nitroglycerin's does.
  const durationMs = Math.min(SINGLE_DOSE_WINDOW_MS, Math.round(minIntervalH * HOUR_MS));
  const window = findExcess(scope, { durationMs, limitMg });
  if (!window || isAllowedCatchUp(context, scope)) return [];
  const fields = { rule: 'usualSingleLimit', limitName: 'usualMaxSingleMg', severity: 'caution' };
  return [createLimitFinding(scope, { ...fields, window })];
}

/** A product's usual dose, whose scope is last, replaces the ingredient's. A child's applies too. */
function checkUsualSingleDoses(context, scopes) {
  const usualScopes = scopes.filter(({ limits }) => limits.usualMaxSingleMg);
  return usualScopes
    .filter((scope) => scope.name === 'child' || scope === usualScopes.at(-1))
    .flatMap((scope) => checkUsualSingleDose(context, scope))
    .slice(0, 1);
}

function checkDailyTotal(context, scope) {
  const { maxDailyMg } = scope.limits;
  const window = maxDailyMg && findDailyExcess(context, scope, maxDailyMg);
  if (!window) return null;
  return {
    ...createLimitFinding(scope, { rule: 'dailyLimit', limitName: 'maxDailyMg', window }),
    isEarlyDose: startsNextDayEarly(context, window, maxDailyMg),
  };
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

/** Returns the findings for every dose limit of one ingredient. */
export function checkDoseLimits(context, exposure) {
  const scopes = getLimitScopes(context, exposure);
  const findings = [
    checkWeeklyRepeat(context, exposure),
    checkWeeklyFrequency(exposure),
    ...scopes.flatMap((scope) => [
      checkDailyTotal(context, scope) ?? checkUsualTotal(context, scope),
      checkDoseCount(context, scope),
      checkSingleDose(context, scope),
      checkWeeklyTotal(scope),
    ]),
    checkWeeklyPlanAmount(context, exposure),
  ].filter((finding) => finding !== null);
  return findings.length > 0 ? findings : checkUsualSingleDoses(context, scopes);
}

/** Models describe adults, so for a child with normal elimination the label's limits decide. */
function getPeakSeverity(context, exposure, model) {
  const hasChildLimits =
    isChild(context, exposure) && checkChildCoverage(context, exposure).length === 0;
  return hasChildLimits && getEliminationRate(model, context.profile) >= model.ke
    ? 'caution'
    : 'danger';
}

/** Compares the highest level in the 48 h after the dose with the toxic level. */
export function checkPeak(context, exposure) {
  const { profile } = context;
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
      severity: getPeakSeverity(context, exposure, model),
      peakMgL: peak.concentrationMgL,
      mtcMgL: model.mtcMgL,
      sourceRefs: model.sourceRefs,
    }),
  ];
}

/** True if a dose limit or the toxic level makes the exposure a danger. */
export function isOverdose(context, exposure) {
  return [checkDoseLimits, checkPeak].some((check) => check(context, exposure).some(isDanger));
}
