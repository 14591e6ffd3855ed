import { getAmountMg, getConcentrationMgL } from './figures.js';
import {
  getLevelMg,
  getPeakLevelMg,
  getTimeToPeakH,
  getWindowStartH,
  REFERENCE_WEIGHT_KG,
} from './oneCompartment.js';
import { getEffectDurationsH, resolveRegimen } from './regimens.js';

/** A curve includes doses for 10 half-lives, so it cannot resolve a smaller share of its peak. */
const MIN_PEAK_FRACTION = 2 ** -10;

const HEAVY_ADULT_WEIGHT_KG = 100;

/** Keeps a window inside its bounds although a curve is sampled every 10 min. */
const WINDOW_MARGIN_H = 1 / 6;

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

/** Any mec from `minMecMgL` to `maxMecMgL` gives one dose a window within 2-fold of its label's. */
function getSingleDoseLevels({ fit, regimen }) {
  const { labelledH, shortestH, longestH } = getEffectDurationsH(regimen, fit);
  const getLevelMgL = (elapsedH) =>
    getResolvableLevelMgL(fit, { doseMg: regimen.doseMg }, elapsedH);
  return {
    endMgL: getLevelMgL(labelledH),
    heavyAdultPeakMgL:
      (getLevelMgL(getTimeToPeakH(fit)) * REFERENCE_WEIGHT_KG) / HEAVY_ADULT_WEIGHT_KG,
    minMecMgL: getLevelMgL(getWindowStartH(fit, longestH - WINDOW_MARGIN_H)),
    maxMecMgL: getLevelMgL(getWindowStartH(fit, shortestH + WINDOW_MARGIN_H)),
  };
}

function clampMec(mecMgL, { minMecMgL, maxMecMgL }) {
  return Math.min(Math.max(mecMgL, minMecMgL), maxMecMgL);
}

/**
 * Starts from the weakest dose's level when its labelled effect ends, or its peak in a heavy adult
 * if that is lower, and then keeps each dose's window plausible. The lowest dose takes precedence,
 * because a labelled dose that seems not to work invites an extra one.
 */
function getImmediateMecMgL({ lowestRegimens, usualRegimens }) {
  const lowestLevels = lowestRegimens.map(getSingleDoseLevels);
  const usualLevels = usualRegimens.map(getSingleDoseLevels);
  const allLevels = [...lowestLevels, ...usualLevels];

  const reachableMgL = Math.min(
    ...allLevels.flatMap((levels) => [levels.endMgL, levels.heavyAdultPeakMgL]),
  );
  return [...usualLevels, ...lowestLevels].reduce(clampMec, reachableMgL);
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
  const usualRegimens = listRegimensOfKind(file, fits, 'usual');
  const regimens = [...lowestRegimens, ...usualRegimens];
  if (regimens.length === 0) throw new TypeError('A model requires a lowest or usual regimen');

  if (file.effectType === 'immediate') {
    return { mecMgL: getImmediateMecMgL({ lowestRegimens, usualRegimens }), isMecDerived: true };
  }
  const { therapeuticLevel, molecularWeight } = file.kinetics;
  const publishedMgL = therapeuticLevel
    ? getConcentrationMgL(therapeuticLevel, 'low', molecularWeight)
    : Infinity;
  const troughMgL = Math.min(...regimens.map(getTroughMgL));
  return { mecMgL: Math.min(publishedMgL, troughMgL), isMecDerived: troughMgL < publishedMgL };
}
