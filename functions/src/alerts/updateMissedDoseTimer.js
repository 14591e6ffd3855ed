import {
  DAY_MS,
  findNextOccurrence,
  getAgendaDoses,
  isAnswered,
  MISSED_AFTER_MS,
} from '@dosewave/domain';
import { getQueryData } from '../support/documents.js';
import { loadAnswers, queryOwned } from '../support/patientRecords.js';
import { createConditionalWrite, writeUntilStable } from '../support/writeUntilStable.js';

/** Returns the first instant from `startAt` after which an unanswered dose is missed, or null. */
async function findNextMissedAt(context, userId, startAt) {
  // A snoozed dose is missed later than planned, so the search starts a day earlier.
  const range = { startAt: startAt - DAY_MS, endAt: startAt + DAY_MS };
  const [plans, intakes] = await Promise.all([
    getQueryData(queryOwned(context, 'plans', userId)),
    loadAnswers(context, userId, range),
  ]);
  const missedTimes = getAgendaDoses({ plans, intakes, ...range, now: startAt })
    .filter((dose) => !isAnswered(dose) && dose.missedAt >= startAt)
    .map(({ missedAt }) => missedAt);
  const laterOccurrence = findNextOccurrence({ plans, at: range.endAt });
  if (laterOccurrence) missedTimes.push(laterOccurrence.at + MISSED_AFTER_MS);
  return missedTimes.length > 0 ? Math.min(...missedTimes) : null;
}

/**
 * Sets a patient's timer to their next dose that can be missed. `checkedRange` is the range whose
 * missed doses the caller has stored; a timer that is due outside it stays due.
 */
export function updateMissedDoseTimer(context, userId, checkedRange) {
  return writeUntilStable(context, userId, async () => {
    const timer = await context.db.doc(`missedDoseTimers/${userId}`).get();
    const storedCheckAt = timer.get('nextCheckAt') ?? null;
    const isUnchecked = storedCheckAt !== null && storedCheckAt < checkedRange.startAt;
    const startAt = isUnchecked ? storedCheckAt : checkedRange.endAt;

    const nextCheckAt = await findNextMissedAt(context, userId, startAt);
    if (nextCheckAt === storedCheckAt) return [];
    return [createConditionalWrite(timer, { userId, nextCheckAt })];
  });
}
