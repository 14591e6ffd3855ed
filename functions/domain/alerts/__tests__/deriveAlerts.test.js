import {
  buildDrug,
  buildIngredient,
  buildInteraction,
  buildModel,
} from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildAsNeededPlan, buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildExpiredCatalog,
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_A,
  DRUG_B,
  DRUG_C,
  DRUG_D,
  NOW,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, deriveAlerts, findSymptomMatches, revisePlan } from '../../index.js';

const THREE_TIMES = ['06:00', '14:00', '22:00'];

function deriveRecentAlerts(overrides) {
  return deriveAlerts({ startAt: NOW - DAY_MS, ...buildPatientRecords(overrides) });
}

const getKinds = (alerts) => alerts.map(({ kind }) => kind);

describe('verdict alerts', () => {
  it('gives an overdose one alert, on the dose that crosses the limit', () => {
    const intakes = [9, 6, 3, 0].map((elapsedH) => buildEarlierIntake(elapsedH));
    expect(deriveRecentAlerts({ intakes })).toMatchObject([
      {
        id: expect.stringMatching(/^patient1_[0-9a-f]{24}$/),
        kind: 'overdose',
        severity: 'danger',
        createdAt: NOW,
      },
    ]);
  });

  it('gives an overdose of both ingredients of a combination one alert', () => {
    const drug = buildDrug({
      ingredients: ['drug-a', 'drug-d'].map((ingredientId) => ({ ingredientId, amountMg: 400 })),
    });
    const intakes = [buildEarlierIntake(1, { drugId: drug.id, doseMg: 1600 })];
    const alerts = deriveRecentAlerts({ catalog: buildFixtureCatalog({ drugs: [drug] }), intakes });
    expect(alerts.map(({ findings }) => findings.length)).toEqual([2]);
  });

  it('gives two interacting doses in the same minute one alert', () => {
    const intakes = [DRUG_A, DRUG_B].map((drugId) => buildEarlierIntake(0, { drugId }));
    expect(getKinds(deriveRecentAlerts({ intakes }))).toEqual(['interaction']);
  });

  it('covers an intake that is recorded ahead of now', () => {
    expect(
      getKinds(deriveRecentAlerts({ intakes: [buildEarlierIntake(-1, { doseMg: 1600 })] })),
    ).toEqual(['overdose']);
  });

  it('alerts on an allergy to a cream', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ isSystemic: false })] });
    const profile = buildProfile({ allergyIds: ['drug-a'] });
    expect(
      getKinds(deriveRecentAlerts({ catalog, profile, intakes: [buildEarlierIntake(1)] })),
    ).toEqual(['contraindication']);
  });

  it('does not check an intake against a plan that was created after it', () => {
    const plans = [buildPlan({ drugId: DRUG_B, createdAt: NOW, validFrom: NOW })];
    expect(deriveRecentAlerts({ plans, intakes: [buildEarlierIntake(1)] })).toEqual([]);
  });

  it('keeps one alert for the doses of an as-needed plan, also when they do not name it', () => {
    const scheduledPlan = buildPlan({ drugId: DRUG_B });
    const plans = [scheduledPlan, buildAsNeededPlan()];
    const alerts = deriveRecentAlerts({
      catalog: buildFixtureCatalog({ interactions: [buildInteraction({ severity: 'moderate' })] }),
      plans,
      intakes: [...buildPlanIntakes(plans), buildEarlierIntake(9), buildEarlierIntake(1)],
    });
    expect(alerts).toMatchObject([{ kind: 'interaction', repeatCount: 3 }]);
  });

  it.each([
    ['moderate', [3]],
    ['major', [1, 1, 1]],
  ])('groups three off-plan doses with a %s interaction as %j', (severity, expectedCounts) => {
    const alerts = deriveRecentAlerts({
      catalog: buildFixtureCatalog({ interactions: [buildInteraction({ severity })] }),
      intakes: [DRUG_A, DRUG_B, DRUG_A, DRUG_B].map((drugId, index) =>
        buildEarlierIntake(3 * index, { drugId }),
      ),
    });
    expect(alerts.map(({ repeatCount }) => repeatCount)).toEqual(expectedCounts);
  });

  it('gives no alert for a plan that is followed', () => {
    const plans = [buildPlan({ timesOfDay: THREE_TIMES })];
    expect(deriveRecentAlerts({ plans, intakes: buildPlanIntakes(plans) })).toEqual([]);
  });
});

describe('eight planned drugs with one standing major interaction', () => {
  const addedIds = ['drug-f', 'drug-g', 'drug-h', 'drug-i'];
  const catalog = buildFixtureCatalog({
    ingredients: addedIds.map((id) => buildIngredient({ id })),
    drugs: addedIds.map((ingredientId) => buildDrug({ ingredientId })),
  });
  const plans = catalog.drugs
    .filter(({ id }) => id !== DRUG_C)
    .map(({ id }) => buildPlan({ drugId: id, startDate: '2027-01-06' }));
  const records = { catalog, plans, intakes: buildPlanIntakes(plans), startAt: NOW - 7 * DAY_MS };

  it('keep one alert with a count for a week', () => {
    expect(deriveRecentAlerts(records)).toMatchObject([{ kind: 'interaction', repeatCount: 14 }]);
  });

  it('keep the alert’s id for any range', () => {
    expect(deriveRecentAlerts({ ...records, startAt: NOW - DAY_MS })[0].id).toBe(
      deriveRecentAlerts(records)[0].id,
    );
  });

  it('get a new alert for an off-plan dose', () => {
    const intakes = [...records.intakes, buildEarlierIntake(1)];
    expect(
      deriveRecentAlerts({ ...records, intakes }).map(({ repeatCount }) => repeatCount),
    ).toEqual([14, 1]);
  });

  it('get a new alert after a change of plan', () => {
    const change = { seriesId: plans[0].seriesId, id: 'new', changes: { doseMg: 200 } };
    const versions = revisePlan({ ...change, plans, intakes: [], now: NOW - DAY_MS });
    const changedPlans = [...versions, ...plans.slice(1)];
    const alerts = deriveRecentAlerts({
      ...records,
      plans: changedPlans,
      intakes: buildPlanIntakes(changedPlans),
    });
    expect(alerts.map(({ repeatCount }) => repeatCount)).toEqual([12, 2]);
  });
});

