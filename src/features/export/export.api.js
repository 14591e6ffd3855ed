import { loadAllRecords } from '../../sync/loadRecords.js';
import { compareRecords, mergeRecords, RECORD_COLLECTIONS } from '../../sync/patientState.js';
import { createOwnLinksQuery } from '../sharing/index.js';

const EXPORT_FORMAT_VERSION = 1;

/** The cache holds only the recent records of these collections, and all of the others. */
const PAGED_COLLECTIONS = ['intakes', 'symptoms', 'alerts'];

/**
 * Returns all records of a collection that `query` selects, and possibly more, oldest first and with
 * pending writes applied. Rejects if the cache lacks a part and the server cannot be reached.
 */
async function loadCollection(source, query, onPage) {
  const { isHistoryComplete, historyStartAt } = source.store.getState();
  const isCached = isHistoryComplete && query.startAt >= historyStartAt;
  const loadedRecords = isCached ? [] : await loadAllRecords(source, query, onPage);
  const { [query.collection]: storedRecords, deletedIds } = source.store.getState();
  return mergeRecords({ loadedRecords, storedRecords, deletedIds }).sort(compareRecords);
}

/** Returns what History lists for `[startAt, endAt)` and `drugId` (null for all), oldest first. */
export async function loadHistory(source, { drugId, startAt, endAt }, onPage) {
  const range = { startAt, endAt };
  const intakes = await loadCollection(source, { collection: 'intakes', drugId, ...range }, onPage);
  const symptoms = drugId
    ? []
    : await loadCollection(source, { collection: 'symptoms', ...range }, onPage);
  return [...intakes, ...symptoms]
    .filter(({ at, status }) => at >= startAt && at < endAt && status !== 'snoozed')
    .filter((record) => drugId === null || record.drugId === drugId)
    .sort(compareRecords);
}

/** Returns every document of the signed-in patient, whose first download must have ended. */
export async function loadAccountData({ client, database, now }, onPage) {
  const source = client.patientSource;
  const { uid } = client.sessionStore.getState();
  const loadDocuments = (collection) =>
    database.getDocuments({ collection, where: [['userId', '==', uid]] });

  const pagedRecords = {};
  for (const collection of PAGED_COLLECTIONS) {
    pagedRecords[collection] = await loadCollection(
      source,
      { collection, startAt: -Infinity },
      onPage,
    );
  }
  const [careLinks, pushTokens, tombstones] = await Promise.all([
    database.getDocuments(createOwnLinksQuery(uid)),
    loadDocuments('pushTokens'),
    loadDocuments('tombstones'),
  ]);

  const patient = source.store.getState();
  const { user, failedWrites } = client.sessionStore.getState();
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now,
    user,
    profile: patient.profile,
    ...Object.fromEntries(
      RECORD_COLLECTIONS.map((name) => [name, pagedRecords[name] ?? patient[name]]),
    ),
    careLinks,
    // Whoever holds a token can send notifications to that phone.
    pushTokens: pushTokens.map(({ token, ...registration }) => registration),
    tombstones,
    pendingDocumentIds: [...patient.pendingIds],
    failedWrites,
  };
}
