const getStorageKey = (key) => `fakeSecureStorage/${key}`;

/** A browser has no Keychain, so the preview keeps its secrets in localStorage. */
export const fakeSecureStorage = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
