import { CLEARANCE_RANGE_ML_MIN, parseMeasurement } from './measurements.js';

const UMOL_L_PER_MG_DL = 88.4;
const FEMALE_FACTOR = 0.85;

/** The Cockcroft-Gault formula applies to adults only. */
export const MIN_CLEARANCE_ESTIMATE_AGE_YEARS = 18;

/**
 * Reads serum creatinine in `unit`, 'mg/dL' or 'µmol/L', and returns `{ value }` in mg/dL or
 * `{ error }`. The ranges of the two units do not overlap, so a value in the wrong one is refused.
 */
export function parseCreatinine(text, unit) {
  const options =
    unit === 'mg/dL'
      ? { rangeMessage: 'Enter a value between 0.3 and 20 mg/dL, or change the unit.' }
      : {
          rangeMessage: 'Enter a value between 27 and 1768 µmol/L, or change the unit.',
          factor: 1 / UMOL_L_PER_MG_DL,
        };
  return parseMeasurement(text, { min: 0.3, max: 20, ...options });
}

/** Returns creatinine clearance in whole mL/min, by the Cockcroft-Gault formula. */
export function estimateClearance({ sex, ageYears, weightKg, creatinineMgDl }) {
  const sexFactor = sex === 'female' ? FEMALE_FACTOR : 1;
  const clearance = (sexFactor * (140 - Math.floor(ageYears)) * weightKg) / (72 * creatinineMgDl);
  const { min, max } = CLEARANCE_RANGE_ML_MIN;
  return Math.min(Math.max(Math.round(clearance), min), max);
}
