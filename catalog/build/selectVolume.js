import { getGeometricMean } from './figures.js';
import { getAccumulationFactor } from './oneCompartment.js';

/**
 * A level peaks before the drug has distributed, so the other two estimates of its volume are too
 * large. Each factor is the median ratio of the volume from a label's peak to that estimate.
 */
const PEAK_VOLUME_FACTORS = { exposure: 0.69, stated: 0.79 };

/** A toxic level is measured after distribution, so no factor applies near it. */
const UNIT_FACTORS = { exposure: 1, stated: 1 };

/** From this ratio of steady-state to single-dose level with daily doses, a drug accumulates. */
const ACCUMULATION_THRESHOLD = 1.5;

function hasStudy({ volumes }) {
  return Boolean(volumes.peak ?? volumes.exposure);
}

/** Where a drug accumulates, the stated volume predicts its steady state better than one dose does. */
function getSteadyStateVolume({ release, ke, volumes }) {
  const isAccumulating = getAccumulationFactor(ke, { intervalH: 24 }) >= ACCUMULATION_THRESHOLD;
  const canUseStatedVolume = isAccumulating && release !== 'extended';
  return volumes.steadyStatePeak ?? (canUseStatedVolume ? volumes.stated : null);
}

/** A curve shows both the first dose and the steady state. Near a toxic level, the latter decides. */
function getPeakVolume(fit, isNearToxicLevel) {
  const volumes = [getSteadyStateVolume(fit), fit.volumes.singleDosePeak].filter(Boolean);
  return isNearToxicLevel ? volumes[0] : getGeometricMean(volumes);
}

/**
 * Returns the apparent volume (L/kg) of `fit`, one of an ingredient's `fits`. A release without a
 * study takes the clearance of a faster release that has one, else the stated volume. An extended
 * release's peak predicts a faster one's no better than the stated volume.
 */
export function selectVolume({ fit, fits, isNearToxicLevel }) {
  const factors = isNearToxicLevel ? UNIT_FACTORS : PEAK_VOLUME_FACTORS;
  const fastFits = fits.filter(({ release }) => release !== 'extended');
  const studiedFit = [fit, ...fastFits].find(hasStudy);
  if (studiedFit) {
    const volume = studiedFit.volumes.peak
      ? getPeakVolume(studiedFit, isNearToxicLevel)
      : factors.exposure * studiedFit.volumes.exposure;
    return (volume * studiedFit.ke) / fit.ke;
  }
  if (!fit.volumes.stated) {
    throw new TypeError(`The ${fit.release} model requires studies or kinetics.volume`);
  }
  return (factors.stated * fit.volumes.stated * (fastFits[0] ?? fit).ke) / fit.ke;
}
