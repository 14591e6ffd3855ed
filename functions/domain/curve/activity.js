import { HOUR_MS } from '../time/index.js';
import { getUnmodelledDurationH } from './lookBack.js';
import { ACTIVE_MEC_FRACTION, getPeak, HORIZON_MS, sampleIngredient } from './samples.js';

function exceedsActiveLevel({ profile, doses, at }) {
  const model = doses.find((dose) => dose.model !== null)?.model;
  if (!model) return false;
  const samples = sampleIngredient({ model, profile, doses, startAt: at, endAt: at + HORIZON_MS });
  return getPeak(samples).concentrationMgL > ACTIVE_MEC_FRACTION * model.mecMgL;
}

/**
 * Returns why the doses up to `at` keep an ingredient active then, or null if they do not:
 * `washout`, `recent` (a dose with no model) or `level` (above 10% of its mec at or after `at`).
 */
export function getActivityReason({ ingredient, profile, doses, at }) {
  const earlierDoses = doses.filter((dose) => dose.at <= at);
  const isWithinHours = (dose, durationH) => at - dose.at <= durationH * HOUR_MS;
  const { washoutH } = ingredient;

  if (washoutH && earlierDoses.some((dose) => isWithinHours(dose, washoutH))) return 'washout';
  const unmodelledDurationH = getUnmodelledDurationH(ingredient);
  if (earlierDoses.some((dose) => !dose.model && isWithinHours(dose, unmodelledDurationH))) {
    return 'recent';
  }
  return exceedsActiveLevel({ profile, doses: earlierDoses, at }) ? 'level' : null;
}
