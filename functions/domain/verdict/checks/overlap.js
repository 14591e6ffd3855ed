import { containsInstant } from '../../curve/planPeriods.js';
import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { ONCE_DAILY_GAP_MS } from '../dailyExcess.js';
import { createFinding, getDrugIds } from '../findings.js';
import { getLimitScopes } from '../limitScopes.js';
import { getEvenIntervalMs, isOnSchedule, isPlannedAmount } from '../schedule.js';
import { exceedsLimit, getDosesNear } from '../totals.js';

/** The share of a minimum interval that two on-schedule doses must keep. */
const ON_SCHEDULE_INTERVAL_FRACTION = 0.75;

/** True for two strengths that are planned together, and for small timing errors on a valid plan. */
function isPlannedSpacing({ plans, dose, otherDose, intervalMs }) {
  if (!isOnSchedule(plans, dose) || !isOnSchedule(plans, otherDose)) return false;
  const plannedGapMs = Math.abs(dose.plannedAt - otherDose.plannedAt);
  if (plannedGapMs === 0) return dose.drug !== otherDose.drug;
  const gapMs = Math.abs(dose.at - otherDose.at);
  return plannedGapMs >= intervalMs && gapMs >= ON_SCHEDULE_INTERVAL_FRACTION * intervalMs;
}

function checkScopeInterval({ plans }, scope) {
  const { dose, takenDoses, limits } = scope;
  if (!limits.minIntervalH) return [];
  // Longer intervals of a weekly product are the subject of the weekly checks.
  const longestIntervalMs = dose.drug.frequency ? ONCE_DAILY_GAP_MS : Infinity;
  const intervalMs = Math.min(limits.minIntervalH * HOUR_MS, longestIntervalMs);
  const closeDoses = getDosesNear(takenDoses, dose.at, intervalMs).filter(
    (otherDose) => otherDose !== dose && !isPlannedSpacing({ plans, dose, otherDose, intervalMs }),
  );
  if (closeDoses.length === 0) return [];
  return [
    createFinding(scope, {
      kind: 'overlap',
      rule: 'minInterval',
      severity: 'caution',
      gapH: Math.min(...closeDoses.map(({ at }) => Math.abs(at - dose.at))) / HOUR_MS,
      minIntervalH: limits.minIntervalH,
      drugIds: getDrugIds([dose, ...closeDoses]),
      sourceRefs: [limits.sourceRefs.minIntervalH],
    }),
  ];
}

/** Reports another dose of the ingredient within the label's shortest interval. */
export function checkMinInterval(context, exposure) {
  return getLimitScopes(context, exposure).flatMap((scope) => checkScopeInterval(context, scope));
}

/** Reports the ingredient from another product within 24 h, except planned strengths of one drug. */
export function checkSharedIngredient({ plans }, exposure) {
  const { ingredient, dose, takenDoses, assumedDoses } = exposure;
  const isPlannedStrength = (otherDose) =>
    otherDose.drug.groupId === dose.drug.groupId &&
    isPlannedAmount(plans, dose) &&
    isPlannedAmount(plans, otherDose);
  const otherDoses = getDosesNear([...takenDoses, ...assumedDoses], dose.at, DAY_MS).filter(
    (otherDose) => otherDose.drug !== dose.drug && !isPlannedStrength(otherDose),
  );
  if (otherDoses.length === 0) return [];
  return [
    createFinding(exposure, {
      kind: 'overlap',
      rule: 'sharedIngredient',
      severity: 'caution',
      drugIds: getDrugIds([dose, ...otherDoses]),
      sourceRefs: [ingredient.sourceRef],
    }),
  ];
}

/** Returns the doses of the drug that fall in one dosing slot of `plan` together with the dose. */
function getSlotDoses({ plans }, { dose, takenDoses }, { plan, isScheduled }) {
  if (!isScheduled) return [dose];
  const halfIntervalMs = getEvenIntervalMs(plan) / 2;
  const isOtherSlot = (otherDose) =>
    isOnSchedule(plans, dose) && isOnSchedule(plans, otherDose) && otherDose !== dose;
  return getDosesNear(takenDoses, dose.at, halfIntervalMs).filter(
    (otherDose) => otherDose.drug === dose.drug && !isOtherSlot(otherDose),
  );
}

/** Reports twice the planned amount, in one entry or as a repeat of a dose already taken. */
export function checkDoubledDose(context, exposure) {
  const { dose, planPeriods } = exposure;
  const [period] = planPeriods
    .filter(({ drug }) => drug === dose.drug)
    .filter((other) => other.plan.id === dose.planId || containsInstant(other, dose.at))
    .sort(
      (first, second) =>
        Number(second.plan.id === dose.planId) - Number(first.plan.id === dose.planId) ||
        second.unitCount - first.unitCount,
    );
  if (!period) return [];
  const slotDoses = getSlotDoses(context, exposure, period);
  const unitCount = slotDoses.reduce((total, slotDose) => total + slotDose.unitCount, 0);
  if (exceedsLimit(2 * period.unitCount, unitCount)) return [];
  return [
    createFinding(exposure, {
      kind: 'overlap',
      rule: 'doubledDose',
      severity: 'caution',
      ingredientIds: dose.drug.ingredients.map(({ ingredientId }) => ingredientId),
      unitCount,
      plannedUnitCount: period.unitCount,
      doseCount: slotDoses.length,
    }),
  ];
}
