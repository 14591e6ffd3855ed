import { useClient } from '../contexts/ClientContext.js';
import { showStorageError } from '../utils/storageError.js';

/** Returns the writes that restore what `writes` replace, or null if the phone does not hold it. */
function getUndoWrites(writes, intakes) {
  const undoWrites = writes.map(({ id, data, preservesTaken }) => {
    const previousIntake = intakes.find((intake) => intake.id === id);
    if (previousIntake) return { type: 'set', id, data: previousIntake, preservesTaken };
    const isOlderThanCache = data?.updatedAt !== undefined;
    return isOlderThanCache ? null : { type: 'delete', id, preservesTaken };
  });
  return undoWrites.includes(null) ? null : undoWrites;
}

/**
 * Returns a function that queues writes to `intakes` together, and shows a toast if it cannot.
 * It resolves to `{ isSaved, undoAction }`, where `undoAction` is an action for `showToast`.
 */
export function useWriteIntakes() {
  const client = useClient();

  async function enqueueWrites(writes) {
    try {
      await client.enqueueWrite(writes.map((write) => ({ ...write, collection: 'intakes' })));
      return true;
    } catch {
      showStorageError();
      return false;
    }
  }

  return async function writeIntakes(writes) {
    const undoWrites = getUndoWrites(writes, client.patientSource.store.getState().intakes);
    return {
      isSaved: await enqueueWrites(writes),
      undoAction: undoWrites && { label: 'Undo', onPress: () => enqueueWrites(undoWrites) },
    };
  };
}
