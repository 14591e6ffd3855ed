import { groupBy } from '../collections.js';
import { addDays, formatDate, getDayRange, getLocalDate, getWeekStartDate } from '../time/index.js';

export const PERIOD_DAY_COUNTS = [7, 30, 90];

const MAX_DAILY_BUCKET_COUNT = 7;

/**
 * Returns the last `dayCount` local days, from the first one's midnight to `now`. A chart has one
 * column for each of `buckets`: a day, or for a longer period a week that starts on Monday.
 */
export function getPeriod({ dayCount, timeZone, now }) {
  const startDate = addDays(getLocalDate(now, timeZone), 1 - dayCount);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
  const isDaily = dayCount <= MAX_DAILY_BUCKET_COUNT;
  const datesByBucket = groupBy(dates, (date) => (isDaily ? date : getWeekStartDate(date)));

  return {
    dates,
    timeZone,
    startAt: getDayRange(startDate, timeZone).startAt,
    endAt: now,
    bucketUnit: isDaily ? 'day' : 'week',
    buckets: [...datesByBucket.values()].map((bucketDates) => ({
      dates: bucketDates,
      label: formatDate(bucketDates[0], isDaily ? 'ddd' : 'D MMM'),
    })),
  };
}

/** Returns '3 Jan to 1 Feb 2027', with both years if they differ. */
export function formatPeriod({ dates }) {
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  const startTemplate = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'D MMM' : 'D MMM YYYY';
  return `${formatDate(startDate, startTemplate)} to ${formatDate(endDate, 'D MMM YYYY')}`;
}
