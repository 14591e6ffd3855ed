import { StyleSheet } from 'react-native';
import { createFieldStyles } from '../ui/Field.js';

export function createStyles(theme) {
  const fieldStyles = createFieldStyles(theme);
  return StyleSheet.create({
    stepper: fieldStyles.frame,
    invalidStepper: fieldStyles.invalidFrame,
    input: {
      ...fieldStyles.input,
      flexBasis: 36,
      paddingHorizontal: theme.spacing.xs,
      textAlign: 'right',
      fontWeight: '500',
    },
    unit: { flexGrow: 1, flexShrink: 0 },
    unitSwitch: {
      minHeight: 24,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.xs,
    },
  });
}
