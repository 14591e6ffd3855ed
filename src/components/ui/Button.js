import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'brand',
  text: 'brand',
  danger: 'dangerSurface',
  dangerText: 'danger',
};

/** `variant` is primary, secondary, text, danger or dangerText. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons that share a line, and wrap when their labels do not fit. */
export function ButtonRow({ children }) {
  const styles = useStyles(createStyles);
  const buttons = Children.toArray(children);
  const minWidth = `${Math.floor(90 / buttons.length)}%`;
  return (
    <Row gap="sm" isWrapping>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.rowItem, { minWidth }]}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radius, controlHeight, touchTarget }) =>
  StyleSheet.create({
    button: {
      minHeight: controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    primary: { backgroundColor: colors.brand },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.brand },
    danger: { backgroundColor: colors.danger },
    text: { minHeight: touchTarget, paddingHorizontal: spacing.sm },
    dangerText: { minHeight: touchTarget, paddingHorizontal: spacing.sm },
    label: { fontWeight: '600' },
    rowItem: { flexGrow: 1, maxWidth: '100%' },
  });
