import isEqual from 'fast-deep-equal';

import { downloadCatalog, readStoredCatalog, storeCatalog } from '../sync/catalogCache.js';
import { createRetryingTask, watchWithRetry } from '../sync/retryingTask.js';

const DEVICE_INFO_KEY = { collection: 'deviceInfo', id: 'current' };

export const INITIAL_CATALOG_STATE = { status: 'loading', catalog: null, deviceInfo: null };

/**
 * Fills `catalogStore` from the phone's storage, then follows the server's version. `deviceInfo` is
 * public; the content needs a signed-in user, so call `run` after a sign-in.
 */
export async function startCatalogLoader({ services: { auth, database, storage }, catalogStore }) {
  const stored = await readStoredCatalog(storage);
  let storedInfo = stored?.deviceInfo;
  let serverInfo = null;
  let unsavedChunks = [];

  // The expiry date belongs to the content in use, so it changes only together with the catalog.
  function setCatalog({ catalog, deviceInfo }) {
    catalogStore.setState({ status: 'ready', catalog: { ...catalog, deviceInfo }, deviceInfo });
  }

  function setStateIfEmpty(state) {
    if (!catalogStore.getState().catalog) catalogStore.setState(state);
  }

  async function updateCatalog(deviceInfo) {
    const { catalog } = catalogStore.getState();
    if (catalog?.deviceInfo.contentHash !== deviceInfo.contentHash) {
      const download = await downloadCatalog(database, deviceInfo);
      unsavedChunks = download.chunks;
      setCatalog({ catalog: download.catalog, deviceInfo });
    } else if (!isEqual(catalog.deviceInfo, deviceInfo)) {
      setCatalog({ catalog, deviceInfo });
    }

    if (isEqual(storedInfo, deviceInfo)) return;
    await storeCatalog(storage, { deviceInfo, chunks: unsavedChunks });
    storedInfo = deviceInfo;
    unsavedChunks = [];
  }

  const updateTask = createRetryingTask(async () => {
    if (!serverInfo || !auth.getAccount()) return;
    try {
      await updateCatalog(serverInfo);
    } catch (error) {
      setStateIfEmpty({ status: 'error' });
      throw error;
    }
  });

  if (stored) setCatalog(stored);

  const unsubscribe = watchWithRetry({
    auth,
    subscribe: (observer) => database.watchDocument(DEVICE_INFO_KEY, observer),
    onChange(deviceInfo) {
      serverInfo = deviceInfo;
      setStateIfEmpty({ status: deviceInfo ? 'loading' : 'error', deviceInfo });
      updateTask.run();
    },
  });

  return {
    async run() {
      setStateIfEmpty({ status: 'loading' });
      // A listener is silent when the server is unreachable; a read fails, which the user can see.
      if (!serverInfo && !catalogStore.getState().catalog) {
        const deviceInfo = await database.getDocument(DEVICE_INFO_KEY).catch(() => null);
        serverInfo ??= deviceInfo;
        if (!serverInfo) setStateIfEmpty({ status: 'error' });
      }
      await updateTask.run();
    },

    stop() {
      unsubscribe();
      updateTask.stop();
    },
  };
}
