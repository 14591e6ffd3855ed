import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../contexts/ThemeContext.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { CountBadge, Icon, Text, Touchable } from '../ui/index.js';
import { BAR_PADDING, createStyles, INDICATOR_WIDTH } from './TabBar.style.js';

/** The bottom tab bar. Each route's options hold `title`, `icon` and optionally `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const tabWidth = (useWindowDimensions().width - 2 * BAR_PADDING) / state.routes.length;
  const targetX = BAR_PADDING + (state.index + 0.5) * tabWidth - INDICATOR_WIDTH / 2;
  const indicatorX = useSharedValue(targetX);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indicatorX.value }],
  }));

  useEffect(() => {
    indicatorX.value = withTiming(targetX, { duration: 220 });
  }, [indicatorX, targetX]);

  function selectTab(route) {
    playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ options: { title, icon, tabBarBadge }, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'brand' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} open` : title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.tabContent, isSelected && styles.selectedTabContent]}>
        <View style={styles.icon}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} isFixedSize />
          <CountBadge count={tabBarBadge} />
        </View>
        <Text
          color={color}
          isBold={isSelected}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
