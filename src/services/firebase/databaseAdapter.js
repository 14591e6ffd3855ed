import * as Firestore from 'firebase/firestore';

/** Without this option, the SDK never reports that the server has confirmed an empty result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const CONFLICT_CODES = ['aborted', 'already-exists', 'failed-precondition'];
const MAX_TRANSACTION_ATTEMPTS = 5;

function convertSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  const document = { ...snapshot.data(), id: snapshot.id };
  if (document.syncedAt) document.syncedAt = document.syncedAt.toMillis();
  return document;
}

const convertQuerySnapshot = (snapshot) => snapshot.docs.map(convertSnapshot);

function convertFilter([field, operator, value]) {
  const operand = field === 'syncedAt' ? Firestore.Timestamp.fromMillis(value) : value;
  return Firestore.where(field, operator, operand);
}

const addSyncedAt = (data) => ({ ...data, syncedAt: Firestore.serverTimestamp() });

/** Offline, the SDK reports an empty result from its cache; only server results are passed on. */
function watchServerSnapshots(target, convert, { onChange, onError }) {
  return Firestore.onSnapshot(target, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onChange(convert(snapshot));
    },
    error: onError,
  });
}

/**
 * Replaces the SDK's own retry, which fails an internal assertion (ID 3c6b) on an `auth/` error
 * from a token refresh. That transaction never settles, and Firestore is unusable until a restart.
 */
async function runWithConflictRetry(firestore, update) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await Firestore.runTransaction(firestore, update, { maxAttempts: 1 });
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes(error.code);
      if (!isConflict || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

/**
 * Wraps Cloud Firestore. Every result comes from the server, as plain objects with their `id` and
 * with `syncedAt` in epoch milliseconds; a missing document is null.
 *
 * A key is `{ collection, id }`. A query is `{ collection, where, descendingBy?, startAfter?,
 * limit? }`, where `where` lists `[field, operator, value]` and `startAfter` is `[value, id]`.
 */
export function createDatabaseAdapter(firestore) {
  const createReference = ({ collection, id }) => Firestore.doc(firestore, collection, id);

  function createQuery({ collection, where = [], descendingBy, startAfter, limit }) {
    const constraints = where.map(convertFilter);
    if (descendingBy) {
      constraints.push(
        Firestore.orderBy(descendingBy, 'desc'),
        Firestore.orderBy(Firestore.documentId(), 'desc'),
      );
    }
    if (startAfter) constraints.push(Firestore.startAfter(...startAfter));
    if (limit) constraints.push(Firestore.limit(limit));
    return Firestore.query(Firestore.collection(firestore, collection), ...constraints);
  }

  return {
    getDocument: (key) => Firestore.getDocFromServer(createReference(key)).then(convertSnapshot),

    getDocuments: (query) =>
      Firestore.getDocsFromServer(createQuery(query)).then(convertQuerySnapshot),

    /** Calls `onChange(document)`, and returns a function that unsubscribes. `onError` is final. */
    watchDocument: (key, observer) =>
      watchServerSnapshots(createReference(key), convertSnapshot, observer),

    /** As `watchDocument`; `onChange` receives the whole result each time. */
    watchQuery: (query, observer) =>
      watchServerSnapshots(createQuery(query), convertQuerySnapshot, observer),

    /** Each write sets `syncedAt`. Offline it rejects, unlike `setDoc`, which the SDK buffers. */
    runTransaction: (update) =>
      runWithConflictRetry(firestore, (transaction) =>
        update({
          get: (key) => transaction.get(createReference(key)).then(convertSnapshot),
          set: (key, data) => transaction.set(createReference(key), addSyncedAt(data)),
          merge: (key, data) =>
            transaction.set(createReference(key), addSyncedAt(data), { merge: true }),
          delete: (key) => transaction.delete(createReference(key)),
        }),
      ),
  };
}
