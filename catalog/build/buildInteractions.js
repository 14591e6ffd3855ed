import { getSourceRef } from './citations.js';
import { getAmountMg, getDurationH } from './figures.js';

/** Lists each unordered pair once. A class pairs with itself; an ingredient does not. */
function listPairs({ between, and }, classIds) {
  const isListedInReverse = (drugA, drugB) => between.includes(drugB) && and.includes(drugA);
  return between
    .flatMap((drugA) => and.map((drugB) => ({ drugA, drugB })))
    .filter(({ drugA, drugB }) => drugA !== drugB || classIds.has(drugA))
    .filter(({ drugA, drugB }) => drugA <= drugB || !isListedInReverse(drugA, drugB));
}

/** Leaves out the labels of the rule's other ingredients. */
function listPairCitations({ rule, drugA, drugB }) {
  const otherIds = [...rule.between, ...rule.and].filter((id) => id !== drugA && id !== drugB);
  const citations = rule.sources.filter((citation) => !otherIds.includes(citation.split('#')[0]));
  if (citations.length > 0) return citations;
  throw new TypeError(`Rule "${rule.id}" cites no source for ${drugA} with ${drugB}`);
}

function buildInteraction({ rule, drugA, drugB, labels, classIds }) {
  const isIngredientPair = !classIds.has(drugA) && !classIds.has(drugB);
  return {
    id: `${rule.id}_${drugA}_${drugB}`,
    drugA,
    drugB,
    severity: rule.severity,
    summary: rule.summary,
    mechanism: rule.mechanism,
    advice: rule.advice,
    minGapH: rule.minGap ? getDurationH(rule.minGap, 'high') : null,
    reverseMinGapH: rule.reverseMinGap && getDurationH(rule.reverseMinGap, 'high'),
    spacingOnly: rule.spacingOnly,
    aboveDailyMg: rule.aboveDaily && {
      ingredientId: drugA,
      amountMg: getAmountMg(rule.aboveDaily, 'low'),
    },
    ...(isIngredientPair && !rule.overridesClassRules && { keepsClassRules: true }),
    sourceRefs: listPairCitations({ rule, drugA, drugB }).map((citation) =>
      getSourceRef(citation, labels),
    ),
  };
}

/** Expands the rules of an interaction file into one Interaction for each pair of sides. */
export function buildInteractions({ rules, labels }, classIds) {
  return rules.flatMap((rule) =>
    listPairs(rule, classIds).map((pair) => buildInteraction({ rule, ...pair, labels, classIds })),
  );
}
