import { createHash } from 'node:crypto';
import { encodeSnapshot } from '@dosewave/domain';
import { updateDocument, writeDocuments } from './emulatorDocuments.js';

/** Makes `snapshot` the catalog that the app and the functions download. */
export async function publishCatalog(snapshot) {
  const chunks = encodeSnapshot(snapshot);
  const contentHash = createHash('sha256').update(chunks.join('')).digest('hex');
  await writeDocuments(
    'catalogSnapshots',
    chunks.map((data, index) => ({ id: `${contentHash}_${index}`, contentHash, index, data })),
  );
  await updateDocument('deviceInfo', 'current', {
    ...snapshot.deviceInfo,
    contentHash,
    chunkCount: chunks.length,
  });
}
