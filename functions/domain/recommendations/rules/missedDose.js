import { formatInSentence } from '../../catalog/index.js';
import { groupBy } from '../../collections.js';
import { getAgendaDoses } from '../../plans/index.js';
import { DAY_MS, getLocalDate } from '../../time/index.js';
import { ON_TIME_TOLERANCE_MS } from '../../verdict/schedule.js';

const DEFAULT_ADVICE = 'Dosewave has no label advice on a missed dose, so ask your pharmacist.';

/** An ingredient's advice does not carry over to a combination, which has its own label. */
function getLabelAdvice(catalog, { ingredients }) {
  if (ingredients.length !== 1) return null;
  return catalog.getIngredient(ingredients[0].ingredientId)?.missedDose ?? null;
}

/** Advice to take a missed dose would double one that was recorded outside the plan. */
function isTakenUnplanned(intakes, dose) {
  return intakes.some(
    ({ drugId, status, at }) =>
      at >= dose.at - ON_TIME_TOLERANCE_MS && drugId === dose.drugId && status === 'taken',
  );
}

/** Gives the label's advice for each plan whose latest dose in the last 24 h is missed. */
export function recommendAfterMissedDose({
  catalog,
  profile,
  plans,
  currentPlans,
  intakes,
  now,
  formatDayTime,
}) {
  const doses = getAgendaDoses({ plans, intakes, startAt: now - DAY_MS, endAt: now, now });
  const dosesBySeriesId = groupBy(doses, ({ seriesId }) => seriesId);

  return currentPlans.flatMap(({ seriesId }) => {
    const dose = dosesBySeriesId.get(seriesId)?.at(-1);
    const drug = dose?.status === 'missed' && catalog.getDrug(dose.drugId);
    if (!drug?.isReviewed || isTakenUnplanned(intakes, dose)) return [];
    return {
      idParts: [dose.id],
      rule: 'missedDose',
      text: `If you missed your ${formatInSentence(drug.name)}`,
      reason: `No dose is recorded for ${formatDayTime(dose.at)}. ${getLabelAdvice(catalog, drug) ?? DEFAULT_ADVICE}`,
      sourceRefs: [drug.sourceRef],
      action: { type: 'openAgenda', date: getLocalDate(dose.at, profile.timeZone) },
    };
  });
}
