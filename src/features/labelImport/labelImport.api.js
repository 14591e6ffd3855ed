const MAX_LISTED_LABELS = 100;

export const RECENT_RUNS_QUERY = {
  collection: 'labelImports',
  descendingBy: 'startedAt',
  limit: 6,
};

export function createSkippedLabelsQuery({ runId, skipReason }) {
  return {
    collection: 'skippedLabels',
    where: [
      ['runId', '==', runId],
      ['skipReason', '==', skipReason],
    ],
    limit: MAX_LISTED_LABELS,
  };
}

/** Starts a run or resumes an interrupted one. Its progress arrives through `RECENT_RUNS_QUERY`. */
export function startLabelImport(functions) {
  return functions.call('startLabelImport');
}
