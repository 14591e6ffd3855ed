import { formatDrugName } from '../catalog/drugs.js';

const MCG_PER_MG = 1000;

/** The countable unit of a drug, by a keyword of its `form`. The first match applies. */
const UNIT_NAMES = [
  { keyword: 'tablet', singular: 'tablet', plural: 'tablets' },
  { keyword: 'capsule', singular: 'capsule', plural: 'capsules' },
  { keyword: 'inhal', singular: 'puff', plural: 'puffs' },
  { keyword: 'spray', singular: 'spray', plural: 'sprays' },
  { keyword: 'drop', singular: 'drop', plural: 'drops' },
  { keyword: 'patch', singular: 'patch', plural: 'patches' },
  { keyword: 'suppositor', singular: 'suppository', plural: 'suppositories' },
  { keyword: 'lozenge', singular: 'lozenge', plural: 'lozenges' },
  { keyword: 'drink', singular: 'drink', plural: 'drinks' },
  { keyword: 'liquid', singular: 'mL', plural: 'mL' },
  { keyword: 'cream', singular: 'application', plural: 'applications' },
  { keyword: 'ointment', singular: 'application', plural: 'applications' },
  { keyword: 'gel', singular: 'application', plural: 'applications' },
];
const DEFAULT_UNIT_NAMES = { singular: 'dose', plural: 'doses' };

/** Formats a number for reading: '1,400', '0.5'; a leading zero and no trailing zero. */
export function formatNumber(value, { maxDecimalCount = 4 } = {}) {
  const [integerDigits, fractionDigits] = String(Number(value.toFixed(maxDecimalCount))).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}

/** Formats a mass in the unit that the drug's label uses: '1,400 mg' or '50 mcg'. */
export function formatAmount(amountMg, displayUnit) {
  return displayUnit === 'mcg'
    ? `${formatNumber(amountMg * MCG_PER_MG)} mcg`
    : `${formatNumber(amountMg)} mg`;
}

/** Returns the name of the drug's countable unit, agreeing with `unitCount`: 'puff', 'tablets'. */
export function getUnitName({ drug, unitCount }) {
  const names = UNIT_NAMES.find(({ keyword }) => drug.form.includes(keyword)) ?? DEFAULT_UNIT_NAMES;
  return unitCount > 0 && unitCount <= 1 ? names.singular : names.plural;
}

/** Formats a number of units: '2 tablets', or '7.5 mL' for a liquid with a `unitVolumeMl`. */
export function formatUnitCount({ drug, unitCount }) {
  const options = { maxDecimalCount: 2 };
  return drug.unitVolumeMl
    ? `${formatNumber(unitCount * drug.unitVolumeMl, options)} mL`
    : `${formatNumber(unitCount, options)} ${getUnitName({ drug, unitCount })}`;
}

/**
 * Formats the amount of a plan or an intake: '400 mg', '240 mg (7.5 mL)' for a liquid, which is
 * measured by volume, or '2 puffs' when `doseMg` is null.
 */
export function formatDose({ drug, doseMg, unitCount }) {
  if (doseMg === null) return formatUnitCount({ drug, unitCount });
  const massText = formatAmount(doseMg, drug.displayUnit);
  if (!drug.unitVolumeMl) return massText;
  return `${massText} (${formatUnitCount({ drug, unitCount: doseMg / drug.strengthMg })})`;
}

/**
 * Names a dose: 'Ibuprofen 400 mg', or 'Albuterol 90 mcg, 2 puffs'. A combination is counted in
 * units, because its `doseMg` describes only one ingredient. `drug` is null until it has synced.
 */
export function formatDrugDose({ drug, doseMg, unitCount }) {
  if (drug === null) return 'Unknown medicine';
  if (doseMg !== null && drug.ingredients.length <= 1) {
    return formatDrugName({ ...drug, strengthText: formatDose({ drug, doseMg }) });
  }
  const unitsText = formatUnitCount({ drug, unitCount: unitCount ?? doseMg / drug.strengthMg });
  return `${formatDrugName(drug)}, ${unitsText}`;
}
