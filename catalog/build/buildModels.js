import { getSourceRef, listCitations } from './citations.js';
import { deriveEffectiveLevel } from './deriveEffectiveLevel.js';
import { deriveToxicLevel, hasNarrowMargin } from './deriveToxicLevel.js';
import { getBioavailability } from './estimateVolumes.js';
import { getAmountMg, getFraction, roundSignificant } from './figures.js';
import { fitCurves } from './fitCurves.js';

const roundParameter = (value) => roundSignificant(value, 4);

function listSourceRefs(file, fit) {
  const citations = listCitations([fit, file.halfLife, { ...file.kinetics, models: [] }]);
  return [...new Set(citations.map(({ citation }) => getSourceRef(citation, file.labels)))];
}

function selectFits(file) {
  const fits = fitCurves(file);
  return hasNarrowMargin(file, fits) ? fitCurves(file, { isNearToxicLevel: true }) : fits;
}

/** Derives one DrugModel for each release in an ingredient file's `kinetics`. */
export function buildModels(file) {
  if (!file.kinetics) return [];
  const { analyte, smokerClearanceIncrease } = file.kinetics;
  const fits = selectFits(file);
  const bioavail = getBioavailability(file.kinetics);
  const { mecMgL, isMecDerived } = deriveEffectiveLevel(file, fits);

  return fits.map((fit) => ({
    ingredientId: file.id,
    release: fit.release,
    analyte,
    ka: roundParameter(fit.ka),
    ke: roundParameter(fit.ke),
    vdLPerKg: roundParameter(fit.apparentVolumeLPerKg * bioavail),
    bioavail: roundParameter(bioavail),
    mecMgL: roundParameter(mecMgL),
    isMecDerived,
    ...deriveToxicLevel(file, fits),
    maxDailyMg: file.limits.maxDaily ? getAmountMg(file.limits.maxDaily, 'high') : null,
    smokerKeFactor:
      smokerClearanceIncrease && roundParameter(1 + getFraction(smokerClearanceIncrease)),
    sourceRefs: listSourceRefs(file, fit),
    revisedAt: file.labels.main.date,
  }));
}
