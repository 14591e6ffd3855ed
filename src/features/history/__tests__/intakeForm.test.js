import { buildIntake, TIME_ZONE } from '../../../../test/factories/records.js';
import { buildFixtureCatalog, DRUG_A, DRUG_B } from '../../../../test/factories/simulation.js';
import { createDoseInput } from '../../../components/dose/index.js';
import { getFormValues, resolveIntake } from '../intakeForm.js';

const catalog = buildFixtureCatalog();

const getDrugValues = (drugId) => ({
  drugId,
  dose: createDoseInput({ drug: catalog.getDrug(drugId) }),
});

/** Returns the intake that results from applying `changes` to the form's initial values. */
function submitForm({ intake = null, now, changes }) {
  const context = { catalog, intake, now, timeZone: TIME_ZONE };
  return resolveIntake({ ...getFormValues(context), ...changes }, context).values;
}

describe('when the clocks go back from 03:00 to 02:00', () => {
  it.each([
    { time: '02:30', now: '02:30+02:00', expected: '02:30+02:00' },
    { time: '02:30', now: '02:30+01:00', expected: '02:30+01:00' },
    { time: '01:30', now: '02:30+01:00', expected: '01:30+02:00' },
  ])('records a new dose entered as $time at $now for $expected', ({ time, now, expected }) => {
    const changes = { ...getDrugValues(DRUG_A), time };

    const { at } = submitForm({ now: Date.parse(`2027-10-31T${now}`), changes });

    expect(at).toBe(Date.parse(`2027-10-31T${expected}`));
  });

  it('keeps an edited dose in the repeated hour', () => {
    const intake = buildIntake({ at: Date.parse('2027-10-31T02:30+01:00') });

    const { at } = submitForm({ intake, now: intake.at, changes: { time: '02:20' } });

    expect(at).toBe(Date.parse('2027-10-31T02:20+01:00'));
  });
});

describe('an intake of an as-needed plan', () => {
  const intake = buildIntake({ drugId: DRUG_A, planId: 'patient1_plan' });

  it('keeps its planId when its time changes', () => {
    const { planId } = submitForm({ intake, now: intake.at, changes: { time: '07:00' } });

    expect(planId).toBe('patient1_plan');
  });

  it('loses its planId when its drug changes', () => {
    const { planId } = submitForm({ intake, now: intake.at, changes: getDrugValues(DRUG_B) });

    expect(planId).toBeNull();
  });
});
