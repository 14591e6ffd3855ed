import { getUniqueValues } from '../collections.js';
import { createTimeline } from './createTimeline.js';
import { ACTIVE_MEC_FRACTION, getPeak, getWindows, sampleIngredient } from './samples.js';

/** A product can override its ingredient's effect type, as low-dose aspirin does. */
function getEffectType(ingredient, drug) {
  return drug.ingredients.length === 1 ? drug.effectType : ingredient.effectType;
}

/**
 * Returns the curve of one ingredient, or null if it has no model or is absent from the range.
 * `samples`, `peak` and `windows` cover all `doses`; `takenWindows` leaves out the planned ones,
 * and `baselineSamples` the simulated ones.
 */
export function createCurve({ ingredient, profile, doses, startAt, endAt }) {
  const modelledDoses = doses.filter((dose) => dose.model !== null && dose.at <= endAt);
  if (modelledDoses.length === 0) return null;

  const { model, drug } = modelledDoses.at(-1);
  const samples = sampleIngredient({ model, profile, doses: modelledDoses, startAt, endAt });
  const peak = getPeak(samples);
  const dosesInRange = modelledDoses.filter((dose) => dose.at >= startAt);
  const isActive = peak.concentrationMgL > ACTIVE_MEC_FRACTION * model.mecMgL;
  if (dosesInRange.length === 0 && !isActive) return null;

  function sampleWithoutStatus(status) {
    const otherDoses = modelledDoses.filter((dose) => dose.status !== status);
    if (otherDoses.length === modelledDoses.length) return null;
    return sampleIngredient({ model, profile, doses: otherDoses, startAt, endAt });
  }

  const windows = getWindows(samples, model.mecMgL);
  const takenSamples = sampleWithoutStatus('planned');
  return {
    ingredientId: ingredient.id,
    name: ingredient.name,
    drugIds: getUniqueValues(modelledDoses.map((dose) => dose.drug.id)),
    effectType: getEffectType(ingredient, drug),
    mecMgL: model.mecMgL,
    mtcMgL: model.mtcMgL ?? null,
    doses: dosesInRange
      .map(({ at, status }) => ({ at, status }))
      .sort((first, second) => first.at - second.at),
    samples,
    baselineSamples: sampleWithoutStatus('simulated'),
    peak,
    windows,
    takenWindows: takenSamples ? getWindows(takenSamples, model.mecMgL) : windows,
  };
}

/** Returns one curve for each modelled ingredient that is present in `[startAt, endAt]`. */
export function getCurves({ catalog, profile, intakes, plans, startAt, endAt, now }) {
  const timeline = createTimeline({ catalog, profile, intakes, plans, startAt, endAt, now });
  return timeline.ingredients
    .map((ingredient) =>
      createCurve({ ingredient, profile, doses: timeline.getDoses(ingredient), startAt, endAt }),
    )
    .filter((curve) => curve !== null);
}
