import { findAsNeededPlan, findPlan } from './schedule.js';
import { exceedsLimit } from './totals.js';

export const DEFAULT_ADULT_AGE_YEARS = 18;

/** Prescribers and package charts round a child's dose to a measurable amount. */
const CHILD_ROUNDING_FACTOR = 1.1;

/** Returns the age from which the label gives the adult dose. */
export function getAdultAgeYears({ ingredient, dose }) {
  return (
    dose.drug.limits?.adultAgeYears ?? ingredient.limits.adultAgeYears ?? DEFAULT_ADULT_AGE_YEARS
  );
}

/** Returns the product's minimum interval (h), else the ingredient's, else 0. */
export function getMinIntervalH({ ingredient, dose }) {
  return dose.drug.limits?.minIntervalH ?? ingredient.limits.minIntervalH ?? 0;
}

export function isChild({ ageYears }, exposure) {
  return ageYears !== null && ageYears < getAdultAgeYears(exposure);
}

function isInRange(value, min = 0, below = Infinity) {
  return value >= min && value < below;
}

function getLowerLimitMg({ fixedMg = Infinity, mgPerKg = Infinity, weightKg }) {
  const limitMg = Math.min(fixedMg, mgPerKg * weightKg);
  return Number.isFinite(limitMg) ? limitMg : null;
}

function getChildScope(context, exposure) {
  if (!isChild(context, exposure)) return null;
  const { weightKg } = context.profile;
  const band = exposure.ingredient.limits.paediatric?.find(
    ({ minAgeYears, belowAgeYears, minWeightKg, belowWeightKg }) =>
      isInRange(context.ageYears, minAgeYears, belowAgeYears) &&
      isInRange(weightKg, minWeightKg, belowWeightKg),
  );
  if (!band) return null;
  const hasPrescription = isPrescribed(context, exposure);
  const { sourceRef } = band;
  const limits = {
    maxSingleMg: getLowerLimitMg({
      fixedMg: band.maxSingleMg,
      mgPerKg: band.maxSingleMgPerKg,
      weightKg,
    }),
    maxDailyMg: getLowerLimitMg({
      fixedMg: band.maxDailyMg,
      mgPerKg: band.maxDailyMgPerKg,
      weightKg,
    }),
    usualMaxSingleMg: hasPrescription
      ? null
      : getLowerLimitMg({ mgPerKg: band.usualMaxSingleMgPerKg, weightKg }),
    sourceRefs: { maxSingleMg: sourceRef, maxDailyMg: sourceRef, usualMaxSingleMg: sourceRef },
  };
  const isRounded = exposure.dose.drug.isOverTheCounter || hasPrescription;
  const cautionFactor = isRounded ? CHILD_ROUNDING_FACTOR : 1;
  return { ...exposure, name: 'child', limits, cautionFactor };
}

/** One unit of an unreviewed strength above a limit shows that the limit is for another use. */
function isOutsideLabel({ ingredient, dose }) {
  const { maxSingleMg, maxDailyMg, usualMaxDailyMg } = ingredient.limits;
  const limitMg = maxSingleMg ?? maxDailyMg ?? usualMaxDailyMg ?? Infinity;
  return !dose.drug.isReviewed && exceedsLimit(dose.amountMg / dose.unitCount, limitMg);
}

function getIngredientScope(exposure) {
  if (isOutsideLabel(exposure)) return null;
  return { ...exposure, name: 'ingredient', limits: exposure.ingredient.limits };
}

function isPrescribed({ plans }, { dose, planPeriods }) {
  const plan = findPlan(plans, dose) ?? findAsNeededPlan(planPeriods, dose);
  return Boolean(plan?.prescribedBy || plan?.isPrescribed);
}

/** Returns a product's own limits and its doses in the basis of `strengthMg`, or null. */
export function getProductScope(exposure) {
  const { drug } = exposure.dose;
  if (!drug.limits || !drug.strengthMg) return null;
  const convertDose = (dose) => ({ ...dose, amountMg: dose.unitCount * drug.strengthMg });
  const dose = convertDose(exposure.dose);
  const takenDoses = exposure.takenDoses
    .filter((other) => other.drug === drug)
    .map((other) => (other === exposure.dose ? dose : convertDose(other)));
  return { ...exposure, name: 'product', limits: drug.limits, dose, takenDoses };
}

/** A prescription lifts an over-the-counter product's limits, and caps any other's at a caution. */
function getApplicableProductScope(context, exposure) {
  const scope = getProductScope(exposure);
  if (!scope || !isPrescribed(context, exposure)) return scope;
  return exposure.dose.drug.isOverTheCounter ? null : { ...scope, cautionFactor: Infinity };
}

/**
 * Returns the sets of limits that apply to an exposure, each as the exposure with a `name`
 * (`child`, `ingredient` or `product`), its `limits`, and the doses that count towards them.
 * An excess up to `cautionFactor` times a limit is a caution and not a danger.
 */
export function getLimitScopes(context, exposure) {
  const { ingredient, dose } = exposure;
  const isFirstIngredient = dose.drug.ingredients[0].ingredientId === ingredient.id;
  return [
    getChildScope(context, exposure),
    getIngredientScope(exposure),
    isFirstIngredient ? getApplicableProductScope(context, exposure) : null,
  ].filter((scope) => scope !== null);
}
