import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../contexts/ThemeContext.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ToastClearance } from './ToastClearance.js';

/**
 * The frame of every screen: safe areas, header, keyboard avoidance and a fixed `footer`.
 * Set `isScrollable` to false when the content is a list that scrolls itself.
 * A screen outside the tabs has a back button unless `hasBackButton` is false.
 */
export function Screen({ isScrollable = true, footer, children, ...headerProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const header = headerProps.title && <ScreenHeader hasBackButton={!isTab} {...headerProps} />;

  return (
    <KeyboardSafeView style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollContent>{children}</ScrollContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {isTab && <ToastClearance height={tabBarHeight} />}
      {footer ? (
        <Footer bottomInset={bottomInset} tabBarHeight={tabBarHeight}>
          {footer}
        </Footer>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardSafeView>
  );
}

function Footer({ bottomInset, tabBarHeight = 0, children }) {
  const styles = useStyles(createStyles);
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[tabBarHeight > 0 ? styles.tabFooter : styles.footer, { paddingBottom: bottomInset }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.footerContent}>{children}</View>
      <ToastClearance height={tabBarHeight + height} />
    </View>
  );
}

/** A scrolling column with the screen's margins and the gap between cards. */
export function ScrollContent(scrollViewProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.canvas },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
    footer: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 12px ${colors.shadow}`,
    },
    // The tab bar below is already a rounded surface.
    tabFooter: { borderTopWidth: 1, borderTopColor: colors.outline },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
