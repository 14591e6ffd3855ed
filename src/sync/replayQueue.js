import { commitWrites } from './commitWrites.js';

/** Firestore's codes for a write that a retry cannot fix. Any other error is transient. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** Resolves to the resulting versions, or to null if the server refuses the writes. */
async function attemptCommit({ auth, database }, userId, writes) {
  const assertSignedIn = () => {
    if (auth.getAccount()?.uid !== userId) throw new Error("The queue's user is not signed in");
  };

  assertSignedIn();
  try {
    return await commitWrites(database, writes);
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    // A refusal that a sign-out caused says nothing about the write.
    assertSignedIn();
    return null;
  }
}

/** Sends the pending entries in order. Rejects on a transient error, with the rest still queued. */
export async function replayQueue({ services, userId, queue, cache }) {
  while (queue.getPendingEntries().length > 0) {
    const [entry] = queue.getPendingEntries();

    let versions = await attemptCommit(services, userId, entry.writes);
    if (!versions) {
      await services.auth.refreshToken();
      versions = await attemptCommit(services, userId, entry.writes);
    }

    if (versions) {
      // The cache is saved first, so that the record is on the phone at every moment.
      cache.update({ versions });
      await cache.save();
      await queue.removeEntry(entry.id);
    } else {
      await queue.setFailureReason(entry.id, 'refused');
    }
  }
}
