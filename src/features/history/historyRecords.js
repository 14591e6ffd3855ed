import { getDayRange, getLocalDate, groupBy } from '@dosewave/domain';

import { compareRecords } from '../../sync/patientState.js';

/** A filter's dates are inclusive, and a null field matches everything. */
export const EMPTY_FILTER = { drugId: null, startDate: null, endDate: null };

/** Returns the instants `[startAt, endAt)` of a filter; an open end is infinite. */
export function getFilterRange({ startDate, endDate }, timeZone) {
  return {
    startAt: startDate ? getDayRange(startDate, timeZone).startAt : -Infinity,
    endAt: endDate ? getDayRange(endDate, timeZone).endAt : Infinity,
  };
}

/** Returns one list section for each local date, with sections and records newest first. */
export function groupRecordsByDate(records, timeZone) {
  const sortedRecords = [...records].sort((a, b) => compareRecords(b, a));
  const recordsByDate = groupBy(sortedRecords, (record) => getLocalDate(record.at, timeZone));
  return [...recordsByDate].map(([date, data]) => ({ key: date, date, data }));
}
