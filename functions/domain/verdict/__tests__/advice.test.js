import { buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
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
