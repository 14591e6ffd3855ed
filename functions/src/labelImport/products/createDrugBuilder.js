import { createDrugId, formatInSentence, formatStrength } from '@dosewave/domain';
import { createSetKey, indexIngredients, matchIngredients } from './matchIngredients.js';
import { parseProduct } from './parseProduct.js';
import { formatSentenceCase, normalizeName } from './substanceNames.js';

/** Cold remedies have up to four; a multivitamin's name and strength would not fit a screen. */
const MAX_INGREDIENT_COUNT = 4;
const MAX_BRAND_NAME_LENGTH = 60;

const getIngredientIds = (items) => items.map(({ ingredientId }) => ingredientId);

/** Maps each set of ingredients to a drug that has it, a curated one if possible. */
function indexGroups(drugs) {
  const curatedDrugs = drugs.filter((drug) => !drug.isImported);
  return new Map(
    [...drugs, ...curatedDrugs].map((drug) => [
      createSetKey(getIngredientIds(drug.ingredients)),
      drug,
    ]),
  );
}

/** Returns `components` in the order that their group has, or else that the package prints. */
function sortComponents({ components, groupDrug, product }) {
  const getIndex = ({ ingredientId, shortName }) =>
    groupDrug
      ? getIngredientIds(groupDrug.ingredients).indexOf(ingredientId)
      : normalizeName(product.genericName).indexOf(normalizeName(shortName));
  return components.toSorted(
    (first, second) =>
      getIndex(first) - getIndex(second) || first.ingredientId.localeCompare(second.ingredientId),
  );
}

/** 'Alogliptin benzoate' alone, and 'Alogliptin + metformin' in a combination. */
function formatName(components) {
  if (components.length === 1) return components[0].name;
  const [firstName, ...otherNames] = components.map(({ ingredient, name, shortName }) =>
    ingredient ? name : shortName,
  );
  return [firstName, ...otherNames.map(formatInSentence)].join(' + ');
}

/** NDC repeats the generic name as the brand of an unbranded product. */
function getBrandNames({ brandName }, components) {
  const normalizedBrand = normalizeName(brandName);
  const isGenericName = components.some(({ shortName }) =>
    normalizedBrand.includes(normalizeName(shortName)),
  );
  if (!normalizedBrand || isGenericName || brandName.length > MAX_BRAND_NAME_LENGTH) return [];
  // Shorter words keep their case, for the sake of abbreviations such as XR and PM.
  return [brandName.trim().replace(/[a-z]{4,}/gi, formatSentenceCase)];
}

/** An unknown ingredient has no record of its own, so the drug carries its name. */
function buildDrugIngredient({ ingredient, ingredientId, amountMg, shortName }) {
  return { ingredientId, amountMg, ...(!ingredient && { name: shortName }) };
}

function buildDrug({ setId, product, groupId, components }) {
  const { form, release, unitVolumeMl, isOverTheCounter } = product;
  const [firstComponent] = components;
  const displayUnit = components.length === 1 ? firstComponent.displayUnit : 'mg';
  const strengthsMg = components.map(({ strengthMg }) => strengthMg);
  const strengthText = formatStrength(strengthsMg, displayUnit, unitVolumeMl);

  return {
    // The id lists the ingredients in the order of the strengths, which `groupId` need not do.
    id: createDrugId({
      groupId: getIngredientIds(components).join('-'),
      strengthText,
      release,
      form,
    }),
    groupId,
    name: formatName(components),
    strengthMg: firstComponent.strengthMg,
    strengthText,
    displayUnit,
    form,
    route: 'oral',
    release,
    effectType: firstComponent.ingredient?.effectType ?? 'immediate',
    covered: false,
    labelSetId: setId,
    sourceRef: `${setId}#dosage_and_administration`,
    modelVersion: null,
    brandNames: getBrandNames(product, components),
    ...(unitVolumeMl && { unitVolumeMl }),
    isOverTheCounter,
    isSystemic: true,
    isReviewed: false,
    isImported: true,
    ingredients: components.map(buildDrugIngredient),
  };
}

/**
 * Returns a function from a label's set id and one of its NDC records to `{ drug }` or
 * `{ skipReason }`. The drug joins the catalog's group with the same ingredients.
 */
export function createDrugBuilder(catalog) {
  const ingredientsByName = indexIngredients(catalog.ingredients);
  const drugsByIngredients = indexGroups(catalog.drugs);

  return (setId, record) => {
    const { product, skipReason } = parseProduct(record);
    if (!product) return { skipReason };
    const matches = matchIngredients({ catalog, ingredientsByName }, product.substances);
    if (matches.length > MAX_INGREDIENT_COUNT) return { skipReason: 'tooManyIngredients' };

    const ingredientIds = getIngredientIds(matches).sort();
    const groupDrug = drugsByIngredients.get(createSetKey(ingredientIds));
    const groupId = groupDrug?.groupId ?? ingredientIds.join('-');
    const components = sortComponents({ components: matches, groupDrug, product });
    return { drug: buildDrug({ setId, product, groupId, components }) };
  };
}
