import { getDateFromDayNumber, getDayNumber } from './dates.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { getZoneOffsetMs, memoizeByZone } from './zoneOffsets.js';

/**
 * Returns what `getInstantInDay` needs to convert any time of one local day. `utcMidnightAt` is
 * 00:00 UTC on that date. The two offsets differ only around a clock change.
 */
export const getLocalDay = memoizeByZone((dayNumber, timeZone) => {
  const utcMidnightAt = dayNumber * DAY_MS;
  return {
    date: getDateFromDayNumber(dayNumber),
    timeZone,
    utcMidnightAt,
    earlierOffsetMs: getZoneOffsetMs(utcMidnightAt - DAY_MS, timeZone),
    laterOffsetMs: getZoneOffsetMs(utcMidnightAt + 2 * DAY_MS, timeZone),
  };
});

/**
 * Returns the instant at which the clock shows `timeOfDayMs` on a day from `getLocalDay`.
 * A skipped time moves forward by the gap; a repeated time resolves to its first instant.
 */
export function getInstantInDay(day, timeOfDayMs) {
  const atEarlierOffset = day.utcMidnightAt + timeOfDayMs - day.earlierOffsetMs;
  if (day.earlierOffsetMs === day.laterOffsetMs) return atEarlierOffset;

  const atLaterOffset = day.utcMidnightAt + timeOfDayMs - day.laterOffsetMs;
  const isAfterClockChange =
    getZoneOffsetMs(atEarlierOffset, day.timeZone) === day.laterOffsetMs &&
    getZoneOffsetMs(atLaterOffset, day.timeZone) === day.laterOffsetMs;
  return isAfterClockChange ? atLaterOffset : atEarlierOffset;
}

/** Converts HH:mm to ms after midnight. */
export function getTimeOfDayMs(time) {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS;
}

/** Returns the day number (see `getDayNumber`) of the local date at `at`. */
export function getLocalDayNumber(at, timeZone) {
  return Math.floor((at + getZoneOffsetMs(at, timeZone)) / DAY_MS);
}

/** Returns the local date (YYYY-MM-DD) at `at`. */
export function getLocalDate(at, timeZone) {
  return getLocalDay(getLocalDayNumber(at, timeZone), timeZone).date;
}

/** Returns the local time (HH:mm) at `at`. */
export function getLocalTime(at, timeZone) {
  return new Date(at + getZoneOffsetMs(at, timeZone)).toISOString().slice(11, 16);
}

/** Returns the instant of a local `date` and `time` (HH:mm); see `getInstantInDay`. */
export function getInstant({ date, time, timeZone }) {
  return getInstantInDay(getLocalDay(getDayNumber(date), timeZone), getTimeOfDayMs(time));
}

/** As `getInstant`, but a time that a clock change repeats takes the UTC offset of `referenceAt`. */
export function getInstantNear({ date, time, timeZone, referenceAt }) {
  const offsetMs = getZoneOffsetMs(referenceAt, timeZone);
  const at = getInstant({ date, time, timeZone: 'UTC' }) - offsetMs;
  return getZoneOffsetMs(at, timeZone) === offsetMs ? at : getInstant({ date, time, timeZone });
}

/** Returns a local day as [startAt, endAt). It lasts 23 or 25 h when the clocks change. */
export function getDayRange(date, timeZone) {
  const dayNumber = getDayNumber(date);
  return {
    startAt: getInstantInDay(getLocalDay(dayNumber, timeZone), 0),
    endAt: getInstantInDay(getLocalDay(dayNumber + 1, timeZone), 0),
  };
}
