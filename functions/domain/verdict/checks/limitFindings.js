import { MINUTE_MS } from '../../time/index.js';
import { createFinding, getDrugIds } from '../findings.js';
import { exceedsLimit, getRollingWindows } from '../totals.js';

/** Entries this close together are one dose, so that a split entry has the same limit. */
export const SINGLE_DOSE_WINDOW_MS = 15 * MINUTE_MS;

/** An entry that closely follows another is part of the same dose. */
export function countDoses(entries) {
  const instants = entries.map(({ at }) => at).sort((first, second) => first - second);
  return instants.filter(
    (at, index) => index === 0 || at - instants[index - 1] >= SINGLE_DOSE_WINDOW_MS,
  ).length;
}

/** Returns the finding for a `window` of doses above the limit `limitName` of a scope. */
export function createLimitFinding(scope, { rule, limitName, window, severity = 'danger' }) {
  const limitMg = scope.limits[limitName];
  const isTolerated = !exceedsLimit(window.totalMg, limitMg * (scope.cautionFactor ?? 1));
  return createFinding(scope, {
    kind: 'overdose',
    rule,
    severity: isTolerated ? 'caution' : severity,
    scope: scope.name,
    totalMg: window.totalMg,
    limitMg,
    drugIds: getDrugIds(window.doses),
    sourceRefs: [scope.limits.sourceRefs[limitName]],
  });
}

/** Returns the highest rolling window that contains the dose if it exceeds `limitMg`, else null. */
export function findExcess({ dose, takenDoses }, { durationMs, limitMg }) {
  if (!limitMg) return null;
  const [window] = getRollingWindows({ doses: takenDoses, at: dose.at, durationMs });
  return exceedsLimit(window.totalMg, limitMg) ? window : null;
}
