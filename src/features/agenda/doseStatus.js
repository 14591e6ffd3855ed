import { getEvenIntervalMs, groupBy, MAX_EARLY_MS } from '@dosewave/domain';

/** How each status of an agenda dose is named and drawn. */
export const DOSE_STATUSES = {
  planned: { label: 'Planned', icon: 'ellipse-outline', tone: 'neutral', color: 'textMuted' },
  due: { label: 'Due', icon: 'time', tone: 'caution', color: 'caution' },
  snoozed: { label: 'Snoozed', icon: 'alarm', tone: 'info', color: 'info' },
  taken: { label: 'Taken', icon: 'checkmark-circle', tone: 'brand', color: 'brand' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'neutral', color: 'textMuted' },
  missed: { label: 'No record', icon: 'help-circle', tone: 'caution', color: 'caution' },
};

const SUMMARY_ORDER = ['missed', 'due', 'snoozed', 'planned', 'skipped', 'taken'];

/** Returns the status among `doses` that most needs attention, or undefined if there are none. */
export function getSummaryStatus(doses) {
  return SUMMARY_ORDER.find((status) => doses.some((dose) => dose.status === status));
}

/** True for a dose whose time has come and that is not yet answered or missed. */
export function isAwaitingAnswer(dose, now) {
  return dose.status === 'due' || (dose.status === 'snoozed' && dose.at <= now);
}

export const isEarly = (dose, now) => dose.at - now > MAX_EARLY_MS;
export const isLate = (dose, now) => now > dose.missedAt;

/**
 * Returns the last intake of the drug of `dose`, in any strength, that was unplanned or over 2 h
 * from its planned time, if it is less than half of the plan's even interval before `dose`.
 */
export function findRecentExtraIntake({ catalog, intakes, dose }) {
  const startAt = dose.at - getEvenIntervalMs(dose.plan) / 2;
  const getGroupId = (drugId) => catalog.getDrug(drugId)?.groupId ?? drugId;
  return intakes.findLast(
    ({ drugId, status, at, plannedAt }) =>
      at > startAt &&
      status === 'taken' &&
      getGroupId(drugId) === getGroupId(dose.drugId) &&
      (plannedAt === null || Math.abs(at - plannedAt) > MAX_EARLY_MS),
  );
}

/** Groups doses by planned time, in their order. */
export function groupBySlot(doses) {
  return [...groupBy(doses, (dose) => dose.at).values()];
}
