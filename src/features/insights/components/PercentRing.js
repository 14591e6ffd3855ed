import { formatPercent } from '@dosewave/domain';
import { arc } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/ui/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

const RADIUS = 42;
const THICKNESS = 9;
const SIZE = 2 * RADIUS;

const createArc = arc()
  .outerRadius(RADIUS)
  .innerRadius(RADIUS - THICKNESS)
  .cornerRadius(THICKNESS / 2)
  .startAngle(0)
  .endAngle((fraction) => 2 * Math.PI * fraction);

export function PercentRing({ fraction }) {
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
          <Path d={createArc(1)} fill={colors.outline} />
          <Path d={createArc(fraction)} fill={colors.brand} />
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {formatPercent(fraction)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
