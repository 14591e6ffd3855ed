import { createTaskQueue } from '../utils/createTaskQueue.js';
import { listKeys, parseValue, serializeValue } from './storedValues.js';

const getKeyPrefix = (userId) => `users/${userId}/`;
const getEncryptionKeyName = (userId) => `encryptionKey/${userId}`;

async function loadEncryptionKey({ secureStorage, cipher }, userId) {
  const storedKey = await secureStorage.getItem(getEncryptionKeyName(userId));
  if (storedKey) return storedKey;

  const newKey = await cipher.generateKey();
  await secureStorage.setItem(getEncryptionKeyName(userId), newKey);
  return newKey;
}

/** Opens one user's part of AsyncStorage. Values are encrypted; names must hold no health data. */
export async function openUserStorage(services, userId) {
  const { storage, cipher } = services;
  const keyPrefix = getKeyPrefix(userId);
  const encryptionKey = await loadEncryptionKey(services, userId);
  const runTask = createTaskQueue();
  let isClosed = false;

  const runMutation = (mutate) =>
    runTask(() => {
      if (isClosed) throw new Error('The user storage is closed');
      return mutate();
    });

  const encryptEntry = async ([name, value]) => [
    keyPrefix + name,
    await cipher.encrypt(serializeValue(value), encryptionKey),
  ];

  return {
    async listNames(namePrefix) {
      const keys = await listKeys(storage, keyPrefix + namePrefix);
      return keys.map((key) => key.slice(keyPrefix.length));
    },

    /** Resolves to null if the value is missing or unreadable. */
    async readValue(name) {
      try {
        const ciphertext = await storage.getItem(keyPrefix + name);
        return ciphertext ? parseValue(await cipher.decrypt(ciphertext, encryptionKey)) : null;
      } catch {
        return null;
      }
    },

    /** Stores `{ [name]: value }` in one operation. Rejects if the storage is full. */
    writeValues: (valuesByName) =>
      runMutation(async () =>
        storage.multiSet(await Promise.all(Object.entries(valuesByName).map(encryptEntry))),
      ),

    removeValues: (names) =>
      runMutation(() => storage.multiRemove(names.map((name) => keyPrefix + name))),

    /** Waits for running writes and refuses later ones, so that none can follow an erasure. */
    close: () =>
      runTask(() => {
        isClosed = true;
      }),
  };
}

/** Removes the user's values, except those whose names start with `keptNamePrefix`. */
export async function clearUserStorage({ storage }, { userId, keptNamePrefix }) {
  const keyPrefix = getKeyPrefix(userId);
  const keys = await listKeys(storage, keyPrefix);
  await storage.multiRemove(keys.filter((key) => !key.startsWith(keyPrefix + keptNamePrefix)));
}

/** Removes the encryption key first, so that an interruption leaves nothing readable. */
export async function eraseUserStorage({ secureStorage, storage }, userId) {
  await secureStorage.removeItem(getEncryptionKeyName(userId));
  await storage.multiRemove(await listKeys(storage, getKeyPrefix(userId)));
}
