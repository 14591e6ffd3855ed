import { TabNavigator } from '../../components/navigation/TabNavigator.js';
import { usePatientLinks } from './PatientLinksContext.js';

export function HcpTabs() {
  const alerts = (usePatientLinks() ?? []).flatMap(({ summary }) => summary.alerts);
  const unviewedCount = alerts.filter(({ isUnviewed }) => isUnviewed).length;
  return (
    <TabNavigator
      tabs={[
        { name: 'patients', title: 'Patients', icon: 'people' },
        { name: 'alerts', title: 'Alerts', icon: 'notifications', tabBarBadge: unviewedCount },
        { name: 'drugs', title: 'Drugs', icon: 'search' },
        { name: 'settings', title: 'Settings', icon: 'settings' },
      ]}
    />
  );
}
