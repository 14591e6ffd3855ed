import { DAY_MS, MINUTE_MS } from '../time/index.js';

/** Longer than a step's timeout (9 min) plus the platform's longest delay before a retry (10 min). */
const STALLED_AFTER_MS = 20 * MINUTE_MS;

/** openFDA's data changes, so an older cursor no longer describes the same result list. */
const RESUMABLE_DURATION_MS = DAY_MS;

/** Returns the `status` of a `labelImports` document, or `stalled` if it runs with no progress. */
export function getImportStatus({ run, now }) {
  const isStalled = run.status === 'running' && now - run.updatedAt > STALLED_AFTER_MS;
  return isStalled ? 'stalled' : run.status;
}

/** Returns whether the next start continues `run` from its cursor instead of creating a new run. */
export function isImportResumable({ run, now }) {
  const isInterrupted = ['failed', 'stalled'].includes(getImportStatus({ run, now }));
  return (
    isInterrupted && !run.failure?.needsRestart && now - run.updatedAt <= RESUMABLE_DURATION_MS
  );
}
