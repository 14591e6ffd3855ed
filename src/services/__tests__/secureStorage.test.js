import { Buffer } from 'node:buffer';

import * as SecureStore from 'expo-secure-store';

import { createFakeStorage } from '../../../test/support/fakes/fakeStorage.js';
import { createSecureStorage } from '../secureStorage.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

/** Mocks SecureStore with its limits: the characters of a key, and 2,048 bytes of UTF-8. */
function createStorageOnKeychain() {
  const keychain = new Map();
  async function setItem(key, value) {
    const bytes = Buffer.from(value);
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    if (bytes.length > 2048) throw new Error(`Value of ${bytes.length} bytes exceeds 2048`);
    keychain.set(key, bytes.toString());
  }
  SecureStore.setItemAsync.mockImplementation(setItem);
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));

  return { keychain, setItem, secureStorage: createSecureStorage(createFakeStorage()) };
}

it.each([
  ['an empty value', ''],
  ['a long value', 'x'.repeat(5000)],
  ['surrogate pairs across chunk boundaries', `x${'😀'.repeat(2000)}`],
])("stores %s under Firebase's key", async (_name, value) => {
  const { secureStorage } = createStorageOnKeychain();

  await secureStorage.setItem(FIREBASE_KEY, value);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
});

it('keeps keys apart that differ only in forbidden characters', async () => {
  const { secureStorage } = createStorageOnKeychain();

  await secureStorage.setItem('a:b', 'first');
  await secureStorage.setItem('a/b', 'second');

  expect(await secureStorage.getItem('a:b')).toBe('first');
});

it('keeps the previous value if a write fails after its first chunk', async () => {
  const { secureStorage, setItem } = createStorageOnKeychain();
  await secureStorage.setItem('key', 'a'.repeat(1500));
  SecureStore.setItemAsync
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('Interrupted'));

  await expect(secureStorage.setItem('key', 'b'.repeat(1500))).rejects.toThrow('Interrupted');

  expect(await secureStorage.getItem('key')).toBe('a'.repeat(1500));
});

it('leaves no chunk after a value is replaced and removed', async () => {
  const { secureStorage, keychain } = createStorageOnKeychain();
  await secureStorage.setItem('key', 'a'.repeat(5000));
  await secureStorage.setItem('key', 'b');

  await secureStorage.removeItem('key');

  expect(keychain.size).toBe(0);
});

it('deletes a value that an earlier installation left in the Keychain', async () => {
  const { secureStorage, keychain } = createStorageOnKeychain();
  await secureStorage.setItem(FIREBASE_KEY, 'session');

  const value = await createSecureStorage(createFakeStorage()).getItem(FIREBASE_KEY);

  expect(value).toBeNull();
  expect(keychain.size).toBe(0);
});

it('keeps values readable on a locked phone and out of backups', async () => {
  const { secureStorage } = createStorageOnKeychain();

  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
