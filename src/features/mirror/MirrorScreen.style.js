import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, radius, touchTarget }) =>
  StyleSheet.create({
    toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    alertBar: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.button,
    },
    alertBarText: { flex: 1, fontSize: 14 },
  });
