import { DAY_MS } from '@dosewave/domain';
import { useEffect, useMemo, useReducer, useState } from 'react';

import { useServices } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { loadRecordsWithLookBack } from '../../sync/loadRecords.js';
import { mergeRecords } from '../../sync/patientState.js';

/** From this far into the cache, each dose that it lacks has decayed to under 1% of its level. */
const CACHED_LOOK_BACK_MS = 60 * DAY_MS;

/** Older records load in blocks, so that stepping from day to day rarely needs a request. */
const BLOCK_DURATION_MS = 30 * DAY_MS;

/**
 * Returns the `intakes` and `symptoms` behind the curves of the day that begins at `startAt`.
 * While older records are loading or have failed to (`error`), these are the cached ones.
 */
export function useDayRecords(startAt) {
  const { database } = useServices();
  const catalog = useCatalog();
  const { userId, intakes, symptoms, deletedIds, historyStartAt } = usePatient((state) => state);
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const [response, setResponse] = useState(null);

  const isCached = startAt >= historyStartAt + CACHED_LOOK_BACK_MS;
  const blockStartAt = Math.floor(startAt / BLOCK_DURATION_MS) * BLOCK_DURATION_MS;
  const requestKey = isCached ? null : `${blockStartAt}/${attemptCount}`;

  useEffect(() => {
    if (requestKey === null) return undefined;
    let isCurrent = true;
    // The block's last day can begin just before the block ends, and lasts up to 25 h.
    const endAt = blockStartAt + BLOCK_DURATION_MS + 2 * DAY_MS;
    loadRecordsWithLookBack(
      { database, userId },
      { catalog, startAt: blockStartAt, endAt: Math.min(endAt, historyStartAt) },
    ).then(
      (records) => isCurrent && setResponse({ requestKey, records }),
      (error) => isCurrent && setResponse({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [database, userId, catalog, blockStartAt, historyStartAt, requestKey]);

  const { records, error } = response?.requestKey === requestKey ? response : {};
  const mergedRecords = useMemo(
    () => ({
      intakes: mergeRecords({
        loadedRecords: records?.intakes ?? [],
        storedRecords: intakes,
        deletedIds,
      }),
      symptoms: mergeRecords({
        loadedRecords: records?.symptoms ?? [],
        storedRecords: symptoms,
        deletedIds,
      }),
    }),
    [records, intakes, symptoms, deletedIds],
  );

  return {
    ...mergedRecords,
    includesDay: Boolean(records) || startAt >= historyStartAt,
    error,
    retry,
  };
}
