import { createCatalog, decodeSnapshot } from '@dosewave/domain';

import { packSnapshot, unpackSnapshot } from './snapshotColumns.js';
import { listKeys, parseValue, serializeValue } from './storedValues.js';

const MANIFEST_KEY = 'catalog/manifest';
const CHUNK_COUNT_KEY = 'catalog/chunkCount';
const CHUNK_KEY_PREFIX = 'catalog/chunks/';

const getChunkIds = ({ contentHash, chunkCount }) =>
  Array.from({ length: chunkCount }, (_, index) => `${contentHash}_${index}`);

const getChunkKeys = (contentHash, chunkCount) =>
  getChunkIds({ contentHash, chunkCount }).map((id) => CHUNK_KEY_PREFIX + id);

/** Resolves to `{ catalog, deviceInfo }`, or to null if the stored catalog is missing or corrupt. */
export async function readStoredCatalog(storage) {
  try {
    const deviceInfo = parseValue(await storage.getItem(MANIFEST_KEY));
    if (!deviceInfo) return null;
    const chunkCount = parseValue(await storage.getItem(CHUNK_COUNT_KEY));
    const chunkKeys = getChunkKeys(deviceInfo.contentHash, chunkCount);
    const chunks = await Promise.all(chunkKeys.map((key) => storage.getItem(key)));
    if (chunks.includes(null)) return null;
    return { catalog: createCatalog(unpackSnapshot(chunks)), deviceInfo };
  } catch {
    return null;
  }
}

/** Downloads the catalog that `deviceInfo` names. Resolves to it and the `chunks` to store. */
export async function downloadCatalog(database, deviceInfo) {
  const compressedChunks = await Promise.all(
    getChunkIds(deviceInfo).map(async (id) => {
      const document = await database.getDocument({ collection: 'catalogSnapshots', id });
      if (!document) throw new Error(`catalogSnapshots/${id} does not exist`);
      return document.data;
    }),
  );
  const snapshot = decodeSnapshot(compressedChunks);
  return { catalog: createCatalog(snapshot), chunks: packSnapshot(snapshot) };
}

/**
 * Stores `deviceInfo`, and `chunks` if the content is new. The catalog is public, so it is not
 * encrypted. The previous one is removed last, and so survives a failure.
 */
export async function storeCatalog(storage, { deviceInfo, chunks }) {
  if (chunks.length === 0) {
    await storage.setItem(MANIFEST_KEY, serializeValue(deviceInfo));
    return;
  }

  const chunkKeys = getChunkKeys(deviceInfo.contentHash, chunks.length);
  await storage.multiSet([
    ...chunks.map((chunk, index) => [chunkKeys[index], chunk]),
    [CHUNK_COUNT_KEY, serializeValue(chunks.length)],
    [MANIFEST_KEY, serializeValue(deviceInfo)],
  ]);

  const storedKeys = await listKeys(storage, CHUNK_KEY_PREFIX);
  await storage.multiRemove(storedKeys.filter((key) => !chunkKeys.includes(key)));
}
