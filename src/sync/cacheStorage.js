import { getVersionTime } from './historyWindow.js';

const SHARD_NAME_PREFIX = 'cache/shards/';
const MANIFEST_NAME = 'cache/manifest';

/** A shard holds one collection, or one UTC month of it: Android cannot read a value over 2 MB. */
export function getShardName(version) {
  const time = getVersionTime(version);
  if (time === null) return SHARD_NAME_PREFIX + version.collection;

  const date = new Date(time);
  return `${SHARD_NAME_PREFIX}${version.collection}/${date.getUTCFullYear()}-${date.getUTCMonth() + 1}`;
}

/**
 * Reads every readable shard. `checkpoint` is null unless the manifest and all its shards are
 * intact, so a damaged cache is never taken for a complete history.
 */
export async function readCache(userStorage) {
  const shardNames = await userStorage.listNames(SHARD_NAME_PREFIX);
  const [manifest, ...shards] = await Promise.all(
    [MANIFEST_NAME, ...shardNames].map(userStorage.readValue),
  );
  const isIntact = manifest?.shardNames.every((name) => shards[shardNames.indexOf(name)]);

  return {
    versions: shards.flatMap((shard) => shard ?? []),
    checkpoint: isIntact ? manifest.checkpoint : null,
  };
}

/** Writes the shards named in `changedShardNames`, and the manifest. */
export async function writeCache(userStorage, { versions, checkpoint, changedShardNames }) {
  const shards = {};
  for (const version of versions) (shards[getShardName(version)] ??= []).push(version);

  const changedShards = Object.entries(shards).filter(([name]) => changedShardNames.includes(name));
  await userStorage.writeValues({
    ...Object.fromEntries(changedShards),
    [MANIFEST_NAME]: { shardNames: Object.keys(shards), checkpoint },
  });
  await userStorage.removeValues(changedShardNames.filter((name) => !(name in shards)));
}

/** Marks the stored cache as incomplete. A removal succeeds even when the storage is full. */
export function invalidateCache(userStorage) {
  return userStorage.removeValues([MANIFEST_NAME]);
}
