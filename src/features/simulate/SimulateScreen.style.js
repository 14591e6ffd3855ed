import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius, controlHeight }) =>
  StyleSheet.create({
    verdictAction: {
      minHeight: controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    verdictActionText: { flex: 1 },
    chartCaption: { marginVertical: -10, marginRight: -10 },
    effectTime: { flexGrow: 1, alignItems: 'center' },
    effectTimeValue: { fontSize: 20, lineHeight: 26 },
  });
