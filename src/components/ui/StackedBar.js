import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { resolveColor } from '../../styles/theme.js';

/** Keeps a segment visible however small its share is. */
const MIN_SEGMENT_LENGTH = 2;

/**
 * A decorative bar that `segments` (`[{ value, color }]`) fill in proportion to `total`, from the
 * left or, with `isVertical`, from the bottom. The text beside it must give the figures.
 */
export function StackedBar({ segments, total, isVertical, height = 8, style }) {
  const theme = useTheme();
  const trackStyle = {
    height,
    flexDirection: isVertical ? 'column-reverse' : 'row',
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.outline,
  };
  const getSegmentStyle = ({ value, color }) => ({
    flexBasis: `${(100 * value) / total}%`,
    flexShrink: 1,
    minWidth: MIN_SEGMENT_LENGTH,
    minHeight: MIN_SEGMENT_LENGTH,
    backgroundColor: resolveColor(theme, color),
  });

  return (
    <View aria-hidden style={[trackStyle, style]}>
      {segments.map(
        (segment, index) =>
          segment.value > 0 && <View key={index} style={getSegmentStyle(segment)} />,
      )}
    </View>
  );
}
