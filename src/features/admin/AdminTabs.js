import { TabNavigator } from '../../components/navigation/TabNavigator.js';

const TABS = [
  { name: 'professionals', title: 'Professionals', icon: 'ribbon' },
  { name: 'catalog', title: 'Catalog', icon: 'library' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function AdminTabs() {
  return <TabNavigator tabs={TABS} />;
}
