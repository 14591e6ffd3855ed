import { ListGroup, SwitchRow } from '../../../components/ui/index.js';
import { ReminderWarning } from '../../reminders/index.js';
import { useUpdateSettings } from '../useUpdateSettings.js';

export function ReminderSettings({ settings }) {
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ReminderWarning />
      <ListGroup title="Notifications">
        <SwitchRow
          icon="alarm"
          title="Dose reminders"
          subtitle="At each planned time"
          value={settings.remindersEnabled}
          onChange={(remindersEnabled) => updateSettings({ remindersEnabled })}
        />
        <SwitchRow
          icon="eye"
          title="Show medicine names"
          subtitle="Visible on your lock screen"
          value={settings.showDrugNames}
          onChange={(showDrugNames) => updateSettings({ showDrugNames })}
        />
      </ListGroup>
    </>
  );
}
