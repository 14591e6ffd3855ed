import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice among two to four short `options`, which are `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={3}
            style={[
              styles.segment,
              isLargeText && styles.narrowSegment,
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => onChange(option.value)}
          >
            <Text color={isSelected ? 'brand' : 'text'} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing, radius, isDark }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: radius.button,
      // The selected segment is lighter than the track in both themes.
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: isDark ? colors.canvas : colors.outline,
    },
    segment: {
      flexGrow: 1,
      minHeight: 38,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.button - 3,
    },
    narrowSegment: { paddingHorizontal: spacing.xs },
    selectedSegment: { backgroundColor: isDark ? colors.outline : colors.surface },
    label: { fontSize: 14, fontWeight: '600' },
  });
