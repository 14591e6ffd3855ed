import { getAmountMg, getDurationH } from './figures.js';
import { REFERENCE_WEIGHT_KG } from './oneCompartment.js';

const LOW_ADULT_WEIGHT_KG = 45;
const MAX_WINDOW_FOLD_ERROR = 2;

/** Converts a file's regimen. `drug` gives the mass of a dose that is counted in tablets. */
export function resolveRegimen({ dose, release = 'immediate', ...regimen }, drug) {
  const bound = regimen.kinds.includes('highest') ? 'high' : 'low';
  return { ...regimen, release, doseMg: getAmountMg(dose, bound, drug) };
}

/** Returns the body weights at which a labelled regimen must not be an overdose. */
export function getRegimenWeightsKg({ isWeightBased, crClMlMin }) {
  return isWeightBased || crClMlMin
    ? [REFERENCE_WEIGHT_KG]
    : [REFERENCE_WEIGHT_KG, LOW_ADULT_WEIGHT_KG];
}

/** Returns the labelled duration of one dose's effect, and the windows within 2-fold of it. */
export function getEffectDurationsH(regimen, modelEntry) {
  const duration = regimen.effectDuration ?? modelEntry.effectDuration;
  if (!duration) throw new TypeError(`The ${modelEntry.release} model requires effectDuration`);
  return {
    labelledH: getDurationH(duration, 'centre'),
    shortestH: getDurationH(duration, 'low') / MAX_WINDOW_FOLD_ERROR,
    longestH: getDurationH(duration, 'high') * MAX_WINDOW_FOLD_ERROR,
  };
}
