import { buildDrug, buildModel } from '../../../../test/factories/catalog.js';
import { buildAsNeededPlan, buildPlan } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildDoseArguments,
  buildEarlierIntake,
  buildFixtureCatalog,
  DRUG_D,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { simulateDose } from '../../index.js';

describe('the 24 h total', () => {
  it.each([
    [399, {}],
    [400, {}],
    [401, { dailyLimit: 'danger' }],
  ])('of 800 + %s mg against a maxDailyMg of 1200 gives %j', (doseMg, expected) => {
    const intakes = [buildEarlierIntake(8, { doseMg: 800 })];
    expect(getSeveritiesByRule({ intakes, dose: { doseMg } })).toEqual(expected);
  });

  it.each([
    [23.99, { dailyLimit: 'danger' }],
    [24, {}],
    [24.01, {}],
    [-23.99, { dailyLimit: 'danger' }],
    [-24, {}],
  ])('with 1000 mg %s h earlier gives %j', (elapsedH, expected) => {
    const intakes = [buildEarlierIntake(elapsedH, { doseMg: 1000 })];
    expect(getSeveritiesByRule({ intakes })).toEqual(expected);
  });

  it('counts doses on both sides of a backdated dose', () => {
    const intakes = [10, -10].map((elapsedH) => buildEarlierIntake(elapsedH, { doseMg: 500 }));
    expect(getSeveritiesByRule({ intakes })).toEqual({ dailyLimit: 'danger' });
  });

  it('does not count an edited intake twice', () => {
    const intake = buildEarlierIntake(1, { doseMg: 800 });
    expect(getSeveritiesByRule({ intakes: [intake], dose: { ...intake, doseMg: 1000 } })).toEqual(
      {},
    );
  });

  it('counts doses that are given as a unitCount', () => {
    const amount = { doseMg: null, unitCount: 2 };
    const intakes = [buildEarlierIntake(8, amount)];
    expect(getSeveritiesByRule({ intakes, dose: amount })).toEqual({ dailyLimit: 'danger' });
  });

  it('does not exceed a limit through binary rounding', () => {
    const catalog = buildCatalogWithLimits({ maxDailyMg: 0.3 });
    const intakes = [8, 16].map((elapsedH) => buildEarlierIntake(elapsedH, { doseMg: 0.1 }));
    expect(getSeveritiesByRule({ catalog, intakes, dose: { doseMg: 0.1 } })).toEqual({});
  });

  it('counts a release that has no model', () => {
    const extended = buildDrug({ strengthMg: 1000, release: 'extended' });
    const catalog = buildFixtureCatalog({ drugs: [extended] });
    const intakes = [buildEarlierIntake(8, { drugId: extended.id, doseMg: 1000 })];
    expect(getSeveritiesByRule({ catalog, intakes }).dailyLimit).toBe('danger');
  });

  it.each([
    [399, {}],
    [400, {}],
    [401, { usualLimit: 'caution' }],
    [799, { usualLimit: 'caution' }],
    [800, { usualLimit: 'caution' }],
    [801, { usualLimit: 'danger' }],
  ])('of %s mg against only a usualMaxDailyMg of 400 gives %j', (doseMg, expected) => {
    const catalog = buildCatalogWithLimits({ usualMaxDailyMg: 400 });
    expect(getSeveritiesByRule({ catalog, dose: { doseMg } })).toEqual(expected);
  });

  it('stays a caution above twice usualMaxDailyMg while maxDailyMg allows it', () => {
    const catalog = buildCatalogWithLimits({ usualMaxDailyMg: 400, maxDailyMg: 1200 });
    expect(getSeveritiesByRule({ catalog, dose: { doseMg: 1000 } })).toEqual({
      usualLimit: 'caution',
    });
  });
});

describe('the peak', () => {
  const peakMgL = simulateDose(buildDoseArguments()).curves[0].peak.concentrationMgL;

  it.each([
    ['below', peakMgL + 0.01, {}],
    ['at', peakMgL, {}],
    ['above', peakMgL - 0.01, { toxicPeak: 'danger' }],
  ])('is compared when %s mtcMgL', (_, mtcMgL, expected) => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ mtcMgL })] });
    expect(getSeveritiesByRule({ catalog })).toEqual(expected);
  });

  it('includes doses assumed from takenSinceDate', () => {
    const catalog = buildFixtureCatalog({ drugModels: [buildModel({ ke: 0.005 })] });
    const plans = [buildPlan({ takenSinceDate: '2026-12-01', validFrom: NOW })];
    expect(getSeveritiesByRule({ catalog, plans }).toxicPeak).toBe('danger');
  });
});

