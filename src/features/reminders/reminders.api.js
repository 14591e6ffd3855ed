import { getAgendaDoses, getReminders, isAnswered } from '@dosewave/domain';

/** Returns the agenda doses that a reminder names and that are still in the plans. */
export function getReminderDoses({ plans, intakes, now }, { plannedAt, occurrenceIds }) {
  return getAgendaDoses({ plans, intakes, startAt: plannedAt, endAt: plannedAt + 1, now }).filter(
    (dose) => occurrenceIds.includes(dose.id),
  );
}

/**
 * Makes the phone's pending and delivered notifications match the records. It is idempotent.
 * `records` are the arguments of `getReminders`, without `maxCount`.
 */
export async function reconcileReminders(notifications, records) {
  await notifications.replaceReminders(
    getReminders({ ...records, maxCount: notifications.maxPendingCount }),
  );
  await notifications.dismissReminders(
    (reminder) =>
      !records.settings.remindersEnabled || getReminderDoses(records, reminder).every(isAnswered),
  );
}
