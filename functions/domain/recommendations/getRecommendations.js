import { createCauseId } from '../alerts/createCauseId.js';
import { isDeviceExpired } from '../catalog/index.js';
import { getCurrentPlans } from '../plans/index.js';
import { getSources } from '../verdict/describeFinding.js';
import { recommendDelayedDose } from './rules/delayedDose.js';
import { recommendAfterMissedDose } from './rules/missedDose.js';
import { recommendNextDose } from './rules/nextDose.js';
import { recommendChildWeight, recommendClearance } from './rules/profileValues.js';
import { recommendAfterProlongedUse } from './rules/prolongedUse.js';
import { recommendRefill } from './rules/refill.js';
import { recommendReminderTime } from './rules/reminderTime.js';
import { recommendSpacing } from './rules/spacing.js';

/**
 * Most urgent first. A rule gets the arguments of `getRecommendations` and `currentPlans`, and
 * returns `[{ rule, idParts, text, reason, sourceRefs, action }]`.
 */
const RULES = [
  recommendDelayedDose,
  recommendAfterMissedDose,
  recommendSpacing,
  recommendAfterProlongedUse,
  recommendRefill,
  recommendNextDose,
  recommendChildWeight,
  recommendReminderTime,
  recommendClearance,
];

/**
 * Returns `[{ id, rule, text, reason, sources, action }]`, most urgent first. `records` holds the
 * arguments of `getSupplies` and of `simulateDose` without `dose`, plus `formatDayTime(at)` and
 * `formatTimeOfDay(time)`.
 * There are none without a profile, with an incomplete history or on an expired device.
 */
export function getRecommendations({ userId, ...records }) {
  const { catalog, profile, isHistoryComplete = true } = records;
  if (!profile || !isHistoryComplete || isDeviceExpired(records)) return [];

  const currentPlans = getCurrentPlans(records);
  return RULES.flatMap((recommend) => recommend({ ...records, currentPlans })).map(
    ({ idParts, sourceRefs, ...recommendation }) => ({
      ...recommendation,
      id: createCauseId(userId, [recommendation.rule, ...idParts].join(' ')),
      sources: getSources(catalog, sourceRefs),
    }),
  );
}
