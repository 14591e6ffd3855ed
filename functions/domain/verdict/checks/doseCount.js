import { DAY_MS } from '../../time/index.js';
import { SHORTEST_DAY_MS } from '../dailyExcess.js';
import { createFinding } from '../findings.js';
import { isOnSchedule } from '../schedule.js';
import { getRollingWindows } from '../totals.js';
import { countDoses } from './limitFindings.js';

/** True if all `doses` are on schedule, and no day of their planned times exceeds `maxCount`. */
function followsPlansWithinCount(plans, doses, maxCount) {
  if (!doses.every((dose) => isOnSchedule(plans, dose))) return false;
  const plannedDoses = doses.map(({ plannedAt }) => ({ at: plannedAt }));
  return plannedDoses
    .flatMap(({ at }) =>
      getRollingWindows({ doses: plannedDoses, at, durationMs: SHORTEST_DAY_MS }),
    )
    .every((window) => countDoses(window.doses) <= maxCount);
}

/** Returns a finding if 24 h around the dose hold more doses than the scope allows, else null. */
export function checkDoseCount({ plans }, scope) {
  const { maxDailyDoseCount, sourceRefs } = scope.limits;
  if (!maxDailyDoseCount) return null;
  const windows = getRollingWindows({
    doses: scope.takenDoses,
    at: scope.dose.at,
    durationMs: DAY_MS,
  }).filter(({ doses }) => !followsPlansWithinCount(plans, doses, maxDailyDoseCount));
  const doseCount = Math.max(0, ...windows.map(({ doses }) => countDoses(doses)));
  if (doseCount <= maxDailyDoseCount) return null;
  return createFinding(scope, {
    kind: 'overdose',
    rule: 'doseCount',
    severity: 'caution',
    doseCount,
    maxDailyDoseCount,
    sourceRefs: [sourceRefs.maxDailyDoseCount],
  });
}
