import { buildInteraction } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { getRealSnapshot } from '../../../../test/factories/realCatalog.js';
import { buildIntake, buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
  buildDoseArguments,
  buildEarlierIntake,
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_B,
  DRUG_C,
} from '../../../../test/factories/simulation.js';
import {
  createCatalog,
  deriveAlerts,
  describeFinding,
  evaluateDose,
  findEarliestDoseTime,
  MINUTE_MS,
  simulatePlan,
} from '../../index.js';

const getEvaluation = (overrides) => evaluateDose(buildDoseArguments(overrides));

describe('with the fixture drugs', () => {
  it('does not reset the daily total at midnight', () => {
    const intakes = ['14:00', '18:00', '23:00'].map((time) =>
      buildIntake({ at: getParisAt(`01-12 ${time}`) }),
    );
    expect(getEvaluation({ intakes, now: getParisAt('01-13 01:00') })).toMatchObject({
      verdict: 'danger',
      findings: [{ kind: 'overdose', totalMg: 1600 }],
    });
  });

  it('finds an overdose for a dose backdated before a large one', () => {
    const intakes = [buildIntake({ at: getParisAt('01-12 12:00'), doseMg: 1000 })];
    expect(getEvaluation({ intakes, dose: { at: getParisAt('01-12 09:00') } }).verdict).toBe(
      'danger',
    );
  });

  describe('a plan at the limit, taken up to 30 min off for four weeks over a clock change', () => {
    const plans = [buildPlan({ timesOfDay: ['06:00', '14:00', '22:00'], startDate: '2027-03-15' })];
    const now = getParisAt('04-12 00:00');
    const intakes = buildPlanIntakes(plans, now).map((intake, index) => ({
      ...intake,
      at: intake.at + (((index * 37) % 61) - 30) * MINUTE_MS,
    }));

    it('is always ok', () => {
      const verdicts = intakes.map(
        (dose, index) =>
          getEvaluation({ plans, intakes: intakes.slice(0, index), dose, now: dose.at }).verdict,
      );
      expect(new Set(verdicts)).toEqual(new Set(['ok']));
    });

    it('gives one danger alert for one unplanned dose', () => {
      const unplannedIntake = buildIntake({ at: getParisAt('04-01 10:00') });
      const records = buildPatientRecords({ plans, intakes: [...intakes, unplannedIntake], now });
      expect(deriveAlerts({ ...records, startAt: intakes[0].at })).toMatchObject([
        { kind: 'overdose', severity: 'danger', createdAt: unplannedIntake.at },
      ]);
    });
  });

  it('recommends 13:30 for a drug that needs 4 h after one taken at 09:30', () => {
    const input = buildDoseArguments({
      intakes: [buildIntake({ at: getParisAt('01-12 09:30') })],
      dose: { drugId: DRUG_C },
    });
    expect(evaluateDose(input).verdict).toBe('caution');
    expect(findEarliestDoseTime(input)).toBe(getParisAt('01-12 13:30'));
  });

  it('finds a major interaction between first doses in the same minute', () => {
    expect(getEvaluation({ intakes: [buildEarlierIntake(0, { drugId: DRUG_B })] }).verdict).toBe(
      'danger',
    );
  });

  it('finds nothing for a moderate interaction with a drug last taken a year ago', () => {
    const catalog = buildFixtureCatalog({
      interactions: [buildInteraction({ severity: 'moderate' })],
    });
    const intakes = [buildEarlierIntake(365 * 24, { drugId: DRUG_B })];
    expect(getEvaluation({ catalog, intakes }).findings).toEqual([]);
  });

  it('is not ok on a new phone whose history has not loaded', () => {
    expect(getEvaluation({ isHistoryComplete: false }).verdict).toBe('caution');
  });
});

