import { DAY_MS, MINUTE_MS } from '@dosewave/domain';

import {
  advanceWindow,
  containsWindow,
  getHistoryWindow,
  getWindowQueries,
  isInWindow,
} from './historyWindow.js';
import { loadVersions } from './loadRecords.js';
import { RECORD_COLLECTIONS } from './patientState.js';
import { createRetryingTask, watchWithRetry } from './retryingTask.js';
import { createVersion } from './versions.js';

const SYNCED_COLLECTIONS = [...RECORD_COLLECTIONS, 'tombstones'];

/** A write can commit shortly after its `syncedAt`, so a listener starts before its cursor. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** Extra history in the cache, so that it stays complete when the clock is set back a little. */
const CLOCK_MARGIN_MS = 2 * DAY_MS;

const getLatestSyncedAt = (versions) =>
  versions.reduce((latest, version) => Math.max(latest, version.syncedAt), 0);

/** Whether the cache holds every intake that a verdict at `now` depends on. */
export function isCacheComplete({ cache, longLookBacks, now }) {
  const checkpoint = cache.getCheckpoint();
  return (
    checkpoint !== null &&
    containsWindow(checkpoint.window, getHistoryWindow({ longLookBacks, now }))
  );
}

/** Drops the records that have left the history window. */
export function pruneCache(cache, now) {
  const checkpoint = cache.getCheckpoint();
  if (!checkpoint) return;

  // Server time is the limit, so that a clock that is far ahead does not empty the cache.
  const trustedNow = Math.min(now, Math.max(...Object.values(checkpoint.cursors)));
  const window = advanceWindow(checkpoint.window, trustedNow - CLOCK_MARGIN_MS);
  cache.update({
    removedVersions: cache.getVersions().filter((version) => !isInWindow(window, version)),
    checkpoint: { ...checkpoint, window },
  });
}

/** Replaces the cached patient records with the server's, and sets the checkpoint. */
async function loadWindow({ database, userId, cache, window }) {
  const previousVersions = cache.getVersions();

  const [profile, versions] = await Promise.all([
    database.getDocument({ collection: 'profiles', id: userId }),
    loadVersions(database, getWindowQueries({ userId, collections: SYNCED_COLLECTIONS, window })),
  ]);

  // The queries ran at different instants; only a server time known before them is safe for all.
  const cursor = getLatestSyncedAt(previousVersions);
  cache.update({
    removedVersions: previousVersions.filter(
      (version) => version.collection !== 'users' && cache.getVersion(version) === version,
    ),
    versions: versions.concat(profile ? createVersion('profiles', profile) : []),
    checkpoint: {
      window,
      cursors: Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, cursor])),
    },
  });
  await cache.save();
}

function watchCollection({
  services: { auth, database },
  userId,
  cache,
  collection,
  knownServerTime,
  onResult,
}) {
  function subscribe(observer) {
    const startAt = cache.getCheckpoint().cursors[collection] - CURSOR_OVERLAP_MS;
    const where = [
      ['userId', '==', userId],
      ['syncedAt', '>', startAt],
    ];
    return database.watchQuery({ collection, where }, observer);
  }

  function onChange(documents) {
    const versions = documents.map((document) => createVersion(collection, document));
    const { window, cursors } = cache.getCheckpoint();
    const cursor = Math.max(knownServerTime, getLatestSyncedAt(versions));

    cache.update({ versions });
    if (cursor > cursors[collection]) {
      cache.update({ checkpoint: { window, cursors: { ...cursors, [collection]: cursor } } });
    }
    onResult(collection);
    return cache.save();
  }

  return watchWithRetry({ auth, subscribe, onChange });
}

function watchProfile({ services: { auth, database }, userId, cache }) {
  return watchWithRetry({
    auth,
    subscribe: (observer) =>
      database.watchDocument({ collection: 'profiles', id: userId }, observer),
    onChange(profile) {
      if (profile) cache.update({ versions: [createVersion('profiles', profile)] });
      return cache.save();
    },
  });
}

/** Calls `onCurrent` once the server has answered the listener of every collection. */
function watchChanges({ services, userId, cache, onCurrent }) {
  const unansweredCollections = new Set(SYNCED_COLLECTIONS);
  function onResult(collection) {
    if (unansweredCollections.delete(collection) && unansweredCollections.size === 0) onCurrent();
  }

  // A result is complete up to any server time that was known before its listener opened. This
  // moves the cursor of an idle collection past its last write, which is then not read again.
  const knownServerTime = getLatestSyncedAt(cache.getVersions());
  const unsubscribers = [
    watchProfile({ services, userId, cache }),
    ...SYNCED_COLLECTIONS.map((collection) =>
      watchCollection({ services, userId, cache, collection, knownServerTime, onResult }),
    ),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/**
 * Keeps a patient's cache current: one full load if it is incomplete, then listeners for changes
 * only. `run` is idempotent.
 *
 * @param {(isCurrent: boolean) => void} options.onCurrentChange Whether the listeners have answered.
 */
export function createRecordSync({ services, userId, cache, getLongLookBacks, onCurrentChange }) {
  const onCurrent = () => onCurrentChange(true);
  let unsubscribe = null;
  let isStopped = false;

  function closeListeners() {
    unsubscribe?.();
    unsubscribe = null;
    onCurrentChange(false);
  }

  const task = createRetryingTask(async () => {
    const longLookBacks = getLongLookBacks();
    const now = services.clock.getNow();

    if (!isCacheComplete({ cache, longLookBacks, now })) {
      closeListeners();
      const window = getHistoryWindow({ longLookBacks, now: now - CLOCK_MARGIN_MS });
      await loadWindow({ database: services.database, userId, cache, window });
    }
    if (!isStopped) unsubscribe ??= watchChanges({ services, userId, cache, onCurrent });
  });

  return {
    run: task.run,
    /** The next `run` opens them again. */
    closeListeners,
    stop() {
      isStopped = true;
      task.stop();
      closeListeners();
    },
  };
}
