import { buildDrug } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildAsNeededPlan, buildIntake, buildPlan } from '../../../../test/factories/records.js';
import {
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_E,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, MINUTE_MS } from '../../time/index.js';
import { describeBandTime, getBandTime, getScheduledIngredients } from '../index.js';

/** By the one-compartment formula, 400 mg of Drug A is above its mec from 11.5 to 464.9 min. */
const EFFECTIVE_DURATION_MIN = 453.4;

const startAt = getParisAt('01-05 00:00');
const endAt = getParisAt('01-12 00:00');
const oneDayPlan = buildPlan({ startDate: '2027-01-11' });

const buildRecords = (overrides) =>
  buildPatientRecords({ plans: [buildPlan()], startAt, endAt, ...overrides });

function measureBandTime(overrides) {
  const records = buildRecords(overrides);
  return getBandTime({ ...records, ...getScheduledIngredients(records)[0] });
}

it('measures the time between onset and the end of the effect', () => {
  const { inBandMs } = measureBandTime({
    plans: [oneDayPlan],
    intakes: buildPlanIntakes([oneDayPlan]),
  });
  expect(inBandMs / MINUTE_MS).toBeCloseTo(EFFECTIVE_DURATION_MIN, 0);
});

it('compares missed doses with what the plan gives', () => {
  expect(describeBandTime(measureBandTime({ plans: [oneDayPlan] })).summary).toBe(
    'At the effective level for 0% of 1 day (plan: 31%).',
  );
});

it('reports the time above the mtc', () => {
  // By the formula, 4,000 mg is above 30 mg/L from 0.32 to 5.71 h.
  const intakes = [buildIntake({ doseMg: 4000, at: getParisAt('01-11 01:00') })];
  expect(measureBandTime({ intakes }).aboveBandMs / MINUTE_MS / 60).toBeCloseTo(5.39, 1);
});

it('does not count the time above the mtc as in the band', () => {
  // The same dose is above 2 mg/L from 0.02 to 19.26 h.
  const intakes = [buildIntake({ doseMg: 4000, at: getParisAt('01-11 01:00') })];
  expect(measureBandTime({ intakes }).inBandMs / MINUTE_MS / 60).toBeCloseTo(19.24 - 5.39, 1);
});

it('measures only the days on which a plan ran', () => {
  const plans = [
    buildPlan({ id: 'first', endDate: '2027-01-06' }),
    buildPlan({ id: 'second', startDate: '2027-01-11' }),
  ];
  expect(measureBandTime({ plans }).durationMs).toBe(3 * DAY_MS);
});

it('counts the time of two overlapping plans once', () => {
  const plans = [buildPlan({ id: 'first' }), buildPlan({ id: 'second', timesOfDay: ['20:00'] })];
  expect(measureBandTime({ plans }).durationMs).toBe(7 * DAY_MS);
});

it('starts five half-lives into the history when the plan is older', () => {
  const [{ ranges }] = getScheduledIngredients(buildRecords({ historyStartAt: startAt }));
  expect(ranges[0].startAt).toBe(getParisAt('01-05 18:00'));
});

it('calls the band of a cumulative drug its usual range', () => {
  const catalog = buildFixtureCatalog({ drugs: [buildDrug({ effectType: 'cumulative' })] });
  expect(describeBandTime(measureBandTime({ catalog })).summary).toMatch(/^In the usual range/);
});

it.each([
  ['an as-needed plan', { plans: [buildAsNeededPlan()] }],
  ['an uncovered drug', { plans: [buildPlan({ drugId: DRUG_E })] }],
  [
    'a weekly product',
    { catalog: buildFixtureCatalog({ drugs: [buildDrug({ frequency: 'weekly' })] }) },
  ],
  ['a patient with no profile', { profile: null }],
  ['less than a day', { plans: [oneDayPlan], endAt: endAt - 1 }],
])('measures nothing for %s', (_name, overrides) => {
  expect(getScheduledIngredients(buildRecords(overrides))).toEqual([]);
});
