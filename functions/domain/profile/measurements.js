import { getDecimalErrorMessage, parseDecimal } from '../input/index.js';
import {
  CM_PER_INCH,
  getHeightInputs,
  getWeightInput,
  INCHES_PER_FOOT,
  KG_PER_LB,
  roundTo,
} from './bodyUnits.js';

// Each parser returns `{ value }` in the stored unit, or `{ error }` with the user's message.

const WEIGHT_RANGE_KG = { min: 2, max: 300 };
const HEIGHT_RANGE_CM = { min: 40, max: 250 };
export const CLEARANCE_RANGE_ML_MIN = { min: 1, max: 250 };

function checkRange(value, { min, max, rangeMessage }) {
  return value >= min && value <= max ? { value } : { error: rangeMessage };
}

/** Reads `text`, multiplies it by `factor` and checks the product against `min` and `max`. */
export function parseMeasurement(text, { factor = 1, ...range }) {
  const { value, errorCode } = parseDecimal(text);
  if (errorCode === 'empty') return { error: range.rangeMessage };
  if (errorCode) return { error: getDecimalErrorMessage(errorCode, text) };
  return checkRange(roundTo(value * factor, 2), range);
}

/** Text that still shows `storedKg` returns it exactly, so that display rounding changes nothing. */
export function parseWeight({ unitSystem, weight }, storedKg) {
  if (storedKg && weight === getWeightInput(storedKg, unitSystem)) return { value: storedKg };
  const unit =
    unitSystem === 'metric'
      ? { rangeMessage: 'Enter a weight between 2 and 300 kg.' }
      : { rangeMessage: 'Enter a weight between 4.4 and 661 lb.', factor: KG_PER_LB };
  return parseMeasurement(weight, { ...WEIGHT_RANGE_KG, ...unit });
}

function parseImperialHeight({ heightFeet, heightInches }, storedCm) {
  const storedInputs = storedCm ? getHeightInputs(storedCm) : {};
  if (heightFeet === storedInputs.heightFeet && heightInches === storedInputs.heightInches) {
    return { value: storedCm };
  }
  const rangeMessage = 'Enter a height between 1 ft 4 in and 8 ft 2 in.';
  const [feet, inches] = [heightFeet, heightInches].map((text) =>
    parseMeasurement(text.trim() || '0', { min: 0, max: Infinity, rangeMessage }),
  );
  if (feet.error || inches.error) return { error: feet.error ?? inches.error };
  // '5.7' can mean 5 ft 7 in or 5.7 ft.
  if (!Number.isInteger(feet.value)) return { error: 'Enter whole feet, and the rest in inches.' };
  const heightCm = (feet.value * INCHES_PER_FOOT + inches.value) * CM_PER_INCH;
  return checkRange(roundTo(heightCm, 1), { ...HEIGHT_RANGE_CM, rangeMessage });
}

export function parseHeight(values, storedCm) {
  if (values.unitSystem === 'imperial') return parseImperialHeight(values, storedCm);
  const rangeMessage = 'Enter a height between 40 and 250 cm.';
  return parseMeasurement(values.heightCm, { ...HEIGHT_RANGE_CM, rangeMessage });
}

/** Clearance is optional: blank text is null. */
export function parseClearance(text) {
  if (text.trim() === '') return { value: null };
  const rangeMessage = 'Enter a clearance between 1 and 250 mL/min, or leave it empty.';
  return parseMeasurement(text, { ...CLEARANCE_RANGE_ML_MIN, rangeMessage });
}
