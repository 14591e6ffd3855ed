import * as fc from 'fast-check';
import { buildDrug, buildIngredient, buildModel } from '../../../../test/factories/catalog.js';
import { buildIntake, buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
  buildFixtureCatalog,
  buildPlanIntakes,
  NOW,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, describeFinding, evaluateDose, MINUTE_MS, simulateDose } from '../../index.js';

const OPTIONS = { seed: 4, numRuns: 300 };
const VERDICTS = ['ok', 'caution', 'danger'];

/** One drug for each kind of limit and exemption. */
const catalog = buildFixtureCatalog({
  classes: [{ id: 'nsaid', name: 'NSAIDs', isDuplicateTherapy: true }],
  ingredients: [
    buildIngredient({
      classIds: ['nsaid'],
      limits: { maxDailyMg: 1200, maxSingleMg: 800, minIntervalH: 4 },
    }),
    buildIngredient({
      id: 'drug-c',
      limits: { usualMaxDailyMg: 500 },
      conditions: [
        { when: { crClBelow: 50 }, aboveDailyMg: 400, severity: 'danger', advice: 'Ask.' },
      ],
    }),
    buildIngredient({
      id: 'drug-d',
      classIds: ['nsaid'],
      limits: { maxDailyMg: 400, catchUpMaxMg: 800 },
    }),
    buildIngredient({ id: 'drug-e', limits: { maxWeeklyMg: 1000 } }),
  ],
  drugs: [
    buildDrug({ strengthMg: 200, isOverTheCounter: true, limits: { maxDailyMg: 600 } }),
    buildDrug({ ingredientId: 'drug-d', frequency: 'onceDaily' }),
    buildDrug({ ingredientId: 'drug-e', frequency: 'weekly', covered: false }),
  ],
  drugModels: [buildModel({ renalAdjust: true })],
});

const drugId = fc.constantFrom(...catalog.drugs.map(({ id }) => id));
const doseMg = fc.constantFrom(50, 200, 400, 401, 800);
const unplannedDose = fc.record({
  drugId,
  doseMg,
  at: fc.integer({ min: -150, max: 50 }).map((stepCount) => NOW + stepCount * 30 * MINUTE_MS),
});
const profile = fc
  .record({
    weightKg: fc.oneof(fc.constant(70), fc.integer({ min: 2, max: 300 })),
    crClMlMin: fc.option(fc.integer({ min: 1, max: 200 })),
    hepatic: fc.constantFrom('none', 'mild', 'moderate', 'severe'),
  })
  .map(buildProfile);
const plan = fc
  .record({
    drugId,
    timesOfDay: fc.constantFrom(['12:00'], ['04:00', '12:00', '20:00']),
    isPrescribed: fc.boolean(),
  })
  .map(buildPlan);

/** A patient with one partly followed plan, a few other intakes, and a planned or unplanned dose. */
const simulation = fc
  .record({
    profile,
    plan,
    dose: unplannedDose,
    otherDoses: fc.array(unplannedDose, { maxLength: 3 }),
    missedCount: fc.constantFrom(0, 1, 100),
    offsetMin: fc.option(fc.integer({ min: -150, max: 150 }), { freq: 2 }),
  })
  .map((values) => {
    const plans = [values.plan];
    const otherIntakes = values.otherDoses.map((dose, index) =>
      buildIntake({ ...dose, id: `other${index}` }),
    );
    const occurrence = {
      drugId: values.plan.drugId,
      planId: values.plan.id,
      plannedAt: NOW,
      at: NOW + values.offsetMin * MINUTE_MS,
    };
    return {
      profile: values.profile,
      plans,
      intakes: [
        ...buildPlanIntakes(plans, NOW - values.missedCount * DAY_MS).slice(-9),
        ...otherIntakes,
      ],
      dose: { ...values.dose, ...(values.offsetMin !== null && occurrence) },
      now: NOW,
    };
  });

const getEvaluation = (input) => evaluateDose({ ...input, catalog });
const getVerdictRank = (input) => VERDICTS.indexOf(getEvaluation(input).verdict);

function getLeafValues(value) {
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(getLeafValues)
    : [value];
}

it('gives the same findings for any order of intakes', () => {
  const describeFindings = (input) =>
    getEvaluation(input).findings.map((finding) => describeFinding({ catalog, finding }));
  const withShuffledIntakes = simulation.chain((input) =>
    fc.tuple(
      fc.constant(input),
      fc.shuffledSubarray(input.intakes, { minLength: input.intakes.length }),
    ),
  );
  const property = fc.property(withShuffledIntakes, ([input, intakes]) => {
    expect(describeFindings({ ...input, intakes })).toEqual(describeFindings(input));
  });
  fc.assert(property, OPTIONS);
});

it('does not address the patient in a title or a message', () => {
  const property = fc.property(simulation, (input) => {
    for (const finding of getEvaluation(input).findings) {
      const { title, message } = describeFinding({ catalog, finding });
      expect(`${title} ${message}`).not.toMatch(/\byou(rs?)?\b/i);
    }
  });
  fc.assert(property, OPTIONS);
});

it('never gives a larger dose a milder verdict', () => {
  const property = fc.property(simulation, doseMg, (input, addedMg) => {
    const dose = { ...input.dose, doseMg: input.dose.doseMg + addedMg };
    expect(getVerdictRank({ ...input, dose })).toBeGreaterThanOrEqual(getVerdictRank(input));
  });
  fc.assert(property, OPTIONS);
});

it('never gives a milder verdict after an intake is added', () => {
  const property = fc.property(simulation, fc.nat(), (input, seed) => {
    const intakes = input.intakes.filter((_, index) => index !== seed % input.intakes.length);
    expect(getVerdictRank(input)).toBeGreaterThanOrEqual(getVerdictRank({ ...input, intakes }));
  });
  fc.assert(property, OPTIONS);
});

it('returns no undefined value and no non-finite number', () => {
  const isInvalid = (value) =>
    value === undefined || (typeof value === 'number' && !Number.isFinite(value));
  const property = fc.property(simulation, (input) => {
    expect(getLeafValues(simulateDose({ ...input, catalog })).filter(isInvalid)).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});
