import { buildPlan } from '../../../../test/factories/records.js';
import { formatSchedule } from '../index.js';

describe('formatSchedule', () => {
  it.each([
    ['Every day at 08:00', { type: 'daily' }],
    ['Every Sunday at 08:00', { type: 'weekly', weekdays: [7] }],
    ['Every Mon, Thu at 08:00', { type: 'weekly', weekdays: [1, 4] }],
    ['Every 2 days at 08:00', { type: 'interval', intervalDays: 2 }],
    ['21 days on, 7 off, at 08:00', { type: 'cycle', activeDays: 21, inactiveDays: 7 }],
    ['As needed', { type: 'asNeeded' }],
  ])('returns "%s"', (expected, recurrence) => {
    expect(formatSchedule(buildPlan({ recurrence }), { uses24HourClock: true })).toBe(expected);
  });
});
