import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    choiceControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  });
