import { ImportError } from './ImportError.js';
import { discoverProducts } from './steps/discoverProducts.js';
import { publishChanges, validateChanges } from './steps/publishChanges.js';
import { refreshSources } from './steps/refreshSources.js';

/** The step of each phase. It returns `changes` to the run, and `writes`: `[reference, data]`. */
const STEPS = {
  refresh: refreshSources,
  discovery: discoverProducts,
  validation: validateChanges,
  publication: publishChanges,
};

async function runStep(context, run) {
  try {
    return await STEPS[run.phase](context, run);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    context.logger.error(error.message, { runId: run.id, phase: run.phase });
    return { changes: { status: 'failed', failure: error.failure } };
  }
}

/**
 * Runs one step when a `labelImports` document is written. Storing the step's result triggers the
 * next one. After a timeout or an unexpected error the platform delivers the event again, which
 * resumes the run at that step; of two deliveries, only one stores its result.
 */
export async function advanceLabelImport(context, { id, after: run }) {
  const { db, clock } = context;
  const runRef = db.doc(`labelImports/${id}`);
  const isCurrentStep = (snapshot) =>
    snapshot.get('status') === 'running' && snapshot.get('stepIndex') === run.stepIndex;
  if (run?.status !== 'running' || !isCurrentStep(await runRef.get())) return;

  const { changes, writes = [] } = await runStep(context, run);
  await db.runTransaction(async (transaction) => {
    if (!isCurrentStep(await transaction.get(runRef))) return;
    writes.forEach(([reference, data]) => transaction.set(reference, data));
    transaction.update(runRef, {
      ...changes,
      stepIndex: run.stepIndex + 1,
      updatedAt: clock.getNow(),
    });
  });
}
