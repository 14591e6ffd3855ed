import { getImportStatus, isImportResumable } from '@dosewave/domain';
import { requireRole } from '../support/callable.js';
import { createRun, deleteStaging } from './runDocument.js';

const ABANDONED = {
  status: 'failed',
  failure: { reason: 'abandoned', httpStatus: null, needsRestart: true },
};

/**
 * Creates a run, or resumes an interrupted one; `advanceLabelImport` then does the work. While a
 * run makes progress this changes nothing, so runs never overlap.
 */
async function startRun({ db, clock }, trigger) {
  const runs = db.collection('labelImports');
  const replacedRun = await db.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const run = (await transaction.get(runs.orderBy('startedAt', 'desc').limit(1))).docs[0]?.data();
    if (run && getImportStatus({ run, now }) === 'running') return null;
    if (run && isImportResumable({ run, now })) {
      const changes = { status: 'running', failure: null, stepIndex: run.stepIndex + 1 };
      transaction.update(runs.doc(run.id), { ...changes, updatedAt: now });
      return null;
    }
    if (run?.status === 'running') transaction.update(runs.doc(run.id), ABANDONED);
    const nextRun = createRun({ previousRun: run, trigger, now });
    transaction.create(runs.doc(nextRun.id), nextRun);
    return run;
  });
  if (replacedRun) await deleteStaging(db, replacedRun);
}

/** Starts the weekly import. */
export function importLabels(context) {
  return startRun(context, 'schedule');
}

/** Starts an import for an admin, and returns without waiting for it. */
export async function startLabelImport(context, request) {
  await requireRole(context, request, 'admin');
  await startRun(context, 'admin');
}
