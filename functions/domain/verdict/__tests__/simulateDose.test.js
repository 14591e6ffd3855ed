import { buildDrug, buildModel } from '../../../../test/factories/catalog.js';
import { buildIntake, buildProfile } from '../../../../test/factories/records.js';
import {
  buildDoseArguments,
  buildEarlierIntake,
  buildExpiredCatalog,
  buildFixtureCatalog,
  DRUG_A,
  DRUG_B,
  DRUG_D,
  DRUG_E,
  NOW,
} from '../../../../test/factories/simulation.js';
import {
  describeFinding,
  evaluateDose,
  MINUTE_MS,
  simulateDose,
  validateDose,
} from '../../index.js';

const runSimulation = (overrides) => simulateDose(buildDoseArguments(overrides));

describe('simulateDose', () => {
  it('gives the onset, peak and end of the formula', () => {
    const [{ onsetAt, peakAt, endAt }] = runSimulation().effects;
    const offsetsMin = [onsetAt, peakAt, endAt].map((at) => Math.round((at - NOW) / MINUTE_MS));
    expect(offsetsMin).toEqual([12, 90, 465]);
  });

  it('gives no onset for a dose that stays below the mec', () => {
    expect(runSimulation({ dose: { doseMg: 100 } }).effects).toMatchObject([
      { onsetAt: null, endAt: null },
    ]);
  });

  it('gives no end for an effect beyond 48 h', () => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.01 })] });
    expect(runSimulation({ catalog }).effects).toMatchObject([
      { onsetAt: expect.any(Number), endAt: null },
    ]);
  });

  it('returns the dose’s curve with its baseline first, then the other drugs', () => {
    const { curves } = runSimulation({
      intakes: [buildEarlierIntake(1)],
      dose: { drugId: DRUG_D },
    });
    expect(curves.map((curve) => [curve.ingredientId, curve.baselineSamples?.length])).toEqual([
      ['drug-d', 289],
      ['drug-a', undefined],
    ]);
  });

  it('gives an uncovered drug a verdict but no curve', () => {
    expect(runSimulation({ dose: { drugId: DRUG_E, doseMg: 1600 } })).toMatchObject({
      verdict: 'danger',
      curves: [],
      effects: [],
    });
  });

  it('says how the profile changed the curve', () => {
    const { checks } = runSimulation({ profile: buildProfile({ hepatic: 'moderate' }) });
    expect(checks.profileValues).toContainEqual({
      field: 'hepatic',
      label: 'Liver function',
      effect: 'Leaves your body 25% more slowly',
    });
  });

  it('gives no verdict and no findings on an expired device', () => {
    const result = runSimulation({ catalog: buildExpiredCatalog(), dose: { doseMg: 1600 } });
    expect(result).toMatchObject({ verdict: null, findings: [] });
  });

  it.each([
    ['a doseMg of NaN', { dose: { doseMg: NaN } }],
    ['a doseMg of 0', { dose: { doseMg: 0 } }],
    ['an intake of NaN mg', { intakes: [buildEarlierIntake(1, { doseMg: NaN })] }],
    ['an intake with no time', { intakes: [buildIntake({ at: NaN })] }],
    ['a weightKg of NaN', { profile: buildProfile({ weightKg: NaN }), dose: { drugId: DRUG_E } }],
  ])('throws for %s', (_, overrides) => {
    expect(() => runSimulation(overrides)).toThrow(RangeError);
  });
});

describe('validateDose', () => {
  const getDoseError = (overrides) => validateDose(buildDoseArguments(overrides));

  it.each([
    [0, 'doseMg'],
    [3999, undefined],
    [4000, undefined],
    [4001, 'doseMg'],
  ])('for %s mg of a 400 mg tablet refuses the field %s', (doseMg, field) => {
    expect(getDoseError({ dose: { doseMg } })?.field).toBe(field);
  });

  it.each([
    [59, undefined],
    [60, undefined],
    [61, 'at'],
  ])('for a time %s min ahead refuses the field %s', (offsetMin, field) => {
    expect(getDoseError({ dose: { at: NOW + offsetMin * MINUTE_MS } })?.field).toBe(field);
  });

  it('gives emergency advice for a refused amount that is over a limit', () => {
    expect(getDoseError({ dose: { doseMg: 4400 } }).message).toContain('emergency number');
  });

  it('gives no emergency advice for a refused amount within the limits', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ id: DRUG_A, strengthMg: 10 })] });
    expect(getDoseError({ catalog }).message).toBe(
      'One entry can hold up to 100 mg (10 tablets). If the amount is right, choose a higher strength or record it as two entries.',
    );
  });
});

describe('describeFinding', () => {
  function describeWorstFinding({ isTaken, ...overrides }) {
    const input = buildDoseArguments(overrides);
    return describeFinding({
      catalog: input.catalog,
      finding: evaluateDose(input).findings[0],
      isTaken,
    });
  }

  it('gives the numbers and the source of an overdose', () => {
    expect(
      describeWorstFinding({ intakes: [buildEarlierIntake(3, { doseMg: 1000 })] }),
    ).toMatchObject({
      title: 'Over the daily limit',
      message: 'This dose makes 1,400 mg in 24 hours. The label allows 1,200 mg.',
      sources: [{ title: 'FDA label: Fixture' }],
    });
  });

  it('names both drugs of an interaction and gives its advice', () => {
    expect(
      describeWorstFinding({ intakes: [buildEarlierIntake(1)], dose: { drugId: DRUG_B } }),
    ).toMatchObject({
      title: 'Drug B with Drug A',
      advice: 'Ask your prescriber before taking them together.',
    });
  });

  it('gives emergency advice for a taken overdose', () => {
    const { advice } = describeWorstFinding({ dose: { doseMg: 1600 }, isTaken: true });
    expect(advice).toMatch(/^Call your local emergency number or poison centre/);
  });

  it.each([
    ['only the product’s limit', 800, /^Take no more, and ask a pharmacist/],
    ['the ingredient’s limit too', 1600, /^Call your local emergency number/],
  ])('advises on a taken over-the-counter dose above %s', (_, doseMg, expectedAdvice) => {
    const drug = buildDrug({ isOverTheCounter: true, limits: { maxDailyMg: 400 } });
    const catalog = buildFixtureCatalog({ drugs: [drug] });
    expect(describeWorstFinding({ catalog, dose: { doseMg }, isTaken: true }).advice).toMatch(
      expectedAdvice,
    );
  });

  it('ranks a toxic peak before an over-the-counter limit', () => {
    const catalog = buildFixtureCatalog({
      drugs: [buildDrug({ isOverTheCounter: true, limits: { maxDailyMg: 400 } })],
      drugModels: [buildModel({ mtcMgL: 10 })],
    });
    const { advice } = describeWorstFinding({ catalog, dose: { doseMg: 800 }, isTaken: true });
    expect(advice).toMatch(/^Call your local emergency number/);
  });
});
