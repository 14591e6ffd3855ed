import { getDayRange, getLocalDate, MINUTE_MS } from '../time/index.js';
import { expandPlans, findNearestOccurrence } from './occurrences.js';
import { getSeriesVersions } from './versions.js';

export const SNOOZE_MS = 10 * MINUTE_MS;
export const MISSED_AFTER_MS = 60 * MINUTE_MS;
const MISSED_AFTER_SNOOZE_MS = 10 * MINUTE_MS;
const LATE_ID_SEPARATOR = '~';

/** Of several answers to one occurrence, the one with the highest rank gives its status. */
const ANSWER_RANKS = { snoozed: 0, skipped: 1, taken: 2 };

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

/** Returns the id of an intake that answers an occurrence without replacing its other answers. */
export function createLateIntakeId(occurrence, at) {
  return occurrence.id + LATE_ID_SEPARATOR + at;
}

/** Returns the id of the occurrence that `intake` answers, or its own id if it answers none. */
export function getOccurrenceId({ id, source }) {
  return source === 'manual' ? id.split(LATE_ID_SEPARATOR)[0] : id;
}

/**
 * Returns the intakes by the id of the occurrence that they answer. An offline phone can take a
 * dose at a time that another phone has just replaced. That intake answers the nearest open
 * occurrence of its series on that day, so that the dose is not asked for twice.
 */
function indexIntakes(plans, intakes) {
  const intakesById = new Map();
  for (const intake of intakes) {
    const id = getOccurrenceId(intake);
    const other = intakesById.get(id);
    if (!other || ANSWER_RANKS[intake.status] > ANSWER_RANKS[other.status]) {
      intakesById.set(id, intake);
    }
  }

  const replacedPlans = new Map();
  for (const plan of plans) if (plan.endReason === 'replaced') replacedPlans.set(plan.id, plan);
  const displacedIntakes = intakes.filter(
    ({ planId, plannedAt, status }) =>
      status === 'taken' && plannedAt >= replacedPlans.get(planId)?.validUntil,
  );

  for (const intake of displacedIntakes) {
    const { seriesId, timeZone } = replacedPlans.get(intake.planId);
    const day = getDayRange(getLocalDate(intake.plannedAt, timeZone), timeZone);
    const occurrences = expandPlans({ plans: getSeriesVersions(plans, seriesId), ...day });
    if (occurrences.some(({ id }) => id === getOccurrenceId(intake))) continue;
    const openOccurrences = occurrences.filter(({ id }) => !intakesById.has(id));
    const nearest = findNearestOccurrence(openOccurrences, intake.at);
    if (nearest) intakesById.set(nearest.id, intake);
  }
  return intakesById;
}

/**
 * Returns the occurrences in [startAt, endAt), earliest first, each with its `intake` (or null),
 * the instant `missedAt` after which it is missed, and its `status` at `now`:
 * 'planned', 'due', 'snoozed', 'missed', 'taken' or 'skipped'.
 */
export function getAgendaDoses({ plans, intakes, startAt, endAt, now, isHistoryComplete = true }) {
  const intakesById = indexIntakes(plans, intakes);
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
