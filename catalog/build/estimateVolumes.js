import { getConcentrationMgL, getFraction, getMedian, getVolumeLPerKg } from './figures.js';
import { getAccumulationFactor, getPeakLevelMg, REFERENCE_WEIGHT_KG } from './oneCompartment.js';

/** From this ratio of steady-state to single-dose level, a drug counts as accumulating. */
const ACCUMULATION_THRESHOLD = 1.5;

function getMedianVolumeLPerKg(studies, getVolumeL) {
  if (studies.length === 0) return null;
  return getMedian(
    studies.map((study) => getVolumeL(study) / (study.weightKg ?? REFERENCE_WEIGHT_KG)),
  );
}

/** Steady-state peaks take precedence for a drug that accumulates. */
function selectPeakStudies(studies, { ke }) {
  const peakStudies = studies.filter((study) => study.peak);
  const accumulatedStudies = peakStudies.filter(
    (study) => getAccumulationFactor(ke, study) >= ACCUMULATION_THRESHOLD,
  );
  return accumulatedStudies.length > 0 ? accumulatedStudies : peakStudies;
}

export function getBioavailability(kinetics) {
  return kinetics.bioavailability ? Math.min(1, getFraction(kinetics.bioavailability)) : 1;
}

/** Returns the mg of analyte in 1 mg of the salt or ester that a dose is weighed as. */
function getAnalyteFraction({ dosedCompound, molecularWeight }) {
  if (!dosedCompound) return 1;
  if (!molecularWeight) throw new TypeError('dosedCompound requires kinetics.molecularWeight');
  const { analyteCount = 1 } = dosedCompound;
  return (analyteCount * molecularWeight.value) / dosedCompound.molecularWeight.value;
}

function getStatedVolumeLPerKg(kinetics) {
  if (!kinetics.volume) return null;
  const absorbedFraction = getBioavailability(kinetics) * getAnalyteFraction(kinetics);
  return getVolumeLPerKg(kinetics.volume, REFERENCE_WEIGHT_KG) / absorbedFraction;
}

/**
 * Estimates the apparent volume (V/F, in L/kg) of one release in three independent ways. An
 * estimate is `null` where the file lacks its figures.
 */
export function estimateVolumes({ kinetics, studies = [], rates }) {
  const getMgL = (figure) => getConcentrationMgL(figure, 'centre', kinetics.molecularWeight);
  return {
    peak: getMedianVolumeLPerKg(
      selectPeakStudies(studies, rates),
      (study) => getPeakLevelMg(rates, study) / getMgL(study.peak),
    ),
    exposure: getMedianVolumeLPerKg(
      studies.filter((study) => study.exposure),
      (study) => study.doseMg / (rates.ke * getMgL(study.exposure)),
    ),
    stated: getStatedVolumeLPerKg(kinetics),
  };
}
