import { applyWrite, createVersion, getTombstoneKey } from './versions.js';

/**
 * A transaction does not return its server time. Its result is dated just after the version that
 * it replaced, so that a delayed listener cannot restore that version in the cache.
 */
const SYNCED_AT_INCREMENT_MS = 0.001;

async function readVersion(transaction, write) {
  const [document, tombstone] = await Promise.all([
    transaction.get(write),
    transaction.get(getTombstoneKey(write)),
  ]);
  if (document) return createVersion(write.collection, document);
  return tombstone && createVersion('tombstones', tombstone);
}

function sendWrite(transaction, write) {
  const { type, collection, id, data, updatedAt, preservesTaken } = write;
  const metadata = { updatedAt, ...(preservesTaken && { preservesTaken }) };

  if (type === 'delete') {
    const tombstoneKey = getTombstoneKey(write);
    const tombstone = { id: tombstoneKey.id, userId: data.userId, collection, documentId: id };
    transaction.delete(write);
    transaction.set(tombstoneKey, { ...tombstone, ...metadata });
  } else if (type === 'merge') {
    transaction.merge(write, { ...data, ...metadata });
  } else {
    transaction.set(write, { ...data, ...metadata });
  }
}

/**
 * Commits stamped writes to distinct documents in one transaction, leaving out those that the
 * server's state supersedes. It is idempotent.
 *
 * @returns {Promise<object[]>} The resulting version of each document.
 */
export function commitWrites(database, writes) {
  return database.runTransaction(async (transaction) => {
    const storedVersions = await Promise.all(
      writes.map((write) => readVersion(transaction, write)),
    );

    return writes.map((write, index) => {
      const storedVersion = storedVersions[index];
      const version = applyWrite(storedVersion, write);
      if (version === storedVersion) return storedVersion;

      sendWrite(transaction, write);
      // A phone whose window holds the tombstone but not the record would hide the record.
      const isRecreated = storedVersion?.record === null && version.record !== null;
      if (isRecreated) transaction.delete(getTombstoneKey(write));
      return { ...version, syncedAt: (storedVersion?.syncedAt ?? 0) + SYNCED_AT_INCREMENT_MS };
    });
  });
}
