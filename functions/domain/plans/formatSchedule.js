import { formatCount } from '../text.js';
import { formatTimeOfDay } from '../time/index.js';

/** Index 0 is ISO weekday 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

function formatRecurrence({ recurrence, startDate, endDate }) {
  switch (recurrence.type) {
    case 'weekly': {
      const names = recurrence.weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
      return `Every ${names.length === 1 ? names[0] : names.map((name) => name.slice(0, 3)).join(', ')}`;
    }
    case 'interval':
      return recurrence.intervalDays === 1 ? 'Every day' : `Every ${recurrence.intervalDays} days`;
    case 'cycle': {
      const { activeDays, inactiveDays } = recurrence;
      return `${formatCount(activeDays, 'day')} on, ${inactiveDays} off,`;
    }
    default:
      return startDate === endDate ? 'One day only,' : 'Every day';
  }
}

/** Describes when a plan is taken: 'Every day at 08:00, 20:00' or 'As needed'. */
export function formatSchedule(plan, { uses24HourClock }) {
  if (plan.recurrence.type === 'asNeeded') return 'As needed';
  const times = plan.timesOfDay.map((time) => formatTimeOfDay(time, { uses24HourClock }));
  return `${formatRecurrence(plan)} at ${times.join(', ')}`;
}