describe('with the real catalog', () => {
  const catalog = createCatalog(getRealSnapshot());
  const ibuprofen = { drugId: 'ibuprofen-200mg-tablet', doseMg: 400 };
  const acetaminophen = { drugId: 'acetaminophen-500mg-tablet', doseMg: 1000 };

  /** An unknown drug id also gives no overdose, so the result must include no unchecked limits. */
  function expectNoOverdose({ findings, checks }) {
    expect(findings.filter(({ kind }) => kind === 'overdose')).toEqual([]);
    expect(checks.items[0]).toMatchObject({ name: 'limits', isChecked: true });
  }

  it('sums acetaminophen over two products and names both', () => {
    const intakes = [18, 12, 6].map((elapsedH) => buildEarlierIntake(elapsedH, acetaminophen));
    const dose = { drugId: 'hydrocodone-acetaminophen-5-325mg-tablet', doseMg: 20 };

    const finding = getEvaluation({ catalog, intakes, dose }).findings.find(
      ({ totalMg }) => totalMg === 4300,
    );

    expect(finding.severity).toBe('danger');
    expect(describeFinding({ catalog, finding }).message).toMatch(
      /4,300 mg of acetaminophen in 24 hours, from Acetaminophen 500 mg and Hydrocodone.* 5\/325 mg/,
    );
  });

  it.each([
    [
      'ibuprofen 400 mg for a 3-year-old of 14 kg',
      ibuprofen,
      { birthDate: '2024-01-01', weightKg: 14 },
    ],
    [
      'metformin at a clearance of 20',
      { drugId: 'metformin-500mg-tablet', doseMg: 500 },
      { crClMlMin: 20 },
    ],
    ['warfarin 50 mg', { drugId: 'warfarin-5mg-tablet', doseMg: 50 }, {}],
    ['levothyroxine 1,000 mcg', { drugId: 'levothyroxine-100mcg-tablet', doseMg: 1 }, {}],
  ])('gives danger for %s', (_, dose, profileFields) => {
    expect(getEvaluation({ catalog, dose, profile: buildProfile(profileFields) }).verdict).toBe(
      'danger',
    );
  });

  it('warns about ibuprofen in pregnancy', () => {
    const { findings } = getEvaluation({
      catalog,
      dose: ibuprofen,
      profile: buildProfile({ pregnant: true }),
    });
    expect(findings[0]).toMatchObject({
      kind: 'contraindication',
      severity: 'caution',
      when: { pregnant: true },
    });
  });

  it('finds no problem in ibuprofen 400 mg for a healthy adult', () => {
    expect(getEvaluation({ catalog, dose: ibuprofen }).verdict).toBe('ok');
  });

  function simulateMethotrexate(recurrence) {
    const plan = buildPlan({ drugId: 'methotrexate-2.5mg-tablet', doseMg: 15, recurrence });
    return simulatePlan({ ...buildPatientRecords({ catalog }), plan });
  }

  it('gives danger for methotrexate planned daily', () => {
    expect(simulateMethotrexate({ type: 'daily' }).verdict).toBe('danger');
  });

  it('finds no overdose in methotrexate planned weekly', () => {
    expectNoOverdose(simulateMethotrexate({ type: 'weekly', weekdays: [1] }));
  });

  const alendronate = { drugId: 'alendronate-70mg-tablet', doseMg: 70 };

  it('finds no problem in weekly alendronate 3 days after last week’s late dose', () => {
    const plans = [buildPlan({ ...alendronate, recurrence: { type: 'weekly', weekdays: [2] } })];
    const [previousDose, dose] = buildPlanIntakes(plans);
    const intakes = [{ ...previousDose, at: getParisAt('01-09 08:00') }];
    expect(getEvaluation({ catalog, plans, intakes, dose }).verdict).toBe('ok');
  });

  it('gives danger for weekly alendronate planned daily', () => {
    const plan = buildPlan(alendronate);
    expect(simulatePlan({ ...buildPatientRecords({ catalog }), plan }).verdict).toBe('danger');
  });

  it('gives danger for sertraline 4 days after phenelzine', () => {
    const intakes = [buildEarlierIntake(96, { drugId: 'phenelzine-15mg-tablet', doseMg: 15 })];
    const dose = { drugId: 'sertraline-50mg-tablet', doseMg: 50 };
    expect(getEvaluation({ catalog, intakes, dose }).verdict).toBe('danger');
  });

  it('finds no overdose in a night dose of acetaminophen/diphenhydramine after 500 mg at noon', () => {
    const intakes = [buildEarlierIntake(0, { ...acetaminophen, doseMg: 500 })];
    const dose = { drugId: 'acetaminophen-diphenhydramine-500-25mg-tablet', doseMg: 1000 };
    expectNoOverdose(getEvaluation({ catalog, intakes, dose, now: getParisAt('01-12 22:00') }));
  });

  it('finds no overdose in zolpidem at 23:00 and at 22:30 the next night', () => {
    const dose = { drugId: 'zolpidem-10mg-tablet', doseMg: 10 };
    expectNoOverdose(getEvaluation({ catalog, intakes: [buildEarlierIntake(23.5, dose)], dose }));
  });
});
