import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    exportButton: { marginRight: -spacing.md },
    dayButton: {
      minHeight: 44,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.xs,
    },
  });
