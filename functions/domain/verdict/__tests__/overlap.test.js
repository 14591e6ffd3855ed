import { buildDrug, buildIngredient } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildFixtureCatalog,
  buildPlanIntakes,
  DRUG_D,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, expandPlan, MINUTE_MS } from '../../index.js';

describe('a minimum interval of 6 h', () => {
  const limits = { maxDailyMg: 2400, minIntervalH: 6 };
  const catalog = buildFixtureCatalog({ ingredients: [buildIngredient({ limits })] });

  it.each([
    [5.9, { minInterval: 'caution' }],
    [6, {}],
    [6.1, {}],
    [-5.9, { minInterval: 'caution' }],
  ])('after %s h gives %j', (elapsedH, expected) => {
    expect(getSeveritiesByRule({ catalog, intakes: [buildEarlierIntake(elapsedH)] })).toEqual(
      expected,
    );
  });

  it.each([
    [89, {}],
    [90, {}],
    [91, { minInterval: 'caution' }],
  ])('on a 6-hourly plan, %s min early, gives %j', (earlyMin, expected) => {
    const plans = [buildPlan({ timesOfDay: ['06:00', '12:00'] })];
    const dose = { at: NOW - earlyMin * MINUTE_MS, planId: plans[0].id, plannedAt: NOW };
    expect(getSeveritiesByRule({ catalog, plans, intakes: buildPlanIntakes(plans), dose })).toEqual(
      expected,
    );
  });
});

describe('one ingredient from two products', () => {
  const otherDrug = buildDrug({ strengthMg: 200 });
  const catalog = buildFixtureCatalog({ drugs: [otherDrug] });

  it.each([
    [23.9, { sharedIngredient: 'caution' }],
    [24, {}],
  ])('%s h apart gives %j', (elapsedH, expected) => {
    const intakes = [buildEarlierIntake(elapsedH, { drugId: otherDrug.id })];
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual(expected);
  });

  it('is no finding for two planned strengths of one drug', () => {
    const plans = [
      buildPlan({ timesOfDay: ['12:00'] }),
      buildPlan({ drugId: otherDrug.id, doseMg: 200 }),
    ];
    const dose = { planId: plans[0].id, plannedAt: NOW };
    expect(getSeveritiesByRule({ catalog, plans, intakes: buildPlanIntakes(plans), dose })).toEqual(
      {},
    );
  });
});

it.each([
  [true, { duplicateTherapy: 'caution' }],
  [false, {}],
])(
  'two active drugs of a class with isDuplicateTherapy %s give %j',
  (isDuplicateTherapy, expected) => {
    const catalog = buildFixtureCatalog({
      classes: [{ id: 'nsaid', name: 'NSAIDs', isDuplicateTherapy }],
      ingredients: ['drug-a', 'drug-d'].map((id) => buildIngredient({ id, classIds: ['nsaid'] })),
    });
    const intakes = [buildEarlierIntake(1, { drugId: DRUG_D })];
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual(expected);
  },
);

describe('a planned dose of 400 mg', () => {
  it.each([
    [799, {}],
    [800, { doubledDose: 'caution' }],
    [801, { doubledDose: 'caution' }],
  ])('taken as %s mg gives %j', (doseMg, expected) => {
    const plan = buildPlan({ timesOfDay: ['12:00'] });
    const dose = { doseMg, planId: plan.id, plannedAt: NOW };
    expect(getSeveritiesByRule({ plans: [plan], dose })).toEqual(expected);
  });

  it('is doubled by a repeat a few hours later', () => {
    const plans = [buildPlan()];
    expect(getSeveritiesByRule({ plans, intakes: buildPlanIntakes(plans) })).toEqual({
      doubledDose: 'caution',
    });
  });
});

describe('a coming planned dose of 800 mg', () => {
  const plan = buildPlan({ doseMg: 800, timesOfDay: ['20:00'] });

  it.each([
    [399, {}],
    [400, {}],
    [401, { plannedOverLimit: 'caution' }],
  ])('after %s mg now gives %j', (doseMg, expected) => {
    expect(getSeveritiesByRule({ plans: [plan], dose: { doseMg } })).toEqual(expected);
  });

  it('does not count once skipped', () => {
    const [occurrence] = expandPlan({ plan, startAt: NOW, endAt: NOW + DAY_MS });
    const intakes = [buildOccurrenceIntake(occurrence, { status: 'skipped' })];
    expect(getSeveritiesByRule({ plans: [plan], intakes, dose: { doseMg: 401 } })).toEqual({});
  });
});

describe('an unplanned repeat of a drug whose label states no interval', () => {
  it.each([
    [2.9, { repeatedDose: 'caution' }],
    [3, {}],
    [3.1, {}],
  ])('after %s h gives %j', (elapsedH, expected) => {
    expect(getSeveritiesByRule({ intakes: [buildEarlierIntake(elapsedH)] })).toEqual(expected);
  });

  it.each([
    [17.9, { repeatedDose: 'caution' }],
    [18, {}],
    [18.1, {}],
  ])('of a once-daily product after %s h gives %j', (elapsedH, expected) => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ frequency: 'onceDaily' })] });
    const intakes = [buildEarlierIntake(elapsedH)];
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual(expected);
  });

  it('is a caution in the evening after the morning dose of a once-a-day plan', () => {
    const plans = [buildPlan()];
    const now = getParisAt('01-12 21:00');
    expect(getSeveritiesByRule({ plans, intakes: buildPlanIntakes(plans), now })).toEqual({
      repeatedDose: 'caution',
    });
  });

  it('is no finding for an over-the-counter product', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ isOverTheCounter: true })] });
    expect(getSeveritiesByRule({ catalog, intakes: [buildEarlierIntake(1)] })).toEqual({});
  });
});

it.each([
  [71.9, { recentOverdose: 'caution' }],
  [72, {}],
  [72.1, {}],
])('a usual dose %s h after an overdose gives %j', (elapsedH, expected) => {
  const intakes = [buildEarlierIntake(elapsedH, { doseMg: 2000 })];
  expect(getSeveritiesByRule({ intakes })).toEqual(expected);
});
