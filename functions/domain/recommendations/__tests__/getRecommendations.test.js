import { buildDrug, buildIngredient, buildModel } from '../../../../test/factories/catalog.js';
import {
  buildAsNeededPlan,
  buildPlan,
  buildProfile,
  TIME_ZONE,
} from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildExpiredCatalog,
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_A,
  DRUG_C,
  DRUG_D,
  NOW,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, getLocalTime, getRecommendations, MINUTE_MS } from '../../index.js';

function listRecommendations(overrides) {
  return getRecommendations({
    ...buildPatientRecords(overrides),
    formatDayTime: (at) => getLocalTime(at, TIME_ZONE),
    formatTimeOfDay: (time) => time,
  });
}

const getTexts = (overrides) => listRecommendations(overrides).map(({ text }) => text);

describe('the next as-needed dose', () => {
  const intakes = [14, 8, 2].map((elapsedH) => buildEarlierIntake(elapsedH));
  const conditions = [{ when: { crClBelow: 30 }, severity: 'caution', advice: 'Wait 12 hours.' }];

  it('gets its earliest time, a reason, a source and an action', () => {
    expect(listRecommendations({ intakes })).toMatchObject([
      {
        text: 'No more Drug A before 22:00',
        reason: expect.stringContaining('outside the label’s limits'),
        sources: [{ title: 'FDA label: Fixture' }],
        action: { type: 'simulate', drugId: DRUG_A },
      },
    ]);
  });

  it.each([
    ['when it is already within the limits', { intakes: intakes.slice(1) }],
    ['after an overdose', { intakes: [...intakes, buildEarlierIntake(1)] }],
    [
      'for a child with no paediatric limit',
      { intakes, profile: buildProfile({ birthDate: '2015-01-01' }) },
    ],
    [
      'for a once-daily drug',
      { intakes, catalog: buildFixtureCatalog({ drugs: [buildDrug({ frequency: 'onceDaily' })] }) },
    ],
    [
      'when a label condition applies',
      {
        intakes,
        profile: buildProfile({ crClMlMin: 25 }),
        catalog: buildFixtureCatalog({ ingredients: [buildIngredient({ conditions })] }),
      },
    ],
    ['without a profile', { intakes, profile: null }],
    ['with an incomplete history', { intakes, isHistoryComplete: false }],
    ['on an expired device', { intakes, catalog: buildExpiredCatalog() }],
  ])('gets no time %s', (_, overrides) => {
    expect(listRecommendations(overrides)).toEqual([]);
  });
});

it('delays a planned dose that a late dose of another drug comes too close to', () => {
  const plans = [buildPlan({ drugId: DRUG_C, timesOfDay: ['12:00'], startDate: '2027-01-12' })];
  expect(getTexts({ plans, intakes: [buildEarlierIntake(2.5)] })).toEqual([
    'Wait until 13:30 for Drug C',
  ]);
});

it('does not delay a planned dose until just before the plan’s next one', () => {
  const timesOfDay = ['12:00', '16:00'];
  const plans = [buildPlan({ drugId: DRUG_C, timesOfDay, startDate: '2027-01-12' })];
  expect(getTexts({ plans, intakes: [buildEarlierIntake(0.5)] })).toEqual([]);
});

describe('after a missed dose', () => {
  const plans = [buildPlan()];

  it('gives the label’s advice', () => {
    const catalog = buildFixtureCatalog({
      ingredients: [buildIngredient({ missedDose: 'Take it when you remember.' })],
    });
    expect(listRecommendations({ catalog, plans })[0].reason).toBe(
      'No dose is recorded for 08:00. Take it when you remember.',
    );
  });

  it('refers to a pharmacist when the label has none', () => {
    expect(listRecommendations({ plans })[0].reason).toContain('ask your pharmacist');
  });

  it('names together the drugs that have the same time and advice', () => {
    expect(getTexts({ plans: [...plans, buildPlan({ drugId: DRUG_D })] })).toEqual([
      'If you missed your Drug A and Drug D',
    ]);
  });

  it('gives no advice once another strength of the drug was taken', () => {
    const drug = buildDrug({ strengthMg: 200 });
    const catalog = buildFixtureCatalog({ drugs: [drug] });
    const intakes = [buildEarlierIntake(1, { drugId: drug.id })];
    expect(listRecommendations({ catalog, plans, intakes })).toEqual([]);
  });

  it('gives no advice once the next dose is due', () => {
    expect(listRecommendations({ plans: [buildPlan({ timesOfDay: ['08:00', '11:30'] })] })).toEqual(
      [],
    );
  });

  it('gives no advice once the drug was taken as an unplanned dose', () => {
    expect(listRecommendations({ plans, intakes: [buildEarlierIntake(1)] })).toEqual([]);
  });
});

