import { estimateVolumes } from './estimateVolumes.js';
import { getDurationH } from './figures.js';
import { solveAbsorptionRate } from './oneCompartment.js';

const MIN_RATE_RATIO = 1.05;

/**
 * A level peaks before the drug has filled its stated volume. This is the median ratio of the
 * volume from a label's peak to the stated volume, over the 88 ingredients that had both.
 */
const PEAK_VOLUME_FRACTION = 0.84;

/**
 * Only an extended release may absorb more slowly than it is eliminated. For any other, a peak
 * later than 1/ke is due to a lag, which the model cannot express: its curve peaks early.
 */
function fitRates(file, { release, halfLife = file.halfLife, timeToPeak }) {
  if (!halfLife) throw new TypeError(`The ${release} model requires halfLife`);
  const ke = Math.LN2 / getDurationH(halfLife, 'centre');
  const ka = solveAbsorptionRate({ ke, timeToPeakH: getDurationH(timeToPeak, 'centre') });
  return { ke, ka: release === 'extended' ? ka : Math.max(ka, MIN_RATE_RATIO * ke) };
}

function getStudyVolume({ volumes }) {
  return volumes.peak ?? volumes.exposure;
}

/**
 * A release without a study takes the clearance of a faster release that has one, else the stated
 * volume. An extended release lends its volume to none: it is up to 4 times the immediate one's.
 */
function selectVolume({ fit, fits, statedVolumeFraction }) {
  const fastFits = fits.filter(({ release }) => release !== 'extended');
  const studiedFit = [fit, ...fastFits].find(getStudyVolume);
  if (studiedFit) return (getStudyVolume(studiedFit) * studiedFit.ke) / fit.ke;
  if (!fit.volumes.stated) {
    throw new TypeError(`The ${fit.release} model requires studies or kinetics.volume`);
  }
  return (statedVolumeFraction * fit.volumes.stated * (fastFits[0] ?? fit).ke) / fit.ke;
}

/**
 * Fits each release of an ingredient file. Returns its model entries with `ka`, `ke`, the three
 * `volumes` estimates and the selected `apparentVolumeLPerKg`.
 */
export function fitCurves(file, { statedVolumeFraction = PEAK_VOLUME_FRACTION } = {}) {
  const { kinetics } = file;
  const fits = kinetics.models.map((model) => {
    const rates = fitRates(file, model);
    const volumes = estimateVolumes({ kinetics, studies: model.studies, rates });
    return { ...model, ...rates, volumes };
  });
  return fits.map((fit) => ({
    ...fit,
    apparentVolumeLPerKg: selectVolume({ fit, fits, statedVolumeFraction }),
  }));
}
