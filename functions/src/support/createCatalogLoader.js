import { createCatalog, decodeSnapshot } from '@dosewave/domain';

async function downloadCatalog(db, { contentHash, chunkCount }) {
  const chunkRefs = Array.from({ length: chunkCount }, (_, index) =>
    db.doc(`catalogSnapshots/${contentHash}_${index}`),
  );
  const chunks = await db.getAll(...chunkRefs);
  return createCatalog(decodeSnapshot(chunks.map((chunk) => chunk.get('data'))));
}

/**
 * Returns `loadCatalog()`, which resolves with the published catalog.
 * An instance downloads the chunks once per content hash; `deviceInfo` is read on every call.
 */
export function createCatalogLoader(db) {
  let cache = null;

  return async function loadCatalog() {
    const deviceInfo = (await db.doc('deviceInfo/current').get()).data();
    if (!deviceInfo) throw new Error('deviceInfo/current is missing: publish the catalog');
    const { contentHash } = deviceInfo;
    if (cache?.contentHash !== contentHash) {
      cache = { contentHash, catalog: await downloadCatalog(db, deviceInfo) };
    }
    return { ...cache.catalog, deviceInfo };
  };
}
