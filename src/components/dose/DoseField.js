import { formatAmount, parseDecimal } from '@dosewave/domain';
import { TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { MAX_FONT_SCALE } from '../../styles/theme.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { Field, Icon, IconButton, Row, Text, Touchable } from '../ui/index.js';
import { createStyles } from './DoseField.style.js';
import {
  convertDoseInput,
  formatEquivalentDose,
  getDoseUnitLabel,
  getDoseUnits,
  parseDoseInput,
  stepDoseInput,
} from './doseInput.js';

const MAX_TEXT_LENGTH = 10;
const SIGNIFICANT_DIGIT_COUNT = 4;

/** Returns 'Hydrocodone 5 mg + Acetaminophen 325 mg' for a combination, otherwise null. */
function formatIngredientAmounts({ catalog, drug, input }) {
  const { doseMg } = parseDoseInput({ drug, input });
  if (!doseMg || drug.ingredients.length < 2) return null;
  return drug.ingredients
    .filter(({ amountMg }) => amountMg !== null)
    .map(({ ingredientId, amountMg, ...unknownIngredient }) => {
      const { name, displayUnit } = catalog.getIngredient(ingredientId) ?? unknownIngredient;
      const ingredientMg = (amountMg * doseMg) / drug.strengthMg;
      return `${name} ${formatAmount(Number(ingredientMg.toPrecision(SIGNIFICANT_DIGIT_COUNT)), displayUnit)}`;
    })
    .join(' + ');
}

/**
 * A dose that is typed or stepped, with its equivalent in the other unit. `value` is a dose input
 * (see doseInput.js).
 */
export function DoseField({ drug, value, error, label = 'Dose', isLabelHidden, onChange }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const catalog = useCatalog();
  const dose = { drug, input: value };
  const unitCount = parseDecimal(value.text).value;
  const unitLabel = getDoseUnitLabel({ drug, unit: value.unit, unitCount });
  const otherUnit = getDoseUnits(drug).find((unit) => unit !== value.unit);
  const equivalent = formatEquivalentDose(dose) ?? formatIngredientAmounts({ catalog, ...dose });

  function stepDose(direction) {
    playSelectionHaptic();
    onChange(stepDoseInput({ ...dose, direction }));
  }

  return (
    <Field label={isLabelHidden ? null : label} error={error}>
      <View style={[styles.stepper, error && styles.invalidStepper]}>
        <IconButton
          variant="plain"
          color="brand"
          icon="remove"
          label="Less"
          onPress={() => stepDose(-1)}
        />
        <TextInput
          aria-label={label}
          accessibilityHint={`In ${unitLabel}`}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.brand}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
        />
        <Text variant="label" style={styles.unit}>
          {unitLabel}
        </Text>
        <IconButton
          variant="plain"
          color="brand"
          icon="add"
          label="More"
          onPress={() => stepDose(1)}
        />
      </View>
      {Boolean(equivalent) && (
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="caption">{equivalent}</Text>
          {otherUnit && (
            <Touchable
              hitSlop={{ top: 4, bottom: 16, left: 8, right: 8 }}
              style={styles.unitSwitch}
              onPress={() => onChange(convertDoseInput({ ...dose, unit: otherUnit }))}
            >
              <Icon name="swap-horizontal" size={14} color="brand" />
              <Text variant="caption" color="brand" isBold>
                Enter in {getDoseUnitLabel({ drug, unit: otherUnit })}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </Field>
  );
}
