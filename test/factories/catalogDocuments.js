import { createHash } from 'node:crypto';
import { encodeSnapshot } from '@dosewave/domain';

/** Returns the `catalogSnapshots` chunks and the `deviceInfo` document that publish `snapshot`. */
export function buildCatalogDocuments(snapshot) {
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
