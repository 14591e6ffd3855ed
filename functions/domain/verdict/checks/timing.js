import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { findShiftedExcess } from '../dailyExcess.js';
import { createFinding } from '../findings.js';
import { getLimitScopes, getMinIntervalH } from '../limitScopes.js';
import { findPlan, getEvenIntervalMs, isPlannedDose } from '../schedule.js';
import { getDosesNear } from '../totals.js';
import { createLimitFinding } from './limitFindings.js';
import { checkDoseLimits, checkPeak } from './overdose.js';
import { checkDoubledDose } from './overlap.js';

/** The shortest usual dosing interval, assumed where neither label nor plan gives one. */
const DEFAULT_INTERVAL_MS = 4 * HOUR_MS;

/** The share of the usual interval within which an unplanned dose repeats another. */
const REPEAT_INTERVAL_FRACTION = 0.75;

function checkScopeShift(context, scope) {
  const limitName = scope.limits.maxDailyMg ? 'maxDailyMg' : 'usualMaxDailyMg';
  const limitMg = scope.limits[limitName];
  const window = limitMg && findShiftedExcess(context, scope, limitMg);
  if (!window) return [];
  const fields = { rule: 'shiftedDose', limitName, window, severity: 'caution' };
  return [{ ...createLimitFinding(scope, fields), kind: 'overlap' }];
}

function exceedsAnyLimit(context, exposure) {
  return [checkDoseLimits, checkPeak].some((check) => check(context, exposure).length > 0);
}

/** Reports a 24 h total that is over a limit only because doses are early or late. */
export function checkShiftedDose(context, exposure) {
  const findings = getLimitScopes(context, exposure).flatMap((scope) =>
    checkScopeShift(context, scope),
  );
  // The milder advice of this finding must not appear beside that of an overdose.
  return findings.length > 0 && exceedsAnyLimit(context, exposure) ? [] : findings;
}

/** An over-the-counter label that states no interval allows a repeat, as an antacid's does. */
function hasLabelledInterval(exposure) {
  const { drug } = exposure.dose;
  return getMinIntervalH(exposure) > 0 || drug.isOverTheCounter || drug.frequency === 'weekly';
}

function getUsualIntervalMs(plans, dose) {
  if (isPlannedDose(plans, dose)) return getEvenIntervalMs(findPlan(plans, dose));
  return dose.drug.frequency === 'onceDaily' ? DAY_MS : DEFAULT_INTERVAL_MS;
}

/**
 * Reports an unplanned dose soon after another of the same drug. Most prescription labels state no
 * minimum interval, and a dose taken twice by mistake often stays under their highest daily amount.
 */
export function checkRepeatedDose(context, exposure) {
  const { dose, takenDoses } = exposure;
  if (dose.plannedAt !== null || hasLabelledInterval(exposure)) return [];
  const getGapMs = (otherDose) => Math.abs(otherDose.at - dose.at);
  const gapsMs = getDosesNear(takenDoses, dose.at, DAY_MS)
    .filter((other) => other !== dose && other.drug === dose.drug)
    .filter(
      (other) =>
        getGapMs(other) < REPEAT_INTERVAL_FRACTION * getUsualIntervalMs(context.plans, other),
    )
    .map(getGapMs);
  if (gapsMs.length === 0) return [];
  if (exceedsAnyLimit(context, exposure) || checkDoubledDose(context, exposure).length > 0) {
    return [];
  }
  return [
    createFinding(exposure, {
      kind: 'overlap',
      rule: 'repeatedDose',
      severity: 'caution',
      ingredientIds: dose.drug.ingredients.map(({ ingredientId }) => ingredientId),
      gapH: Math.min(...gapsMs) / HOUR_MS,
    }),
  ];
}
