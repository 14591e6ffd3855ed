import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, controlHeight, touchTarget }) =>
  StyleSheet.create({
    doseCard: { paddingVertical: spacing.md },
    doseField: { flexGrow: 3, flexShrink: 1 },
    timeField: { flexGrow: 1, minWidth: 100, maxWidth: '100%' },
    earliestTime: {
      minHeight: controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    earliestTimeText: { flex: 1 },
    checksLink: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: -spacing.md,
      marginBottom: -spacing.sm,
    },
    checksLinkText: { fontSize: 14 },
    effectTime: { flexGrow: 1, alignItems: 'center' },
    effectTimeValue: { fontSize: 20, lineHeight: 26 },
  });
