import { getAmountMg, getConcentrationMgL, getDurationH, getMedian } from './figures.js';
import {
  getLevelMg,
  getPeakLevelMg,
  getTimeToPeakH,
  REFERENCE_WEIGHT_KG,
} from './oneCompartment.js';
import { resolveRegimen } from './regimens.js';

/** A curve includes doses for 10 half-lives, so it cannot resolve a smaller share of its peak. */
const MIN_PEAK_FRACTION = 2 ** -10;

const HEAVY_ADULT_WEIGHT_KG = 100;

function listRegimensOfKind(file, fits, kind) {
  return (file.regimens ?? [])
    .filter((regimen) => regimen.kinds.includes(kind))
    .map((regimen) => ({ ...resolveRegimen(regimen), doseMg: getAmountMg(regimen.dose, 'low') }))
    .map((regimen) => ({ regimen, fit: fits.find((fit) => fit.release === regimen.release) }))
    .filter(({ fit }) => fit);
}

function getResolvableLevelMgL(fit, regimen, elapsedH) {
  const levelMg = Math.max(
    getLevelMg(fit, regimen, elapsedH),
    getPeakLevelMg(fit, regimen) * MIN_PEAK_FRACTION,
  );
  return levelMg / (fit.apparentVolumeLPerKg * REFERENCE_WEIGHT_KG);
}

function getSingleDoseLevelMgL({ fit, regimen }, getElapsedH) {
  if (!fit.effectDuration) throw new TypeError(`The ${fit.release} model requires effectDuration`);
  return getResolvableLevelMgL(fit, { doseMg: regimen.doseMg }, getElapsedH(fit));
}

/**
 * The level of one lowest dose when its labelled effect ends, kept between two bounds that a long
 * half-life can put in either order: that dose should still reach the mec in a heavy adult, and a
 * usual dose should fall below it by twice the labelled duration.
 */
function getImmediateMecMgL(regimens) {
  const getLevelsMgL = (getElapsedH) =>
    regimens.map((entry) => getSingleDoseLevelMgL(entry, getElapsedH));
  const endLevelsMgL = getLevelsMgL((fit) => getDurationH(fit.effectDuration, 'centre'));
  const lateLevelsMgL = getLevelsMgL((fit) => 2 * getDurationH(fit.effectDuration, 'high'));
  const lowestPeakMgL = Math.min(...getLevelsMgL(getTimeToPeakH));
  return getMedian([
    Math.min(...endLevelsMgL),
    Math.max(...lateLevelsMgL),
    (lowestPeakMgL * REFERENCE_WEIGHT_KG) / HEAVY_ADULT_WEIGHT_KG,
  ]);
}

function getTroughMgL({ fit, regimen }) {
  return getResolvableLevelMgL(fit, regimen, regimen.intervalH);
}

/**
 * Returns the mec that an ingredient's models share. For a cumulative effect it is the lower end
 * of the published range, or the trough of the lowest regimen if that is lower.
 */
export function deriveEffectiveLevel(file, fits) {
  const lowestRegimens = listRegimensOfKind(file, fits, 'lowest');
  const regimens = [...lowestRegimens, ...listRegimensOfKind(file, fits, 'usual')];
  if (regimens.length === 0) throw new TypeError('A model requires a lowest or usual regimen');

  if (file.effectType === 'immediate') {
    return { mecMgL: getImmediateMecMgL(regimens), isMecDerived: true };
  }
  const { therapeuticLevel, molecularWeight } = file.kinetics;
  const publishedMgL = therapeuticLevel
    ? getConcentrationMgL(therapeuticLevel, 'low', molecularWeight)
    : Infinity;
  const troughMgL = Math.min(...regimens.map(getTroughMgL));
  return { mecMgL: Math.min(publishedMgL, troughMgL), isMecDerived: troughMgL < publishedMgL };
}
