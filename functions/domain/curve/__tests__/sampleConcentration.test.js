import * as fc from 'fast-check';
import { buildModel } from '../../../../test/factories/catalog.js';
import { buildProfile } from '../../../../test/factories/records.js';
import { sumDirectly } from '../../../../test/support/sumDirectly.js';
import { HOUR_MS, MINUTE_MS } from '../../time/index.js';
import { getEliminationRate } from '../eliminationRate.js';
import { sampleConcentration } from '../sampleConcentration.js';
import reference from './referenceCurves.json';

function buildArguments(overrides) {
  const doses = [{ at: 0, doseMg: 400 }];
  return {
    model: buildModel(),
    profile: buildProfile(),
    doses,
    startAt: 0,
    endAt: 48 * HOUR_MS,
    ...overrides,
  };
}

const getLevels = (samples) => samples.map(({ concentrationMgL }) => concentrationMgL);

function getMaxError(levels, expectedLevels) {
  return Math.max(...expectedLevels.map((expected, index) => Math.abs(levels[index] - expected)));
}

describe('sampleConcentration', () => {
  it.each(reference.regimens)(
    'matches the solved equations within 1e-6 of the peak: $name',
    (regimen) => {
      const { model, profile, offsetsH, dosesMg, concentrationsMgL, peakMgL } = regimen;
      const doses = offsetsH.map((offsetH, index) => ({
        at: offsetH * HOUR_MS,
        doseMg: dosesMg[index],
      }));

      const levels = getLevels(sampleConcentration(buildArguments({ model, profile, doses })));

      const comparedLevels = reference.sampleIndexes.map((index) => levels[index]);
      expect(getMaxError(comparedLevels, concentrationsMgL)).toBeLessThan(1e-6 * peakMgL);
    },
  );

  it('equals direct summation for any model and any unsorted doses', () => {
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });
    const dose = fc.record({
      at: fc.integer({ min: -500 * HOUR_MS, max: 60 * HOUR_MS }),
      doseMg: createRange(0.01, 4000),
    });
    const rateRatio = fc.oneof(createRange(0.1, 50), createRange(0.98, 1.02));
    const property = fc.property(
      createRange(0.002, 2),
      rateRatio,
      fc.array(dose, { maxLength: 20 }),
      (ke, ratio, doses) => {
        const input = buildArguments({ model: buildModel({ ke, ka: ke * ratio }), doses });
        const errorMgL = getMaxError(
          getLevels(sampleConcentration(input)),
          getLevels(sumDirectly(input)),
        );
        expect(errorMgL).toBeLessThan(1e-5);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it.each([
    { ka: 0.2019, formula: 'equal-rate', expectedMgL: 3.031631 },
    { ka: 0.2021, formula: 'general', expectedMgL: 3.018758 },
  ])('uses the $formula formula for ka $ka and ke 0.2', ({ ka, expectedMgL }) => {
    const samples = sampleConcentration(
      buildArguments({ model: buildModel({ ka }), endAt: 5 * HOUR_MS }),
    );
    expect(samples.at(-1).concentrationMgL).toBeCloseTo(expectedMgL, 4);
  });

  it('includes an endAt that lies between two sample times', () => {
    const samples = sampleConcentration(buildArguments({ endAt: 25 * MINUTE_MS }));
    expect(samples.map(({ at }) => at / MINUTE_MS)).toEqual([0, 10, 20, 25]);
  });

  it.each([
    ['a weightKg of 0', { profile: buildProfile({ weightKg: 0 }) }],
    ['a doseMg of NaN', { doses: [{ at: 0, doseMg: NaN }] }],
    ['a dose time of NaN', { doses: [{ at: NaN, doseMg: 400 }] }],
    ['a ke of NaN', { model: buildModel({ ke: NaN }) }],
  ])('throws for %s', (_, overrides) => {
    expect(() => sampleConcentration(buildArguments(overrides))).toThrow(RangeError);
  });
});

describe('getEliminationRate', () => {
  it.each([
    [null, 0.2],
    [19, 0.04],
    [20, 0.04],
    [21, 0.042],
    [99, 0.198],
    [100, 0.2],
    [101, 0.2],
  ])('scales a ke of 0.2 at a clearance of %s to %s', (crClMlMin, expectedRate) => {
    const model = buildModel({ renalAdjust: true });
    expect(getEliminationRate(model, buildProfile({ crClMlMin }))).toBeCloseTo(expectedRate, 9);
  });

  it.each([
    ['no renalAdjust', {}, { crClMlMin: 20 }, 0.2],
    ['a renalFraction', { renalAdjust: true, renalFraction: 0.5 }, { crClMlMin: 20 }, 0.12],
    ['mild hepatic impairment', {}, { hepatic: 'mild' }, 0.2],
    ['moderate hepatic impairment', {}, { hepatic: 'moderate' }, 0.15],
    ['severe hepatic impairment', {}, { hepatic: 'severe' }, 0.1],
    ['a smoker', { smokerKeFactor: 1.5 }, { smoker: true }, 0.3],
    ['a non-smoker', { smokerKeFactor: 1.5 }, {}, 0.2],
  ])('scales ke for %s', (_, model, profile, expectedRate) => {
    expect(getEliminationRate(buildModel(model), buildProfile(profile))).toBeCloseTo(
      expectedRate,
      9,
    );
  });
});
