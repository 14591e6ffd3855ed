import { area, line } from 'd3-shape';
import { sliceSamples } from './chartLayout.js';

function createLine({ mecMgL }, { getX, getY }) {
  return line(
    (sample) => getX(sample.at),
    (sample) => getY(sample.concentrationMgL / mecMgL),
  ).digits(1);
}

/**
 * Returns the SVG paths of a curve: `taken` up to its first planned dose, `planned` from there,
 * and `baseline` without the simulated dose. An absent part is null.
 * A curve with `isForecast` is planned throughout.
 */
export function getCurvePaths(curve, layout) {
  const { startAt, endAt } = layout;
  const getPath = createLine(curve, layout);
  const samples = sliceSamples(curve.samples, startAt, endAt);
  const plannedAt = curve.doses.find((dose) => dose.status === 'planned')?.at ?? Infinity;
  const takenSamples = curve.isForecast ? [] : samples.filter((sample) => sample.at <= plannedAt);
  const hasPlannedPart = takenSamples.length < samples.length;

  return {
    taken: getPath(takenSamples),
    planned: hasPlannedPart ? getPath(samples.slice(Math.max(takenSamples.length - 1, 0))) : null,
    baseline: getPath(sliceSamples(curve.baselineSamples ?? [], startAt, endAt)),
  };
}

/** Returns the SVG path of the taken and planned parts together. */
export function getWholePath(curve, layout) {
  return createLine(curve, layout)(sliceSamples(curve.samples, layout.startAt, layout.endAt));
}

/** Returns the SVG path of the area under a curve. */
export function getAreaPath(curve, layout) {
  const topLine = createLine(curve, layout);
  const getPath = area(topLine.x(), layout.getY(0), topLine.y()).digits(1);
  return getPath(sliceSamples(curve.samples, layout.startAt, layout.endAt));
}