describe('a reminder time', () => {
  const plan = buildPlan();
  const MOVE_TEXT = 'Move your Drug A reminder to 08:30';

  function buildDelayedIntakes(delaysMin) {
    return buildPlanIntakes([plan])
      .slice(-delaysMin.length)
      .map((intake, index) => ({ ...intake, at: intake.at + delaysMin[index] * MINUTE_MS }));
  }

  it.each([
    [[30, 30, 30, 30], []],
    [[29, 29, 29, 29, 29], []],
    [[30, 30, 30, 30, 30], [MOVE_TEXT]],
    [[31, 35, 0, 33, 50], [MOVE_TEXT]],
    [[31, 35, 0, -40, 50], []],
  ])('for delays of %j min is %j', (delaysMin, expectedTexts) => {
    expect(getTexts({ plans: [plan], intakes: buildDelayedIntakes(delaysMin) })).toEqual(
      expectedTexts,
    );
  });

  it('is not moved into another drug’s gap', () => {
    const otherPlan = buildPlan({ drugId: DRUG_C, timesOfDay: ['12:00'] });
    const intakes = buildDelayedIntakes([30, 30, 30, 30, 30]);
    expect(getTexts({ plans: [plan, otherPlan], intakes })).not.toContain(MOVE_TEXT);
  });
});

describe('a profile value', () => {
  const intakes = [buildEarlierIntake(30)];

  it('is not a child’s clearance', () => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ renalAdjust: true })] });
    const profile = buildProfile({ birthDate: '2022-01-01' });
    expect(listRecommendations({ catalog, intakes, profile })).toEqual([]);
  });

  it.each([
    [null, ['Add your kidney function']],
    [80, []],
  ])('for a renal drug at a clearance of %s is %j', (crClMlMin, expectedTexts) => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ renalAdjust: true })] });
    expect(getTexts({ catalog, intakes, profile: buildProfile({ crClMlMin }) })).toEqual(
      expectedTexts,
    );
  });

  it.each([
    ['2020-01-01', 89, []],
    ['2020-01-01', 90, []],
    ['2020-01-01', 91, ['Update the weight in the profile']],
    ['1987-01-01', 91, []],
  ])(
    'for a birth date of %s and a weight %s days old is %j',
    (birthDate, ageDays, expectedTexts) => {
      const profile = buildProfile({ birthDate, weightUpdatedAt: NOW - ageDays * DAY_MS });
      expect(getTexts({ intakes, profile })).toEqual(expectedTexts);
    },
  );
});

describe('an over-the-counter drug labelled for 10 days', () => {
  const catalog = buildFixtureCatalog({
    drugs: [buildDrug({ isOverTheCounter: true, limits: { maxUseDays: 10 } })],
  });
  const buildDailyIntakes = (dayCount) =>
    Array.from({ length: dayCount }, (_, index) => buildEarlierIntake(24 * index));

  it.each([
    [9, []],
    [10, []],
    [11, ['Ask a doctor about your Drug A use']],
  ])('after %s days gives %j', (dayCount, expectedTexts) => {
    expect(getTexts({ catalog, intakes: buildDailyIntakes(dayCount) })).toEqual(expectedTexts);
  });

  it('may be used for longer on prescription', () => {
    const plans = [buildAsNeededPlan({ isPrescribed: true })];
    expect(getTexts({ catalog, plans, intakes: buildDailyIntakes(11) })).toEqual([]);
  });
});