describe('a single dose', () => {
  const catalog = buildCatalogWithLimits({ maxSingleMg: 400, maxDailyMg: 1200 });

  it.each([
    [399, {}],
    [400, {}],
    [401, { singleLimit: 'danger' }],
  ])('of %s mg against a maxSingleMg of 400 gives %j', (doseMg, expected) => {
    expect(getSeveritiesByRule({ catalog, dose: { doseMg } })).toEqual(expected);
  });

  it.each([
    [14, { singleLimit: 'danger' }],
    [15, { repeatedDose: 'caution' }],
    [16, { repeatedDose: 'caution' }],
  ])('with a second entry %s min earlier gives %j', (elapsedMin, expected) => {
    const intakes = [buildEarlierIntake(elapsedMin / 60)];
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual(expected);
  });
});

describe('a usualMaxSingleMg of 400', () => {
  const limits = { usualMaxSingleMg: 400, maxDailyMg: 1200 };

  it.each([
    [399, {}],
    [400, {}],
    [401, { usualSingleLimit: 'caution' }],
  ])('for %s mg gives %j', (doseMg, expected) => {
    expect(
      getSeveritiesByRule({ catalog: buildCatalogWithLimits(limits), dose: { doseMg } }),
    ).toEqual(expected);
  });

  it('does not sum a repeat that the label allows after 5 min', () => {
    const catalog = buildCatalogWithLimits({ ...limits, minIntervalH: 5 / 60 });
    expect(getSeveritiesByRule({ catalog, intakes: [buildEarlierIntake(5 / 60)] })).toEqual({});
  });

  it('is replaced by the product’s own', () => {
    const catalog = buildCatalogWithLimits(limits, { limits: { usualMaxSingleMg: 800 } });
    expect(getSeveritiesByRule({ catalog, dose: { doseMg: 800 } })).toEqual({});
  });
});

describe('a product’s own limit', () => {
  const product = { isOverTheCounter: true, limits: { maxDailyMg: 400 } };
  const catalog = buildCatalogWithLimits({ maxDailyMg: 1200 }, product);
  const asNeededPlan = buildAsNeededPlan({ doseMg: 800 });

  it.each([
    [{}, { dailyLimit: 'danger' }],
    [{ isPrescribed: true }, {}],
    [{ prescribedBy: 'hcp1' }, {}],
  ])('on a plan with %j gives %j', (fields, expected) => {
    const plans = [{ ...asNeededPlan, ...fields }];
    expect(getSeveritiesByRule({ catalog, plans, dose: { doseMg: 800 } })).toEqual(expected);
  });

  it('is lifted by a prescription, but the ingredient’s limit is not', () => {
    const plans = [{ ...asNeededPlan, doseMg: 1600, isPrescribed: true }];
    expect(getSeveritiesByRule({ catalog, plans, dose: { doseMg: 1600 } })).toEqual({
      dailyLimit: 'danger',
    });
  });

  it('is a caution on prescription for a prescription-only product', () => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits(
          { maxDailyMg: 1200 },
          { ...product, isOverTheCounter: false },
        ),
        plans: [{ ...asNeededPlan, isPrescribed: true }],
        dose: { doseMg: 800 },
      }),
    ).toEqual({ dailyLimit: 'caution' });
  });

  it('is not lifted by the prescription of another drug', () => {
    const plans = [{ ...asNeededPlan, drugId: DRUG_D, isPrescribed: true }];
    const dose = { doseMg: 800, planId: asNeededPlan.id };
    expect(getSeveritiesByRule({ catalog, plans, dose })).toEqual({ dailyLimit: 'danger' });
  });

  it('leaves a prescribed dose unchecked when it was the only limit', () => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits({}, product),
        plans: [{ ...asNeededPlan, isPrescribed: true }],
        dose: { doseMg: 800 },
      }),
    ).toEqual({ noDoseLimit: 'caution' });
  });
});
