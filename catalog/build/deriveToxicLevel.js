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
  const regimens = file.regimens.map((regimen) => resolveRegimen(regimen));
  const peaks = fits.flatMap((fit) =>
    regimens
      .filter((regimen) => regimen.release === fit.release)
      .map((regimen) => getRegimenPeakMgL({ ...fit, ...renalScaling }, regimen)),
  );
  return Math.max(...peaks);
}

/**
 * Returns `{ mtcMgL, renalAdjust, renalFraction? }` such that no labelled regimen is toxic. Only
 * the kidneys' share of `ke` is scaled where scaling all of it would make a renal dose toxic.
 * A level that a labelled regimen still exceeds is not used, and the dose limits decide.
 */
export function deriveToxicLevel(file, fits) {
  const { toxicLevel, renalExcretion, molecularWeight } = file.kinetics;
  const renalFraction = renalExcretion ? roundSignificant(getFraction(renalExcretion), 2) : 0;
  const renalAdjust = renalFraction >= MIN_RENAL_FRACTION;
  if (!toxicLevel) return { mtcMgL: null, renalAdjust };

  const mtcMgL = getConcentrationMgL(toxicLevel, 'low', molecularWeight);
  const renalScaling = [{ renalAdjust }, { renalAdjust, renalFraction }].find(
    (scaling) => getHighestLabelledPeakMgL(file, fits, scaling) <= mtcMgL,
  );
  return renalScaling ? { mtcMgL, ...renalScaling } : { mtcMgL: null, renalAdjust };
}
