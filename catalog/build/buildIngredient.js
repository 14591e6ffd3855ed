import { buildLimits } from './buildLimits.js';
import { getSourceRef } from './citations.js';
import { getAmountMg, getDurationH, roundSignificant } from './figures.js';

const FREQUENCIES = ['common', 'uncommon', 'rare'];

function buildCondition({ aboveDaily, source, ...condition }, labels) {
  return {
    ...condition,
    aboveDailyMg: aboveDaily && getAmountMg(aboveDaily, 'high'),
    sourceRef: getSourceRef(source, labels),
  };
}

/** Without a model, the half-life alone sets how long a drug interacts, so the longest applies. */
function getHalfLifeH({ halfLife, kinetics }) {
  return halfLife && roundSignificant(getDurationH(halfLife, kinetics ? 'centre' : 'high'), 3);
}

export function buildIngredient(file) {
  const { labels } = file;
  return {
    id: file.id,
    name: file.name,
    aliases: file.aliases ?? [],
    category: file.category,
    classIds: file.classIds,
    effectType: file.effectType,
    displayUnit: file.displayUnit ?? 'mg',
    use: file.use,
    usualDose: file.usualDose,
    warnings: file.warnings,
    missedDose: file.missedDose,
    uncoveredReason: file.uncoveredReason,
    halfLifeH: getHalfLifeH(file),
    washoutH: file.washout && getDurationH(file.washout, 'high'),
    limits: buildLimits({ limits: file.limits, labels }),
    conditions: file.conditions.map((condition) => buildCondition(condition, labels)),
    sourceRef: getSourceRef('main#indications_and_usage', labels),
  };
}

/** A term listed under two frequencies keeps the higher one. */
export function buildSideEffects({ id, sideEffects = {} }) {
  const terms = new Set(FREQUENCIES.flatMap((frequency) => sideEffects[frequency] ?? []));
  return [...terms].map((term) => ({
    ingredientId: id,
    term,
    frequency: FREQUENCIES.find((frequency) => sideEffects[frequency]?.includes(term)),
  }));
}
