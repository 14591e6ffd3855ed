import { getAmountMg } from './figures.js';
import { REFERENCE_WEIGHT_KG } from './oneCompartment.js';

const LOW_ADULT_WEIGHT_KG = 45;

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
