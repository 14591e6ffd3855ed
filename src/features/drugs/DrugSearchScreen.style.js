import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    changeButton: { paddingHorizontal: 0, paddingVertical: 0 },
  });
