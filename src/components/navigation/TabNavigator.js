import { Tabs } from 'expo-router';
import { SyncBanner } from './SyncBanner.js';
import { TabBar } from './TabBar.js';

function renderTabBar(tabBarProps) {
  return (
    <>
      <SyncBanner />
      <TabBar {...tabBarProps} />
    </>
  );
}

/** `tabs` is `[{ name, title, icon, tabBarBadge }]`; `icon` is an Ionicon with an outline variant. */
export function TabNavigator({ tabs }) {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {tabs.map(({ name, ...options }) => (
        <Tabs.Screen key={name} name={name} options={options} />
      ))}
    </Tabs>
  );
}
