import { addDays, getLocalDate } from '@dosewave/domain';

/** Precedes every label, so that the first run reads them all. */
const FIRST_START_DATE = '1900-01-01';

/** A label's date is set by its author, and can precede its publication by openFDA. */
const OVERLAP_DAYS = 90;

function getStartDate(previousRun) {
  if (!previousRun) return FIRST_START_DATE;
  const { status, startDate, endDate } = previousRun;
  return status === 'succeeded' ? addDays(endDate, -OVERLAP_DAYS) : startDate;
}

/** Returns the `labelImports` document that follows `previousRun`, which is undefined at first. */
export function createRun({ previousRun, trigger, now }) {
  return {
    id: String(Number(previousRun?.id ?? 0) + 1),
    trigger,
    status: 'running',
    failure: null,
    startedAt: now,
    updatedAt: now,
    startDate: getStartDate(previousRun),
    endDate: getLocalDate(now, 'UTC'),
    phase: 'refresh',
    stepIndex: 0,
    cursor: null,
    refresh: { totalCount: 0, readCount: 0, missingCount: 0, changedCount: 0 },
    discovery: { totalCount: 0, readCount: 0, addedDrugCount: 0, skipCounts: {} },
    catalogVersion: null,
  };
}

/** Returns the collections in which a run keeps its changes until it publishes them. */
export function getStaging(db, run) {
  return {
    drugs: db.collection(`labelImports/${run.id}/stagedDrugs`),
    sources: db.collection(`labelImports/${run.id}/stagedSources`),
  };
}

export async function deleteStaging(db, run) {
  for (const collection of Object.values(getStaging(db, run))) await db.recursiveDelete(collection);
}

/** Returns the write that records why `run` skipped a label. It replaces an earlier run's. */
export function createSkipWrite({ db, run, source, skipReason }) {
  return [db.doc(`skippedLabels/${source.id}`), { ...source, runId: run.id, skipReason }];
}
