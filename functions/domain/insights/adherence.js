import { groupBy } from '../collections.js';
import { getAgendaDoses, MAX_EARLY_MS, MISSED_AFTER_MS } from '../plans/index.js';
import { DAY_PARTS, getDayPart, getLocalDate, HOUR_MS } from '../time/index.js';

const SETTLED_STATUSES = ['taken', 'skipped', 'missed'];
const VERY_LATE_AFTER_MS = 3 * HOUR_MS;

/** Returns the period's occurrences that have an outcome. A due or snoozed one has none yet. */
export function getSettledDoses({ plans, intakes, historyStartAt, period }) {
  // The intake of an earlier occurrence may lie before the history, which would look like a miss.
  const startAt = Math.max(period.startAt, historyStartAt + MAX_EARLY_MS);
  const now = period.endAt;
  return getAgendaDoses({ plans, intakes, startAt, endAt: now + 1, now }).filter(({ status }) =>
    SETTLED_STATUSES.includes(status),
  );
}

/** Returns the number of `planned` doses, and how many were `taken`, `skipped` and `missed`. */
function countOutcomes(doses) {
  const counts = { planned: doses.length, taken: 0, skipped: 0, missed: 0 };
  for (const { status } of doses) counts[status] += 1;
  return counts;
}

/** Returns the outcome `counts` of settled doses, and `bucketCounts` for each bucket of the period. */
export function getAdherence(doses, { buckets, timeZone }) {
  const dosesByDate = groupBy(doses, ({ at }) => getLocalDate(at, timeZone));
  return {
    counts: countOutcomes(doses),
    bucketCounts: buckets.map(({ dates }) =>
      countOutcomes(dates.flatMap((date) => dosesByDate.get(date) ?? [])),
    ),
  };
}

function classifyDelay(delayMs) {
  if (Math.abs(delayMs) <= MISSED_AFTER_MS) return 'onTime';
  if (delayMs < 0) return 'early';
  return delayMs <= VERY_LATE_AFTER_MS ? 'late' : 'veryLate';
}

/** Counts the taken doses by their distance from the planned time. On time is within 1 h. */
export function countTimings(doses) {
  const takenDoses = doses.filter(({ status }) => status === 'taken');
  const counts = { taken: takenDoses.length, early: 0, onTime: 0, late: 0, veryLate: 0 };
  for (const { at, intake } of takenDoses) counts[classifyDelay(intake.at - at)] += 1;
  return counts;
}

/**
 * Returns `[{ dayPart, counts }]` for the parts of the day that have a dose. The time is the
 * plan's own, read from the id's HHmm suffix, so the result is independent of the phone's zone.
 */
export function countByDayPart(doses) {
  const dosesByPart = groupBy(doses, ({ id }) => getDayPart(`${id.slice(-4, -2)}:${id.slice(-2)}`));
  return DAY_PARTS.filter((dayPart) => dosesByPart.has(dayPart)).map((dayPart) => ({
    dayPart,
    counts: countOutcomes(dosesByPart.get(dayPart)),
  }));
}
