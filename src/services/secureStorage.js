import * as SecureStore from 'expo-secure-store';

import { createTaskQueue } from '../utils/createTaskQueue.js';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** 500 code points are at most 2,000 bytes; some iOS releases refuse values over 2,048. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

/** SecureStore keys allow only letters, digits, `.`, `-` and `_`; Firebase's keys have others. */
const encodeKey = (key) =>
  key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);

const getMarkerKey = (key) => `secureStorage/${key}`;

const getChunkKeys = (key, { slot, chunkCount }) =>
  Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`);

async function readHeader(key) {
  return JSON.parse(await SecureStore.getItemAsync(encodeKey(key), OPTIONS));
}

async function deleteChunks(key, header) {
  for (const chunkKey of getChunkKeys(key, header)) {
    await SecureStore.deleteItemAsync(chunkKey, OPTIONS);
  }
}

async function deleteValue(key) {
  const header = await readHeader(key);
  if (!header) return;
  await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
  await deleteChunks(key, header);
}

async function readValue(key) {
  const header = await readHeader(key);
  if (!header) return null;
  const chunks = await Promise.all(
    getChunkKeys(key, header).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Fills the unused one of two slots and writes the header last, so an interruption is harmless. */
async function writeValue(key, value) {
  const previousHeader = await readHeader(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const header = { slot: previousHeader?.slot === 0 ? 1 : 0, chunkCount: chunks.length };

  for (const [index, chunkKey] of getChunkKeys(key, header).entries()) {
    await SecureStore.setItemAsync(chunkKey, chunks[index], OPTIONS);
  }
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header), OPTIONS);
  if (previousHeader) await deleteChunks(key, previousHeader);
}

/**
 * Returns the Keychain or Keystore with AsyncStorage's interface, for keys and values of any form.
 * Keychain entries outlive an uninstall, so a value counts only if its marker is in `storage`.
 */
export function createSecureStorage(storage) {
  const runTask = createTaskQueue();
  const hasMarker = async (key) => (await storage.getItem(getMarkerKey(key))) !== null;

  return {
    getItem: (key) =>
      runTask(async () => {
        if (!(await hasMarker(key))) await deleteValue(key);
        return readValue(key);
      }),

    setItem: (key, value) =>
      runTask(async () => {
        await writeValue(key, value);
        if (!(await hasMarker(key))) await storage.setItem(getMarkerKey(key), 'true');
      }),

    removeItem: (key) =>
      runTask(async () => {
        await deleteValue(key);
        await storage.removeItem(getMarkerKey(key));
      }),
  };
}
