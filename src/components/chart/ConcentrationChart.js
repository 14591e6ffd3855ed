import { memo, useId, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ClipPath, Defs, G, Rect, Svg } from 'react-native-svg';
import { useDrugColors } from '../../hooks/useDrugColors.js';
import { ChartBands } from './ChartBands.js';
import { ChartLabels } from './ChartLabels.js';
import { CHART_HEIGHT, getChartLayout } from './chartLayout.js';
import { DoseMarkers, EventMarker, TimeCursor } from './ChartMarkers.js';
import { ChartScrubber } from './ChartScrubber.js';
import { CurveLine } from './CurveLine.js';

/** Screen margins, card padding and borders: the width to draw at before the first layout. */
const CARD_INSET = 66;
const PLOT_RADIUS = 8;

/**
 * Draws `curves` over `[startAt, endAt]`. A single curve counts as selected. `markers` are events
 * `[{ at }]`; `label` is the text for screen readers.
 */
export const ConcentrationChart = memo(function ConcentrationChart({
  curves,
  startAt,
  endAt,
  now,
  selectedIngredientId,
  markers = [],
  label,
}) {
  const { getIngredientColor } = useDrugColors();
  const [width, setWidth] = useState(useWindowDimensions().width - CARD_INSET);
  const clipId = useId();
  const selectedCurve =
    curves.length === 1
      ? curves[0]
      : curves.find((curve) => curve.ingredientId === selectedIngredientId);
  const layout = useMemo(
    () => getChartLayout({ curves, selectedCurve, startAt, endAt, width }),
    [curves, selectedCurve, startAt, endAt, width],
  );
  const { plot } = layout;
  const mainCurves = selectedCurve ? [selectedCurve] : curves;
  const fadedCurves = curves.filter((curve) => !mainCurves.includes(curve));
  const visibleNow = now >= startAt && now <= endAt ? now : null;

  function updateWidth({ nativeEvent }) {
    // A screen that is covered by another reports a width of zero.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  const getCurveProps = (curve) => ({
    curve,
    layout,
    color: getIngredientColor(curve.ingredientId),
  });

  return (
    <View accessible role="img" aria-label={label} onLayout={updateWidth}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect
              x={plot.left}
              y={plot.top}
              width={width - plot.left}
              height={CHART_HEIGHT}
              rx={PLOT_RADIUS}
            />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <ChartBands layout={layout} />
          {fadedCurves.map((curve) => (
            <CurveLine key={curve.ingredientId} {...getCurveProps(curve)} emphasis="faded" />
          ))}
          {mainCurves.map((curve) => (
            <CurveLine
              key={curve.ingredientId}
              {...getCurveProps(curve)}
              emphasis={selectedCurve ? 'selected' : 'normal'}
            />
          ))}
        </G>
        {visibleNow !== null && (
          <TimeCursor at={now} curves={mainCurves} getColor={getIngredientColor} layout={layout} />
        )}
        {mainCurves.map((curve) => (
          <DoseMarkers key={curve.ingredientId} {...getCurveProps(curve)} />
        ))}
        {markers.map((marker, index) => (
          <EventMarker key={index} at={marker.at} layout={layout} />
        ))}
      </Svg>
      <ChartLabels layout={layout} curves={mainCurves} now={visibleNow} />
      <ChartScrubber layout={layout} curves={mainCurves} getColor={getIngredientColor} />
    </View>
  );
});
