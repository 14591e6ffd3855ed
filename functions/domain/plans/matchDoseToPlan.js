import { HOUR_MS } from '../time/index.js';
import { createLateIntakeId, getAgendaDoses, isAnswered } from './agendaDoses.js';
import { findNearestOccurrence } from './occurrences.js';
import { getCurrentPlans } from './versions.js';

/** A dose taken earlier than this answers its occurrence only if the user confirms it. */
export const MAX_EARLY_MS = 2 * HOUR_MS;
const MAX_LATE_MS = 2 * HOUR_MS;
const SEARCH_DISTANCE_MS = 12 * HOUR_MS;

/** Returns the dose that answers `occurrence` when it is taken at `at`. */
export function getOccurrenceDose(occurrence, at) {
  const { id, planId, drugId, doseMg, unitCount } = occurrence;
  return { id, planId, drugId, doseMg, unitCount, at, plannedAt: occurrence.at };
}

function findMatchingOccurrence({ plans, intakes, dose }) {
  const { at } = dose;
  const range = { startAt: at - SEARCH_DISTANCE_MS, endAt: at + SEARCH_DISTANCE_MS };
  const occurrences = getAgendaDoses({ plans, intakes, ...range, now: at }).filter(
    (occurrence) => occurrence.drugId === dose.drugId,
  );
  const nearest = findNearestOccurrence(occurrences, at);
  if (!nearest || isAnswered(nearest) || nearest.at - at > MAX_EARLY_MS) return null;

  const amountRatio = (dose.doseMg ?? dose.unitCount) / (nearest.doseMg ?? nearest.unitCount);
  return Math.abs(amountRatio - 1) < 1e-6 ? nearest : null;
}

/**
 * A dose entered long after its occurrence may be an extra one, if another phone has marked that
 * occurrence and not synced yet. With its own id it cannot overwrite that phone's intake.
 */
function getIntakeId(occurrence, at) {
  return at - occurrence.at > MAX_LATE_MS ? createLateIntakeId(occurrence, at) : occurrence.id;
}

/**
 * Links a dose that was entered outside the agenda to its plan. It answers the nearest occurrence
 * of its drug if that one is unanswered and has the same amount, so that the user is not reminded
 * to take it again. Otherwise it gets the `planId` of an as-needed plan, if there is one.
 */
export function matchDoseToPlan({ plans, intakes, dose }) {
  const occurrence = findMatchingOccurrence({ plans, intakes, dose });
  if (occurrence) {
    const id = getIntakeId(occurrence, dose.at);
    return { ...dose, ...getOccurrenceDose(occurrence, dose.at), id };
  }

  const asNeededPlan = getCurrentPlans({ plans, now: dose.at }).find(
    (plan) => plan.drugId === dose.drugId && plan.recurrence.type === 'asNeeded',
  );
  return asNeededPlan ? { ...dose, planId: asNeededPlan.id } : dose;
}
