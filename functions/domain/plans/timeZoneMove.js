import { getInstant, getLocalDate, getLocalTime, getZoneOffsetMs } from '../time/index.js';
import { findNextOccurrence } from './occurrences.js';
import { closeVersions, createSuccessor, findLastDueOccurrence } from './planChanges.js';
import { getCurrentPlans, getSeriesVersions } from './versions.js';

/** Returns the current scheduled plans whose clock differs from that of `timeZone` at `now`. */
export function getPlansInOtherZones({ plans, timeZone, now }) {
  const offsetMs = getZoneOffsetMs(now, timeZone);
  return getCurrentPlans({ plans, now }).filter(
    (plan) => plan.timesOfDay.length > 0 && getZoneOffsetMs(now, plan.timeZone) !== offsetMs,
  );
}

/** Returns the instant of the occurrence's date and time of day in `timeZone`. */
function getMovedAt({ occurrence, versions, timeZone }) {
  const homeZone = versions.find((plan) => plan.id === occurrence.planId).timeZone;
  const date = getLocalDate(occurrence.at, homeZone);
  return getInstant({ date, time: getLocalTime(occurrence.at, homeZone), timeZone });
}

/** The next dose stays on home time if its local time has passed, since moving would drop it. */
function findLastHomeDose({ versions, intakes, timeZone, now }) {
  const lastDose = findLastDueOccurrence({ versions, intakes, now });
  const nextDose = findNextOccurrence({
    plans: versions,
    at: Math.max(now, lastDose?.at ?? now) + 1,
  });
  const wouldDropDose = nextDose && getMovedAt({ occurrence: nextDose, versions, timeZone }) < now;
  return wouldDropDose ? nextDose : lastDose;
}

/**
 * Local times start after the local time of the last home dose, so that it is not repeated when
 * travelling west, and after half of its usual gap, so that doses stay apart when travelling east.
 */
function getLocalStartAt({ lastHomeDose, versions, timeZone }) {
  const nextDose = findNextOccurrence({ plans: versions, at: lastHomeDose.at + 1 });
  const usualGapMs = nextDose ? nextDose.at - lastHomeDose.at : 0;
  return Math.max(
    getMovedAt({ occurrence: lastHomeDose, versions, timeZone }) + 1,
    lastHomeDose.at + usualGapMs / 2,
  );
}

/**
 * Moves a series to the same times of day in `timeZone`.
 * @returns {{ documents: object[], firstLocalDose: ?object, gapMs: ?number }} The plan documents to
 * write together, the first occurrence on local time, and its distance from the dose before it.
 */
export function movePlanToTimeZone({ plans, seriesId, id, timeZone, intakes, now }) {
  const versions = getSeriesVersions(plans, seriesId);
  const lastHomeDose = findLastHomeDose({ versions, intakes, timeZone, now });
  const validUntil = lastHomeDose ? Math.max(now, lastHomeDose.at + 1) : now;
  const validFrom = lastHomeDose
    ? Math.max(validUntil, getLocalStartAt({ lastHomeDose, versions, timeZone }))
    : now;

  const plan = createSuccessor({ plan: versions[0], id, changes: { timeZone }, validFrom, now });
  const firstLocalDose = findNextOccurrence({ plans: [plan], at: validFrom });
  return {
    documents: [plan, ...closeVersions({ versions, validUntil, endReason: 'replaced' })],
    firstLocalDose,
    gapMs: firstLocalDose && lastHomeDose ? firstLocalDose.at - lastHomeDose.at : null,
  };
}
