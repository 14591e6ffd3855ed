import { buildFixtureSnapshot } from '../factories/catalog.js';
import { buildCatalogDocuments } from '../factories/catalogDocuments.js';
import { writeDocuments } from './emulatorDocuments.js';

/** Makes `snapshot` the catalog that the app and the functions download. */
export async function publishCatalog(snapshot) {
  const { chunks, deviceInfo } = buildCatalogDocuments(snapshot);
  await writeDocuments('catalogSnapshots', chunks);
  await writeDocuments('deviceInfo', [deviceInfo]);
}

/** Publishes the fixture drugs with a content date of `updatedAt`. */
export function publishFixtureCatalog({ updatedAt = Date.now() } = {}) {
  const lastContentUpdate = new Date(updatedAt).toISOString().slice(0, 10);
  return publishCatalog(buildFixtureSnapshot({ deviceInfo: { lastContentUpdate, version: '1' } }));
}
