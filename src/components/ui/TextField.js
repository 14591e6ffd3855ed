import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { MAX_FONT_SCALE } from '../../styles/theme.js';
import { createFieldStyles, Field } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const MAX_QUERY_LENGTH = 100;

/** A labelled TextInput. `isPassword` hides the text and adds a button that reveals it. */
export function TextField({
  label,
  hint,
  error,
  icon,
  unit,
  action,
  isPassword,
  isFlexible,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {icon && (
          <View style={styles.leadingIcon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.brand}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          // iOS brings a multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {unit && (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action}
      </View>
    </Field>
  );
}

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const isLargeText = useIsLargeText();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      aria-label={label}
      placeholder={isLargeText ? 'Search' : label}
      icon="search"
      action={value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}
