import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildEarlierIntake,
  buildPlanIntakes,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { MINUTE_MS } from '../../time/index.js';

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

describe('a planned dose that is 10 min early', () => {
  function getSeverities(timesOfDay) {
    const plans = [buildPlan({ doseMg: 100, timesOfDay, startDate: '2027-01-11' })];
    const at = NOW - 10 * MINUTE_MS;
    const dose = { doseMg: 100, planId: plans[0].id, plannedAt: NOW, at };
    return getSeveritiesByRule({ catalog, plans, intakes: buildPlanIntakes(plans), dose, now: at });
  }

  it('gives no finding on a plan of 3 doses a day', () => {
    expect(getSeverities(['06:00', '12:00', '18:00'])).toEqual({});
  });

  it('is a caution on a plan of 4 doses a day', () => {
    expect(getSeverities(['00:00', '06:00', '12:00', '18:00'])).toEqual({ doseCount: 'caution' });
  });
});
