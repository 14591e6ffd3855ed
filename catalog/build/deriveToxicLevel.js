import { getEliminationRate } from '@dosewave/domain';
import { getConcentrationMgL, getFraction, roundSignificant } from './figures.js';
import { getPeakLevelMg } from './oneCompartment.js';
import { getRegimenWeightsKg, resolveRegimen } from './regimens.js';

const MIN_RENAL_FRACTION = 0.5;

function getRegimenPeakMgL(model, regimen) {
  const ke = getEliminationRate(model, { crClMlMin: regimen.crClMlMin, hepatic: 'none' });
  const volumeL = model.apparentVolumeLPerKg * Math.min(...getRegimenWeightsKg(regimen));
  return getPeakLevelMg({ ka: model.ka, ke }, regimen) / volumeL;
}

function getHighestLabelledPeakMgL(file, fits, renalScaling) {
  const regimens = (file.regimens ?? []).map((regimen) => resolveRegimen(regimen));
  const peaks = fits.flatMap((fit) =>
    regimens
      .filter((regimen) => regimen.release === fit.release)
      .map((regimen) => getRegimenPeakMgL({ ...fit, ...renalScaling }, regimen)),
  );
  return Math.max(...peaks);
}

function getToxicLevelMgL({ toxicLevel, molecularWeight }) {
  return toxicLevel ? getConcentrationMgL(toxicLevel, 'low', molecularWeight) : null;
}

/** Tests whether a labelled regimen exceeds half of the toxic level. */
export function hasNarrowMargin(file, fits) {
  const mtcMgL = getToxicLevelMgL(file.kinetics) ?? Infinity;
  return getHighestLabelledPeakMgL(file, fits, { renalAdjust: false }) > mtcMgL / 2;
}

/**
 * Returns `{ mtcMgL, renalAdjust, renalFraction? }` such that no labelled regimen is toxic. Only
 * the kidneys' share of `ke` is scaled where scaling all of it would make a renal dose toxic.
 * A level that a labelled regimen still exceeds is not used, and the dose limits decide.
 */
export function deriveToxicLevel(file, fits) {
  const { renalExcretion } = file.kinetics;
  const renalFraction = renalExcretion ? roundSignificant(getFraction(renalExcretion), 2) : 0;
  const renalAdjust = renalFraction >= MIN_RENAL_FRACTION;
  const mtcMgL = getToxicLevelMgL(file.kinetics);
  if (mtcMgL === null) return { mtcMgL, renalAdjust };

  const renalScaling = [{ renalAdjust }, { renalAdjust, renalFraction }].find(
    (scaling) => getHighestLabelledPeakMgL(file, fits, scaling) <= mtcMgL,
  );
  return renalScaling ? { mtcMgL, ...renalScaling } : { mtcMgL: null, renalAdjust };
}
