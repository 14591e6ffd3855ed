import * as fc from 'fast-check';
import {
  addDays,
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeOfDay,
  getAgeYears,
  getDayRange,
  getInstant,
  getLocalDate,
  getLocalTime,
  getWeekStartDate,
  HOUR_MS,
  MINUTE_MS,
} from '../index.js';

describe('getInstant', () => {
  it.each([
    ['winter time', '2027-03-27', '08:00', 'Europe/Paris', '2027-03-27T07:00Z'],
    ['summer time', '2027-03-28', '08:00', 'Europe/Paris', '2027-03-28T06:00Z'],
    ['the minute before a gap', '2027-03-28', '01:59', 'Europe/Paris', '2027-03-28T00:59Z'],
    ['a skipped time', '2027-03-28', '02:30', 'Europe/Paris', '2027-03-28T01:30Z'],
    ['the minute after a gap', '2027-03-28', '03:00', 'Europe/Paris', '2027-03-28T01:00Z'],
    ['a repeated time', '2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30Z'],
    ['the minute after a repeat', '2027-10-31', '03:00', 'Europe/Paris', '2027-10-31T02:00Z'],
    ['a skipped time west of UTC', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['a 45 min offset', '2027-01-12', '08:00', 'Asia/Kathmandu', '2027-01-12T02:15Z'],
    ['UTC', '2027-01-12', '08:00', 'UTC', '2027-01-12T08:00Z'],
  ])('converts %s', (_, date, time, timeZone, expectedUtc) => {
    expect(getInstant({ date, time, timeZone })).toBe(Date.parse(expectedUtc));
  });
});

describe('getLocalDate and getLocalTime', () => {
  it.each(['Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'agree with Intl in %s',
    (timeZone) => {
      const formatter = new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2028-01-01') });
      fc.assert(
        fc.property(instants, (at) => {
          expect(`${getLocalDate(at, timeZone)} ${getLocalTime(at, timeZone)}`).toBe(
            formatter.format(at),
          );
        }),
        { seed: 1, numRuns: 500 },
      );
    },
  );
});

describe('getDayRange', () => {
  it.each([
    ['2027-01-12', 24],
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s in Paris %i hours', (date, expectedHours) => {
    const { startAt, endAt } = getDayRange(date, 'Europe/Paris');
    expect((endAt - startAt) / HOUR_MS).toBe(expectedHours);
  });
});

describe('dates', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it.each(['2027-01-11', '2027-01-17'])('starts the week of %s on Monday 11 January', (date) => {
    expect(getWeekStartDate(date)).toBe('2027-01-11');
  });
});

describe('getAgeYears', () => {
  it('is a whole number on the birthday', () => {
    expect(getAgeYears('2009-01-12', Date.parse('2027-01-12T00:00Z'))).toBe(18);
  });

  it('is below that number on the day before', () => {
    expect(getAgeYears('2009-01-12', Date.parse('2027-01-11T00:00Z'))).toBeCloseTo(
      17 + 364 / 365,
      6,
    );
  });
});

describe('formatting', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['08:00', '8:00 AM'],
    ['12:00', '12:00 PM'],
    ['23:30', '11:30 PM'],
  ])('shows %s on a 12 h clock as %s', (time, expected) => {
    expect(formatTimeOfDay(time, { uses24HourClock: false })).toBe(expected);
  });

  it('shows an instant in the given zone', () => {
    const options = { timeZone: 'America/New_York', uses24HourClock: true };
    expect(formatTime(Date.parse('2027-01-12T20:00Z'), options)).toBe('15:00');
  });

  it('formats a date with a template', () => {
    expect(formatDate('2027-01-12', 'dddd D MMMM')).toBe('Tuesday 12 January');
  });

  it.each([
    ['2027-01-11', 'yesterday'],
    ['2027-01-12', 'today'],
    ['2027-01-13', 'tomorrow'],
    ['2027-02-01', 'Mon 1 Feb'],
    ['2026-02-01', '1 Feb 2026'],
  ])('names %s as %s on 12 January 2027', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [60, '1 h'],
    [150, '2 h 30 min'],
    [48 * 60, '2 days'],
    [76 * 60, '3 days 4 h'],
  ])('shows %i min as %s', (minuteCount, expected) => {
    expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
  });
});
