import { estimateVolumes } from './estimateVolumes.js';
import { getDurationH } from './figures.js';
import { solveAbsorptionRate } from './oneCompartment.js';

const MIN_RATE_RATIO = 1.05;

/**
 * A level peaks before the drug has distributed, so the other two estimates of its volume are too
 * large. Each factor is the median ratio of the volume from a label's peak to that estimate.
 */
const PEAK_VOLUME_FACTORS = { exposure: 0.72, stated: 0.83 };

/**
 * With `ka < ke`, absorption sets the final decline. An immediate effect ends with that decline,
 * so it must not be slower than a half-life that the label states for this release.
 */
function allowsSlowAbsorption({ effectType }, { release, halfLife }) {
  return release === 'extended' && !(halfLife && effectType === 'immediate');
}

/**
 * Without slow absorption, a peak later than 1/ke is due to a lag or a constant input, which the
 * model cannot express: its curve peaks early.
 */
function fitRates(file, model) {
  const { release, halfLife = file.halfLife, timeToPeak } = model;
  if (!halfLife) throw new TypeError(`The ${release} model requires halfLife`);
  const ke = Math.LN2 / getDurationH(halfLife, 'centre');
  const ka = solveAbsorptionRate({ ke, timeToPeakH: getDurationH(timeToPeak, 'centre') });
  return { ke, ka: allowsSlowAbsorption(file, model) ? ka : Math.max(ka, MIN_RATE_RATIO * ke) };
}

function hasStudy({ volumes }) {
  return Boolean(volumes.peak ?? volumes.exposure);
}

/**
 * A release without a study takes the clearance of a faster release that has one, else the stated
 * volume. An extended release's peak predicts a faster one's no better than the stated volume.
 */
function selectVolume({ fit, fits, volumeFactors }) {
  const fastFits = fits.filter(({ release }) => release !== 'extended');
  const studiedFit = [fit, ...fastFits].find(hasStudy);
  if (studiedFit) {
    const { peak, exposure } = studiedFit.volumes;
    return ((peak ?? volumeFactors.exposure * exposure) * studiedFit.ke) / fit.ke;
  }
  if (!fit.volumes.stated) {
    throw new TypeError(`The ${fit.release} model requires studies or kinetics.volume`);
  }
  return (volumeFactors.stated * fit.volumes.stated * (fastFits[0] ?? fit).ke) / fit.ke;
}

/**
 * Fits each release of an ingredient file. Returns its model entries with `ka`, `ke`, the three
 * `volumes` estimates and the selected `apparentVolumeLPerKg`.
 */
export function fitCurves(file, volumeFactors = PEAK_VOLUME_FACTORS) {
  const { kinetics } = file;
  const fits = kinetics.models.map((model) => {
    const rates = fitRates(file, model);
    const volumes = estimateVolumes({ kinetics, studies: model.studies, rates });
    return { ...model, ...rates, volumes };
  });
  return fits.map((fit) => ({
    ...fit,
    apparentVolumeLPerKg: selectVolume({ fit, fits, volumeFactors }),
  }));
}
