import {
  formatAmount,
  formatDecimalInput,
  formatUnitCount,
  getDecimalErrorMessage,
  getUnitName,
  parseDecimal,
} from '@dosewave/domain';

// A dose input is `{ text, unit }`. `unit` is 'mass' (mg or mcg) or 'count' (tablets, puffs or mL).

const MG_PER_MCG = 0.001;
const MAX_PRECISION = 12;

/** Removes binary rounding error, so that 3 × 0.1 mg compares equal to a limit of 0.3 mg. */
const roundAmount = (value) => Number(value.toPrecision(MAX_PRECISION));

/** Returns the value that the field shows for one tablet, or for one labelled volume of a liquid. */
function getValuePerUnit(drug, unit) {
  if (unit === 'count') return drug.unitVolumeMl ?? 1;
  return drug.displayUnit === 'mcg' ? drug.strengthMg / MG_PER_MCG : drug.strengthMg;
}

function createInput(drug, unit, unitCount) {
  return { unit, text: formatDecimalInput(unitCount * getValuePerUnit(drug, unit)) };
}

/** Returns the units in which `drug` can be entered, the default first. */
export function getDoseUnits(drug) {
  // The mass of a combination would describe only one of its ingredients.
  if (drug.strengthMg === null || drug.ingredients.length > 1) return ['count'];
  return drug.unitVolumeMl ? ['count', 'mass'] : ['mass', 'count'];
}

export function getDoseUnitLabel({ drug, unit, unitCount = 2 }) {
  if (unit === 'mass') return drug.displayUnit;
  return drug.unitVolumeMl ? 'mL' : getUnitName({ drug, unitCount });
}

/** Returns the input for a stored amount, or for one unit of `drug` when there is none. */
export function createDoseInput({ drug, doseMg, unitCount }) {
  const count = doseMg && drug.strengthMg ? doseMg / drug.strengthMg : (unitCount ?? 1);
  return createInput(drug, getDoseUnits(drug)[0], count);
}

/**
 * Returns the doseMg with the fewest digits that the field shows as it shows `unitCount`.
 * 100 mg of a 120 mg/5 mL liquid is shown as 4.166667 mL, which must not become 100.000008 mg.
 */
function getDoseMg(drug, unit, unitCount) {
  const { text } = createInput(drug, unit, unitCount);
  const doseMg = unitCount * drug.strengthMg;
  for (let precision = 1; precision < MAX_PRECISION; precision++) {
    const roundedMg = Number(doseMg.toPrecision(precision));
    if (createInput(drug, unit, roundedMg / drug.strengthMg).text === text) return roundedMg;
  }
  return roundAmount(doseMg);
}

/** Returns `{ doseMg, unitCount }`, one of them null, or `{ error }` with the user's message. */
export function parseDoseInput({ drug, input }) {
  const { value, errorCode } = parseDecimal(input.text);
  if (errorCode) return { error: getDecimalErrorMessage(errorCode, input.text) };
  if (value === 0) return { error: 'Enter a dose above 0.' };
  const unitCount = value / getValuePerUnit(drug, input.unit);
  return drug.strengthMg === null
    ? { doseMg: null, unitCount }
    : { doseMg: getDoseMg(drug, input.unit, unitCount), unitCount: null };
}

function parseUnitCount(drug, input) {
  return (parseDecimal(input.text).value ?? 0) / getValuePerUnit(drug, input.unit);
}

/** Returns the same amount in another `unit`. Text that is not a number is kept as typed. */
export function convertDoseInput({ drug, input, unit }) {
  const unitCount = parseUnitCount(drug, input);
  return unitCount > 0 ? createInput(drug, unit, unitCount) : { ...input, unit };
}

/** Moves to the next whole unit, or half of a liquid's labelled volume. `direction` is 1 or -1. */
export function stepDoseInput({ drug, input, direction }) {
  const step = drug.unitVolumeMl ? 0.5 : 1;
  const stepCount = roundAmount(parseUnitCount(drug, input) / step);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return nextStepCount > 0 ? createInput(drug, input.unit, nextStepCount * step) : input;
}

/** Returns the amount in the unit that is not being typed ('2 tablets'), or null if it has none. */
export function formatEquivalentDose({ drug, input }) {
  const unitCount = parseUnitCount(drug, input);
  if (unitCount === 0 || getDoseUnits(drug).length === 1) return null;
  return input.unit === 'mass'
    ? formatUnitCount({ drug, unitCount })
    : formatAmount(unitCount * drug.strengthMg, drug.displayUnit);
}
