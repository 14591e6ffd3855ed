import { scaleLinear, scaleSqrt } from 'd3-scale';
import { getConcentrationUnit } from './concentrationUnit.js';

export const CHART_HEIGHT = 190;

const LABEL_ROW_HEIGHT = 22;
const VALUE_AXIS_WIDTH = 34;
/** Space above the highest curve, which keeps curves clear of the band's label. */
const HEADROOM = 22;
const MIN_TOP_RATIO = 1.5;
const MAX_RATIO_IN_MEC_UNIT = 20;
/** A toxic line further above the peak than this would flatten the curve. */
const MAX_TOXIC_TO_PEAK_RATIO = 2.5;

/** Returns the samples that span `[startAt, endAt]`, with one beyond each end where it exists. */
export function sliceSamples(samples, startAt, endAt) {
  return samples.filter(
    (sample, index) =>
      (samples[index + 1] ?? sample).at > startAt && (samples[index - 1] ?? sample).at < endAt,
  );
}

/** Returns the concentration (mg/L) at `at`, interpolated between evenly spaced samples. */
export function getConcentrationAt(samples, at) {
  const lastIndex = samples.length - 1;
  const position = scaleLinear([samples[0].at, samples[lastIndex].at], [0, lastIndex]).clamp(true)(
    at,
  );
  const before = samples[Math.floor(position)].concentrationMgL;
  const after = samples[Math.ceil(position)].concentrationMgL;
  return before + (after - before) * (position % 1);
}

function getPeakRatio(curve, startAt, endAt) {
  const samples = sliceSamples(curve.samples, startAt, endAt);
  const peakMgL = samples.reduce((peak, sample) => Math.max(peak, sample.concentrationMgL), 0);
  return peakMgL / curve.mecMgL;
}

function getVisibleToxicRatio(curve, peakRatio) {
  if (!curve?.mtcMgL) return null;
  const toxicRatio = curve.mtcMgL / curve.mecMgL;
  return toxicRatio <= MAX_TOXIC_TO_PEAK_RATIO * peakRatio ? toxicRatio : null;
}

function getValueAxis({ mecMgL }, topRatio) {
  // Far above the mec, the mec's own unit would give labels that are wider than the axis.
  const unit = getConcentrationUnit(mecMgL * Math.max(1, topRatio / MAX_RATIO_IN_MEC_UNIT));
  const mec = mecMgL * unit.factor;
  const values = scaleLinear([0, topRatio * mec], [0, 1]).ticks(3);
  return { unitName: unit.name, ticks: values.map((value) => ({ value, ratio: value / mec })) };
}

/**
 * Returns the plot rectangle and its scales. `getY` takes a ratio: a concentration divided by its
 * drug's mec, so that 1 is the band's edge for every curve.
 */
export function getChartLayout({ curves, selectedCurve, startAt, endAt, width }) {
  const plot = {
    left: selectedCurve ? VALUE_AXIS_WIDTH : 0,
    right: width,
    top: LABEL_ROW_HEIGHT,
    bottom: CHART_HEIGHT - LABEL_ROW_HEIGHT - 2,
  };
  const scaledCurves = selectedCurve ? [selectedCurve] : curves;
  const peakRatios = scaledCurves.map((curve) => getPeakRatio(curve, startAt, endAt));
  const peakRatio = Math.max(MIN_TOP_RATIO, ...peakRatios);
  const toxicRatio = getVisibleToxicRatio(selectedCurve, peakRatio);
  const topRatio = Math.max(peakRatio, toxicRatio ?? 0);
  const createScale = selectedCurve ? scaleLinear : scaleSqrt;

  return {
    plot,
    startAt,
    endAt,
    toxicRatio,
    getX: scaleLinear([startAt, endAt], [plot.left, plot.right]),
    getY: createScale([0, topRatio], [plot.bottom, plot.top + HEADROOM]),
    valueAxis: selectedCurve ? getValueAxis(selectedCurve, topRatio) : null,
  };
}
