import { applyLabelRevision, createCatalog, encodeSnapshot, mergeById } from '@dosewave/domain';
import { getContentHash, publishSnapshot, readCatalogCollections } from '../../publishSnapshot.js';
import { getQueryData } from '../../support/documents.js';
import { ImportError } from '../ImportError.js';
import { findDuplicate } from '../products/findDuplicate.js';
import { getStaging } from '../runDocument.js';

/** Every phone downloads and stores the compressed catalog. */
const MAX_SNAPSHOT_BYTES = 1_000_000;

/**
 * Returns the staged `drugs` and `sources` as they apply to `content`, the current collections.
 * A curated record that was published during the run takes precedence.
 */
async function loadChanges(db, run, content) {
  const catalog = createCatalog(content);
  const staging = getStaging(db, run);
  const getCuratedDrugs = (groupId) =>
    catalog.getGroupDrugs(groupId).filter((drug) => !drug.isImported);
  return {
    drugs: (await getQueryData(staging.drugs)).filter(
      (drug) => !findDuplicate(getCuratedDrugs(drug.groupId), drug),
    ),
    sources: (await getQueryData(staging.sources)).map((source) =>
      applyLabelRevision(catalog.getSource(source.id) ?? source, source),
    ),
  };
}

function getSnapshotBytes(content, { drugs, sources }) {
  const chunks = encodeSnapshot({
    ...content,
    drugs: mergeById(content.drugs, drugs),
    sources: mergeById(content.sources, sources),
  });
  return Buffer.byteLength(chunks.join(''), 'base64');
}

/** Fails the run unless the collections, with its changes, are fit to publish. */
export async function validateChanges({ db }, run) {
  const content = await readCatalogCollections(db);
  const deviceInfo = await db.doc('deviceInfo/current').get();
  // An interrupted catalog:publish can leave a drug in the collections without its interactions.
  if (getContentHash(content) !== deviceInfo.get('contentHash')) {
    throw new ImportError('unpublishedChanges');
  }
  if (getSnapshotBytes(content, await loadChanges(db, run, content)) > MAX_SNAPSHOT_BYTES) {
    throw new ImportError('catalogTooLarge');
  }
  return { changes: { phase: 'publication' } };
}

/** Writes the run's changes to the collections, and publishes them with the date of its start. */
export async function publishChanges({ db }, run) {
  const changes = await loadChanges(db, run, await readCatalogCollections(db));
  const writer = db.bulkWriter();
  const writes = Object.entries(changes).flatMap(([collection, records]) =>
    records.map((record) => writer.set(db.collection(collection).doc(record.id), record)),
  );
  await Promise.all([...writes, writer.close()]);

  const { version } = await publishSnapshot({ firestore: db, lastContentUpdate: run.endDate });
  return { changes: { status: 'succeeded', catalogVersion: version } };
}
