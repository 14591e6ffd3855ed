import { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getConcentrationAt } from './chartLayout.js';

/** A dot on the time axis for each dose: filled when taken, hollow otherwise. */
export function DoseMarkers({ curve, color, layout: { plot, getX, startAt, endAt } }) {
  const { colors } = useTheme();
  return curve.doses
    .filter(({ at }) => at >= startAt && at <= endAt)
    .map(({ at, status }, index) => (
      <Circle
        key={index}
        cx={getX(at)}
        cy={plot.bottom}
        r={3.5}
        fill={status === 'taken' ? color : colors.surface}
        stroke={color}
        strokeWidth={1.5}
      />
    ));
}

/** A flag on the time axis for an event, such as a symptom. */
export function EventMarker({ at, layout: { plot, getX } }) {
  const { colors } = useTheme();
  return (
    <Path
      d={`M${getX(at)} ${plot.bottom} v-10 l5 -5 l-5 -5 l-5 5 l5 5`}
      fill={colors.caution}
      stroke={colors.caution}
    />
  );
}

/** A vertical line at `at`, with a dot where it crosses each of `curves`. */
export function TimeCursor({ at, curves, getColor, layout: { plot, getX, getY } }) {
  const { colors } = useTheme();
  const x = getX(at);
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top - 4} y2={plot.bottom} stroke={colors.textMuted} />
      {curves.map((curve) => (
        <Circle
          key={curve.ingredientId}
          cx={x}
          cy={getY(getConcentrationAt(curve.samples, at) / curve.mecMgL)}
          r={5}
          fill={getColor(curve.ingredientId)}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
