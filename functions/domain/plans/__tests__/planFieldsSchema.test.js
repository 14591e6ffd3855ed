import { buildPlan } from '../../../../test/factories/records.js';
import { planFieldsSchema } from '../index.js';

const buildTimes = (length) => Array.from({ length }, (_, index) => `${10 + index}:00`);

describe('planFieldsSchema', () => {
  it('sorts timesOfDay', () => {
    const fields = planFieldsSchema.parse(buildPlan({ timesOfDay: ['20:00', '08:00'] }));
    expect(fields.timesOfDay).toEqual(['08:00', '20:00']);
  });

  it('accepts 12 times a day', () => {
    expect(planFieldsSchema.safeParse(buildPlan({ timesOfDay: buildTimes(12) })).success).toBe(
      true,
    );
  });

  it.each([
    ['13 times a day', { timesOfDay: buildTimes(13) }, 'timesOfDay'],
    ['a repeated time', { timesOfDay: ['08:00', '08:00'] }, 'timesOfDay'],
    ['the time 24:00', { timesOfDay: ['24:00'] }, 'timesOfDay'],
    ['a schedule with no time', { timesOfDay: [] }, 'timesOfDay'],
    ['a dose of zero', { doseMg: 0 }, 'doseMg'],
    ['both doseMg and unitCount', { unitCount: 1 }, 'doseMg'],
    ['30 February', { startDate: '2027-02-30' }, 'startDate'],
    ['an endDate before startDate', { endDate: '2026-12-31' }, 'endDate'],
    ['a week with no weekday', { recurrence: { type: 'weekly', weekdays: [] } }, 'recurrence'],
    [
      'an interval of zero days',
      { recurrence: { type: 'interval', intervalDays: 0 } },
      'recurrence',
    ],
  ])('refuses %s', (_, fields, expectedField) => {
    const { error } = planFieldsSchema.safeParse(buildPlan(fields));
    expect(error.issues[0].path[0]).toBe(expectedField);
  });
});
