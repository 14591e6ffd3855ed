import { estimateVolumes } from './estimateVolumes.js';
import { getDurationH } from './figures.js';
import { solveAbsorptionRate } from './oneCompartment.js';
import { selectVolume } from './selectVolume.js';

const MIN_RATE_RATIO = 1.05;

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

/**
 * Fits each release of an ingredient file. Returns its model entries with `ka`, `ke`, the
 * `volumes` estimates and the selected `apparentVolumeLPerKg`.
 */
export function fitCurves(file, { isNearToxicLevel = false } = {}) {
  const { kinetics } = file;
  const fits = kinetics.models.map((model) => {
    const rates = fitRates(file, model);
    const volumes = estimateVolumes({ kinetics, studies: model.studies, rates });
    return { ...model, ...rates, volumes };
  });
  return fits.map((fit) => ({
    ...fit,
    apparentVolumeLPerKg: selectVolume({ fit, fits, isNearToxicLevel }),
  }));
}
