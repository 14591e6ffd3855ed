import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: spacing.xs,
      paddingRight: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.danger,
      boxShadow: `0 6px 20px -6px ${colors.scrim}`,
    },
    target: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingLeft: spacing.lg,
    },
  });
