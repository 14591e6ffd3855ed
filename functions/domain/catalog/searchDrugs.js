import { splitWords } from './searchIndex.js';

/** A number with an optional unit, which may be half typed: "500", "2,5 mg", "50 mc". */
const STRENGTH_PATTERN = /(\d*[.,]?\d+)\s*(?:(?:m|mg|mc|mcg|ug|µg|ml|g)\b)?/gi;

/** Strictest first. `fuzzy` returns the maximum edit distance. */
const FUZZY_OPTIONS = [
  { prefix: true, fuzzy: (word) => (word.length >= 4 ? 1 : 0) },
  // Two swapped letters are two edits.
  { prefix: true, fuzzy: (word) => (word.length >= 5 ? 2 : 0) },
];

const NAME_FIELDS = ['name', 'otherNames'];

function parseStrengths(text) {
  return [...text.matchAll(STRENGTH_PATTERN)].map(([, digits]) =>
    Number(digits.replace(/^([1-9]\d*),(\d{3})$/, '$1$2').replace(',', '.')),
  );
}

/** The first word is part of a name; later words may be a form. Stray spaces are tolerated. */
function createExpression(words) {
  const [firstWord, ...otherWords] = words;
  const firstWordQuery = { queries: [firstWord], fields: NAME_FIELDS };
  if (otherWords.length === 0) return firstWordQuery;
  return {
    combineWith: 'OR',
    queries: [
      { combineWith: 'AND', queries: [firstWordQuery, ...otherWords] },
      { queries: [words.join('')], fields: NAME_FIELDS },
    ],
  };
}

/** The first search with a match decides, so a correctly spelled word never lists look-alikes. */
function findProducts({ catalog, words, includesCategories }) {
  const nameExpression = createExpression(words);
  const categoryExpression = { combineWith: 'AND', queries: words, fields: ['category'] };
  const searches = [
    [nameExpression, { prefix: true }],
    ...(includesCategories ? [[categoryExpression, { prefix: true }]] : []),
    ...FUZZY_OPTIONS.map((options) => [nameExpression, options]),
  ];
  for (const [expression, options] of searches) {
    const matches = catalog
      .getSearchIndexes()
      .flatMap(({ engine, products }) =>
        engine
          .search(expression, options)
          .map((result) => ({ result, drugs: products[result.id] })),
      );
    if (matches.length > 0) return matches;
  }
  return [];
}

function createCandidates({ result, drugs }, strengths) {
  // A one-letter query is the start of a name, even if it is a word in another ("Cyclosporine A").
  const isWholeWordMatch =
    result.queryTerms.join('').length > 1 &&
    result.queryTerms.every((word) => result.terms.includes(word));
  const isGenericNameMatch = Object.values(result.match).some((fields) => fields.includes('name'));
  return drugs.map((drug) => ({
    drug,
    productIndex: result.id,
    isWholeWordMatch,
    isGenericNameMatch,
    isCombination: drug.ingredients.length > 1,
    strengthMatchCount: strengths.filter((strength) =>
      parseStrengths(drug.strengthText).includes(strength),
    ).length,
  }));
}

function compareCandidates(first, second) {
  return (
    second.isWholeWordMatch - first.isWholeWordMatch ||
    first.isCombination - second.isCombination ||
    second.strengthMatchCount - first.strengthMatchCount ||
    second.drug.isReviewed - first.drug.isReviewed ||
    second.isGenericNameMatch - first.isGenericNameMatch ||
    first.productIndex - second.productIndex
  );
}

/** Only a custom drug can have a name without letters. */
function findCustomDrugs(catalog, text) {
  return text === ''
    ? []
    : catalog.drugs.filter((drug) => drug.isCustom && drug.name.includes(text));
}

/**
 * Returns the drugs whose generic, international or brand name matches `query`, best match first.
 * With `includesCategories`, a query that is no name can match a category, such as "fever".
 * A number in the query ranks that strength first and hides no other.
 */
export function searchDrugs({ catalog, query, includesCategories = false }) {
  const words = splitWords(query.replace(STRENGTH_PATTERN, ' '));
  if (words.length === 0) return findCustomDrugs(catalog, query.trim());
  const strengths = parseStrengths(query);

  return findProducts({ catalog, words, includesCategories })
    .flatMap((product) => createCandidates(product, strengths))
    .sort(compareCandidates)
    .map(({ drug }) => drug);
}
