import { StyleSheet } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A compact button, or with `role` 'radio' or 'checkbox' one of several choices. */
export function Chip({ label, icon, isSelected = false, role = 'button', ...touchableProps }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onBrandSurface' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among `options`, which are `[{ value, label }]`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radius, touchTarget }) =>
  StyleSheet.create({
    chip: {
      minHeight: touchTarget,
      minWidth: touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
    label: { fontSize: 14 },
  });
