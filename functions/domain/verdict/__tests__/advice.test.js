import { buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildDoseArguments,
  buildEarlierIntake,
  DRUG_B,
} from '../../../../test/factories/simulation.js';
import { describeFinding, evaluateDose } from '../../index.js';

function getTakenAdvice(overrides) {
  const input = buildDoseArguments(overrides);
  const [finding] = evaluateDose(input).findings;
  return describeFinding({ catalog: input.catalog, finding, isTaken: true }).advice;
}

it('says whom to call after a dose with a major interaction', () => {
  expect(getTakenAdvice({ intakes: [buildEarlierIntake(1, { drugId: DRUG_B })] })).toMatch(
    /^Call your prescriber or pharmacist now/,
  );
});

it('names the poison centre after ten times the planned dose, within the label’s limit', () => {
  expect(getTakenAdvice({ plans: [buildPlan({ doseMg: 40 })] })).toContain('poison centre now');
});

it('names the poison centre after a child’s dose that no limit covers', () => {
  const profile = buildProfile({ birthDate: '2020-01-01', weightKg: 24 });
  expect(getTakenAdvice({ profile })).toContain('poison centre now');
});

it('gives no emergency advice after a dose that is only 10 min early', () => {
  const intakes = [8, 16, 23.83].map((elapsedH) => buildEarlierIntake(elapsedH));
  expect(getTakenAdvice({ intakes })).toMatch(/^Take no extra dose/);
});

it('rounds a child’s limit of 213.76 mg down', () => {
  const band = { minAgeYears: 2, belowAgeYears: 12, maxSingleMgPerKg: 13.36, maxDailyMgPerKg: 40 };
  const input = buildDoseArguments({
    catalog: buildCatalogWithLimits({ maxDailyMg: 1200, adultAgeYears: 12, paediatric: [band] }),
    profile: buildProfile({ birthDate: '2022-01-01', weightKg: 16 }),
  });
  const [finding] = evaluateDose(input).findings;

  expect(describeFinding({ ...input, finding }).message).toContain('allows 213 mg at this age');
});
