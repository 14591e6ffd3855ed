import { getCurrentPlans } from '@dosewave/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useSession } from '../../hooks/useSession.js';

/**
 * Returns whether the user has anything to be reminded of, and the notification `permission`.
 * That is null until first read, and a new object after each return to the foreground.
 */
export function useReminderStatus() {
  const { clock, notifications } = useServices();
  const plans = usePatient((patient) => patient.plans);
  const hasRefillReminder = usePatient((patient) =>
    patient.inventories.some((inventory) => inventory.refillLeadDays !== null),
  );
  const isEnabled = useSession((session) => session.user?.settings.remindersEnabled ?? false);
  const [permission, setPermission] = useState(null);

  useEffect(() => notifications.watchPermission(setPermission), [notifications]);

  const currentPlans = getCurrentPlans({ plans, now: clock.getNow() });
  const hasSchedule = currentPlans.some((plan) => plan.timesOfDay.length > 0);
  const needsReminders = isEnabled && (hasSchedule || hasRefillReminder);
  return { needsReminders, permission };
}
