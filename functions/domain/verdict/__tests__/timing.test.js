import { buildDrug, buildIngredient, buildModel } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import {
  buildDoseArguments,
  buildEarlierIntake,
  buildExpiredCatalog,
  buildFixtureCatalog,
  buildPlanIntakes,
  DRUG_B,
  DRUG_C,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import {
  DAY_MS,
  describeFinding,
  evaluateDose,
  findEarliestDoseTime,
  MINUTE_MS,
  movePlanToTimeZone,
} from '../../index.js';

/** Every dose was taken on time, and today's 12:00 dose is checked `earlyMin` early. */
function getEarlyDoseArguments({ plan, earlyMin, doseMg = plan.doseMg }) {
  const now = NOW - earlyMin * MINUTE_MS;
  const dose = { doseMg, planId: plan.id, plannedAt: NOW };
  return { plans: [plan], intakes: buildPlanIntakes([plan]), now, dose };
}

describe('a plan at the daily limit', () => {
  const plan = buildPlan({ timesOfDay: ['04:00', '12:00', '20:00'] });

  it.each([
    [119, {}],
    [120, {}],
    [121, { shiftedDose: 'caution' }],
    [240, { shiftedDose: 'caution' }],
    [241, { dailyLimit: 'danger', doubledDose: 'caution' }],
  ])('with a dose %s min early gives %j', (earlyMin, expected) => {
    expect(getSeveritiesByRule(getEarlyDoseArguments({ plan, earlyMin }))).toEqual(expected);
  });

  it('is not exempt above the planned amount', () => {
    const input = getEarlyDoseArguments({ plan, earlyMin: 10, doseMg: 401 });
    expect(getSeveritiesByRule(input)).toEqual({ dailyLimit: 'danger' });
  });

  it('is not exempt for a second dose that names an answered occurrence', () => {
    const input = getEarlyDoseArguments({ plan, earlyMin: -30 });
    const intakes = buildPlanIntakes([plan], NOW + 1);
    expect(getSeveritiesByRule({ ...input, intakes }).dailyLimit).toBe('danger');
  });

  it('is not exempt when new times put the doses of two versions in one window', () => {
    const midnight = getParisAt('01-12 00:00');
    const oldPlan = { ...plan, timesOfDay: ['14:00', '18:00', '22:00'], validUntil: midnight };
    const newPlan = { ...plan, id: 'new', validFrom: midnight, createdAt: midnight };
    const plans = [oldPlan, newPlan];
    const dose = { planId: 'new', plannedAt: NOW };
    expect(getSeveritiesByRule({ plans, intakes: buildPlanIntakes(plans), dose }).dailyLimit).toBe(
      'danger',
    );
  });
});

it('does not exempt a plan that is itself over the limit', () => {
  const plan = buildPlan({ timesOfDay: ['00:00', '06:00', '12:00', '18:00'] });
  expect(getSeveritiesByRule(getEarlyDoseArguments({ plan, earlyMin: 0 }))).toEqual({
    dailyLimit: 'danger',
  });
});

it.each([
  ['01-11 13:00', '01-12 11:00', false],
  ['01-11 13:01', '01-12 11:00', true],
  ['01-12 00:30', '01-12 23:30', true],
])(
  'for 1000 mg at %s and 400 mg at %s, gives emergency advice: %p',
  (firstTime, secondTime, expected) => {
    const intakes = [buildIntake({ at: getParisAt(firstTime), doseMg: 1000 })];
    const input = buildDoseArguments({ intakes, now: getParisAt(secondTime) });
    const [finding] = evaluateDose(input).findings;
    const { advice } = describeFinding({ catalog: input.catalog, finding, isTaken: true });

    expect(advice.includes('emergency number')).toBe(expected);
  },
);

it('gives no danger for a plan at the limit that moves six zones east', () => {
  const plan = buildPlan({ doseMg: 600, timesOfDay: ['08:00', '20:00'] });
  const { documents: plans, firstLocalDose } = movePlanToTimeZone({
    plans: [plan],
    seriesId: plan.seriesId,
    id: 'moved',
    timeZone: 'Asia/Bangkok',
    intakes: [],
    now: NOW,
  });
  const now = firstLocalDose.at;
  const dose = { ...firstLocalDose, plannedAt: now };
  expect(getSeveritiesByRule({ plans, intakes: buildPlanIntakes(plans, now), dose, now })).toEqual({
    shiftedDose: 'caution',
  });
});

describe('a once-daily product at its limit', () => {
  const catalog = buildFixtureCatalog({
    ingredients: [buildIngredient({ limits: { maxDailyMg: 400 } })],
    drugs: [buildDrug({ frequency: 'onceDaily' })],
  });

  it.each([
    [17.9, 400, { dailyLimit: 'danger' }],
    [18, 400, {}],
    [18.1, 400, {}],
    [23, 401, { dailyLimit: 'danger' }],
  ])('repeated after %s h with %s mg gives %j', (elapsedH, doseMg, expected) => {
    const intakes = [buildEarlierIntake(elapsedH)];
    expect(getSeveritiesByRule({ catalog, intakes, dose: { doseMg } })).toEqual(expected);
  });
});

it('exempts a once-a-day plan at the limit that was taken 3 h late the day before', () => {
  const input = getEarlyDoseArguments({
    plan: buildPlan({ doseMg: 1200, timesOfDay: ['12:00'] }),
    earlyMin: 0,
  });
  input.intakes.at(-1).at = getParisAt('01-11 15:00');
  expect(getSeveritiesByRule(input)).toEqual({});
});

describe('a prescription product for at most 5 days', () => {
  const catalog = buildFixtureCatalog({ drugs: [buildDrug({ limits: { maxUseDays: 5 } })] });

  it.each([
    [[24, 48, 72, 96, 119.9], {}],
    [[24, 48, 72, 96, 120], { courseLength: 'caution' }],
    [[36, 72, 108, 144], { courseLength: 'caution' }],
    [[36, 72.1, 108, 144], {}],
  ])('with doses %j h earlier gives %j', (elapsedTimesH, expected) => {
    const intakes = elapsedTimesH.map((elapsedH) => buildEarlierIntake(elapsedH));
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual(expected);
  });
});

describe('a catch-up dose', () => {
  const limits = { maxDailyMg: 400, catchUpMaxMg: 800 };
  const catalog = buildFixtureCatalog({ ingredients: [buildIngredient({ limits })] });
  const plans = [buildPlan({ timesOfDay: ['12:00'] })];

  it.each([
    [1, 799, undefined],
    [1, 800, undefined],
    [2, 801, 'danger'],
    [0, 800, 'danger'],
  ])(
    'after %s missed doses, of %s mg, has the overdose severity %s',
    (missedCount, doseMg, expected) => {
      const intakes = buildPlanIntakes(plans, NOW - missedCount * DAY_MS);
      expect(getSeveritiesByRule({ catalog, plans, intakes, dose: { doseMg } }).dailyLimit).toBe(
        expected,
      );
    },
  );

  it('is an overdose without a plan', () => {
    expect(getSeveritiesByRule({ catalog, dose: { doseMg: 800 } })).toEqual({
      dailyLimit: 'danger',
    });
  });
});

describe('findEarliestDoseTime', () => {
  const findEarliestTime = (overrides) => findEarliestDoseTime(buildDoseArguments(overrides));

  it('waits until enough doses have left the 24 h window', () => {
    const intakes = [20, 14, 2].map((elapsedH) => buildEarlierIntake(elapsedH));
    expect(findEarliestTime({ intakes, dose: { doseMg: 800 } })).toBe(getParisAt('01-12 22:00'));
  });

  it('waits for minIntervalH', () => {
    const limits = { maxDailyMg: 1200, minIntervalH: 6 };
    const catalog = buildFixtureCatalog({ ingredients: [buildIngredient({ limits })] });
    expect(findEarliestTime({ catalog, intakes: [buildEarlierIntake(1)] })).toBe(
      getParisAt('01-12 17:00'),
    );
  });

  it('also keeps the gap to a planned dose of the other drug', () => {
    const plans = [buildPlan({ drugId: DRUG_C, timesOfDay: ['16:00'] })];
    const intakes = [buildEarlierIntake(1, { drugId: DRUG_C })];
    expect(findEarliestTime({ plans, intakes })).toBe(getParisAt('01-12 20:00'));
  });

  it('waits until the peak is within mtcMgL', () => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ mtcMgL: 8 })] });
    const intakes = [buildEarlierIntake(1)];
    const at = findEarliestTime({ catalog, intakes });
    const getSeveritiesAt = (doseAt) =>
      getSeveritiesByRule({ catalog, intakes, dose: { at: doseAt } });
    expect([at - 15 * MINUTE_MS, at].map(getSeveritiesAt)).toEqual([{ toxicPeak: 'danger' }, {}]);
  });

  const intakes = [buildEarlierIntake(2, { doseMg: 1000 })];

  it.each([
    ['a dose that is already within the limits', {}],
    ['a dose that is over the limit by itself', { dose: { doseMg: 1600 } }],
    [
      'a dose with a standing major interaction',
      { intakes, plans: [buildPlan({ drugId: DRUG_B })] },
    ],
    [
      'a plan at the daily limit',
      { intakes, plans: [buildPlan({ timesOfDay: ['06:00', '14:00', '22:00'] })] },
    ],
    ['the day after an overdose', { intakes: [buildEarlierIntake(2, { doseMg: 2000 })] }],
    [
      'a limit that ends minutes after the last dose',
      { intakes: [23.9, 12, 0.1].map((elapsedH) => buildEarlierIntake(elapsedH)) },
    ],
    ['an incomplete history', { intakes, isHistoryComplete: false }],
    ['an expired device', { intakes, catalog: buildExpiredCatalog() }],
  ])('suggests no time for %s', (_, overrides) => {
    expect(findEarliestTime(overrides)).toBeNull();
  });
});
