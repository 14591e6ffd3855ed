import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, touchTarget }) =>
  StyleSheet.create({
    toolbar: { paddingHorizontal: spacing.lg },
    tabBar: {
      flexGrow: 0,
      flexShrink: 0,
      marginBottom: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.outline,
    },
    tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
    tab: {
      flexGrow: 1,
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderBottomWidth: 3,
      borderColor: 'transparent',
    },
    selectedTab: { borderColor: colors.brand },
    tabLabel: { fontSize: 14, fontWeight: '600' },
    alertBar: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.button,
    },
    alertBarText: { flex: 1, fontSize: 14 },
  });
