import { getDayRange, getLocalDate, groupBy } from '@dosewave/domain';

import { compareRecords, mergeRecords } from '../../sync/patientState.js';

/** A filter's dates are inclusive, and a null field matches everything. */
export const EMPTY_FILTER = { drugId: null, startDate: null, endDate: null };

/** Returns the instants `[startAt, endAt)` of a filter; an open end is infinite. */
export function getFilterRange({ startDate, endDate }, timeZone) {
  return {
    startAt: startDate ? getDayRange(startDate, timeZone).startAt : -Infinity,
    endAt: endDate ? getDayRange(endDate, timeZone).endAt : Infinity,
  };
}

/** Returns the records to list, from the patient's state and the `pages` loaded from the server. */
export function selectRecords({ patient, pages, drugId, startAt, endAt, loadedStartAt }) {
  const getRecords = (collection) =>
    mergeRecords({
      loadedRecords: pages.flatMap((page) => page[collection]),
      storedRecords: patient[collection],
      deletedIds: patient.deletedIds,
    });
  // The store has a few records from before the loaded period; listing them would hide a gap.
  const isLoaded = (record) => record.at >= loadedStartAt || patient.pendingIds.has(record.id);
  const matchesFilter = (record) =>
    record.at >= startAt && record.at < endAt && (drugId === null || record.drugId === drugId);

  return [...getRecords('intakes'), ...getRecords('symptoms')].filter(
    (record) => record.status !== 'snoozed' && isLoaded(record) && matchesFilter(record),
  );
}

/** Returns one list section for each local date, with sections and records newest first. */
export function groupRecordsByDate(records, timeZone) {
  const sortedRecords = [...records].sort((a, b) => compareRecords(b, a));
  const recordsByDate = groupBy(sortedRecords, (record) => getLocalDate(record.at, timeZone));
  return [...recordsByDate].map(([date, data]) => ({ key: date, date, data }));
}
