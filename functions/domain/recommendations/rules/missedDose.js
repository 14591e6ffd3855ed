import { formatInSentence } from '../../catalog/index.js';
import { getUniqueValues, groupBy } from '../../collections.js';
import { getAgendaDoses } from '../../plans/index.js';
import { formatList } from '../../text.js';
import { DAY_MS, getLocalDate } from '../../time/index.js';
import { ON_TIME_TOLERANCE_MS } from '../../verdict/schedule.js';

const DEFAULT_ADVICE = 'Dosewave has no label advice on a missed dose, so ask your pharmacist.';

/** An ingredient's advice does not carry over to a combination, which has its own label. */
export function getMissedDoseAdvice(catalog, { ingredients, isReviewed }) {
  if (!isReviewed || ingredients.length !== 1) return null;
  return catalog.getIngredient(ingredients[0].ingredientId)?.missedDose ?? null;
}

/** Advice to take a missed dose would double one that was recorded off plan, in any strength. */
export function isTakenUnplanned({ catalog, intakes }, dose) {
  const { groupId } = catalog.getDrug(dose.drugId);
  return intakes
    .filter(({ status, at }) => at >= dose.at - ON_TIME_TOLERANCE_MS && status === 'taken')
    .some(({ drugId }) => catalog.getDrug(drugId)?.groupId === groupId);
}

/** Returns each plan's latest dose of the last 24 h, if it is missed, with its drug and advice. */
function getMissedDoses({ catalog, plans, currentPlans, intakes, now }) {
  const doses = getAgendaDoses({ plans, intakes, startAt: now - DAY_MS, endAt: now, now });
  const dosesBySeriesId = groupBy(doses, ({ seriesId }) => seriesId);
  return currentPlans.flatMap(({ seriesId }) => {
    const dose = dosesBySeriesId.get(seriesId)?.at(-1);
    const drug = dose?.status === 'missed' && catalog.getDrug(dose.drugId);
    if (!drug?.isReviewed || isTakenUnplanned({ catalog, intakes }, dose)) return [];
    return { ...dose, drug, advice: getMissedDoseAdvice(catalog, drug) ?? DEFAULT_ADVICE };
  });
}

/** Gives the label's advice on missed doses, once for all that have the same time and advice. */
export function recommendAfterMissedDose(records) {
  const { profile, formatDayTime } = records;
  const groups = groupBy(getMissedDoses(records), ({ at, advice }) => `${at} ${advice}`);
  return [...groups.values()].map((doses) => {
    const [{ at, advice }] = doses;
    const names = getUniqueValues(doses.map(({ drug }) => formatInSentence(drug.name)));
    return {
      idParts: doses.map(({ id }) => id).sort(),
      rule: 'missedDose',
      text: `If you missed your ${formatList(names)}`,
      reason: `No dose is recorded for ${formatDayTime(at)}. ${advice}`,
      sourceRefs: doses.map(({ drug }) => drug.sourceRef),
      action: { type: 'openAgenda', date: getLocalDate(at, profile.timeZone) },
    };
  });
}
