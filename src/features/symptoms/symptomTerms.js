import { DAY_MS, groupBy } from '@dosewave/domain';
import { SYMPTOM_SYNONYMS } from './symptomSynonyms.js';

const MAX_TERM_COUNT = 12;
const MAX_LOGGED_TERM_COUNT = 4;
const RECENT_USE_MS = 7 * DAY_MS;
const GENERAL_TERMS = ['Headache', 'Nausea', 'Dizziness', 'Drowsiness', 'Rash', 'Stomach pain'];

/** Returns the common side effects of the drugs in use, those that most drugs list first. */
function getListedTerms({ catalog, intakes, now }) {
  const drugIds = new Set(
    intakes
      .filter(({ at, status }) => at > now - RECENT_USE_MS && status === 'taken')
      .map(({ drugId }) => drugId),
  );
  const sideEffects = [...drugIds]
    .flatMap((drugId) => catalog.getDrug(drugId)?.ingredients ?? [])
    .flatMap(({ ingredientId }) => catalog.getSideEffects(ingredientId))
    .filter(({ frequency }) => frequency === 'common');
  return [...groupBy(sideEffects, ({ term }) => term)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([term]) => term);
}

/** Returns the terms to offer without a search: recently logged, then listed, then general ones. */
export function getSuggestedTerms({ symptoms, ...records }) {
  const loggedTerms = [...new Set(symptoms.map(({ term }) => term).reverse())];
  const terms = [
    ...loggedTerms.slice(0, MAX_LOGGED_TERM_COUNT),
    ...getListedTerms(records),
    ...GENERAL_TERMS,
  ];
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}

function matchesTerm(term, queryWords) {
  const synonyms = SYMPTOM_SYNONYMS[term]?.split(' ') ?? [];
  return queryWords.every(
    (word) =>
      term.toLowerCase().includes(word) || synonyms.some((synonym) => synonym.startsWith(word)),
  );
}

/** Returns the catalog's matching `terms`, and the normalized query as `customTerm` unless one equals it. */
export function searchTerms({ catalog, query }) {
  const text = query.trim().replace(/\s+/g, ' ');
  const words = text.toLowerCase().split(' ');
  const terms = catalog.symptomTerms
    .filter((term) => matchesTerm(term, words))
    .sort((first, second) => first.length - second.length);
  const isListed = terms.some((term) => term.toLowerCase() === text.toLowerCase());
  return { terms: terms.slice(0, MAX_TERM_COUNT), customTerm: isListed ? null : text };
}
