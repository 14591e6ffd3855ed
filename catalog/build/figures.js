const MG_PER_UNIT = { mcg: 0.001, mg: 1, g: 1000, 'mcg/kg': 0.001, 'mg/kg': 1 };
const HOURS_PER_UNIT = { min: 1 / 60, h: 1, day: 24, week: 168, month: 730 };
const MG_L_PER_UNIT = {
  'pg/mL': 1e-6,
  'ng/mL': 0.001,
  'mcg/L': 0.001,
  'mcg/dL': 0.01,
  'mcg/mL': 1,
  'mg/L': 1,
  'mg/dL': 10,
};
const MMOL_L_PER_UNIT = { 'nmol/L': 1e-6, 'umol/L': 0.001, 'mmol/L': 1 };

export function roundSignificant(value, digitCount) {
  return Number(value.toPrecision(digitCount));
}

/** Multiplies without the binary noise that would make a limit differ from an equal dose. */
function multiplyExactly(...factors) {
  return roundSignificant(
    factors.reduce((product, factor) => product * factor),
    12,
  );
}

export function getGeometricMean(values) {
  return Math.exp(values.reduce((sum, value) => sum + Math.log(value), 0) / values.length);
}

/** The median of an even count is the geometric mean of the middle two, since values are ratios. */
export function getMedian(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return getGeometricMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** `bound` selects within a range: 'low', 'high', or 'centre' for its geometric mean. */
function getValue(figure, bound) {
  if (figure.value !== undefined) return figure.value;
  return bound === 'centre' ? getGeometricMean([figure.low, figure.high]) : figure[bound];
}

function getMgPerUnit({ unit, unitMg }, drug) {
  if (unit in MG_PER_UNIT) return MG_PER_UNIT[unit];
  if (unitMg) return unitMg;
  if (unit === 'unit' && drug?.strengthMg) return drug.strengthMg;
  if (unit === 'mL' && drug?.unitVolumeMl) return drug.strengthMg / drug.unitVolumeMl;
  throw new TypeError(`An amount with unit "${unit}" requires unitMg`);
}

/** Returns mg, or mg/kg for a per-kg figure. `drug` gives the mass of a tablet or millilitre. */
export function getAmountMg(figure, bound, drug) {
  return multiplyExactly(
    getValue(figure, bound),
    getMgPerUnit(figure, drug),
    figure.doseCount ?? 1,
  );
}

export function getDurationH(figure, bound) {
  return multiplyExactly(getValue(figure, bound), HOURS_PER_UNIT[figure.unit]);
}

/** Returns mg/L, or h·mg/L for an exposure. A molar figure requires `molecularWeight`. */
export function getConcentrationMgL(figure, bound, molecularWeight) {
  const unit = figure.unit.replace('h*', '');
  if (unit in MG_L_PER_UNIT) return multiplyExactly(getValue(figure, bound), MG_L_PER_UNIT[unit]);
  if (!molecularWeight) throw new TypeError(`Unit "${unit}" requires kinetics.molecularWeight`);
  return multiplyExactly(getValue(figure, bound), MMOL_L_PER_UNIT[unit], molecularWeight.value);
}

export function getFraction(figure) {
  return multiplyExactly(getValue(figure, 'centre'), figure.unit === '%' ? 0.01 : 1);
}

/** A volume in litres is taken to describe an adult of `weightKg`. */
export function getVolumeLPerKg(figure, weightKg) {
  return getValue(figure, 'centre') / (figure.unit === 'L' ? weightKg : 1);
}

/** Returns the ratio of the larger of two positive values to the smaller. */
export function getFoldDifference(first, second) {
  return Math.max(first / second, second / first);
}

/** Returns the fold difference between each of at least two values and the median of the others. */
export function listLeaveOneOutErrors(values) {
  return values.map((value, index) =>
    getFoldDifference(value, getMedian(values.toSpliced(index, 1))),
  );
}
