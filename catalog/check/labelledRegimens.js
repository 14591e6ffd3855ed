import { groupBy } from '@dosewave/domain';
import { resolveRegimen } from '../build/regimens.js';

const WEEK_H = 168;

function isCheckedInMg(drug) {
  return drug.strengthMg !== null && drug.isSystemic && drug.isReviewed;
}

function findComponent(drug, ingredientId) {
  return drug.ingredients.find((component) => component.ingredientId === ingredientId);
}

/** Converts an amount of one ingredient to a dose in the basis that the drug's package prints. */
export function getPrintedDoseMg({ drug, ingredientId, amountMg }) {
  return (amountMg / findComponent(drug, ingredientId).amountMg) * drug.strengthMg;
}

/** Returns the drugs of a file whose dose is in mg and is checked against limits. */
export function listCheckedDrugs(catalog, file) {
  return catalog.getGroupDrugs(file.id).filter(isCheckedInMg);
}

/**
 * Returns one drug for each distinct set of limits, of those that can deliver the regimen: the
 * file's own, else the combinations that contain its ingredient.
 */
function listCandidateDrugs(catalog, file, { release = 'immediate', intervalH }) {
  const canDeliver = (drug) =>
    drug.release === release && (drug.frequency !== 'weekly' || intervalH >= WEEK_H);
  const ownDrugs = listCheckedDrugs(catalog, file).filter(canDeliver);
  if (ownDrugs.length === 0) {
    return catalog.drugs.filter(
      (drug) => findComponent(drug, file.id) && isCheckedInMg(drug) && canDeliver(drug),
    );
  }
  if (file.ingredientIds) return ownDrugs;
  const drugsByLimits = groupBy(ownDrugs, (drug) => JSON.stringify([drug.covered, drug.limits]));
  return [...drugsByLimits.values()].map(([drug]) => drug);
}

function createVariant({ file, regimen, drug }) {
  const resolvedRegimen = resolveRegimen(regimen, drug);
  if (file.ingredientIds) return { ...resolvedRegimen, drug };
  const amountMg = resolvedRegimen.doseMg;
  const doseMg = getPrintedDoseMg({ drug, ingredientId: file.id, amountMg });
  return { ...resolvedRegimen, drug, doseMg, amountMg };
}

/**
 * Lists a file's regimens, each with a `description` and `variants`: the regimen as taken with
 * each candidate `drug`, ready for `simulateRegimen`.
 */
export function listLabelledRegimens(catalog, file) {
  return (file.regimens ?? []).map((regimen, index) => ({
    ...regimen,
    description: `regimens.${index} (${regimen.kinds.join(', ')})`,
    variants: listCandidateDrugs(catalog, file, regimen).map((drug) =>
      createVariant({ file, regimen, drug }),
    ),
  }));
}
