import { createTaskQueue } from '../utils/createTaskQueue.js';
import { applyWrite, getPath, stampWrite } from './versions.js';

export const QUEUE_NAME_PREFIX = 'queue/';

/** Zero-padded, so that names sort in the order of the writes. */
const getEntryName = (id) => QUEUE_NAME_PREFIX + String(id).padStart(10, '0');

async function readEntries(userStorage) {
  const names = await userStorage.listNames(QUEUE_NAME_PREFIX);
  const entries = await Promise.all(names.map(userStorage.readValue));

  return entries.map((entry, index) => {
    const id = Number(names[index].slice(QUEUE_NAME_PREFIX.length));
    return entry ?? { id, writes: [], createdAt: null, failureReason: 'unreadable' };
  });
}

/**
 * A refused dose was still taken and a refused allergy still holds, so they stay applied. A refused
 * merge does not: no later version supersedes it, and it could show an alert as shared.
 */
function getAppliedWrites({ writes, failureReason }) {
  return failureReason ? writes.filter((write) => write.type !== 'merge') : writes;
}

/**
 * Opens the persistent queue of a user's writes. An entry is `{ id, writes, createdAt,
 * failureReason }`; its writes commit together. An entry with a `failureReason` ('refused' or
 * 'unreadable') is no longer sent, and is kept until the user dismisses it.
 */
export async function openWriteQueue({ userStorage, cache, userId, clock, onChange }) {
  const runTask = createTaskQueue();
  let entries = await readEntries(userStorage);
  let nextId = (entries.at(-1)?.id ?? 0) + 1;

  /** Returns, by path, the version of each document with its uncommitted writes applied. */
  function getPendingVersions() {
    const versionsByPath = new Map();
    for (const write of entries.flatMap(getAppliedWrites)) {
      const current = versionsByPath.get(getPath(write)) ?? cache.getVersion(write);
      versionsByPath.set(getPath(write), applyWrite(current, write));
    }
    return versionsByPath;
  }

  function setEntries(newEntries) {
    entries = newEntries;
    onChange();
  }

  async function appendEntry(writes) {
    const now = clock.getNow();
    const pendingVersions = getPendingVersions();
    const stampedWrites = writes.map((write) => {
      const current = pendingVersions.get(getPath(write)) ?? cache.getVersion(write);
      return stampWrite({ write, current, userId, now });
    });
    // The copy equals what a restart would read, and has no undefined field, which Firestore rejects.
    const entry = JSON.parse(
      JSON.stringify({ id: nextId++, writes: stampedWrites, createdAt: now, failureReason: null }),
    );

    try {
      await userStorage.writeValues({ [getEntryName(entry.id)]: entry });
    } catch (cause) {
      const error = new Error(`Queue entry ${entry.id} could not be stored`, { cause });
      throw Object.assign(error, { code: 'storage/write-failed' });
    }
    setEntries([...entries, entry]);
  }

  async function setFailureReason(id, failureReason) {
    const newEntry = { ...entries.find((entry) => entry.id === id), failureReason };
    // Memory changes first, so that a full storage does not leave the entry blocking the queue.
    setEntries(entries.map((entry) => (entry.id === id ? newEntry : entry)));
    await userStorage.writeValues({ [getEntryName(id)]: newEntry });
  }

  async function removeEntry(id) {
    await userStorage.removeValues([getEntryName(id)]);
    setEntries(entries.filter((entry) => entry.id !== id));
  }

  return {
    getPendingEntries: () => entries.filter((entry) => !entry.failureReason),
    getPendingVersions,
    getFailedEntries: () => entries.filter((entry) => entry.failureReason),
    appendEntry: (writes) => runTask(() => appendEntry(writes)),
    setFailureReason: (id, failureReason) => runTask(() => setFailureReason(id, failureReason)),
    removeEntry: (id) => runTask(() => removeEntry(id)),
  };
}
