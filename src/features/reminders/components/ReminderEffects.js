import { useEffect } from 'react';
import { useServices } from '../../../contexts/ClientContext.js';
import { useCatalogState } from '../../../hooks/useCatalogState.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useSession } from '../../../hooks/useSession.js';
import { useInAppReminders } from '../useInAppReminders.js';
import { usePermissionRequest } from '../usePermissionRequest.js';
import { useReminderResponses } from '../useReminderResponses.js';
import { useReminderSchedule } from '../useReminderSchedule.js';
import { useReminderStatus } from '../useReminderStatus.js';

/** Keeps a patient's reminders scheduled, and removes every notification once signed out. */
export function ReminderEffects() {
  const { notifications } = useServices();
  const isSignedOut = useSession((session) => session.status === 'signedOut');
  const isPatient = useSession((session) => session.user?.role === 'patient');
  const hasCatalog = useCatalogState((state) => state.catalog !== null);
  // While a lost cache is fetched again, an empty plan list must not cancel the reminders.
  const hasLoadedPlans = usePatient(
    (patient) => patient.isHistoryComplete || patient.plans.length > 0,
  );

  useEffect(() => {
    if (isSignedOut) notifications.clearReminders();
  }, [notifications, isSignedOut]);

  return isPatient && hasCatalog && hasLoadedPlans ? <PatientReminderEffects /> : null;
}

function PatientReminderEffects() {
  const status = useReminderStatus();
  usePermissionRequest(status);
  useReminderSchedule(status);
  useInAppReminders(status);
  useReminderResponses();
  return null;
}
