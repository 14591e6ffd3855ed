import { buildDrug, buildModel } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildExpiredCatalog,
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_B,
  DRUG_C,
} from '../../../../test/factories/simulation.js';
import { describeFinding, simulatePlan } from '../../index.js';

const THREE_TIMES = ['06:00', '14:00', '22:00'];

function runSimulation({ plan, ...overrides } = {}) {
  return simulatePlan({
    ...buildPatientRecords(overrides),
    plan: buildPlan({ id: 'new', ...plan }),
  });
}

const getRules = ({ findings }) => findings.map(({ rule }) => rule);

it('finds no problem in a plan at the daily limit', () => {
  expect(runSimulation({ plan: { timesOfDay: THREE_TIMES } })).toMatchObject({
    verdict: 'ok',
    findings: [],
  });
});

it('finds no problem in a plan at the daily limit across a clock change', () => {
  const now = getParisAt('03-27 05:00');
  expect(runSimulation({ now, plan: { timesOfDay: THREE_TIMES } }).verdict).toBe('ok');
});

it('reports a plan over the daily limit once', () => {
  const { findings } = runSimulation({ plan: { doseMg: 600, timesOfDay: THREE_TIMES } });
  expect(findings).toMatchObject([{ rule: 'dailyLimit', severity: 'danger', totalMg: 1800 }]);
});

it('finds a toxic level that only accumulation reaches', () => {
  // One dose peaks near 8 mg/L, and the steady state near 37 mg/L.
  const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.01, mtcMgL: 36 })] });
  expect(getRules(runSimulation({ catalog }))).toEqual(['toxicPeak']);
});

it('does not accumulate beyond the end of a short course', () => {
  const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.01 })] });
  expect(runSimulation({ catalog, plan: { endDate: '2027-01-15' } })).toMatchObject({
    verdict: 'ok',
    isSteadyState: false,
  });
});

it.each([
  ['2027-02-02', []],
  ['2027-02-03', ['courseLength']],
  [null, ['courseLength']],
])('checks a course from 13 January to %s against 21 days', (endDate, expectedRules) => {
  const catalog = buildFixtureCatalog({ drugs: [buildDrug({ limits: { maxUseDays: 21 } })] });
  expect(getRules(runSimulation({ catalog, plan: { endDate } }))).toEqual(expectedRules);
});

it('stops after 60 days', () => {
  const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.0005 })] });
  expect(runSimulation({ catalog })).toMatchObject({
    startAt: getParisAt('03-13 00:00'),
    isSteadyState: false,
  });
});

it('gives the share of the day in the band', () => {
  // One dose is effective from 11.5 to 464.9 min: at 45 of the day's 145 samples.
  expect(runSimulation().curves[0].timeInBandRatio).toBe(45 / 145);
});

it('replaces the stored version of its series', () => {
  const plans = [buildPlan({ timesOfDay: THREE_TIMES })];
  const plan = { ...plans[0], timesOfDay: ['07:00', '15:00', '23:00'] };
  expect(runSimulation({ plans, intakes: buildPlanIntakes(plans), plan }).verdict).toBe('ok');
});

it('attributes to earlier doses an excess that a reduced plan has only on its first day', () => {
  const plans = [buildPlan({ doseMg: 800, timesOfDay: THREE_TIMES })];
  const plan = { ...plans[0], doseMg: 400 };
  const [finding] = runSimulation({ plans, intakes: buildPlanIntakes(plans), plan }).findings;
  expect(describeFinding({ catalog: buildFixtureCatalog(), finding }).message).toMatch(
    /^With the doses before it, the first day of this plan makes/,
  );
});

it('adds to another plan for the same drug', () => {
  const plans = [buildPlan({ timesOfDay: THREE_TIMES })];
  expect(getRules(runSimulation({ plans }))).toEqual(['dailyLimit', 'duplicatePlan']);
});

it('finds an interaction with a plan that starts weeks later', () => {
  const plans = [buildPlan({ drugId: DRUG_B, startDate: '2027-02-10' })];
  expect(runSimulation({ plans }).verdict).toBe('danger');
});

it('finds a short gap to a drug that is planned once a week', () => {
  const plans = [buildPlan({ drugId: DRUG_C, recurrence: { type: 'weekly', weekdays: [6] } })];
  expect(getRules(runSimulation({ plans }))).toEqual(['spacing']);
});

it('checks a proposal, which has no validFrom', () => {
  const plan = { doseMg: 1600, status: 'proposed', validFrom: null };
  expect(runSimulation({ plan }).verdict).toBe('danger');
});

it('checks an as-needed plan as one dose', () => {
  const plan = { doseMg: 1600, recurrence: { type: 'asNeeded' }, timesOfDay: [] };
  expect(getRules(runSimulation({ plan }))).toEqual(['dailyLimit']);
});

it('is never ok with an incomplete history', () => {
  expect(runSimulation({ isHistoryComplete: false }).verdict).toBe('caution');
});

it('gives no verdict on an expired device', () => {
  expect(runSimulation({ catalog: buildExpiredCatalog() }).verdict).toBeNull();
});
