import { StyleSheet } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, isFlexible, children }) {
  const styles = useStyles(createFieldStyles);
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      {label && (
        <Text variant="caption" color="text" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {message}
      </Text>
    </Row>
  );
}

/** A control that looks like an input and opens a picker. */
export function FieldButton({ label, text, placeholder = 'Choose', icon, hasError, onPress }) {
  const styles = useStyles(createFieldStyles);
  return (
    <Touchable
      aria-label={`${label}, ${text ?? placeholder}`}
      style={[styles.frame, styles.button, hasError && styles.invalidFrame]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color="brand" />}
      <Text color={text ? 'text' : 'textMuted'} style={styles.buttonText}>
        {text ?? placeholder}
      </Text>
      {!icon && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

export const createFieldStyles = ({ colors, spacing, radius, controlHeight, typography }) =>
  StyleSheet.create({
    label: { fontWeight: '500' },
    frame: {
      minHeight: controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.outlineStrong,
      backgroundColor: colors.field,
    },
    focusedFrame: { borderColor: colors.brand },
    invalidFrame: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: controlHeight - 2,
      paddingHorizontal: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
    leadingIcon: { paddingLeft: spacing.md },
    unit: { flexShrink: 0, paddingRight: spacing.md },
    button: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    buttonText: { flexGrow: 1 },
    // No outline: on Android it replaces the background drawable, and the picker then crashes.
    dropdown: {
      flex: 1,
      minWidth: 0,
      minHeight: controlHeight - 2,
      marginRight: spacing.sm,
      paddingHorizontal: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      borderWidth: 0,
      backgroundColor: 'transparent',
    },
  });
