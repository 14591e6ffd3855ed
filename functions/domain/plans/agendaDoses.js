import { MINUTE_MS } from '../time/index.js';
import { expandPlans } from './occurrences.js';

export const SNOOZE_MS = 10 * MINUTE_MS;
export const MISSED_AFTER_MS = 60 * MINUTE_MS;
const MISSED_AFTER_SNOOZE_MS = 10 * MINUTE_MS;

function getMissedAt(occurrence, intake) {
  const missedAt = occurrence.at + MISSED_AFTER_MS;
  if (intake?.status !== 'snoozed') return missedAt;
  return Math.max(missedAt, intake.snoozedUntil + MISSED_AFTER_SNOOZE_MS);
}

/** True for an intake or an agenda dose that needs no further answer. */
export function isAnswered({ status }) {
  return status === 'taken' || status === 'skipped';
}

function getStatus({ occurrence, intake, missedAt, now, isHistoryComplete }) {
  if (intake && isAnswered(intake)) return intake.status;
  // The intake may exist on the server, so an incomplete history never gives `missed`.
  if (now > missedAt) return isHistoryComplete ? 'missed' : 'planned';
  if (intake?.status === 'snoozed' && now < intake.snoozedUntil) return 'snoozed';
  return now >= occurrence.at ? 'due' : 'planned';
}

/** Stopping a plan withdraws its dose that was due at that moment and is still unanswered. */
function isWithdrawn(dose, stoppedPlans) {
  return (
    !isAnswered(dose) &&
    stoppedPlans.some(
      ({ seriesId, validUntil }) =>
        seriesId === dose.seriesId && validUntil >= dose.at && validUntil <= dose.missedAt,
    )
  );
}

/**
 * Returns the occurrences in [startAt, endAt), earliest first, each with its `intake` (or null),
 * the instant `missedAt` after which it is missed, and its `status` at `now`:
 * 'planned', 'due', 'snoozed', 'missed', 'taken' or 'skipped'.
 */
export function getAgendaDoses({ plans, intakes, startAt, endAt, now, isHistoryComplete = true }) {
  const intakesById = new Map();
  for (const intake of intakes) intakesById.set(intake.id, intake);
  const stoppedPlans = plans.filter(
    (plan) => plan.endReason === 'stopped' && plan.validFrom !== null && plan.validUntil >= startAt,
  );

  return expandPlans({ plans, startAt, endAt })
    .map((occurrence) => {
      const intake = intakesById.get(occurrence.id) ?? null;
      const missedAt = getMissedAt(occurrence, intake);
      const status = getStatus({ occurrence, intake, missedAt, now, isHistoryComplete });
      return { ...occurrence, status, missedAt, intake };
    })
    .filter((dose) => !isWithdrawn(dose, stoppedPlans));
}
