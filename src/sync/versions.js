/**
 * A version is the state of one document:
 * `{ collection, id, record, updatedAt, syncedAt, preservesTaken }`.
 * `record` is null for a deleted document. `updatedAt` is the time of the edit on its phone, and
 * `syncedAt` the time at which the server stored it.
 */

export const getPath = ({ collection, id }) => `${collection}/${id}`;

export const getTombstoneKey = ({ collection, id }) => ({
  collection: 'tombstones',
  id: `${id}_${collection}`,
});

/** Converts a server document to a version. A tombstone gives a version of the deleted document. */
export function createVersion(collection, document) {
  const { syncedAt = 0, preservesTaken, ...record } = document;
  const metadata = {
    updatedAt: record.updatedAt ?? 0,
    syncedAt,
    ...(preservesTaken && { preservesTaken }),
  };

  return collection === 'tombstones'
    ? { collection: record.collection, id: record.documentId, record: null, ...metadata }
    : { collection, id: record.id, record, ...metadata };
}

const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Merges as Firestore does: maps field by field, any other value as a whole. */
function mergeFields(target, changes) {
  const result = { ...target };
  for (const [field, value] of Object.entries(changes)) {
    result[field] = isMap(value) ? mergeFields(result[field], value) : value;
  }
  return result;
}

/**
 * The later edit wins, with one exception that holds in either order of arrival: a write made
 * without knowledge of a taken dose (Skip, Snooze, or their undo) yields to that dose.
 */
function isSuperseded(write, current) {
  if (write.preservesTaken && current.record?.status === 'taken') return true;
  if (current.preservesTaken && write.type === 'set' && write.data.status === 'taken') return false;
  // A merge changes only fields that the user owns, so a later server edit does not cancel it.
  if (write.type === 'merge') return current.record === null;
  return write.updatedAt <= current.updatedAt;
}

/**
 * Returns the version that results from `write`, or `current` itself if the write is superseded.
 * The visible state and the server transaction both use this function, so they cannot disagree.
 */
export function applyWrite(current, write) {
  if (current && isSuperseded(write, current)) return current;

  const { type, collection, id, data, updatedAt, preservesTaken } = write;
  const version = { collection, id, record: null, updatedAt, preservesTaken };
  if (type === 'delete') return version;

  const fields = type === 'merge' ? mergeFields(current?.record, data) : data;
  return { ...version, record: { ...fields, updatedAt } };
}

/**
 * Completes a screen's write for the queue. `current` is the version that the user sees; for a
 * record outside the cache, `write.data.updatedAt` stands for it. The write is stamped later than
 * that version, so that a phone with a wrong clock cannot block later edits.
 */
export function stampWrite({ write, current, userId, now }) {
  const { type, collection, id } = write;
  const { updatedAt: loadedUpdatedAt = 0, ...fields } = write.data ?? current?.record ?? {};
  // Undoing a Skip or Snooze has no more knowledge of a taken dose than the Skip or Snooze had.
  const isTaken = type === 'set' && fields.status === 'taken';
  const preservesTaken = !isTaken && (write.preservesTaken || current?.preservesTaken);

  return {
    type,
    collection,
    id,
    data: { ...fields, id, userId },
    updatedAt: Math.max(now, loadedUpdatedAt + 1, (current?.updatedAt ?? 0) + 1),
    ...(preservesTaken && { preservesTaken }),
  };
}
