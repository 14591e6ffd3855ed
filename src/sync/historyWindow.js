import { DAY_MS, getLookBackMs } from '@dosewave/domain';

/**
 * A history window is `{ startAt, drugStartAts }`: all records since `startAt`, and the intakes of
 * slowly eliminated drugs since `drugStartAts[drugId]`.
 */

const HISTORY_DURATION_MS = 90 * DAY_MS;

/** Firestore's limit on the operands of `in`. */
const MAX_IN_OPERAND_COUNT = 30;

/** The profile with the slowest elimination, so that no profile edit requires more history. */
const SLOWEST_PROFILE = { weightKg: 70, crClMlMin: 1, hepatic: 'severe', smoker: false };

/** The field that places a record in time. Collections that are not listed are kept whole. */
const TIME_FIELDS = { intakes: 'at', symptoms: 'at', alerts: 'updatedAt', tombstones: 'updatedAt' };

/** Returns `[drugId, lookBackMs]` for each drug whose doses matter for more than 90 days. */
export function getLongLookBacks(catalog) {
  return catalog.drugs
    .map(({ id }) => [id, getLookBackMs({ catalog, profile: SLOWEST_PROFILE, drugId: id })])
    .filter(([, lookBackMs]) => lookBackMs > HISTORY_DURATION_MS);
}

/** Returns the window that a verdict at `now` depends on. */
export function getHistoryWindow({ longLookBacks, now }) {
  return {
    startAt: now - HISTORY_DURATION_MS,
    drugStartAts: Object.fromEntries(
      longLookBacks.map(([drugId, lookBackMs]) => [drugId, Math.floor(now - lookBackMs)]),
    ),
  };
}

const getDrugStartAt = (window, drugId) => window.drugStartAts[drugId] ?? window.startAt;

export function containsWindow(outerWindow, innerWindow) {
  return (
    outerWindow.startAt <= innerWindow.startAt &&
    Object.entries(innerWindow.drugStartAts).every(
      ([drugId, startAt]) => getDrugStartAt(outerWindow, drugId) <= startAt,
    )
  );
}

/** Returns `window` with all its limits moved forward to match `now`. It never moves back. */
export function advanceWindow(window, now) {
  const offsetMs = Math.max(0, now - HISTORY_DURATION_MS - window.startAt);
  return {
    startAt: window.startAt + offsetMs,
    drugStartAts: Object.fromEntries(
      Object.entries(window.drugStartAts).map(([drugId, startAt]) => [drugId, startAt + offsetMs]),
    ),
  };
}

/** Returns the instant that places a version in a window, or null if it belongs to all windows. */
export function getVersionTime({ collection, record, updatedAt }) {
  if (record === null) return updatedAt;
  return collection in TIME_FIELDS ? record[TIME_FIELDS[collection]] : null;
}

export function isInWindow(window, version) {
  const time = getVersionTime(version);
  return time === null || time >= getDrugStartAt(window, version.record?.drugId);
}

/** Returns the queries that together select a user's documents in `window`, before any `endAt`. */
export function getWindowQueries({ userId, collections, window, endAt }) {
  function createQuery(collection, range, ...filters) {
    const where = [['userId', '==', userId], ...filters];
    const timeField = TIME_FIELDS[collection];
    if (timeField) where.push([timeField, '>=', range.startAt]);
    if (timeField && range.endAt) where.push([timeField, '<', range.endAt]);
    // History pages in this order, so one index serves both.
    return { collection, where, ...(timeField === 'at' && { descendingBy: 'at' }) };
  }

  const queries = collections.map((name) => createQuery(name, { startAt: window.startAt, endAt }));

  const { drugStartAts } = window;
  const drugIds = Object.keys(drugStartAts).sort((a, b) => drugStartAts[a] - drugStartAts[b]);
  for (let index = 0; index < drugIds.length; index += MAX_IN_OPERAND_COUNT) {
    const batchIds = drugIds.slice(index, index + MAX_IN_OPERAND_COUNT);
    const range = { startAt: drugStartAts[batchIds[0]], endAt: window.startAt };
    queries.push(createQuery('intakes', range, ['drugId', 'in', batchIds]));
  }
  return queries;
}
