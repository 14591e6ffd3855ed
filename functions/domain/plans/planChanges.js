import { getDayRange, getLocalDate, MINUTE_MS } from '../time/index.js';
import { findPreviousOccurrence } from './occurrences.js';
import { getSeriesVersions, hasSameTimes } from './versions.js';

/**
 * Returns the first version of a new series. `fields` is the output of `planFieldsSchema`, and may
 * add `takenSinceDate`, `isPrescribed`, `taperId`, `prescribedBy` and `prescriberName`.
 */
export function createPlan({ id, seriesId = id, userId, fields, timeZone, now }) {
  return {
    taperId: null,
    takenSinceDate: null,
    isPrescribed: false,
    prescribedBy: null,
    prescriberName: null,
    proposalKind: null,
    ...fields,
    id,
    userId,
    seriesId,
    previousPlanId: null,
    timeZone,
    // Times have no seconds, so a dose planned for the current minute must still count.
    validFrom: now - (now % MINUTE_MS),
    validUntil: null,
    status: 'active',
    endReason: null,
    createdAt: now,
  };
}

function getRegimenKey({ drugId, doseMg, unitCount, timesOfDay, recurrence }) {
  const { type, weekdays, intervalDays, activeDays, inactiveDays } = recurrence;
  const recurrenceKey = [type, weekdays, intervalDays, activeDays, inactiveDays];
  return JSON.stringify([drugId, doseMg, unitCount, timesOfDay.length, recurrenceKey]);
}

/** Returns the version that follows `plan`. A changed regimen is no longer the prescriber's. */
export function createSuccessor({ plan, id, changes, validFrom, now }) {
  const isSameRegimen = getRegimenKey(plan) === getRegimenKey({ ...plan, ...changes });
  return {
    ...plan,
    prescribedBy: isSameRegimen ? plan.prescribedBy : null,
    prescriberName: isSameRegimen ? plan.prescriberName : null,
    proposalKind: null,
    ...changes,
    id,
    previousPlanId: plan.id,
    takenSinceDate: null,
    validFrom,
    validUntil: null,
    status: 'active',
    endReason: null,
    // Versions are ordered by createdAt, which must increase even if the clock is behind.
    createdAt: Math.max(now, plan.createdAt + 1),
  };
}

/** Returns the versions that would apply after `validUntil`, ended at that instant. */
export function closeVersions({ versions, validUntil, endReason }) {
  return versions
    .filter((plan) => (plan.validUntil ?? Infinity) > validUntil)
    .map((plan) => ({ ...plan, validUntil, status: 'ended', endReason }));
}

/** Returns the last occurrence of a series that is due by `now` or was taken early, or null. */
export function findLastDueOccurrence({ versions, intakes, now }) {
  const idPrefix = `${versions[0].seriesId}_`;
  const at = intakes
    .filter(
      ({ id, status, plannedAt }) =>
        plannedAt > now && status === 'taken' && id.startsWith(idPrefix),
    )
    .reduce((latestAt, intake) => Math.max(latestAt, intake.plannedAt), now);
  return findPreviousOccurrence({ plans: versions, at });
}

/** New times wait for the end of a day that already had a dose, so that no dose is doubled. */
function getRevisionStartAt({ versions, revisedPlan, intakes, now }) {
  const lastDose = findLastDueOccurrence({ versions, intakes, now });
  if (!lastDose) return now;
  const lastDosePlan = versions.find((plan) => plan.id === lastDose.planId);
  if (hasSameTimes(lastDosePlan, revisedPlan)) return now;

  const date = getLocalDate(lastDose.at, lastDosePlan.timeZone);
  return Math.max(
    now,
    getDayRange(date, lastDosePlan.timeZone).endAt,
    getDayRange(date, revisedPlan.timeZone).endAt,
  );
}

/**
 * Applies `changes` to a series without altering its past. Returns the documents to write
 * together: the new version, with the given `id`, followed by the versions that it ends.
 */
export function revisePlan({ plans, seriesId, id, changes, intakes, now }) {
  const versions = getSeriesVersions(plans, seriesId);
  if (versions.length === 0) throw new RangeError(`plans has no version of seriesId ${seriesId}`);
  const [plan] = versions;
  const revisedPlan = { ...plan, ...changes };
  const validFrom = getRevisionStartAt({ versions, revisedPlan, intakes, now });
  return [
    createSuccessor({ plan, id, changes, validFrom, now }),
    ...closeVersions({ versions, validUntil: validFrom, endReason: 'replaced' }),
  ];
}

/** Stops a series at `now`. Returns the documents to write together. */
export function endPlan({ plans, seriesId, now }) {
  const versions = getSeriesVersions(plans, seriesId);
  return closeVersions({ versions, validUntil: now, endReason: 'stopped' });
}
