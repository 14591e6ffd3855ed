// The bounds detect entry errors and are no growth standard. Pounds entered as kg are 2.2 times
// the weight, and an adult's birth date with a child's weight would select the adult limits.

const MAX_CHILD_AGE_YEARS = 12;
const MIN_WEIGHT_RATIO = 0.55;
const MAX_CHILD_WEIGHT_RATIO = 1.6;

/** A piecewise linear estimate: 4 kg at birth, 10 kg at 1 year, 18 kg at 5 and 43 kg from 12. */
function getTypicalWeightKg(ageYears) {
  if (ageYears < 1) return 4 + 6 * ageYears;
  if (ageYears < 6) return 8 + 2 * ageYears;
  return 7 + 3 * Math.min(ageYears, MAX_CHILD_AGE_YEARS);
}

/** Returns whether `weightKg` is far below that of `ageYears`, or for a child far above it. */
export function isUnusualWeight({ weightKg, ageYears }) {
  const ratio = weightKg / getTypicalWeightKg(ageYears);
  const isChild = ageYears < MAX_CHILD_AGE_YEARS;
  return ratio < MIN_WEIGHT_RATIO || (isChild && ratio > MAX_CHILD_WEIGHT_RATIO);
}
