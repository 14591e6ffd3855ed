import { StyleSheet } from 'react-native';
import { createFieldStyles } from '../ui/Field.js';

export function createStyles(theme) {
  const fieldStyles = createFieldStyles(theme);
  return StyleSheet.create({
    stepper: {
      ...fieldStyles.frame,
      flexGrow: 3,
      flexShrink: 1,
    },
    invalidStepper: fieldStyles.invalidFrame,
    input: {
      ...fieldStyles.input,
      flexBasis: 36,
      paddingHorizontal: theme.spacing.xs,
      textAlign: 'right',
      fontWeight: '500',
    },
    unit: { flexGrow: 1, flexShrink: 0 },
    accessory: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
    unitSwitch: {
      minHeight: 24,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.xs,
    },
  });
}
