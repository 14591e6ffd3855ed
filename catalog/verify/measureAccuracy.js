import { groupBy } from '@dosewave/domain';
import {
  getFoldDifference,
  getGeometricMean,
  getMedian,
  listLeaveOneOutErrors,
} from '../build/figures.js';
import { getPeakLevelMg, REFERENCE_WEIGHT_KG } from '../build/oneCompartment.js';
import { readCsv } from './readCsv.js';

/** Returns each measured single-dose curve with its peak. */
function readProfiles(directories) {
  const samples = readCsv(directories, 'observed/observed_concentrations.csv') ?? [];
  return [...groupBy(samples, (sample) => sample.profile_id).values()].map((curve) => ({
    ingredientId: curve[0].ingredient,
    study: curve[0].study,
    doseMg: Number(curve[0].dose_mg),
    weightKg: Number(curve[0].weight_kg) || REFERENCE_WEIGHT_KG,
    peakMgL: Math.max(...curve.map((sample) => Number(sample.concentration_mg_l))),
  }));
}

function getPeakRatio(model, { doseMg, weightKg, peakMgL }) {
  const volumeL = (model.vdLPerKg * weightKg) / model.bioavail;
  return getPeakLevelMg(model, { doseMg }) / volumeL / peakMgL;
}

/** Each study counts once, however many arms or individuals it reports. */
function listStudyRatios(model, profiles) {
  const studies = [...groupBy(profiles, ({ study }) => study).values()];
  return studies.map((arms) => getMedian(arms.map((arm) => getPeakRatio(model, arm))));
}

/** Returns the mean fold difference between one study and the median of the others, or null. */
function getStudyDisagreement(ratios) {
  return ratios.length < 2 ? null : getGeometricMean(listLeaveOneOutErrors(ratios));
}

/** The observed curves are of the parent drug, in a form without extended release. */
function compareIngredient(catalog, ingredientId, profiles) {
  const model =
    catalog.getModel(ingredientId, 'immediate') ?? catalog.getModel(ingredientId, 'delayed');
  if (!model) return { ingredientId, exclusionReason: 'no immediate- or delayed-release model' };
  if (model.analyte !== ingredientId) {
    return { ingredientId, exclusionReason: `the model describes ${model.analyte}` };
  }
  const studyRatios = listStudyRatios(model, profiles);
  const ratio = getMedian(studyRatios);
  return {
    ingredientId,
    ratio,
    foldError: getFoldDifference(ratio, 1),
    studyDisagreement: getStudyDisagreement(studyRatios),
  };
}

/** Compares modelled with observed peaks. `ratio` is modelled over observed. */
export function measureAccuracy({ catalog, directories }) {
  const results = [...groupBy(readProfiles(directories), (profile) => profile.ingredientId)].map(
    ([ingredientId, profiles]) => compareIngredient(catalog, ingredientId, profiles),
  );
  const comparisons = results.filter((result) => !result.exclusionReason);
  return {
    comparisons,
    exclusions: results.filter((result) => result.exclusionReason),
    meanFoldError: getGeometricMean(comparisons.map(({ foldError }) => foldError)),
    meanStudyDisagreement: getGeometricMean(
      comparisons.flatMap(({ studyDisagreement }) => studyDisagreement ?? []),
    ),
  };
}
