import { formatDrugName } from '../../catalog/index.js';
import { formatDuration, HOUR_MS, MINUTE_MS } from '../../time/index.js';

/** Rounds down, so that a gap just short of a limit is never printed as equal to it. */
export function formatHours(durationH) {
  const durationMs = Math.round(durationH * HOUR_MS);
  if (durationMs < MINUTE_MS) return 'under 1 min';
  return formatDuration(durationMs - (durationMs % MINUTE_MS));
}

/** A stored finding can name an ingredient that an older catalog lacks. */
export function getIngredientName(catalog, ingredientId) {
  return catalog.getIngredient(ingredientId)?.name ?? 'Another medicine';
}

/** A stored record can name a drug that an older catalog lacks. */
export function getDrugName(catalog, drugId) {
  const drug = catalog.getDrug(drugId);
  return drug ? formatDrugName(drug) : 'A medicine';
}
