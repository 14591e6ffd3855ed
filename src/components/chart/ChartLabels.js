import { formatNumber } from '@dosewave/domain';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { Text } from '../ui/index.js';
import { getTimeTicks } from './timeTicks.js';

const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 16;
const BAND_LABEL_WIDTH = 84;

function getBandLabel(curves) {
  return curves.every((curve) => curve.effectType === 'cumulative') ? 'Usual range' : 'Effective';
}

/** The chart's text. It is outside the SVG so that it uses the system font. */
export function ChartLabels({ layout, curves, now }) {
  const { plot, getX, getY, startAt, endAt, toxicRatio, valueAxis } = layout;
  const { timeZone, uses24HourClock } = useTimeFormat();
  const width = plot.right - plot.left;
  const timeTicks = getTimeTicks({ startAt, endAt, width, timeZone, uses24HourClock });
  const bandTop = toxicRatio === null ? plot.top : getY(toxicRatio);
  const isNowNearRightEdge = now !== null && getX(now) > plot.right - BAND_LABEL_WIDTH;
  const bandSide = isNowNearRightEdge ? { left: plot.left } : { right: 0 };

  /** Centres a label on `at`, or aligns it with the edge that it would cross. */
  function getPosition(at, minLeft) {
    const left = getX(at) - LABEL_WIDTH / 2;
    if (left < minLeft) return { left: minLeft };
    if (left + LABEL_WIDTH > plot.right) return { right: 0 };
    return { left, width: LABEL_WIDTH, textAlign: 'center' };
  }

  return (
    <View style={styles.overlay} aria-hidden>
      {timeTicks.map(({ at, label }) => (
        <Label key={at} style={[styles.timeTick, getPosition(at, 0)]}>
          {label}
        </Label>
      ))}
      {now !== null && (
        <Label color="text" isBold style={getPosition(now, valueAxis ? LABEL_WIDTH : 0)}>
          Now
        </Label>
      )}
      {valueAxis && <Label>{valueAxis.unitName}</Label>}
      {valueAxis?.ticks.map(({ value, ratio }) => (
        <Label key={value} style={{ top: getY(ratio) - LABEL_HEIGHT / 2, right: width + 5 }}>
          {formatNumber(value)}
        </Label>
      ))}
      {toxicRatio !== null && (
        <Label color="danger" isBold style={[styles.band, bandSide, { top: plot.top }]}>
          Too high
        </Label>
      )}
      {getY(1) - bandTop > LABEL_HEIGHT + 4 && (
        <Label color="onBrandSurface" isBold style={[styles.band, bandSide, { top: bandTop }]}>
          {getBandLabel(curves)}
        </Label>
      )}
    </View>
  );
}

// The sentence under the chart scales with the user's text size; labels at fixed positions cannot.
function Label({ style, ...textProps }) {
  return (
    <Text variant="caption" allowFontScaling={false} style={[styles.label, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: 12, lineHeight: LABEL_HEIGHT },
  timeTick: { bottom: 0 },
  band: { marginHorizontal: 8, marginTop: 3 },
});
