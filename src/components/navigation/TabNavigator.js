import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useContext } from 'react';
import { View } from 'react-native';
import { SyncBanner } from './SyncBanner.js';
import { TabBar } from './TabBar.js';

/** Reports its height to the navigator, so that toasts clear the banner too. */
function BottomBar(tabBarProps) {
  const setHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <SyncBanner />
      <TabBar {...tabBarProps} />
    </View>
  );
}

const renderTabBar = (tabBarProps) => <BottomBar {...tabBarProps} />;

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
