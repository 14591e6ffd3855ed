import { DAY_MS } from './durations.js';

/** Day number 0, 1970-01-01, is a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns the number of calendar days from 1970-01-01 to `date` (YYYY-MM-DD). */
export function getDayNumber(date) {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

/** Inverse of `getDayNumber`. */
export function getDateFromDayNumber(dayNumber) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** Adds calendar days to a date; `dayCount` may be negative. */
export function addDays(date, dayCount) {
  return getDateFromDayNumber(getDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function getDaysBetween(startDate, endDate) {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

/** Returns the position of a day in a repeating period, in [0, periodDays), also if negative. */
export function getIndexInPeriod(dayOffset, periodDays) {
  return ((dayOffset % periodDays) + periodDays) % periodDays;
}

/** Returns the ISO weekday of a day number: 1 is Monday, 7 is Sunday. */
export function getWeekdayFromDayNumber(dayNumber) {
  return getIndexInPeriod(dayNumber + EPOCH_WEEKDAY - 1, 7) + 1;
}

/** Returns the ISO weekday of a date: 1 is Monday, 7 is Sunday. */
export function getWeekday(date) {
  return getWeekdayFromDayNumber(getDayNumber(date));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartDate(date) {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns the fractional age at `at`. It is a whole number at 00:00 UTC on each birthday. */
export function getAgeYears(birthDate, at) {
  const [birthYear, month, day] = birthDate.split('-').map(Number);
  const getBirthdayAt = (ageYears) => Date.UTC(birthYear + ageYears, month - 1, day);
  const yearDifference = new Date(at).getUTCFullYear() - birthYear;
  const wholeYears = getBirthdayAt(yearDifference) <= at ? yearDifference : yearDifference - 1;
  const lastBirthdayAt = getBirthdayAt(wholeYears);
  return wholeYears + (at - lastBirthdayAt) / (getBirthdayAt(wholeYears + 1) - lastBirthdayAt);
}
