import { buildIngredient, buildModel } from '../../../../test/factories/catalog.js';
import { buildPlan, buildProfile } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildEarlierIntake,
  buildFixtureCatalog,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';

describe('a child’s dose', () => {
  const band = {
    minAgeYears: 2,
    belowAgeYears: 12,
    maxSingleMgPerKg: 10,
    maxDailyMgPerKg: 40,
    maxSingleMg: 300,
  };
  const catalog = buildCatalogWithLimits({
    maxDailyMg: 1200,
    adultAgeYears: 12,
    paediatric: [band],
  });

  it.each([
    [14, 139, {}],
    [14, 140, {}],
    [14, 141, { singleLimit: 'danger' }],
    [40, 301, { singleLimit: 'danger' }],
  ])('at %s kg of %s mg, against 10 mg/kg up to 300 mg, gives %j', (weightKg, doseMg, expected) => {
    const profile = buildProfile({ birthDate: '2022-01-01', weightKg });
    expect(getSeveritiesByRule({ catalog, profile, dose: { doseMg } })).toEqual(expected);
  });

  it.each([
    [153, 'caution'],
    [154, 'caution'],
    [155, 'danger'],
  ])('of %s mg, prescribed against a limit of 140 mg, is a %s', (doseMg, severity) => {
    const profile = buildProfile({ birthDate: '2022-01-01', weightKg: 14 });
    const plans = [buildPlan({ doseMg, timesOfDay: ['12:00'], isPrescribed: true })];
    const dose = { doseMg, planId: plans[0].id, plannedAt: NOW };
    expect(getSeveritiesByRule({ catalog, profile, plans, dose })).toEqual({
      singleLimit: severity,
    });
  });

  it.each([
    [154, 'caution'],
    [155, 'danger'],
  ])('of %s mg, over the counter against a limit of 140 mg, is a %s', (doseMg, severity) => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits({ paediatric: [band] }, { isOverTheCounter: true }),
        profile: buildProfile({ birthDate: '2022-01-01', weightKg: 14 }),
        dose: { doseMg },
      }),
    ).toEqual({ singleLimit: severity });
  });

  it.each([
    [279, {}],
    [280, {}],
    [281, { noChildSingleLimit: 'caution' }],
  ])('of %s mg, against only 560 mg a day in divided doses, gives %j', (doseMg, expected) => {
    const limits = {
      usualMaxSingleMg: 400,
      maxDailyMg: 1200,
      paediatric: [{ maxDailyMgPerKg: 40 }],
    };
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits(limits),
        profile: buildProfile({ birthDate: '2022-01-01', weightKg: 14 }),
        dose: { doseMg },
      }),
    ).toEqual(expected);
  });

  describe('against a usual dose of 7 mg/kg at 14 kg', () => {
    const records = {
      catalog: buildCatalogWithLimits({
        usualMaxSingleMg: 400,
        paediatric: [{ ...band, usualMaxSingleMgPerKg: 7 }],
      }),
      profile: buildProfile({ birthDate: '2022-01-01', weightKg: 14 }),
    };

    it.each([
      [97, {}],
      [98, {}],
      [99, { usualSingleLimit: 'caution' }],
    ])('of %s mg gives %j', (doseMg, expected) => {
      expect(getSeveritiesByRule({ ...records, dose: { doseMg } })).toEqual(expected);
    });

    it('may be higher on a prescription', () => {
      const plans = [buildPlan({ doseMg: 120, timesOfDay: ['12:00'], isPrescribed: true })];
      const dose = { doseMg: 120, planId: plans[0].id, plannedAt: NOW };
      expect(getSeveritiesByRule({ ...records, plans, dose })).toEqual({});
    });
  });

  it('keeps the adult’s usual dose where the one per kg is higher', () => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits({
          usualMaxSingleMg: 90,
          paediatric: [{ ...band, usualMaxSingleMgPerKg: 7 }],
        }),
        profile: buildProfile({ birthDate: '2022-01-01', weightKg: 14 }),
        dose: { doseMg: 95 },
      }),
    ).toEqual({ usualSingleLimit: 'caution' });
  });

  it('is unchecked for a product whose own label starts at a higher age', () => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits({ paediatric: [band] }, { limits: { adultAgeYears: 12 } }),
        profile: buildProfile({ birthDate: '2017-01-01', weightKg: 38 }),
        dose: { doseMg: 200 },
      }),
    ).toEqual({ noChildLimit: 'caution' });
  });

  it.each([
    ['none', 'caution'],
    ['severe', 'danger'],
  ])(
    'within its limits but over the adult model’s mtc, with hepatic impairment %s, is a %s',
    (hepatic, severity) => {
      expect(
        getSeveritiesByRule({
          catalog: buildFixtureCatalog({
            ingredients: [buildIngredient({ limits: { paediatric: [band] } })],
            drugModels: [buildModel({ mtcMgL: 8 })],
          }),
          profile: buildProfile({ birthDate: '2022-01-01', weightKg: 14, hepatic }),
          dose: { doseMg: 140 },
        }),
      ).toEqual({ toxicPeak: severity });
    },
  );

  it('is limited per kg over 24 h', () => {
    const profile = buildProfile({ birthDate: '2022-01-01', weightKg: 14 });
    const intakes = [4, 8, 12, 16].map((elapsedH) => buildEarlierIntake(elapsedH, { doseMg: 140 }));
    expect(getSeveritiesByRule({ catalog, profile, intakes, dose: { doseMg: 1 } })).toEqual({
      dailyLimit: 'danger',
    });
  });

  it.each([
    ['2025-01-13', { noChildLimit: 'caution' }],
    ['2025-01-12', { singleLimit: 'danger' }],
    ['2015-01-13', { singleLimit: 'danger' }],
    ['2015-01-12', {}],
  ])('of 400 mg for a birth date of %s gives %j', (birthDate, expected) => {
    const profile = buildProfile({ birthDate, weightKg: 14 });
    expect(getSeveritiesByRule({ catalog, profile })).toEqual(expected);
  });
});
