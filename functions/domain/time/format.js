import { getDaysBetween } from './dates.js';
import { dayjs } from './dayjs.js';
import { HOUR_MS, MINUTE_MS } from './durations.js';
import { getLocalTime } from './localTime.js';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats HH:mm as '20:05' or '8:05 PM'. */
export function formatTimeOfDay(time, { uses24HourClock }) {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats the local time at `at` as '20:05' or '8:05 PM'. */
export function formatTime(at, { timeZone, uses24HourClock }) {
  return formatTimeOfDay(getLocalTime(at, timeZone), { uses24HourClock });
}

/** Formats YYYY-MM-DD with a dayjs template, such as 'D MMMM YYYY'. */
export function formatDate(date, template) {
  return dayjs.utc(date).format(template);
}

/** Names a date inside a sentence: 'today', 'tomorrow', 'yesterday' or 'Mon 1 Feb'. */
export function formatRelativeDate(date, todayDate) {
  const isSameYear = date.slice(0, 4) === todayDate.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[getDaysBetween(todayDate, date)] ??
    formatDate(date, isSameYear ? 'ddd D MMM' : 'D MMM YYYY')
  );
}

/** Formats a duration as '45 min', '2 h 30 min' or, from 48 h, '3 days 4 h'. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  if (totalMinutes < 48 * 60) {
    const hoursText = `${Math.floor(totalMinutes / 60)} h`;
    return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${totalMinutes % 60} min`;
  }
  const totalHours = Math.round(durationMs / HOUR_MS);
  const daysText = `${Math.floor(totalHours / 24)} days`;
  return totalHours % 24 === 0 ? daysText : `${daysText} ${totalHours % 24} h`;
}

/** Returns the city of an IANA zone: 'New York' for 'America/New_York'. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}
