import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing, touchTarget }) =>
  StyleSheet.create({
    filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    exportButton: { marginRight: -spacing.md },
    dayButton: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.xs,
    },
  });
