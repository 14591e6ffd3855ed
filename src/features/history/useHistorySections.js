import { useEffect, useMemo, useState } from 'react';

import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { loadHistoryPage, PAGE_SIZE } from './history.api.js';
import { getFilterRange, groupRecordsByDate, selectRecords } from './historyRecords.js';

/**
 * Returns the intakes and symptoms that match `filter`, by day: at once from the cache, and then
 * page by page from the server. Pages belong to one filter, so remount the caller when it changes.
 */
export function useHistorySections(filter) {
  const source = usePatientSource();
  const patient = usePatient((state) => state);
  const { timeZone } = useTimeFormat();
  const [pages, setPages] = useState([]);

  const { drugId } = filter;
  const { startAt, endAt } = getFilterRange(filter, timeZone);
  const lastPage = pages.at(-1);
  const loadedStartAt = lastPage?.startAt ?? Math.min(patient.historyStartAt, endAt);
  const hasMore = lastPage ? lastPage.cursor !== null : startAt < loadedStartAt;

  const request = useAsyncAction(async () => {
    const page = await loadHistoryPage(source, {
      drugId,
      startAt,
      endAt: loadedStartAt,
      cursor: lastPage?.cursor,
    });
    setPages([...pages, page]);
  });

  const records = useMemo(
    () => selectRecords({ patient, pages, drugId, startAt, endAt, loadedStartAt }),
    [patient, pages, drugId, startAt, endAt, loadedStartAt],
  );
  const sections = useMemo(() => groupRecordsByDate(records, timeZone), [records, timeZone]);

  function loadMore() {
    if (hasMore && patient.isHistoryComplete && !request.isRunning && !request.error) request.run();
  }

  // A list that is too short to scroll may never report that its end was reached.
  useEffect(() => {
    if (records.length < PAGE_SIZE) loadMore();
  });

  return { sections, hasMore, loadedStartAt, loadMore, error: request.error, retry: request.run };
}
