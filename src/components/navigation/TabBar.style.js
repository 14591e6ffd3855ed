import { StyleSheet } from 'react-native';

export const BAR_PADDING = 8;
export const INDICATOR_WIDTH = 36;

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    bar: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 12px ${colors.shadow}`,
    },
    indicator: {
      width: INDICATOR_WIDTH,
      height: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.brand,
    },
    tabs: { flexDirection: 'row', paddingHorizontal: BAR_PADDING, paddingBottom: spacing.sm },
    tab: { flex: 1, alignItems: 'center', paddingTop: 3 },
    tabContent: {
      width: '100%',
      maxWidth: 96,
      alignItems: 'center',
      gap: 2,
      paddingVertical: 6,
      borderRadius: 16,
    },
    selectedTabContent: { backgroundColor: colors.brandSurface },
    icon: { paddingHorizontal: spacing.sm },
    label: { fontSize: 12, lineHeight: 16 },
  });
