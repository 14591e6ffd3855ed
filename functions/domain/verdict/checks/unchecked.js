import { UNKNOWN_DURATION_H } from '../../curve/lookBack.js';
import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { findDailyExcess } from '../dailyExcess.js';
import { createFinding } from '../findings.js';
import { getAdultAgeYears, getLimitScopes, getProductScope, isChild } from '../limitScopes.js';
import { exceedsLimit, getDosesNear } from '../totals.js';

/** A child's day can have two doses where an adult's highest amount needs more. */
const MIN_SINGLE_DOSE_FRACTION = 0.5;

function createUncheckedFinding({ rule, drugId, severity = 'caution' }) {
  return {
    kind: 'unchecked',
    rule,
    severity,
    ingredientIds: [],
    drugIds: [drugId],
    sourceRefs: [],
  };
}

/** Reports missing inputs that concern the whole dose. */
export function checkInputs({ profile, dose, drug, exposures, isHistoryComplete }) {
  const isReviewed = Boolean(drug?.isReviewed);
  const rules = [
    !profile && 'noProfile',
    !isHistoryComplete && 'incompleteHistory',
    !isReviewed && 'unreviewedDrug',
    isReviewed && exposures.length < Math.max(1, drug.ingredients.length) && 'noDoseLimit',
  ];
  return rules.filter(Boolean).map((rule) => createUncheckedFinding({ rule, drugId: dose.drugId }));
}

/**
 * Reports other drugs in use that no rule can cover. One that the catalog lacks is a caution,
 * because it can be another product with the dose's own ingredient.
 */
export function checkOtherDrugs({ catalog, timeline, dose }) {
  const activeDurationMs = UNKNOWN_DURATION_H * HOUR_MS;
  return timeline.drugIds.flatMap((drugId) => {
    const drug = catalog.getDrug(drugId);
    if (drugId === dose.drugId || drug?.isReviewed) return [];
    const records = Object.values(timeline.getRecords(drugId)).flat();
    if (getDosesNear(records, dose.at, activeDurationMs).length === 0) return [];
    return drug
      ? createUncheckedFinding({ rule: 'otherUnreviewedDrug', drugId, severity: 'info' })
      : createUncheckedFinding({ rule: 'otherUnknownDrug', drugId });
  });
}

/** A single-dose limit bounds a day only with a minimum interval, or if there is no other dose. */
function limitsDailyTotal({ limits, dose, takenDoses }) {
  if (limits.maxDailyMg || limits.usualMaxDailyMg || limits.maxWeeklyMg) return true;
  const isOnlyDose = getDosesNear(takenDoses, dose.at, DAY_MS).length === 1;
  return Boolean(limits.maxSingleMg && (limits.minIntervalH || isOnlyDose));
}

/** A prescription lifts a product's limit, which then covers only a total within it. */
function isWithinProductLimit(context, exposure) {
  const scope = getProductScope(exposure);
  if (!scope || !limitsDailyTotal(scope)) return false;
  return !findDailyExcess(context, scope, scope.limits.maxDailyMg ?? Infinity);
}

/** Reports an ingredient whose amount no limit covers. */
export function checkLimitCoverage(context, exposure) {
  const hasLimit =
    exposure.dose.amountMg !== null &&
    (getLimitScopes(context, exposure).some(limitsDailyTotal) ||
      isWithinProductLimit(context, exposure));
  if (hasLimit || !exposure.dose.drug.isReviewed) return [];
  return [createUncheckedFinding({ rule: 'noDoseLimit', drugId: exposure.dose.drug.id })];
}

/** Where the label divides an adult's day, a child's daily limit covers the same share of it. */
function coversSingleDose({ ingredient, dose }, childLimits) {
  if (childLimits.maxSingleMg || dose.drug.frequency) return true;
  const { maxSingleMg, usualMaxSingleMg, maxDailyMg, usualMaxDailyMg } = ingredient.limits;
  const [singleMg, dailyMg] = [maxSingleMg ?? usualMaxSingleMg, usualMaxDailyMg ?? maxDailyMg];
  if (!singleMg || !dailyMg) return true;
  const fraction = Math.max(MIN_SINGLE_DOSE_FRACTION, singleMg / dailyMg);
  return !exceedsLimit(dose.amountMg, fraction * childLimits.maxDailyMg);
}

/**
 * Reports a child with no paediatric limit. An ingredient's paediatric limits describe neither an
 * extended-release product nor one whose own label starts at a higher age.
 */
export function checkChildCoverage(context, exposure) {
  if (!isChild(context, exposure)) return [];
  const { ingredient, dose } = exposure;
  const scope = getLimitScopes(context, exposure).find(({ name }) => name === 'child');
  const limits = { ...scope?.limits, minIntervalH: ingredient.limits.minIntervalH };
  const isAdultProduct =
    dose.drug.release === 'extended' || Boolean(dose.drug.limits?.adultAgeYears);
  const hasLimit = !isAdultProduct && limitsDailyTotal({ ...exposure, limits });
  if (hasLimit && coversSingleDose(exposure, limits)) return [];
  return [
    createFinding(exposure, {
      kind: 'unchecked',
      rule: hasLimit ? 'noChildSingleLimit' : 'noChildLimit',
      severity: 'caution',
      adultAgeYears: getAdultAgeYears(exposure),
      sourceRefs: [dose.drug.sourceRef],
    }),
  ];
}

/** Reports a pregnancy when the ingredient's label has no statement on it. */
export function checkPregnancyCoverage({ profile }, exposure) {
  const hasStatement = exposure.ingredient.conditions.some(({ when }) => when.pregnant);
  if (!profile?.pregnant || hasStatement) return [];
  return [
    createFinding(exposure, { kind: 'unchecked', rule: 'noPregnancyData', severity: 'caution' }),
  ];
}

/** True if a clearance value can change the curve or the verdict of an exposure. */
export function dependsOnClearance({ ingredient, dose }) {
  const hasRenalCondition = ingredient.conditions.some(
    ({ when }) => when.crClBelow || when.crClAtLeast,
  );
  return hasRenalCondition || Boolean(dose.model?.renalAdjust);
}

/** States that normal kidney function was assumed. Most patients know no value, so it is `info`. */
export function checkClearanceCoverage({ profile }, exposure) {
  if (!profile || Number.isFinite(profile.crClMlMin) || !dependsOnClearance(exposure)) return [];
  return [createFinding(exposure, { kind: 'unchecked', rule: 'noClearance', severity: 'info' })];
}
