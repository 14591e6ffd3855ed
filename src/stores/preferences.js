import { createStore } from 'zustand/vanilla';

import { parseValue, serializeValue } from '../sync/storedValues.js';

const STORAGE_NAME = 'preferences';

/** These belong to the phone and are not encrypted. */
const DEVICE_DEFAULTS = {
  themeMode: 'system',
  noticeAcceptedAt: null,
  signInEmail: null,
  installationId: null,
};

/** These belong to the signed-in user. They are encrypted, and removed at sign-out. */
const USER_DEFAULTS = {
  declinedTimeZone: null,
  earlierUsages: {},
  hasOpenedAlarmSettings: false,
  hasRequestedNotifications: false,
  intakeWarnings: [],
  lastResponseId: null,
  needsProfileSetup: false,
  recentDrugIds: [],
  shownAlertIds: [],
};

const pickFields = (object, isIncluded) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => isIncluded(key)));

const isDeviceKey = (key) => key in DEVICE_DEFAULTS;
const isUserKey = (key) => !isDeviceKey(key);

/** Creates the store of settings that stay on this phone, and the actions that persist it. */
export function createPreferences({ storage, createId }) {
  const store = createStore(() => ({ ...DEVICE_DEFAULTS, ...USER_DEFAULTS }));
  let userStorage = null;

  /** Applies `changes` at once. If the storage is full, they last until the app closes. */
  async function setPreferences(changes) {
    store.setState(changes);
    const state = store.getState();
    const changedKeys = Object.keys(changes);

    await Promise.allSettled([
      changedKeys.some(isDeviceKey) &&
        storage.setItem(STORAGE_NAME, serializeValue(pickFields(state, isDeviceKey))),
      changedKeys.some(isUserKey) &&
        userStorage?.writeValues({ [STORAGE_NAME]: pickFields(state, isUserKey) }),
    ]);
  }

  return {
    store,
    setPreferences,

    async loadDevicePreferences() {
      store.setState({ ...parseValue(await storage.getItem(STORAGE_NAME)) });
      if (!store.getState().installationId) await setPreferences({ installationId: createId() });
    },

    /** Replaces the user's keys with those in `newUserStorage`, or with the defaults if it is null. */
    async loadUserPreferences(newUserStorage) {
      userStorage = newUserStorage;
      const userPreferences = await userStorage?.readValue(STORAGE_NAME);
      const devicePreferences = pickFields(store.getState(), isDeviceKey);
      store.setState({ ...devicePreferences, ...USER_DEFAULTS, ...userPreferences }, true);
    },
  };
}
