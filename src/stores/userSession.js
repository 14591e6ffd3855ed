import { openCache } from '../sync/cache.js';
import { getHistoryWindow, getLongLookBacks } from '../sync/historyWindow.js';
import { groupVersions, setChangedState } from '../sync/patientState.js';
import { isCacheComplete, pruneCache } from '../sync/recordSync.js';
import { connectUser } from '../sync/userConnection.js';
import { getPath } from '../sync/versions.js';
import { openWriteQueue } from '../sync/writeQueue.js';

/** The app registers a push token at each start; the user would not recognize it as a change. */
const isUserChange = (entry) => entry.writes.some((write) => write.collection !== 'pushTokens');

/**
 * Loads one user's cache and queue from the phone, with no network access. After `activate`, the
 * stores show the cache with the queue applied; after `connect`, both follow the server.
 */
export async function openUserSession({ services, userId, userStorage, stores, onAccountDeleted }) {
  const { clock } = services;
  const { sessionStore, patientStore, catalogStore } = stores;
  let isActive = false;
  let isUserConfirmed = false;
  let longLookBacks = null;
  let connection = null;

  const cache = await openCache({ userStorage, onChange: publishState });
  const queue = await openWriteQueue({ userStorage, cache, userId, clock, onChange: publishState });
  pruneCache(cache, clock.getNow());

  function publishState() {
    if (!isActive) return;
    const now = clock.getNow();
    const pendingVersions = queue.getPendingVersions();
    const versions = [
      ...cache.getVersions().filter((version) => !pendingVersions.has(getPath(version))),
      ...pendingVersions.values(),
    ];
    const window = cache.getCheckpoint()?.window ?? getHistoryWindow({ longLookBacks: [], now });
    const user = versions.find((version) => version.collection === 'users')?.record ?? null;

    setChangedState(patientStore, {
      userId,
      ...groupVersions(versions),
      pendingIds: new Set([...pendingVersions.values()].map((version) => version.id)),
      isHistoryComplete: longLookBacks !== null && isCacheComplete({ cache, longLookBacks, now }),
      historyStartAt: window.startAt,
    });
    setChangedState(sessionStore, {
      user,
      isUserLoaded: user !== null || isUserConfirmed,
      pendingWriteCount: queue.getPendingEntries().filter(isUserChange).length,
      failedWrites: queue.getFailedEntries(),
      isStorageFull: cache.hasSaveFailed(),
      lastSyncedAt: user?.lastSyncedAt ?? null,
    });
  }

  function handleCatalog({ catalog }) {
    if (!catalog) return;
    longLookBacks = getLongLookBacks(catalog);
    synchronize();
  }

  function synchronize() {
    publishState();
    connection?.synchronize();
  }

  handleCatalog(catalogStore.getState());
  const unsubscribeFromCatalog = catalogStore.subscribe(handleCatalog);

  return {
    userId,
    userStorage,
    queue,
    synchronize,

    activate() {
      isActive = true;
      publishState();
    },

    connect() {
      connection ??= connectUser({
        services,
        userId,
        cache,
        queue,
        getLongLookBacks: () => longLookBacks,
        onUserLoaded() {
          isUserConfirmed = true;
          publishState();
        },
        onCurrentChange: (isCacheCurrent) => setChangedState(sessionStore, { isCacheCurrent }),
        onAccountDeleted,
      });
    },

    closeRecordListeners: () => connection?.closeRecordListeners(),

    async close() {
      isActive = false;
      unsubscribeFromCatalog();
      connection?.disconnect();
      await userStorage.close();
    },
  };
}
