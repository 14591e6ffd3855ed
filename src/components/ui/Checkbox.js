import { StyleSheet } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Checkbox({ label, value, error, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        style={styles.row}
        onPress={() => onChange(!value)}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? 'brand' : 'textMuted'}
        />
        <Text>{label}</Text>
      </Touchable>
    </Field>
  );
}

const createStyles = ({ spacing, touchTarget }) =>
  StyleSheet.create({
    row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  });
