import { compareText } from './drugs.js';
import { groupBy } from '../collections.js';

const SEVERITY_RANKS = { minor: 0, moderate: 1, major: 2 };

function reverseInteraction(interaction) {
  const { drugA, drugB, minGapH, reverseMinGapH } = interaction;
  const reversed = { ...interaction, drugA: drugB, drugB: drugA };
  if (reverseMinGapH === undefined) return reversed;
  return { ...reversed, minGapH: reverseMinGapH, reverseMinGapH: minGapH };
}

/** Indexes each rule under both of its sides, oriented so that the key is its `drugA`. */
export function createInteractionIndex(interactions) {
  const orientedRules = interactions.flatMap((rule) => [rule, reverseInteraction(rule)]);
  return { rulesBySide: groupBy(orientedRules, (rule) => rule.drugA), pairCache: new Map() };
}

/** A rule with a gap or dose threshold may give no finding, so it must not hide another rule. */
function isOverriding(pairRule) {
  return !pairRule.keepsClassRules && !pairRule.spacingOnly && !pairRule.aboveDailyMg;
}

function getSideIds(catalog, ingredientId) {
  return [ingredientId, ...(catalog.getIngredient(ingredientId)?.classIds ?? [])];
}

function matchInteractions(catalog, [firstId, secondId]) {
  const { rulesBySide } = catalog.getInteractionIndex();
  const secondSideIds = new Set(getSideIds(catalog, secondId));
  const countNamedSides = (rule) =>
    Number(rule.drugA === firstId) + Number(rule.drugB === secondId);

  const rules = getSideIds(catalog, firstId)
    .flatMap((sideId) => rulesBySide.get(sideId) ?? [])
    .filter((rule) => secondSideIds.has(rule.drugB))
    .filter((rule, index, matches) => matches.findIndex(({ id }) => id === rule.id) === index);
  const pairRules = rules.filter((rule) => countNamedSides(rule) === 2);

  return (pairRules.some(isOverriding) ? pairRules : rules).sort(
    (first, second) =>
      SEVERITY_RANKS[second.severity] - SEVERITY_RANKS[first.severity] ||
      countNamedSides(second) - countNamedSides(first) ||
      compareText(first.id, second.id),
  );
}

/**
 * Returns every rule that applies to two different ingredients, most severe first, each oriented
 * so that `drugA` matches `ingredientIds[0]`. An unconditional rule that names both ingredients
 * overrides the rules on their classes, unless it has `keepsClassRules`. The result is frozen.
 */
export function findInteractions({ catalog, ingredientIds }) {
  if (ingredientIds[0] === ingredientIds[1]) return [];
  const { pairCache } = catalog.getInteractionIndex();
  const cacheKey = ingredientIds.join('+');
  if (!pairCache.has(cacheKey)) {
    pairCache.set(cacheKey, Object.freeze(matchInteractions(catalog, ingredientIds)));
  }
  return pairCache.get(cacheKey);
}

/** Returns the most severe rule that applies to two ingredients, or `null`. */
export function findInteraction({ catalog, ingredientIds }) {
  return findInteractions({ catalog, ingredientIds })[0] ?? null;
}
