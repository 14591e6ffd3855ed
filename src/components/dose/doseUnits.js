import { formatUnitCount, getUnitCount } from '@dosewave/domain';

/** Returns '2 tablets of 20 mg', or null for a dose whose name already counts its units. */
export function formatDoseUnits({ drug, doseMg }) {
  if (!drug?.strengthMg || doseMg === null || drug.ingredients.length !== 1) return null;
  return `${formatUnitCount({ drug, unitCount: getUnitCount(drug, { doseMg }) })} of ${drug.strengthText}`;
}

/** Returns `formatDoseUnits`, or null for one whole unit and for a liquid, whose name has its mL. */
export function formatUnitsHint({ drug, doseMg }) {
  if (drug?.unitVolumeMl || doseMg === drug?.strengthMg) return null;
  return formatDoseUnits({ drug, doseMg });
}
