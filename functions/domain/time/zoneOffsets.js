import { DAY_MS, MINUTE_MS } from './durations.js';

/** Offsets are cached in periods of this length. No zone changes its offset twice within one. */
const PERIOD_MS = 6 * DAY_MS;

/**
 * Must not include `timeZoneName`, as dayjs's timezone plugin does: on iOS, Hermes reports the 1 of
 * "GMT+1" as a second `minute` part.
 */
const WALL_CLOCK_FORMAT = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

/** Caches a pure function of an integer index and a time zone. */
export function memoizeByZone(computeValue) {
  const valuesByZone = new Map();
  return (index, timeZone) => {
    let values = valuesByZone.get(timeZone);
    if (values === undefined) {
      values = new Map();
      valuesByZone.set(timeZone, values);
    }
    let value = values.get(index);
    if (value === undefined) {
      value = computeValue(index, timeZone);
      values.set(index, value);
    }
    return value;
  };
}

const formattersByZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByZone.has(timeZone)) {
    formattersByZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone }),
    );
  }
  return formattersByZone.get(timeZone);
}

/** `at` is a whole minute. Calls Intl, which is too slow for a loop over occurrences. */
function readOffsetMs(at, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(at);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  // Some engines number the first hour of a day 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - at;
}

/** Returns the offsets at both ends of a period, and the instant at which the second one starts. */
const getOffsetPeriod = memoizeByZone((periodIndex, timeZone) => {
  let lowAt = periodIndex * PERIOD_MS;
  let highAt = lowAt + PERIOD_MS;
  const startOffsetMs = readOffsetMs(lowAt, timeZone);
  const endOffsetMs = readOffsetMs(highAt, timeZone);
  while (startOffsetMs !== endOffsetMs && highAt - lowAt > MINUTE_MS) {
    const middleAt = Math.floor((lowAt + highAt) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(middleAt, timeZone) === startOffsetMs) lowAt = middleAt;
    else highAt = middleAt;
  }
  return { startOffsetMs, endOffsetMs, transitionAt: highAt };
});

/** Returns local time minus UTC, in ms, in the IANA zone `timeZone` at the instant `at`. */
export function getZoneOffsetMs(at, timeZone) {
  const period = getOffsetPeriod(Math.floor(at / PERIOD_MS), timeZone);
  return at < period.transitionAt ? period.startOffsetMs : period.endOffsetMs;
}
