import { applyLabelRevision } from '@dosewave/domain';
import {
  publishSnapshot,
  readCatalogCollections,
  serializeRecord,
} from '../../functions/src/publishSnapshot.js';

const BATCH_SIZE = 500;

const getOwnId = (record) => record.id;

/** A drug that left the files stays recordable, but its data is no longer maintained. */
const withdrawDrug = (drug) => ({ ...drug, covered: false, isReviewed: false });

/**
 * A newer label version that the import found stays flagged until the files cite it. A source that
 * the files do not cite stays for the imported or withdrawn drugs that link to it, without a flag.
 */
function mergeSource(stored, built) {
  if (built) return applyLabelRevision(built, stored ?? built);
  const { needsReview, citedVersion, ...source } = stored;
  return { ...source, isCited: false };
}

/**
 * For each collection: its document ids, and `merge(stored, built)`, which returns the document
 * to keep or `undefined` to delete it. Either argument may be undefined.
 */
const COLLECTIONS = {
  ingredients: { getId: getOwnId, merge: (stored, built) => built ?? stored },
  // Intakes refer to drug ids, and the label import adds drugs that the files lack.
  drugs: { getId: getOwnId, merge: (stored, built) => built ?? withdrawDrug(stored) },
  drugModels: { getId: (model) => `${model.ingredientId}_${model.release}` },
  interactions: { getId: getOwnId },
  sideEffects: { getId: (effect) => `${effect.ingredientId}_${effect.term}` },
  classes: { getId: getOwnId },
  sources: { getId: getOwnId, merge: mergeSource },
};

function listChanges({ name, storedRecords, builtRecords }) {
  const { getId, merge = (stored, built) => built } = COLLECTIONS[name];
  const storedById = new Map(storedRecords.map((record) => [getId(record), record]));
  const builtById = new Map(builtRecords.map((record) => [getId(record), record]));

  return [...new Set([...storedById.keys(), ...builtById.keys()])]
    .map((id) => ({ name, id, record: merge(storedById.get(id), builtById.get(id)) }))
    .filter(({ id, record }) => serializeRecord(record) !== serializeRecord(storedById.get(id)));
}

async function writeChanges(firestore, changes) {
  for (let startIndex = 0; startIndex < changes.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { name, id, record } of changes.slice(startIndex, startIndex + BATCH_SIZE)) {
      const reference = firestore.collection(name).doc(id);
      if (record) batch.set(reference, record);
      else batch.delete(reference);
    }
    await batch.commit();
  }
}

/**
 * Writes the documents that differ from `snapshot`, then publishes the collections to phones.
 * Phones see no change until that last step, so an interrupted run is safe to repeat.
 */
export async function publishCatalog({ firestore, snapshot }) {
  const storedContent = await readCatalogCollections(firestore);
  const changes = Object.entries(storedContent).flatMap(([name, storedRecords]) =>
    listChanges({ name, storedRecords, builtRecords: snapshot[name] }),
  );
  await writeChanges(firestore, changes);

  const { lastContentUpdate } = snapshot.deviceInfo;
  const deviceInfo = await publishSnapshot({ firestore, lastContentUpdate });
  return { deviceInfo, writeCount: changes.length };
}
