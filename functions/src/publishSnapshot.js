import { createHash } from 'node:crypto';
import { encodeSnapshot } from '@dosewave/domain';

const CATALOG_COLLECTIONS = [
  'ingredients',
  'drugs',
  'drugModels',
  'interactions',
  'sideEffects',
  'classes',
  'sources',
];

/** Serialises with sorted keys, because Firestore does not keep the order of fields. */
export function serializeRecord(record) {
  return JSON.stringify(record, (key, value) => {
    if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
    const fieldNames = Object.keys(value).sort();
    return Object.fromEntries(fieldNames.map((name) => [name, value[name]]));
  });
}

/** Returns the records of each catalog collection by its name, in document id order. */
export async function readCatalogCollections(firestore) {
  const entries = await Promise.all(
    CATALOG_COLLECTIONS.map(async (name) => {
      const { docs } = await firestore.collection(name).get();
      return [name, docs.map((document) => document.data())];
    }),
  );
  return Object.fromEntries(entries);
}

/** Returns the hash under which a result of `readCatalogCollections` is published. */
export function getContentHash(content) {
  return createHash('sha256').update(serializeRecord(content)).digest('hex');
}

/** Keeps the chunks of `previousHash`, which a phone may be downloading. */
async function replaceChunks({ firestore, transaction, chunks, contentHash, previousHash }) {
  const collection = firestore.collection('catalogSnapshots');
  const storedChunks = await transaction.get(collection.select('contentHash'));
  storedChunks.docs
    .filter((document) => ![previousHash, contentHash].includes(document.get('contentHash')))
    .forEach((document) => transaction.delete(document.ref));
  chunks.forEach((data, index) => {
    transaction.set(collection.doc(`${contentHash}_${index}`), { contentHash, index, data });
  });
}

/**
 * Publishes the catalog collections as compressed chunks and returns the new `deviceInfo`. The
 * version and chunks change only if the content did. `lastContentUpdate` (YYYY-MM-DD) never moves
 * the stored date back.
 */
export async function publishSnapshot({ firestore, lastContentUpdate }) {
  const content = await readCatalogCollections(firestore);
  const contentHash = getContentHash(content);
  const reference = firestore.doc('deviceInfo/current');

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() ?? { lastContentUpdate, version: '0' };
    const deviceInfo = {
      ...stored,
      lastContentUpdate: [stored.lastContentUpdate, lastContentUpdate].sort().at(-1),
    };
    if (contentHash !== stored.contentHash) {
      const version = String(Number(stored.version) + 1);
      const chunks = encodeSnapshot({
        deviceInfo: { lastContentUpdate: deviceInfo.lastContentUpdate, version },
        ...content,
      });
      const previousHash = stored.contentHash;
      await replaceChunks({ firestore, transaction, chunks, contentHash, previousHash });
      Object.assign(deviceInfo, { version, contentHash, chunkCount: chunks.length });
    }
    transaction.set(reference, deviceInfo);
    return deviceInfo;
  });
}
