import { area, line } from 'd3-shape';
import { sliceSamples } from './chartLayout.js';

/**
 * Returns the SVG paths of a curve: `taken` up to its first planned dose, `planned` from there,
 * `whole`, the `area` under it, and `baseline` without the simulated dose. An absent part is null.
 * A curve with `isForecast` is planned throughout.
 */
export function getCurvePaths(curve, { getX, getY, startAt, endAt }) {
  const getSampleX = (sample) => getX(sample.at);
  const getSampleY = (sample) => getY(sample.concentrationMgL / curve.mecMgL);
  const createLine = line(getSampleX, getSampleY).digits(1);
  const createArea = area(getSampleX, getY(0), getSampleY).digits(1);

  const samples = sliceSamples(curve.samples, startAt, endAt);
  const plannedAt = curve.doses.find((dose) => dose.status === 'planned')?.at ?? Infinity;
  const takenSamples = curve.isForecast ? [] : samples.filter((sample) => sample.at <= plannedAt);
  const hasPlannedPart = takenSamples.length < samples.length;

  return {
    whole: createLine(samples),
    area: createArea(samples),
    taken: createLine(takenSamples),
    planned: hasPlannedPart
      ? createLine(samples.slice(Math.max(takenSamples.length - 1, 0)))
      : null,
    baseline: createLine(sliceSamples(curve.baselineSamples ?? [], startAt, endAt)),
  };
}
