import { TabNavigator } from '../../components/navigation/TabNavigator.js';

const TABS = [
  { name: 'home', title: 'Home', icon: 'home' },
  { name: 'agenda', title: 'Agenda', icon: 'calendar' },
  { name: 'simulate', title: 'Simulate', icon: 'pulse' },
  { name: 'drugs', title: 'Drugs', icon: 'search' },
  { name: 'you', title: 'You', icon: 'person' },
];

export function PatientTabs() {
  return <TabNavigator tabs={TABS} />;
}
