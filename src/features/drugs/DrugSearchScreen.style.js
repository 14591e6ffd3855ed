import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    chosenDrug: { rowGap: 0 },
    chosenDrugText: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  });
