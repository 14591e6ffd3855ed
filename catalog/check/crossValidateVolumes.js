import { estimateVolumes } from '../build/estimateVolumes.js';
import {
  getFoldDifference,
  getGeometricMean,
  getMedian,
  listLeaveOneOutErrors,
} from '../build/figures.js';
import { fitCurves } from '../build/fitCurves.js';

function summarizeFoldErrors(foldErrors) {
  return {
    ingredientCount: foldErrors.length,
    withinTwofoldCount: foldErrors.filter((foldError) => foldError <= 2).length,
    meanFoldError: getGeometricMean(foldErrors),
  };
}

/**
 * Measures how well the volume `estimateName` ('exposure' or 'stated') predicts printed peaks.
 * Each ingredient is predicted with the median factor of the others. Extended releases are excluded.
 */
export function crossValidateVolumes(ingredientFiles, estimateName) {
  const isComparable = ({ release, volumes }) =>
    release !== 'extended' && volumes.peak && volumes[estimateName];
  const ratios = ingredientFiles
    .filter((file) => file.kinetics)
    .flatMap((file) => fitCurves(file).find(isComparable) ?? [])
    .map(({ volumes }) => volumes.peak / volumes[estimateName]);
  return { factor: getMedian(ratios), ...summarizeFoldErrors(listLeaveOneOutErrors(ratios)) };
}

/** Returns the fold error of each printed peak of `model`, predicted without its own study. */
function listHeldOutPeakErrors(file, model) {
  const studies = model.studies?.filter((study) => study.peak) ?? [];
  if (studies.length < 2) return [];
  return studies.map((study, index) => {
    const models = [{ ...model, studies: studies.toSpliced(index, 1) }];
    const kinetics = { ...file.kinetics, models };
    const [fit] = fitCurves({ ...file, kinetics });
    const { peak } = estimateVolumes({ kinetics, studies: [study], rates: fit });
    return getFoldDifference(peak, fit.apparentVolumeLPerKg);
  });
}

/** Measures how well an ingredient's other studies predict each one. Extended releases are excluded. */
export function crossValidatePeaks(ingredientFiles) {
  const foldErrors = ingredientFiles
    .map((file) =>
      (file.kinetics?.models ?? [])
        .filter(({ release }) => release !== 'extended')
        .flatMap((model) => listHeldOutPeakErrors(file, model)),
    )
    .filter((studyErrors) => studyErrors.length > 0)
    .map(getGeometricMean);
  return summarizeFoldErrors(foldErrors);
}
