import { groupBy } from '@dosewave/domain';
import { formatSentenceCase, isCompleteName, normalizeName, removeSalt } from './substanceNames.js';

/** Returns the same key for the same set of names, in any order. */
export function createSetKey(names) {
  return [...new Set(names)].sort().join('/');
}

/** Maps each normalised name and alias to its ingredient. An alias with a slash is a mixture. */
export function indexIngredients(ingredients) {
  const entries = ingredients.flatMap((ingredient) =>
    [ingredient.id, ingredient.name, ...ingredient.aliases].map((name) => [
      createSetKey(name.split('/').map(normalizeName)),
      ingredient,
    ]),
  );
  return new Map(entries.filter(([name]) => isCompleteName(name)));
}

function matchSubstance(ingredientsByName, substance) {
  const saltName = normalizeName(substance.name);
  const baseName = removeSalt(saltName);
  const ingredient = ingredientsByName.get(saltName) ?? ingredientsByName.get(baseName) ?? null;
  return {
    ...substance,
    saltName,
    baseName,
    ingredient,
    // The id that a file for an unknown substance would have, so that adding the file links it.
    ingredientId: ingredient?.id ?? baseName.replaceAll(' ', '-'),
    // A salt that the catalog does not list stays in the name, because its strengths differ.
    name: ingredientsByName.get(saltName)?.name ?? formatSentenceCase(saltName),
  };
}

/** Returns one component for the salts of one ingredient. */
function createComponent(catalog, salts) {
  const [{ ingredient, ingredientId, name, saltName, baseName, displayUnit }] = salts;
  const totalMg = salts.reduce((sumMg, salt) => sumMg + salt.strengthMg, 0);
  // The shares of two salts are rounded, so 287.5 mg and 212.6 mg make a 500 mg tablet.
  const strengthMg = Number(totalMg.toPrecision(salts.length > 1 ? 3 : 8));
  const saltDrugs = catalog
    .getGroupDrugs(ingredientId)
    .filter((drug) => !drug.isImported && normalizeName(drug.name) === saltName);
  // NDC does not say whether a strength weighs the salt or the base. It is converted only where a
  // curated drug has that salt and strength; otherwise it counts in full, which is the higher case.
  const sameStrengthDrug = saltDrugs.find((drug) => drug.strengthMg === strengthMg);
  const shortName = ingredient?.name ?? formatSentenceCase(baseName);

  return {
    ingredient,
    ingredientId,
    name: salts.length > 1 ? shortName : (saltDrugs[0]?.name ?? name),
    shortName,
    strengthMg,
    amountMg: sameStrengthDrug?.ingredients[0].amountMg ?? strengthMg,
    displayUnit: ingredient?.displayUnit ?? displayUnit,
  };
}

/**
 * Maps a product's substances to one component for each ingredient: `{ ingredient, ingredientId,
 * name, shortName, strengthMg, amountMg, displayUnit }`. `ingredient` is null if it is unknown.
 */
export function matchIngredients({ catalog, ingredientsByName }, substances) {
  const matches = substances.map((substance) => matchSubstance(ingredientsByName, substance));
  const mixture = ingredientsByName.get(createSetKey(matches.map(({ baseName }) => baseName)));
  const salts = mixture
    ? matches.map((match) => ({ ...match, ingredient: mixture, ingredientId: mixture.id }))
    : matches;
  return [...groupBy(salts, ({ ingredientId }) => ingredientId).values()].map((ingredientSalts) =>
    createComponent(catalog, ingredientSalts),
  );
}
