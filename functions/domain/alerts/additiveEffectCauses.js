import { findInteractions, formatInSentence } from '../catalog/index.js';
import { getUniqueValues } from '../collections.js';
import { formatList } from '../text.js';
import { findConcurrentUse, getOtherUse } from '../verdict/concurrentUse.js';

const ADDITIVE_EFFECTS = {
  drowsiness: {
    title: 'Drowsiness may add up',
    effect: 'cause drowsiness',
    advice:
      'Avoid driving and alcohol until you know how you react. Get emergency help for slow breathing or trouble waking.',
  },
  bleeding: {
    title: 'Bleeding risk may add up',
    effect: 'make bleeding more likely',
    advice: 'Get medical help for black stools, unusual bruising or bleeding that does not stop.',
  },
  serotonin: {
    title: 'Serotonin effects may add up',
    effect: 'raise serotonin',
    advice: 'Get medical help for agitation, fever, heavy sweating or twitching muscles.',
  },
  qt: {
    title: 'Effects on heart rhythm may add up',
    effect: 'change the heart’s rhythm (QT prolongation)',
    advice: 'Get medical help for fainting or a fast, irregular heartbeat.',
  },
};

function getAdditiveEffects(catalog, ingredient) {
  const effects = ingredient.classIds.map((classId) => catalog.getClass(classId)?.additiveEffect);
  return getUniqueValues(effects.filter(Boolean));
}

function hasInteractionAlert(catalog, ingredientIds) {
  return findInteractions({ catalog, ingredientIds }).some(
    ({ severity, spacingOnly, aboveDailyMg }) =>
      severity !== 'minor' && !spacingOnly && !aboveDailyMg,
  );
}

function getCause(context, exposure, effectName) {
  const { catalog, timeline } = context;
  const uses = timeline.ingredients
    .filter((ingredient) => ingredient !== exposure.ingredient)
    .filter((ingredient) => getAdditiveEffects(catalog, ingredient).includes(effectName))
    .flatMap((ingredient) => {
      const use = findConcurrentUse(context, exposure, getOtherUse(context, exposure, ingredient));
      return use && use.activityReason !== 'later' ? { ingredient, drugIds: use.drugIds } : [];
    });
  const ingredientIds = [exposure, ...uses].map(({ ingredient }) => ingredient.id).sort();
  // For a single pair, its interaction alert already says the same.
  if (uses.length === 0 || (uses.length === 1 && hasInteractionAlert(catalog, ingredientIds)))
    return [];

  const ingredients = ingredientIds.map((id) => catalog.getIngredient(id));
  const names = formatList(ingredients.map(({ name }) => formatInSentence(name)));
  const { title, effect, advice } = ADDITIVE_EFFECTS[effectName];
  return {
    idParts: [effectName, ...ingredientIds],
    at: exposure.dose.at,
    kind: 'sideEffect',
    severity: 'caution',
    title,
    message: `Each of ${names} can ${effect}. Together the effect may be stronger.`,
    advice,
    drugIds: getUniqueValues(uses.flatMap(({ drugIds }) => drugIds)).sort(),
    sourceRefs: ingredients.map(({ sourceRef }) => sourceRef).filter(Boolean),
  };
}

/** Returns a cause for each effect that a taken dose shares with other active drugs. */
export function getAdditiveEffectCauses(context) {
  return context.exposures.flatMap((exposure) =>
    getAdditiveEffects(context.catalog, exposure.ingredient).flatMap((effectName) =>
      getCause(context, exposure, effectName),
    ),
  );
}
