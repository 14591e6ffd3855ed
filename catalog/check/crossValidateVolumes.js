import { getFoldDifference, getGeometricMean, getMedian } from '../build/figures.js';
import { fitCurves } from '../build/fitCurves.js';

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
  const foldErrors = ratios.map((ratio, index) =>
    getFoldDifference(ratio, getMedian(ratios.toSpliced(index, 1))),
  );
  return {
    factor: getMedian(ratios),
    ingredientCount: ratios.length,
    withinTwofoldCount: foldErrors.filter((foldError) => foldError <= 2).length,
    meanFoldError: getGeometricMean(foldErrors),
  };
}
