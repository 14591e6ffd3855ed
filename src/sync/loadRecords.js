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
