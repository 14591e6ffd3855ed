import { DAY_MS } from '../../time/index.js';
import { createFinding } from '../findings.js';
import { getRollingWindows } from '../totals.js';
import { SINGLE_DOSE_WINDOW_MS } from './limitFindings.js';

/** An entry that closely follows another is part of the same dose. */
function countDoses(entries) {
  const instants = entries.map(({ at }) => at).sort((first, second) => first - second);
  return instants.filter(
    (at, index) => index === 0 || at - instants[index - 1] >= SINGLE_DOSE_WINDOW_MS,
  ).length;
}

/** Returns a finding if 24 h around the dose hold more doses than the scope allows, else null. */
export function checkDoseCount(scope) {
  const { maxDailyDoseCount, sourceRefs } = scope.limits;
  if (!maxDailyDoseCount) return null;
  const windows = getRollingWindows({
    doses: scope.takenDoses,
    at: scope.dose.at,
    durationMs: DAY_MS,
  });
  const doseCount = Math.max(...windows.map(({ doses }) => countDoses(doses)));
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
