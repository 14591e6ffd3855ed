import {
  buildCatalogWithLimits,
  buildEarlierIntake,
  getSeveritiesByRule,
} from '../../../../test/factories/simulation.js';

const catalog = buildCatalogWithLimits(
  { maxDailyMg: 1200 },
  { isOverTheCounter: true, limits: { maxDailyDoseCount: 3 } },
);

describe('a product that allows 3 doses in 24 h', () => {
  it.each([
    ['a third dose', [6, 12], {}],
    ['a fourth dose', [6, 12, 23.9], { doseCount: 'caution' }],
    ['a fourth dose 24 h after the first', [6, 12, 24], {}],
    ['a third dose after one that was entered in two parts', [6, 12, 12.1], {}],
    ['a backdated fourth dose', [-6, -12, 6], { doseCount: 'caution' }],
  ])('with %s', (_description, elapsedHours, expected) => {
    const intakes = elapsedHours.map((elapsedH) => buildEarlierIntake(elapsedH, { doseMg: 100 }));
    expect(getSeveritiesByRule({ catalog, intakes, dose: { doseMg: 100 } })).toEqual(expected);
  });
});
