import { getConcentrationMgL, getFraction, getMedian, getVolumeLPerKg } from './figures.js';
import { getPeakLevelMg, REFERENCE_WEIGHT_KG } from './oneCompartment.js';

/** The median ratio of the volume from East Asian subjects to that from others, in labels with both. */
const EAST_ASIAN_VOLUME_RATIO = 0.93;

function getWeightKg({ weightKg, isEastAsian }) {
  return weightKg ?? REFERENCE_WEIGHT_KG * (isEastAsian ? EAST_ASIAN_VOLUME_RATIO : 1);
}

function getMedianVolumeLPerKg(studies, getVolumeL) {
  if (studies.length === 0) return null;
  return getMedian(studies.map((study) => getVolumeL(study) / getWeightKg(study)));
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
 * Estimates the apparent volume (V/F, in L/kg) of one release in several ways. An estimate is
 * `null` where the file lacks its figures.
 */
export function estimateVolumes({ kinetics, studies = [], rates }) {
  const getMgL = (figure) => getConcentrationMgL(figure, 'centre', kinetics.molecularWeight);
  const getPeakVolumeLPerKg = (selectedStudies) =>
    getMedianVolumeLPerKg(
      selectedStudies.filter((study) => study.peak),
      (study) => getPeakLevelMg(rates, study) / getMgL(study.peak),
    );

  return {
    peak: getPeakVolumeLPerKg(studies),
    singleDosePeak: getPeakVolumeLPerKg(studies.filter((study) => !study.intervalH)),
    steadyStatePeak: getPeakVolumeLPerKg(studies.filter((study) => study.intervalH)),
    exposure: getMedianVolumeLPerKg(
      studies.filter((study) => study.exposure),
      (study) => study.doseMg / (rates.ke * getMgL(study.exposure)),
    ),
    stated: getStatedVolumeLPerKg(kinetics),
  };
}
