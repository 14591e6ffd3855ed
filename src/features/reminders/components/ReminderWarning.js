import { Banner } from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { useReminderStatus } from '../useReminderStatus.js';

/** Says why reminders may not arrive, and leads to the setting that fixes it. */
export function ReminderWarning() {
  const client = useClient();
  const { notifications } = useServices();
  const { isReadOnly } = usePatientSource();
  const { needsReminders, permission } = useReminderStatus();
  const hasOpenedAlarmSettings = usePreferences(
    (preferences) => preferences.hasOpenedAlarmSettings,
  );
  if (isReadOnly || !needsReminders || permission === null) return null;

  if (!permission.isGranted) {
    const action = permission.canAskAgain
      ? { label: 'Allow notifications', onPress: () => notifications.requestPermission() }
      : { label: 'Open phone settings', onPress: () => notifications.openSettings() };
    return (
      <Banner
        tone="caution"
        icon="notifications-off"
        title="Notifications are off"
        message="Reminders appear only while Dosewave is open."
        action={action}
      />
    );
  }

  async function openAlarmSettings() {
    await notifications.openExactAlarmSettings();
    await client.setPreferences({ hasOpenedAlarmSettings: true });
  }

  if (!notifications.needsExactAlarmAccess || hasOpenedAlarmSettings) return null;
  return (
    <Banner
      icon="alarm"
      title="Get reminders on time"
      message="Android can delay a reminder by an hour unless you allow “Alarms & reminders” for Dosewave."
      action={{ label: 'Open phone settings', onPress: openAlarmSettings }}
    />
  );
}
