import { useEffect } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useSession } from '../../hooks/useSession.js';
import { useSupplyRecords } from '../../hooks/useSupplyRecords.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { showToast } from '../../utils/toast.js';
import { reconcileReminders } from './reminders.api.js';

const SCHEDULING_ERROR_MESSAGE =
  'Your reminders could not be set. Close Dosewave and open it again.';

/** Reconciles the reminders at launch, after every change and, through `permission`, on foreground. */
export function useReminderSchedule({ permission }) {
  const { clock, notifications } = useServices();
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const intakes = usePatient((patient) => patient.intakes);
  const supplyRecords = useSupplyRecords();
  const isEnabled = useSession((session) => session.user?.settings.remindersEnabled);
  const showDrugNames = useSession((session) => session.user?.settings.showDrugNames);
  const { formatTime } = useTimeFormat();

  useEffect(() => {
    if (permission === null) return;
    const settings = { remindersEnabled: isEnabled && permission.isGranted, showDrugNames };
    const records = { plans, intakes, catalog, settings, formatTime, now: clock.getNow() };
    reconcileReminders(notifications, { ...records, ...supplyRecords }).catch(() =>
      showToast({ tone: 'danger', message: SCHEDULING_ERROR_MESSAGE }),
    );
  }, [
    notifications,
    clock,
    catalog,
    plans,
    intakes,
    supplyRecords,
    isEnabled,
    showDrugNames,
    formatTime,
    permission,
  ]);
}
