import { loadAllRecords } from '../../sync/loadRecords.js';
import { showStorageError } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';

export const PAGE_SIZE = 50;

/**
 * Loads one page of intakes, and the symptoms of the period that it spans. With the earlier pages,
 * the result covers the time from its `startAt` on. `endAt` is the previous page's `startAt`.
 */
export async function loadHistoryPage(source, { drugId, startAt, endAt, cursor }) {
  const page = await source.loadRecords({
    collection: 'intakes',
    drugId,
    startAt,
    // A cursor also continues among intakes that share the instant `endAt`.
    ...(cursor ? { cursor } : { endAt }),
    limit: PAGE_SIZE,
  });
  const pageStartAt = page.cursor ? page.records.at(-1).at : startAt;
  const symptoms = drugId
    ? []
    : await loadAllRecords(source, { collection: 'symptoms', startAt: pageStartAt, endAt });
  return { intakes: page.records, symptoms, cursor: page.cursor, startAt: pageStartAt };
}

/** Deletes an intake or a symptom and offers undo. Resolves to false if that could not be stored. */
export async function deleteRecord(client, { collection, record, name }) {
  // Another phone may have marked a skipped dose as taken in the meantime.
  const preservesTaken = record.status === 'skipped';

  async function enqueueWrite(type) {
    try {
      await client.enqueueWrite([
        { type, collection, id: record.id, data: record, preservesTaken },
      ]);
      return true;
    } catch {
      showStorageError();
      return false;
    }
  }

  const isDeleted = await enqueueWrite('delete');
  if (isDeleted) {
    showToast({
      message: `${name} deleted`,
      action: { label: 'Undo', onPress: () => enqueueWrite('set') },
    });
  }
  return isDeleted;
}
