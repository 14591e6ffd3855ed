import {
  buildDrug,
  buildIngredient,
  buildInteraction,
} from '../../../../test/factories/catalog.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildDoseArguments,
  buildEarlierIntake,
  buildFixtureCatalog,
  DRUG_B,
  DRUG_C,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { evaluateDose } from '../../index.js';

const DANGER = { interaction: 'danger' };

const buildIntakeOfB = (elapsedH) => buildEarlierIntake(elapsedH, { drugId: DRUG_B });

describe('a major interaction', () => {
  // 400 mg falls to 10% of the mec after 19.26 h.
  it.each([
    [0, DANGER],
    [19.2, DANGER],
    [19.3, {}],
    [-19.2, DANGER],
    [-19.3, {}],
  ])('with a dose %s h earlier gives %j', (elapsedH, expected) => {
    expect(getSeveritiesByRule({ intakes: [buildIntakeOfB(elapsedH)] })).toEqual(expected);
  });

  it.each([
    [335, DANGER],
    [336, DANGER],
    [337, {}],
  ])('%s h into a washout of 336 h gives %j', (elapsedH, expected) => {
    const catalog = buildFixtureCatalog({
      ingredients: [buildIngredient({ id: 'drug-b', washoutH: 336 })],
    });
    expect(getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(elapsedH)] })).toEqual(expected);
  });

  it.each([
    [{ halfLifeH: 10 }, 50],
    [{ halfLifeH: 1 }, 24],
    [{ washoutH: 72 }, 72],
    [{}, 168],
  ])('with an unmodelled drug with %j lasts %s h', (fields, durationH) => {
    const catalog = buildFixtureCatalog({
      ingredients: [buildIngredient({ id: 'drug-b', ...fields })],
      drugs: [buildDrug({ ingredientId: 'drug-b', covered: false })],
    });
    const severities = [durationH - 0.1, durationH, durationH + 0.1].map((elapsedH) =>
      getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(elapsedH)] }),
    );
    expect(severities).toEqual([DANGER, DANGER, {}]);
  });

  it.each([
    ['scheduled', {}, DANGER],
    ['starting while the dose acts', { startDate: '2027-01-13' }, DANGER],
    ['starting next month', { startDate: '2027-02-13' }, {}],
    ['ending today', { endDate: '2027-01-12' }, DANGER],
    ['past its endDate', { endDate: '2027-01-11' }, {}],
    ['stopped', { status: 'ended', endReason: 'stopped', validUntil: NOW - 1 }, {}],
    ['proposed', { status: 'proposed', validFrom: null }, {}],
    ['as needed', { recurrence: { type: 'asNeeded' }, timesOfDay: [] }, { interaction: 'caution' }],
  ])('has the expected severity for a plan that is %s', (_, fields, expected) => {
    expect(getSeveritiesByRule({ plans: [buildPlan({ drugId: DRUG_B, ...fields })] })).toEqual(
      expected,
    );
  });

  it('is found for an uncovered drug', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ covered: false })] });
    expect(getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(1)] })).toEqual(DANGER);
  });

  it('is found without a profile', () => {
    expect(getSeveritiesByRule({ profile: null, intakes: [buildIntakeOfB(1)] })).toMatchObject(
      DANGER,
    );
  });

  it('is not inherited by a cream', () => {
    const catalog = buildFixtureCatalog({
      drugs: [buildDrug({ ingredientId: 'drug-b', isSystemic: false })],
    });
    expect(getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(1)] })).toEqual({});
  });
});

it.each([
  ['moderate', 'caution'],
  ['minor', 'ok'],
])('gives a %s interaction the verdict %s and lists it', (severity, verdict) => {
  const catalog = buildFixtureCatalog({ interactions: [buildInteraction({ severity })] });
  const result = evaluateDose(buildDoseArguments({ catalog, intakes: [buildIntakeOfB(1)] }));
  expect(result).toMatchObject({ verdict, findings: [{ kind: 'interaction' }] });
});

describe('a combination of two interacting ingredients', () => {
  const combination = buildDrug({
    ingredients: ['drug-a', 'drug-b'].map((ingredientId) => ({ ingredientId, amountMg: 400 })),
  });
  const catalog = buildFixtureCatalog({ drugs: [combination] });
  const dose = { drugId: combination.id };

  it('does not interact with its own earlier dose', () => {
    expect(getSeveritiesByRule({ catalog, dose, intakes: [buildEarlierIntake(8, dose)] })).toEqual(
      {},
    );
  });

  it('interacts with one of them from another product', () => {
    expect(getSeveritiesByRule({ catalog, dose, intakes: [buildIntakeOfB(8)] })).toMatchObject(
      DANGER,
    );
  });
});

describe('a minimum gap', () => {
  const SPACING = { spacing: 'caution' };

  it.each([
    [3.9, SPACING],
    [4, {}],
    [4.1, {}],
  ])('of 4 h after %s h gives %j', (elapsedH, expected) => {
    const intakes = [buildEarlierIntake(elapsedH, { drugId: DRUG_C })];
    expect(getSeveritiesByRule({ intakes })).toEqual(expected);
  });

  it.each([
    [5.9, SPACING],
    [6, {}],
    [-1.9, SPACING],
    [-2, {}],
  ])(
    'of 2 h before or 6 h after Drug B, with Drug B %s h earlier, gives %j',
    (elapsedH, expected) => {
      const rule = buildInteraction({
        severity: 'moderate',
        spacingOnly: true,
        minGapH: 2,
        reverseMinGapH: 6,
      });
      const catalog = buildFixtureCatalog({ interactions: [rule] });
      expect(getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(elapsedH)] })).toEqual(
        expected,
      );
    },
  );

  it('applies to a coming planned dose', () => {
    const plans = [buildPlan({ drugId: DRUG_C, timesOfDay: ['14:00'] })];
    expect(getSeveritiesByRule({ plans })).toEqual(SPACING);
  });

  it.each([
    [1, { spacing: 'danger' }],
    [5, DANGER],
  ])('does not lower the severity of a major interaction after %s h', (elapsedH, expected) => {
    const catalog = buildFixtureCatalog({ interactions: [buildInteraction({ minGapH: 4 })] });
    expect(getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(elapsedH)] })).toEqual(expected);
  });
});

describe('an interaction above 400 mg of Drug A a day', () => {
  const rule = buildInteraction({ aboveDailyMg: { ingredientId: 'drug-a', amountMg: 400 } });
  const catalog = buildFixtureCatalog({ interactions: [rule] });
  const CASES = [
    [399, {}],
    [400, {}],
    [401, DANGER],
  ];

  it.each(CASES)('for a dose of %s mg gives %j', (doseMg, expected) => {
    expect(
      getSeveritiesByRule({ catalog, intakes: [buildIntakeOfB(1)], dose: { doseMg } }),
    ).toEqual(expected);
  });

  it.each(CASES)('for an intake of %s mg gives %j', (doseMg, expected) => {
    const intakes = [buildEarlierIntake(1, { doseMg })];
    expect(getSeveritiesByRule({ catalog, intakes, dose: { drugId: DRUG_B } })).toEqual(expected);
  });

  it.each(CASES)('for a plan of %s mg on Sundays gives %j', (doseMg, expected) => {
    const plans = [buildPlan({ doseMg, recurrence: { type: 'weekly', weekdays: [7] } })];
    expect(getSeveritiesByRule({ catalog, plans, dose: { drugId: DRUG_B } })).toEqual(expected);
  });
});
