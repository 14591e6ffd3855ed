import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildDoseArguments,
  buildEarlierIntake,
  buildPlanIntakes,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { simulateDose } from '../../index.js';

describe('a weekly product', () => {
  const catalog = buildCatalogWithLimits({ maxWeeklyMg: 1200 }, { frequency: 'weekly' });

  it.each([
    [0.2, {}],
    [0.25, { weeklyRepeat: 'caution' }],
    [47.9, { weeklyRepeat: 'caution' }],
    [48, { weeklyRepeat: 'danger' }],
    [119.9, { weeklyRepeat: 'danger' }],
    [120, {}],
    [-72, { weeklyRepeat: 'danger' }],
  ])('repeated after %s h gives %j', (elapsedH, expected) => {
    expect(getSeveritiesByRule({ catalog, intakes: [buildEarlierIntake(elapsedH)] })).toEqual(
      expected,
    );
  });

  it.each([
    [799, {}],
    [800, {}],
    [801, { weeklyLimit: 'danger' }],
  ])('at 400 + %s mg against a maxWeeklyMg of 1200 gives %j', (doseMg, expected) => {
    const intakes = [buildEarlierIntake(0.1)];
    expect(getSeveritiesByRule({ catalog, intakes, dose: { doseMg } })).toEqual(expected);
  });

  it.each([
    [71.9, 'danger'],
    [72, 'ok'],
    [72.1, 'ok'],
  ])('whose label allows 72 h between doses, after %s h, is %s', (elapsedH, expectedVerdict) => {
    const input = buildDoseArguments({
      catalog: buildCatalogWithLimits(
        { maxWeeklyMg: 400, minIntervalH: 72 },
        { frequency: 'weekly' },
      ),
      intakes: [buildEarlierIntake(elapsedH)],
    });
    expect(simulateDose(input).verdict).toBe(expectedVerdict);
  });

  it.each([
    [[3, 6], { weeklyFrequency: 'danger' }],
    [[4, 8], { weeklyFrequency: 'danger' }],
    [[7, 10], {}],
  ])('whose label allows 72 h, with doses %j days earlier, gives %j', (elapsedDays, expected) => {
    expect(
      getSeveritiesByRule({
        catalog: buildCatalogWithLimits(
          { maxWeeklyMg: 400, minIntervalH: 72 },
          { frequency: 'weekly' },
        ),
        intakes: elapsedDays.map((dayCount) => buildEarlierIntake(24 * dayCount)),
      }),
    ).toEqual(expected);
  });

  const mondayPlan = buildPlan({ recurrence: { type: 'weekly', weekdays: [1] } });

  it('may be divided by its plan', () => {
    const plan = buildPlan({
      timesOfDay: ['00:00', '12:00'],
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    const dose = { planId: plan.id, plannedAt: NOW };
    expect(
      getSeveritiesByRule({ catalog, plans: [plan], intakes: buildPlanIntakes([plan]), dose }),
    ).toEqual({});
  });

  it('is limited to the plan’s weekly amount', () => {
    const plans = [mondayPlan];
    expect(getSeveritiesByRule({ catalog, plans, intakes: buildPlanIntakes(plans) })).toEqual({
      weeklyPlanAmount: 'danger',
      weeklyRepeat: 'caution',
    });
  });

  it('is not ok on the day after an assumed dose', () => {
    const plans = [{ ...mondayPlan, takenSinceDate: '2027-01-01', validFrom: NOW }];
    expect(getSeveritiesByRule({ catalog, plans })).toEqual({ plannedOverLimit: 'caution' });
  });
});
