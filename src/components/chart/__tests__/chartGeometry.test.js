import { HOUR_MS } from '@dosewave/domain';
import { getParisAt } from '../../../../test/factories/instants.js';
import { getChartLayout, getConcentrationAt } from '../chartLayout.js';
import { formatConcentration } from '../concentrationUnit.js';
import { getCurvePaths } from '../curvePaths.js';
import { getTimeTicks } from '../timeTicks.js';

const RANGE = { startAt: 0, endAt: 2 * HOUR_MS };

function buildCurve(fields) {
  const samples = [0, 8, 4].map((concentrationMgL, hour) => ({
    at: hour * HOUR_MS,
    concentrationMgL,
  }));
  return { samples, mecMgL: 2, mtcMgL: null, doses: [], ...fields };
}

it('interpolates between samples', () => {
  expect(getConcentrationAt(buildCurve().samples, 1.25 * HOUR_MS)).toBe(7);
});

it('dashes a curve from its first planned dose', () => {
  const curve = buildCurve({ doses: [{ at: HOUR_MS, status: 'planned' }] });
  const scales = { getX: (at) => at / HOUR_MS, getY: (ratio) => ratio };

  expect(getCurvePaths(curve, { ...RANGE, ...scales })).toMatchObject({
    taken: 'M0,0L1,4',
    planned: 'M1,4L2,2',
  });
});

it('dashes the whole of a forecast', () => {
  const curve = buildCurve({ isForecast: true, doses: [{ at: HOUR_MS, status: 'planned' }] });
  const scales = { getX: (at) => at / HOUR_MS, getY: (ratio) => ratio };

  expect(getCurvePaths(curve, { ...RANGE, ...scales })).toMatchObject({
    taken: null,
    planned: 'M0,0L1,4L2,2',
  });
});

it.each([
  [20, 10],
  [21, null],
])(
  'for a peak of 8 mg/L and an mtc of %p mg/L, draws the toxic line at ratio %p',
  (mtcMgL, expected) => {
    const curve = buildCurve({ mtcMgL });

    expect(
      getChartLayout({ ...RANGE, curves: [curve], selectedCurve: curve, width: 300 }).toxicRatio,
    ).toBe(expected);
  },
);

it('keeps time ticks on round local hours across a clock change', () => {
  const ticks = getTimeTicks({
    startAt: getParisAt('03-28 00:00'),
    endAt: getParisAt('03-29 00:00'),
    width: 254,
    timeZone: 'Europe/Paris',
    uses24HourClock: false,
  });

  expect(ticks[1]).toEqual({ at: getParisAt('03-28 06:00'), label: '6 AM' });
});

it.each([
  [5.987, 2, '6 mg/L'],
  [0.00123, 0.0005, '1.2 mcg/L'],
])('formats %p mg/L with an mec of %p mg/L as %p', (concentrationMgL, mecMgL, expected) => {
  expect(formatConcentration(concentrationMgL, mecMgL)).toBe(expected);
});
