import { formatInSentence } from '../../catalog/index.js';
import { groupBy } from '../../collections.js';
import { formatDrugDose } from '../../input/index.js';
import { DAY_MS } from '../../time/index.js';
import { evaluateDose, findEarliestDoseTime } from '../../verdict/index.js';

/** A drug with no plan counts as taken as needed unless its label describes a regular schedule. */
function isTakenAsNeeded({ catalog, currentPlans }, drugId) {
  const plans = currentPlans.filter((plan) => plan.drugId === drugId);
  if (plans.length > 0) return plans.every(({ recurrence }) => recurrence.type === 'asNeeded');
  const drug = catalog.getDrug(drugId);
  return drug?.effectType === 'immediate' && !drug.frequency;
}

function getLatestAsNeededIntakes(records) {
  const { intakes, now } = records;
  const recentIntakes = intakes
    .filter(({ at, status }) => at > now - DAY_MS && status === 'taken')
    .filter(({ drugId, plannedAt }) => !plannedAt && isTakenAsNeeded(records, drugId))
    .sort((first, second) => second.at - first.at);
  return [...groupBy(recentIntakes, ({ drugId }) => drugId).values()].map(([intake]) => intake);
}

/**
 * Gives the earliest time at which the last as-needed dose could be repeated within the label's
 * limits. After a dangerous dose it gives none, since the alert's advice applies.
 */
export function recommendNextDose(records) {
  const { catalog, now, formatDayTime } = records;
  return getLatestAsNeededIntakes(records).flatMap((intake) => {
    const { drugId, doseMg, unitCount, planId } = intake;
    const dose = { drugId, doseMg, unitCount, planId, at: Math.max(now, intake.at) };
    const finding = evaluateDose({ ...records, dose }).findings.find(
      ({ kind, rule }) => kind === 'overdose' || ['minInterval', 'shiftedDose'].includes(rule),
    );
    const earliestAt = finding && findEarliestDoseTime({ ...records, dose });
    if (!earliestAt || evaluateDose({ ...records, dose: intake }).verdict === 'danger') return [];

    const drug = catalog.getDrug(drugId);
    return {
      idParts: [intake.id],
      rule: 'nextDose',
      text: `No more ${formatInSentence(drug.name)} before ${formatDayTime(earliestAt)}`,
      reason: `You took ${formatDrugDose({ drug, doseMg, unitCount })} (${formatDayTime(intake.at)}). The same again any sooner would be outside the label’s limits.`,
      sourceRefs: finding.sourceRefs,
      action: { type: 'simulate', drugId },
    };
  });
}
