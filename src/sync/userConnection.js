import { MINUTE_MS } from '@dosewave/domain';

import { createTaskQueue } from '../utils/createTaskQueue.js';
import { createRecordSync } from './recordSync.js';
import { replayQueue } from './replayQueue.js';
import { createRetryingTask, watchWithRetry } from './retryingTask.js';
import { createVersion } from './versions.js';

/** Each report is a billed write, and updates the summary of each linked professional. */
const SYNC_REPORT_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Connects a user's cache and queue to the server. Call it only while that user is signed in.
 *
 * @param {() => Array | null} options.getLongLookBacks Returns null until the catalog has loaded.
 * @param {() => void} options.onUserLoaded The server has reported whether the user document exists.
 */
export function connectUser({
  services,
  userId,
  cache,
  queue,
  getLongLookBacks,
  onUserLoaded,
  onCurrentChange,
  onAccountDeleted,
}) {
  const { auth, clock, database } = services;
  const userKey = { collection: 'users', id: userId };
  const getUser = () => cache.getVersion(userKey)?.record;
  const recordSync = createRecordSync({
    services,
    userId,
    cache,
    getLongLookBacks,
    onCurrentChange,
  });
  const runTask = createTaskQueue();
  let isUserLoaded = false;
  let reportedAt = getUser()?.lastSyncedAt ?? 0;

  /** Tells professionals how current their view is. It follows the replay, so nothing is pending. */
  async function reportSync() {
    const now = clock.getNow();
    const isReportDue = Math.abs(now - reportedAt) >= SYNC_REPORT_INTERVAL_MS;
    if (getUser()?.role !== 'patient' || !isReportDue) return;

    await database.runTransaction(async (transaction) => {
      transaction.merge(userKey, { lastSyncedAt: now });
    });
    reportedAt = now;
  }

  const uploadTask = createRetryingTask(async () => {
    await replayQueue({ services, userId, queue, cache });
    // Repeats a save that failed because the storage was full.
    await cache.save();
    await reportSync();
  });

  function synchronize() {
    uploadTask.run();
    if (isUserLoaded && getUser()?.role === 'patient' && getLongLookBacks()) recordSync.run();
  }

  async function handleUserDocument(document) {
    const cachedUser = getUser();
    const isDeleted = document ? document.accountStatus === 'deleting' : Boolean(cachedUser);
    if (isDeleted) {
      await onAccountDeleted();
      return;
    }

    if (document) {
      // Rules read these two from the token, so screens must not see a change before it does.
      if (document.role !== cachedUser?.role || document.hcpStatus !== cachedUser?.hcpStatus) {
        await auth.refreshToken();
      }
      cache.update({ versions: [createVersion('users', document)] });
    }
    isUserLoaded = true;
    onUserLoaded();
    synchronize();
    await cache.save();
  }

  const unsubscribe = watchWithRetry({
    auth,
    subscribe: (observer) => database.watchDocument(userKey, observer),
    onChange: (document) => runTask(() => handleUserDocument(document)),
  });
  synchronize();

  return {
    /** Starts any outstanding upload or download at once, without waiting for its backoff. */
    synchronize,
    closeRecordListeners: recordSync.closeListeners,

    disconnect() {
      unsubscribe();
      uploadTask.stop();
      recordSync.stop();
    },
  };
}
