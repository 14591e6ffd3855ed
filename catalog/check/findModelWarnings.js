import { getDurationH, getFoldDifference } from '../build/figures.js';
import { fitCurves } from '../build/fitCurves.js';
import { getTimeToPeakH } from '../build/oneCompartment.js';

const MAX_FOLD_DIFFERENCE = 2;

function describeDifference(description, first, second) {
  if (!first || !second || getFoldDifference(first, second) <= MAX_FOLD_DIFFERENCE) return [];
  return [`${description}: ${first.toPrecision(3)} against ${second.toPrecision(3)}`];
}

/** Lists disagreements between a file's figures. Each is a reason to reread the source. */
export function findModelWarnings(catalog, file) {
  const model = file.kinetics && catalog.getModel(file.id, file.kinetics.models[0].release);
  if (!model) return [];
  const isToxicLevelUnused = file.kinetics.toxicLevel && model.mtcMgL === null;

  return [
    ...fitCurves(file).flatMap((fit) => [
      ...describeDifference(
        `${fit.release} V/F (L/kg) from studies and from kinetics.volume`,
        fit.volumes.peak ?? fit.volumes.exposure,
        fit.volumes.stated,
      ),
      ...describeDifference(
        `${fit.release} time to peak (h), modelled and labelled`,
        getTimeToPeakH(fit),
        getDurationH(fit.timeToPeak, 'centre'),
      ),
    ]),
    ...(isToxicLevelUnused ? ['toxicLevel is unused, because a labelled regimen exceeds it'] : []),
  ];
}
