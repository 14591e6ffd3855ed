import { createHash } from 'node:crypto';
import { encodeSnapshot } from '@dosewave/domain';
import { writeDocuments } from './emulatorDocuments.js';

/** Returns the `catalogSnapshots` chunks and the `deviceInfo` document that publish `snapshot`. */
export function createCatalogDocuments(snapshot) {
  const chunks = encodeSnapshot(snapshot);
  const contentHash = createHash('sha256').update(chunks.join('')).digest('hex');
  return {
    chunks: chunks.map((data, index) => ({
      id: `${contentHash}_${index}`,
      contentHash,
      index,
      data,
    })),
    deviceInfo: { ...snapshot.deviceInfo, id: 'current', contentHash, chunkCount: chunks.length },
  };
}

/** Makes `snapshot` the catalog that the app and the functions download. */
export async function publishCatalog(snapshot) {
  const { chunks, deviceInfo } = createCatalogDocuments(snapshot);
  await writeDocuments('catalogSnapshots', chunks);
  await writeDocuments('deviceInfo', [deviceInfo]);
}
