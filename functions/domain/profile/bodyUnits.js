import { formatDecimalInput, formatNumber } from '../input/index.js';

export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

function getFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Returns the text of the weight field, in kg or lb. */
export function getWeightInput(weightKg, unitSystem) {
  return formatDecimalInput(unitSystem === 'metric' ? weightKg : roundTo(weightKg / KG_PER_LB, 1));
}

/** Returns the text of the height fields of both unit systems. */
export function getHeightInputs(heightCm) {
  const { feet, inches } = getFeetAndInches(heightCm);
  return {
    heightCm: formatDecimalInput(heightCm),
    heightFeet: String(feet),
    heightInches: String(inches),
  };
}

/** '70 kg' or '154.3 lb'. */
export function formatWeight(weightKg, unitSystem) {
  const options = { maxDecimalCount: 1 };
  return unitSystem === 'metric'
    ? `${formatNumber(weightKg, options)} kg`
    : `${formatNumber(weightKg / KG_PER_LB, options)} lb`;
}

/** '170 cm' or '5 ft 7 in'. */
export function formatHeight(heightCm, unitSystem) {
  const { feet, inches } = getFeetAndInches(heightCm);
  return unitSystem === 'metric' ? `${Math.round(heightCm)} cm` : `${feet} ft ${inches} in`;
}
