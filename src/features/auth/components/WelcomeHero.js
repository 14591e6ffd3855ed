import { View } from 'react-native';
import { Circle, Line, Path, Rect, Svg } from 'react-native-svg';
import { Column, Text } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles, HERO_FOREGROUND } from '../WelcomeScreen.style.js';

const TAKEN_PATH = 'M24 104 C44 104 44 26 72 26 C108 26 124 78 176 86';
const PLANNED_PATH = 'M176 86 C192 86 194 18 222 18 C260 18 282 80 360 94';

/** The name and tagline, over a drawing of two doses when `hasDrawing`. `isTall` fills free space. */
export function WelcomeHero({ isTall, hasDrawing }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.hero, isTall && styles.tallHero]}>
      <Column gap="xs" style={styles.heroText}>
        <Text variant="title" role="heading" color={HERO_FOREGROUND}>
          Dosewave
        </Text>
        <Text color={HERO_FOREGROUND}>See how your medicines act in your body.</Text>
      </Column>
      {hasDrawing && (
        <View style={styles.drawing} aria-hidden>
          <Svg width="100%" height="100%" viewBox="0 0 360 124" fill="none">
            <Rect y={4} width={360} height={56} fill={HERO_FOREGROUND} opacity={0.14} />
            <Line x2={360} y1={60} y2={60} stroke={HERO_FOREGROUND} opacity={0.4} />
            <Path d={TAKEN_PATH} stroke={HERO_FOREGROUND} strokeWidth={4} strokeLinecap="round" />
            <Path
              d={PLANNED_PATH}
              stroke={HERO_FOREGROUND}
              strokeWidth={4}
              strokeLinecap="round"
              strokeDasharray="2 10"
            />
            <Circle cx={24} cy={104} r={6} fill={HERO_FOREGROUND} />
            <Circle cx={176} cy={86} r={6} fill={HERO_FOREGROUND} />
          </Svg>
        </View>
      )}
    </View>
  );
}
