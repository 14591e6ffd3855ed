import { formatInSentence } from '../../catalog/index.js';
import { getUniqueValues } from '../../collections.js';
import { formatList } from '../../text.js';
import { getScheduleChanges } from '../scheduleChanges.js';
import { solveSpacing } from '../solveSpacing.js';
import { getSpacingConstraints, isSatisfied } from '../spacingConstraints.js';

/** Recommends the smallest change of plan times that keeps every minimum gap between drugs. */
export function recommendSpacing({ catalog, currentPlans, now }) {
  const { slots, constraints } = getSpacingConstraints({ catalog, plans: currentPlans, now });
  const currentTimesMs = slots.map(({ timeMs }) => timeMs);
  const conflicts = constraints.filter((constraint) => !isSatisfied(constraint, currentTimesMs));
  if (conflicts.length === 0) return [];

  const plans = getUniqueValues(
    conflicts.flatMap(({ first, second }) => [first.plan, second.plan]),
  );
  const names = getUniqueValues(plans.map(({ drugId }) => catalog.getDrug(drugId).name));
  const interactions = conflicts.map(({ interaction }) => interaction);
  const sentences = interactions.flatMap(({ summary, advice }) => [`${summary}.`, advice]);
  const timesMs = solveSpacing({ slots, constraints });
  if (!timesMs) sentences.push('No daytime schedule was found that fits, so ask your pharmacist.');

  return [
    {
      idParts: plans.map(({ id }) => id).sort(),
      rule: 'spacing',
      text: `Space out ${formatList(names.map(formatInSentence))}`,
      reason: getUniqueValues(sentences).join(' '),
      sourceRefs: interactions.flatMap(({ sourceRefs }) => sourceRefs),
      action: timesMs && { type: 'changeTimes', changes: getScheduleChanges(slots, timesMs) },
    },
  ];
}
