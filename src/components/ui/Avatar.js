import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { getToneColors } from '../../styles/theme.js';
import { Text } from './Text.js';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A person's initials in a circle. It is decorative, so screen readers and large text skip it. */
export function Avatar({ name, tone = 'brand' }) {
  const { foreground, background } = getToneColors(useTheme(), tone);
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: background }]}>
      <Text variant="label" color={foreground} allowFontScaling={false} style={styles.initials}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontSize: 15, fontWeight: '600' },
});
