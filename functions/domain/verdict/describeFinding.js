import { getUniqueValues } from '../collections.js';
import { CONTRAINDICATION_DESCRIBERS } from './text/contraindicationText.js';
import { INTERACTION_DESCRIBERS } from './text/interactionText.js';
import { getDrugName, getIngredientName } from './text/names.js';
import { OVERDOSE_DESCRIBERS } from './text/overdoseText.js';
import { OVERLAP_DESCRIBERS } from './text/overlapText.js';
import { UNCHECKED_DESCRIBERS } from './text/uncheckedText.js';

const DESCRIBERS_BY_RULE = {
  ...OVERDOSE_DESCRIBERS,
  ...CONTRAINDICATION_DESCRIBERS,
  ...INTERACTION_DESCRIBERS,
  ...OVERLAP_DESCRIBERS,
  ...UNCHECKED_DESCRIBERS,
};

/** Returns the distinct catalog sources that `sourceRefs` cite. */
export function getSources(catalog, sourceRefs) {
  return getUniqueValues(sourceRefs.map((ref) => catalog.getSource(ref))).filter(Boolean);
}

/**
 * Returns a finding in patients' words: `{ title, message, advice, sources }`. With `isTaken`, the
 * advice is for a dose that has been taken. Only `advice` addresses the patient, since professionals
 * read the same `title` and `message`.
 */
export function describeFinding({ catalog, finding, isTaken = false }) {
  const [ingredientId, otherIngredientId] = finding.ingredientIds;
  const text = DESCRIBERS_BY_RULE[finding.rule]({
    catalog,
    finding,
    isTaken,
    ingredient: catalog.getIngredient(ingredientId),
    name: getIngredientName(catalog, ingredientId),
    otherName: getIngredientName(catalog, otherIngredientId),
    drug: catalog.getDrug(finding.drugIds[0]),
    drugNames: finding.drugIds.map((drugId) => getDrugName(catalog, drugId)),
  });
  return { ...text, sources: getSources(catalog, finding.sourceRefs) };
}
