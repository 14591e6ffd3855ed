import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';

/** Adds the server timestamp that the phones' delta listeners filter on. */
export function addSyncedAt(data) {
  return { ...data, syncedAt: FieldValue.serverTimestamp() };
}

/** Stamps `changes` to `stored` as its last edit, even if a phone with a fast clock wrote it. */
export function stampEdit({ stored, changes, now }) {
  return addSyncedAt({ ...changes, updatedAt: Math.max(now, (stored?.updatedAt ?? 0) + 1) });
}

/** Returns whether writing `changes` would alter the document `stored`. */
export function hasChanges(stored, changes) {
  return Object.entries(changes).some(([key, value]) => !isDeepStrictEqual(stored?.[key], value));
}

/** Returns the data of each document that `query` matches. */
export async function getQueryData(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Returns the `users` document of `uid`, or null if it is missing or being erased. */
export async function getActiveUser({ db }, uid, transaction) {
  const userRef = db.doc(`users/${uid}`);
  const user = (await (transaction ? transaction.get(userRef) : userRef.get())).data();
  return user?.accountStatus === 'active' ? user : null;
}
