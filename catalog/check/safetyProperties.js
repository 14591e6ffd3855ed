import { evaluateDose } from '@dosewave/domain';
import { getRegimenWeightsKg } from '../build/regimens.js';
import { getPrintedDoseMg, listCheckedDrugs, listLabelledRegimens } from './labelledRegimens.js';
import { createReferencePatient, simulateRegimen, START_AT } from './referencePatient.js';

const EXCESS_FACTOR = 1.01;

function getDoseVerdict(catalog, drug, doseMg) {
  const dose = { drugId: drug.id, doseMg, at: START_AT };
  return evaluateDose({ ...createReferencePatient(catalog), dose }).verdict;
}

/**
 * Two cautions are expected: a regimen is simulated beyond the longest labelled course, and the
 * highest one may exceed the usual maximum.
 */
function findOverdose({ patient, file, variant }) {
  return simulateRegimen(patient, variant)
    .findings.filter(({ kind, rule }) => kind === 'overdose' && rule !== 'courseLength')
    .filter(({ ingredientIds }) => file.ingredientIds || ingredientIds.includes(file.id))
    .find(({ severity }) => severity === 'danger' || !variant.kinds.includes('highest'));
}

/** Lists the labelled regimens that are an overdose with every product. */
export function findFalseOverdoses(catalog, file) {
  return listLabelledRegimens(catalog, file).flatMap((regimen) => {
    const { description, variants, crClMlMin = null } = regimen;
    if (variants.length === 0) return `${description} has no product of its release`;
    return getRegimenWeightsKg(regimen).flatMap((weightKg) => {
      const patient = createReferencePatient(catalog, { weightKg, crClMlMin });
      const overdoses = variants.map((variant) => findOverdose({ patient, file, variant }));
      if (!overdoses.every(Boolean)) return [];
      return `${description} fails ${overdoses[0].rule} at ${weightKg} kg`;
    });
  });
}

/** Lists the drugs for which ten times the highest labelled dose is `ok`. */
export function findUndetectedTenfoldDoses(catalog, file) {
  const drugs = listCheckedDrugs(catalog, file);
  const regimenDosesMg = listLabelledRegimens(catalog, file)
    .flatMap(({ variants }) => variants)
    .map(({ doseMg }) => doseMg);
  const doseMg = 10 * Math.max(...regimenDosesMg, ...drugs.map(({ strengthMg }) => strengthMg));
  return drugs
    .filter((drug) => getDoseVerdict(catalog, drug, doseMg) === 'ok')
    .map((drug) => `${doseMg} mg of ${drug.id} is ok`);
}

function getStatedMaximumMg(limits = {}) {
  const { maxSingleMg = Infinity, maxDailyMg = Infinity, maxWeeklyMg = Infinity } = limits;
  return Math.min(maxSingleMg, maxDailyMg, maxWeeklyMg);
}

/** Lists the drugs for which one dose just over a stated maximum is not `danger`. */
export function findUnenforcedMaximums(catalog, file) {
  return listCheckedDrugs(catalog, file).flatMap((drug) => {
    const { id: ingredientId, limits } = catalog.getIngredient(drug.ingredients[0].ingredientId);
    const maximumMg = Math.min(
      getStatedMaximumMg(drug.limits),
      getPrintedDoseMg({ drug, ingredientId, amountMg: getStatedMaximumMg(limits) }),
    );
    if (maximumMg === Infinity) return [];
    const verdict = getDoseVerdict(catalog, drug, maximumMg * EXCESS_FACTOR);
    return verdict === 'danger' ? [] : `more than ${maximumMg} mg of ${drug.id} is ${verdict}`;
  });
}
