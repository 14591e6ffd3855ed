import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildDoseArguments,
  buildEarlierIntake,
  buildPlanIntakes,
  getSeveritiesByRule,
  NOW,
} from '../../../../test/factories/simulation.js';
import { HOUR_MS, simulateDose } from '../../index.js';

describe('a weekly product', () => {
  const catalog = buildCatalogWithLimits({ maxWeeklyMg: 1200 }, { frequency: 'weekly' });

  it.each([
    [0.2, {}],
    [0.25, { weeklyRepeat: 'caution' }],
    [41.9, { weeklyRepeat: 'caution' }],
    [42, { weeklyRepeat: 'danger' }],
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
    [72, 'caution'],
    [119.9, 'caution'],
    [120, 'ok'],
  ])(
    'whose label allows 72 h between doses, off plan after %s h, is %s',
    (elapsedH, expectedVerdict) => {
      const input = buildDoseArguments({
        catalog: buildCatalogWithLimits(
          { maxWeeklyMg: 400, minIntervalH: 72 },
          { frequency: 'weekly' },
        ),
        intakes: [buildEarlierIntake(elapsedH)],
      });
      expect(simulateDose(input).verdict).toBe(expectedVerdict);
    },
  );

  it.each([
    [[3, 6], { weeklyFrequency: 'danger', weeklyRepeat: 'caution' }],
    [[4, 8], { weeklyFrequency: 'danger', weeklyRepeat: 'caution' }],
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

describe('a weekly product whose label forbids only two doses on one day', () => {
  const catalog = buildCatalogWithLimits(
    { maxWeeklyMg: 400, minIntervalH: 24 },
    { frequency: 'weekly' },
  );

  function getPlanArguments(weekdays) {
    const plans = [buildPlan({ timesOfDay: ['12:00'], recurrence: { type: 'weekly', weekdays } })];
    const dose = { planId: plans[0].id, plannedAt: NOW };
    return { catalog, plans, intakes: buildPlanIntakes(plans), dose };
  }

  it.each([
    [17.9, 'danger'],
    [18, 'ok'],
    [72, 'ok'],
  ])('%s h after last week’s late dose is %s', (elapsedH, expectedVerdict) => {
    const input = getPlanArguments([2]);
    input.intakes.at(-1).at = NOW - elapsedH * HOUR_MS;
    expect(simulateDose(buildDoseArguments(input)).verdict).toBe(expectedVerdict);
  });

  it('is a danger on a plan for two days a week', () => {
    expect(getSeveritiesByRule(getPlanArguments([2, 5])).weeklyLimit).toBe('danger');
  });
});
