import { roundEstimatedTime } from '@dosewave/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { capitalize } from '../../utils/capitalize.js';
import { playSelectionHaptic } from '../../utils/haptics.js';
import { Text } from '../ui/index.js';
import { CHART_HEIGHT, getConcentrationAt } from './chartLayout.js';
import { TimeCursor } from './ChartMarkers.js';
import { formatConcentration } from './concentrationUnit.js';

/** Shows the time and level under the finger. It holds the drag state, so curves do not redraw. */
export function ChartScrubber({ layout, curves, getColor }) {
  const [cursorAt, setCursorAt] = useState(null);

  const gesture = useMemo(() => {
    const { getX, startAt, endAt } = layout;
    const moveCursor = ({ x }) =>
      setCursorAt(Math.min(Math.max(roundEstimatedTime(getX.invert(x)), startAt), endAt));
    // A mostly vertical movement fails the gesture and is left to the scroll view.
    return Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onStart(moveCursor)
      .onUpdate(moveCursor)
      .onFinalize(() => setCursorAt(null));
  }, [layout]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {cursorAt !== null && (
          <Readout at={cursorAt} layout={layout} curves={curves} getColor={getColor} />
        )}
      </View>
    </GestureDetector>
  );
}

function Readout({ at, layout, curves, getColor }) {
  const styles = useStyles(createStyles);
  const { formatDayTime } = useTimeFormat();
  const levelsMgL = curves.map((curve) => getConcentrationAt(curve.samples, at));
  const inBandCount = curves.filter((curve, index) => levelsMgL[index] >= curve.mecMgL).length;
  const previousInBandCount = useRef(inBandCount);

  useEffect(() => {
    if (inBandCount !== previousInBandCount.current) playSelectionHaptic();
    previousInBandCount.current = inBandCount;
  }, [inBandCount]);

  const levelText =
    curves.length === 1
      ? formatConcentration(levelsMgL[0], curves[0].mecMgL)
      : `${inBandCount} of ${curves.length} in the band`;

  return (
    <>
      <Svg width={layout.plot.right} height={CHART_HEIGHT}>
        <TimeCursor at={at} curves={curves} getColor={getColor} layout={layout} />
      </Svg>
      <Text variant="caption" color="text" isBold allowFontScaling={false} style={styles.readout}>
        {capitalize(formatDayTime(at))} · {levelText}
      </Text>
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    readout: {
      position: 'absolute',
      left: 0,
      right: 0,
      textAlign: 'center',
      backgroundColor: colors.surface,
    },
  });
