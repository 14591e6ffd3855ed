import { getHistoryWindow, getLongLookBacks, getWindowQueries } from './historyWindow.js';
import { groupVersions } from './patientState.js';
import { createVersion } from './versions.js';

const DEFAULT_PAGE_SIZE = 500;

/**
 * Loads one page of a patient's intakes, symptoms or alerts in `[startAt, endAt)` from the server,
 * newest first. Either limit may be left out. Rejects with the code `unavailable` when offline.
 *
 * @returns {Promise<{ records: object[], cursor: unknown }>} `cursor` is null on the last page.
 */
export async function loadRecords(
  { database, userId },
  { collection, startAt, endAt, drugId, limit = DEFAULT_PAGE_SIZE, cursor },
) {
  const timeField = collection === 'alerts' ? 'createdAt' : 'at';
  const where = [['userId', '==', userId]];
  if (drugId) where.push(['drugId', '==', drugId]);
  if (Number.isFinite(startAt)) where.push([timeField, '>=', startAt]);
  if (Number.isFinite(endAt)) where.push([timeField, '<', endAt]);

  const documents = await database.getDocuments({
    collection,
    where,
    descendingBy: timeField,
    startAfter: cursor,
    limit,
  });

  const lastDocument = documents.at(-1);
  return {
    records: documents.map((document) => createVersion(collection, document).record),
    cursor: documents.length === limit ? [lastDocument[timeField], lastDocument.id] : null,
  };
}

/** Loads every page of `query` from a patient source, calling `onPage(recordCount)` for each. */
export async function loadAllRecords(source, query, onPage) {
  const records = [];
  let cursor = null;
  do {
    const page = await source.loadRecords({ ...query, cursor });
    records.push(...page.records);
    onPage?.(page.records.length);
    cursor = page.cursor;
  } while (cursor);
  return records;
}

/** Runs `queries` on the server, and resolves to the versions of all their documents. */
export async function loadVersions(database, queries) {
  const results = await Promise.all(queries.map((query) => database.getDocuments(query)));
  return results.flatMap((documents, index) =>
    documents.map((document) => createVersion(queries[index].collection, document)),
  );
}

/** Loads the intakes and symptoms in `[startAt, endAt)`, with every earlier dose that affects them. */
export async function loadRecordsWithLookBack({ database, userId }, { catalog, startAt, endAt }) {
  const window = getHistoryWindow({ longLookBacks: getLongLookBacks(catalog), now: startAt });
  const queries = getWindowQueries({ userId, collections: ['intakes', 'symptoms'], window, endAt });
  const { intakes, symptoms } = groupVersions(await loadVersions(database, queries));
  return { intakes, symptoms };
}
