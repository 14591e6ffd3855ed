import MiniSearch from 'minisearch';
import { compareDrugs, compareText } from './drugs.js';
import { getUniqueValues, groupBy } from '../collections.js';

/** The words and abbreviations that packages print for each release. */
const RELEASE_WORDS = {
  immediate: 'immediate release ir',
  delayed: 'delayed release dr ec enteric coated',
  extended: 'extended release er xr xl sr cr',
};

/** Splits text into lower-case words without accents, apostrophes, digits or punctuation. */
export function splitWords(text) {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plainText.match(/\p{L}+/gu) ?? [];
}

/** Adds each name without its spaces, so that "peptobismol" finds Pepto-Bismol. */
function joinNames(names) {
  return names.flatMap((name) => [name, splitWords(name).join('')]).join(' ');
}

function getProductKey({ groupId, name, form, release, brandNames }) {
  return [groupId, name, form, release, ...brandNames].join('|');
}

function compareProducts([first], [second]) {
  return compareText(first.groupId, second.groupId) || compareDrugs(first, second);
}

/**
 * Indexes products: lists of drugs that differ only in strength. A document's id is its index in
 * `products`, which is in display order.
 */
export function createSearchIndex({ drugs, ingredientsById }) {
  const products = [...groupBy(drugs, getProductKey).values()]
    .map((productDrugs) => productDrugs.sort(compareDrugs))
    .sort(compareProducts);
  const getIngredientNames = ({ ingredientId }) => {
    const ingredient = ingredientsById.get(ingredientId);
    return ingredient ? [ingredient.name, ...ingredient.aliases] : [];
  };
  const getCategory = ({ category, ingredients }) =>
    ingredients.length === 1
      ? ingredientsById.get(ingredients[0].ingredientId)?.category
      : category;

  const engine = new MiniSearch({
    fields: ['name', 'otherNames', 'form', 'category'],
    tokenize: (text) => getUniqueValues(splitWords(text)),
  });
  engine.addAll(
    products.map(([drug], id) => ({
      id,
      name: joinNames([drug.name]),
      otherNames: joinNames([...drug.brandNames, ...drug.ingredients.flatMap(getIngredientNames)]),
      category: getCategory(drug) ?? '',
      form: `${drug.form} ${RELEASE_WORDS[drug.release]} ${drug.unitVolumeMl ? 'liquid syrup' : ''}`,
    })),
  );
  return { engine, products };
}
