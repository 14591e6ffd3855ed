import { groupBy } from '../collections.js';
import { compareText, formatInSentence } from './drugs.js';

const SEVERITY_RANKS = { minor: 0, moderate: 1, major: 2 };

/** `{a}` or `{b}`, with the start of the text or the end of the previous sentence if it follows. */
const PLACEHOLDER_PATTERN = /(^|\. )\{([ab])\}|\{([ab])\}/g;

/** Indexes each rule under both of its sides, each an ingredient id or a class id. */
export function createInteractionIndex(interactions) {
  const entries = interactions.flatMap((rule) => [
    { rule, sideId: rule.drugA, otherSideId: rule.drugB, isReversed: false },
    { rule, sideId: rule.drugB, otherSideId: rule.drugA, isReversed: true },
  ]);
  return { entriesBySide: groupBy(entries, (entry) => entry.sideId), pairCache: new Map() };
}

function insertNames(text, names) {
  return text.replace(PLACEHOLDER_PATTERN, (match, sentenceEnd, leadingSide, innerSide) =>
    leadingSide ? sentenceEnd + names[leadingSide] : formatInSentence(names[innerSide]),
  );
}

function reverseSides(interaction) {
  const { drugA, drugB, minGapH, reverseMinGapH } = interaction;
  const reversed = { ...interaction, drugA: drugB, drugB: drugA };
  if (reverseMinGapH === undefined) return reversed;
  return { ...reversed, minGapH: reverseMinGapH, reverseMinGapH: minGapH };
}

function applyRule({ rule, isReversed }, [first, second]) {
  const names = isReversed ? { a: second.name, b: first.name } : { a: first.name, b: second.name };
  return {
    ...(isReversed ? reverseSides(rule) : rule),
    summary: insertNames(rule.summary, names),
    mechanism: insertNames(rule.mechanism, names),
    advice: insertNames(rule.advice, names),
  };
}

/** A rule with a gap or dose threshold may give no finding, so it must not hide another rule. */
function isConditional({ rule }) {
  return Boolean(rule.spacingOnly || rule.aboveDailyMg);
}

function matchInteractions(entriesBySide, ingredients) {
  const [first, second] = ingredients;
  const secondSideIds = new Set([second.id, ...second.classIds]);
  const countNamedSides = ({ sideId, otherSideId }) =>
    Number(sideId === first.id) + Number(otherSideId === second.id);

  const entries = [first.id, ...first.classIds]
    .flatMap((sideId) => entriesBySide.get(sideId) ?? [])
    .filter(({ otherSideId }) => secondSideIds.has(otherSideId))
    .filter(
      ({ rule }, index, matches) => matches.findIndex((other) => other.rule === rule) === index,
    );
  const pairEntries = entries.filter((entry) => countNamedSides(entry) === 2);
  const overridesClassRules = pairEntries.some(
    (entry) => !entry.rule.keepsClassRules && !isConditional(entry),
  );

  return (overridesClassRules ? pairEntries : entries)
    .sort(
      (left, right) =>
        SEVERITY_RANKS[right.rule.severity] - SEVERITY_RANKS[left.rule.severity] ||
        isConditional(left) - isConditional(right) ||
        countNamedSides(right) - countNamedSides(left) ||
        compareText(left.rule.id, right.rule.id),
    )
    .map((entry) => applyRule(entry, ingredients));
}

/**
 * Returns every rule that applies to two different ingredients, most severe first. Each is
 * oriented so that `drugA` matches `ingredientIds[0]`, and its texts name the two ingredients.
 * An unconditional rule that names both ingredients overrides the rules on their classes, unless
 * it has `keepsClassRules`.
 */
export function findInteractions({ catalog, ingredientIds }) {
  const { entriesBySide, pairCache } = catalog.getInteractionIndex();
  const cacheKey = ingredientIds.join('+');
  if (!pairCache.has(cacheKey)) {
    const [first, second] = ingredientIds.map(catalog.getIngredient);
    const isPair = first && second && first !== second;
    const interactions = isPair ? matchInteractions(entriesBySide, [first, second]) : [];
    pairCache.set(cacheKey, Object.freeze(interactions));
  }
  return pairCache.get(cacheKey);
}

/** Returns the most severe rule that applies to two ingredients, or `null`. */
export function findInteraction({ catalog, ingredientIds }) {
  return findInteractions({ catalog, ingredientIds })[0] ?? null;
}