describe('missed alerts', () => {
  const plans = [buildPlan({ startDate: '2027-01-12' })];

  it.each([
    ['08:59', []],
    ['09:00', []],
    ['09:01', ['missed']],
  ])('for an unmarked 08:00 dose at %s are %j', (time, expectedKinds) => {
    expect(getKinds(deriveRecentAlerts({ plans, now: getParisAt(`01-12 ${time}`) }))).toEqual(
      expectedKinds,
    );
  });

  it('are not derived from an incomplete history', () => {
    expect(deriveRecentAlerts({ plans, isHistoryComplete: false })).toEqual([]);
  });

  it('are the only alerts of an expired device', () => {
    const intakes = [buildEarlierIntake(1, { doseMg: 1600 })];
    expect(
      getKinds(deriveRecentAlerts({ catalog: buildExpiredCatalog(), plans, intakes })),
    ).toEqual(['missed']);
  });
});

describe('subtherapeutic alerts', () => {
  function deriveAlertsAfterSkip({ timesOfDay, ...overrides }) {
    const plans = [buildPlan({ timesOfDay })];
    const intakes = buildPlanIntakes(plans);
    intakes.at(-1).status = 'skipped';
    return deriveRecentAlerts({ plans, intakes, ...overrides });
  }

  it('report a skipped dose that lets the level fall below the mec', () => {
    expect(deriveAlertsAfterSkip({ timesOfDay: THREE_TIMES })).toMatchObject([
      { kind: 'subtherapeutic', severity: 'info' },
    ]);
  });

  it('are not raised when the full plan would not keep the mec either', () => {
    expect(deriveAlertsAfterSkip({ timesOfDay: ['08:00'] })).toEqual([]);
  });

  it('are not raised when the level holds without the dose', () => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.1 })] });
    expect(deriveAlertsAfterSkip({ catalog, timesOfDay: THREE_TIMES })).toEqual([]);
  });

  it('report a run of missed doses once', () => {
    const plans = [buildPlan({ timesOfDay: THREE_TIMES })];
    const kinds = getKinds(
      deriveRecentAlerts({ plans, intakes: buildPlanIntakes(plans).slice(0, -3) }),
    );
    expect(kinds.sort()).toEqual(['missed', 'missed', 'missed', 'subtherapeutic']);
  });
});

describe('side-effect alerts', () => {
  it.each([
    ['a common side effect of an active drug', 'Nausea', 2, ['info']],
    ['a rare one', 'Rash', 2, ['caution']],
    ['an unlisted symptom', 'Dizziness', 2, []],
    ['a drug that has left the body', 'Nausea', 23, []],
    ['a drug taken after the symptom', 'Nausea', -0.5, []],
  ])('have the expected severity for %s', (_, term, elapsedH, expectedSeverities) => {
    const alerts = deriveRecentAlerts({
      intakes: [buildEarlierIntake(elapsedH)],
      symptoms: [{ id: 's1', term, at: NOW }],
    });
    expect(alerts.map(({ severity }) => severity)).toEqual(expectedSeverities);
  });

  const catalog = buildFixtureCatalog({
    classes: [{ id: 'sedative', name: 'Sedatives', additiveEffect: 'drowsiness' }],
    ingredients: ['drug-a', 'drug-b', 'drug-d'].map((id) =>
      buildIngredient({ id, classIds: ['sedative'] }),
    ),
  });

  it('give emergency advice for an urgent symptom, even a common one', () => {
    const alerts = deriveRecentAlerts({
      catalog: buildFixtureCatalog({
        sideEffects: [{ ingredientId: 'drug-a', term: 'Chest pain', frequency: 'common' }],
      }),
      intakes: [buildEarlierIntake(1)],
      symptoms: [{ id: 's1', term: 'Chest pain', at: NOW }],
    });
    expect(alerts).toMatchObject([
      { severity: 'caution', advice: expect.stringContaining('emergency number') },
    ]);
  });

  it('report an effect that active drugs add up to', () => {
    const intakes = [buildEarlierIntake(2), buildEarlierIntake(1, { drugId: DRUG_D })];
    expect(deriveRecentAlerts({ catalog, intakes })).toMatchObject([
      { kind: 'sideEffect', title: 'Drowsiness may add up', drugIds: [DRUG_A, DRUG_D] },
    ]);
  });

  it('do not repeat the interaction alert of a single pair', () => {
    const intakes = [buildEarlierIntake(2), buildEarlierIntake(1, { drugId: DRUG_B })];
    expect(getKinds(deriveRecentAlerts({ catalog, intakes }))).toEqual(['interaction']);
  });
});

it('findSymptomMatches names the active drugs that list a symptom', () => {
  const records = buildPatientRecords({
    intakes: [DRUG_A, DRUG_D].map((drugId) => buildEarlierIntake(1, { drugId })),
  });
  expect(findSymptomMatches({ ...records, symptom: { term: 'nausea', at: NOW } })).toEqual([
    { ingredientId: 'drug-a', name: 'Drug A', drugId: DRUG_A, frequency: 'common' },
  ]);
});
