import isEqual from 'fast-deep-equal';

import { createTaskQueue } from '../utils/createTaskQueue.js';
import { getShardName, invalidateCache, readCache, writeCache } from './cacheStorage.js';

/**
 * Opens the phone's copy of the server's state: the latest known version of each document.
 *
 * The checkpoint is null until a full load ends. Then it is `{ window, cursors }`: the history
 * window that the cache covers, and for each collection the server time up to which it is current.
 */
export async function openCache({ userStorage, onChange }) {
  const stored = await readCache(userStorage);
  // Keyed by collection, then id, because a path would be one more string for every record.
  const collections = {};
  const changedShardNames = new Set();
  const runTask = createTaskQueue();
  let { checkpoint } = stored;
  let savedCheckpoint = checkpoint;
  let hasSaveFailed = false;

  const getCollection = (name) => (collections[name] ??= new Map());
  const getVersion = ({ collection, id }) => getCollection(collection).get(id);
  const setVersion = (version) => getCollection(version.collection).set(version.id, version);
  const getVersions = () =>
    Object.values(collections).flatMap((versions) => [...versions.values()]);
  const isOutdated = (version) => version.syncedAt < getVersion(version)?.syncedAt;

  for (const version of stored.versions) {
    // An interrupted save can leave a record in two shards, if an edit moved it to another month.
    const duplicate = getVersion(version);
    if (duplicate) changedShardNames.add(getShardName(duplicate)).add(getShardName(version));
    if (!isOutdated(version)) setVersion(version);
  }

  async function saveChanges() {
    if (changedShardNames.size === 0 && checkpoint === savedCheckpoint) return;
    const content = {
      versions: getVersions(),
      checkpoint,
      changedShardNames: [...changedShardNames],
    };
    changedShardNames.clear();

    try {
      await writeCache(userStorage, content);
      savedCheckpoint = content.checkpoint;
      setSaveFailed(false);
    } catch {
      content.changedShardNames.forEach((name) => changedShardNames.add(name));
      setSaveFailed(true);
      await invalidateCache(userStorage);
    }
  }

  function setSaveFailed(hasFailed) {
    if (hasSaveFailed === hasFailed) return;
    hasSaveFailed = hasFailed;
    onChange();
  }

  function removeVersion(key) {
    const cachedVersion = getVersion(key);
    if (cachedVersion) changedShardNames.add(getShardName(cachedVersion));
    getCollection(key.collection).delete(key.id);
  }

  return {
    getVersion,
    getVersions,
    getCheckpoint: () => checkpoint,
    hasSaveFailed: () => hasSaveFailed,

    /** Changes the cache in memory. A version older than the cached one is ignored. */
    update({ versions = [], removedVersions = [], checkpoint: newCheckpoint = checkpoint }) {
      let hasChanged = removedVersions.length > 0 || newCheckpoint?.window !== checkpoint?.window;
      checkpoint = newCheckpoint;
      removedVersions.forEach(removeVersion);

      for (const version of versions) {
        if (isOutdated(version) || isEqual(version, getVersion(version))) continue;
        removeVersion(version);
        setVersion(version);
        changedShardNames.add(getShardName(version));
        hasChanged = true;
      }
      if (hasChanged) onChange();
    },

    /** Resolves once the stored cache is either current or marked as incomplete. */
    save: () => runTask(saveChanges),
  };
}
