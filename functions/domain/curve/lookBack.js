import { HOUR_MS } from '../time/index.js';
import { getTerminalHalfLifeH } from './eliminationRate.js';

const MIN_LOOK_BACK_H = 7 * 24;
const MODELLED_HALF_LIFE_COUNT = 10;
const UNMODELLED_HALF_LIFE_COUNT = 5;
const MIN_UNMODELLED_DURATION_H = 24;

/** The hours for which a drug counts as active when nothing is known about its elimination. */
export const UNKNOWN_DURATION_H = 7 * 24;

/** Returns the hours for which a dose with no model counts as active, apart from its washout. */
export function getUnmodelledDurationH({ halfLifeH, washoutH }) {
  if (!halfLifeH && !washoutH) return UNKNOWN_DURATION_H;
  return Math.max(MIN_UNMODELLED_DURATION_H, UNMODELLED_HALF_LIFE_COUNT * (halfLifeH ?? 0));
}

/** Returns the model for one ingredient of a drug, or null if the drug or profile allows none. */
export function findModel({ catalog, profile, drug, ingredientId }) {
  return profile && drug.covered ? catalog.getModel(ingredientId, drug.release) : null;
}

/** Returns the period of a weekly product, or of a prescription product's longest course, else 0. */
function getLimitPeriodDays(drug) {
  if (drug?.frequency === 'weekly') return 7;
  return drug?.isOverTheCounter ? 0 : (drug?.limits?.maxUseDays ?? 0);
}

/** Returns how long after a dose of the drug it can still change a curve or a verdict. */
export function getLookBackMs({ catalog, profile, drugId }) {
  const drug = catalog.getDrug(drugId);
  const durationsH = (drug?.ingredients ?? []).flatMap(({ ingredientId }) => {
    const ingredient = catalog.getIngredient(ingredientId) ?? {};
    const model = findModel({ catalog, profile, drug, ingredientId });
    const eliminationH = model
      ? MODELLED_HALF_LIFE_COUNT * getTerminalHalfLifeH(model, profile)
      : getUnmodelledDurationH(ingredient);
    return [eliminationH, ingredient.washoutH ?? 0];
  });
  return Math.ceil(
    Math.max(MIN_LOOK_BACK_H, 2 * 24 * getLimitPeriodDays(drug), ...durationsH) * HOUR_MS,
  );
}
