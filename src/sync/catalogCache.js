import { createCatalog, decodeSnapshot } from '@dosewave/domain';

import { listKeys, parseValue, serializeValue } from './storedValues.js';

const MANIFEST_KEY = 'catalog/manifest';
const CHUNK_KEY_PREFIX = 'catalog/chunks/';

const getChunkIds = ({ contentHash, chunkCount }) =>
  Array.from({ length: chunkCount }, (_, index) => `${contentHash}_${index}`);

const getChunkKeys = (deviceInfo) => getChunkIds(deviceInfo).map((id) => CHUNK_KEY_PREFIX + id);

/** Resolves to `{ catalog, deviceInfo }`, or to null if the stored catalog is missing or corrupt. */
export async function readStoredCatalog(storage) {
  try {
    const deviceInfo = parseValue(await storage.getItem(MANIFEST_KEY));
    if (!deviceInfo) return null;
    const chunks = await Promise.all(getChunkKeys(deviceInfo).map((key) => storage.getItem(key)));
    return { catalog: createCatalog(decodeSnapshot(chunks)), deviceInfo };
  } catch {
    return null;
  }
}

/** Downloads the catalog that `deviceInfo` names. Resolves to `{ catalog, chunks }`. */
export async function downloadCatalog(database, deviceInfo) {
  const chunks = await Promise.all(
    getChunkIds(deviceInfo).map(async (id) => {
      const document = await database.getDocument({ collection: 'catalogSnapshots', id });
      if (!document) throw new Error(`catalogSnapshots/${id} does not exist`);
      return document.data;
    }),
  );
  return { catalog: createCatalog(decodeSnapshot(chunks)), chunks };
}

/**
 * Stores `deviceInfo`, and `chunks` if the content is new. The catalog is public, so it is not
 * encrypted. The previous one is removed last, and so survives a failure.
 */
export async function storeCatalog(storage, { deviceInfo, chunks }) {
  const chunkKeys = getChunkKeys(deviceInfo);
  await storage.multiSet([
    ...chunks.map((chunk, index) => [chunkKeys[index], chunk]),
    [MANIFEST_KEY, serializeValue(deviceInfo)],
  ]);

  const storedKeys = await listKeys(storage, CHUNK_KEY_PREFIX);
  await storage.multiRemove(storedKeys.filter((key) => !chunkKeys.includes(key)));
}
