import { getAgendaDoses, getRefillReminders, getReminders } from '@dosewave/domain';

/** Returns the agenda doses that a reminder names and that are still in the plans. */
export function getReminderDoses({ plans, intakes, now }, { plannedAt, occurrenceIds }) {
  return getAgendaDoses({ plans, intakes, startAt: plannedAt, endAt: plannedAt + 1, now }).filter(
    (dose) => occurrenceIds.includes(dose.id),
  );
}

const needsAnswer = ({ status }) => status === 'due' || status === 'missed';

/**
 * Makes the phone's pending and delivered notifications match the records. It is idempotent.
 * `records` are the arguments of `getRefillReminders` and `getReminders`, without `maxCount`.
 */
export async function reconcileReminders(notifications, records) {
  const refillReminders = getRefillReminders(records);
  const maxCount = notifications.maxPendingCount - refillReminders.length;
  await notifications.replaceReminders([
    ...getReminders({ ...records, maxCount }),
    ...refillReminders,
  ]);
  await notifications.dismissReminders(
    (reminder) =>
      !records.settings.remindersEnabled || !getReminderDoses(records, reminder).some(needsAnswer),
  );
}
