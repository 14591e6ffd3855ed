import { getAmountMg, getConcentrationMgL, getDurationH } from './figures.js';
import { getLevelMg, getPeakLevelMg, REFERENCE_WEIGHT_KG } from './oneCompartment.js';
import { resolveRegimen } from './regimens.js';

/** A curve includes doses for 10 half-lives, so it cannot resolve a smaller share of its peak. */
const MIN_PEAK_FRACTION = 2 ** -10;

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

function getEndOfEffectLevelMgL({ fit, regimen }) {
  if (!fit.effectDuration) throw new TypeError(`The ${fit.release} model requires effectDuration`);
  const durationH = getDurationH(fit.effectDuration, 'centre');
  return getResolvableLevelMgL(fit, { doseMg: regimen.doseMg }, durationH);
}

function getTroughMgL({ fit, regimen }) {
  return getResolvableLevelMgL(fit, regimen, regimen.intervalH);
}

/**
 * Returns the mec that an ingredient's models share. For an immediate effect it is the level of
 * one lowest dose when its labelled effect ends. For a cumulative one it is the published range's
 * lower end, or the trough of the lowest regimen if that is lower.
 */
export function deriveEffectiveLevel(file, fits) {
  const lowestRegimens = listRegimensOfKind(file, fits, 'lowest');
  const regimens = [...lowestRegimens, ...listRegimensOfKind(file, fits, 'usual')];
  if (regimens.length === 0) throw new TypeError('A model requires a lowest or usual regimen');

  if (file.effectType === 'immediate') {
    return { mecMgL: Math.min(...regimens.map(getEndOfEffectLevelMgL)), isMecDerived: true };
  }
  const { therapeuticLevel, molecularWeight } = file.kinetics;
  const publishedMgL = therapeuticLevel
    ? getConcentrationMgL(therapeuticLevel, 'low', molecularWeight)
    : Infinity;
  const troughMgL = Math.min(...regimens.map(getTroughMgL));
  return { mecMgL: Math.min(publishedMgL, troughMgL), isMecDerived: troughMgL < publishedMgL };
}
