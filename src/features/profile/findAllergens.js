import { searchDrugs } from '@dosewave/domain';

/** Returns the drug classes and ingredients that match `query`; all classes for a blank one. */
export function findAllergens({ catalog, query }) {
  const text = query.trim().toLowerCase();
  const ingredientIds = searchDrugs({ catalog, query })
    .flatMap((drug) => drug.ingredients)
    .map(({ ingredientId }) => ingredientId);
  const candidates = [...new Set(ingredientIds)].map(catalog.getIngredient).filter(Boolean);
  // A brand needs all of its ingredients; an ingredient's name does not need those combined with it.
  const nameMatches = candidates.filter(({ name }) => name.toLowerCase().startsWith(text));
  const ingredients = nameMatches.length > 0 ? nameMatches : candidates;
  const classes = catalog.classes.filter(
    ({ id, name, isAllergyGroup }) =>
      isAllergyGroup &&
      (name.toLowerCase().includes(text) || ingredients[0]?.classIds.includes(id)),
  );
  return { classes, ingredients };
}
