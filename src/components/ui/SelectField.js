import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { createFieldStyles, Field, FieldButton } from './Field.js';

/** The platform's picker for `options`, which are `[{ value, label }]`. `value` is '' until chosen. */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles(createFieldStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const items = selectedOption ? options : [{ value: '', label: 'Choose' }, ...options];

  const renderPicker = (style) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      mode="dropdown"
      dropdownIconColor={colors.textMuted}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} label={item.label} value={item.value} />
      ))}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <Field label={label} hint={hint} error={error}>
        <FieldButton
          label={label}
          text={selectedOption?.label}
          hasError={Boolean(error)}
          onPress={() => setIsOpen(true)}
        />
        <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
          {renderPicker()}
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </BottomSheet>
      </Field>
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, error && styles.invalidFrame]}>
        {renderPicker(styles.dropdown)}
      </View>
    </Field>
  );
}
