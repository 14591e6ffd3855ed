import isEqual from 'fast-deep-equal';

import { EMPTY_PATIENT_STATE } from '../sync/patientState.js';
import { parseValue, serializeValue } from '../sync/storedValues.js';
import { clearUserStorage, eraseUserStorage, openUserStorage } from '../sync/userStorage.js';
import { QUEUE_NAME_PREFIX } from '../sync/writeQueue.js';
import { openUserSession } from './userSession.js';

/** The last signed-in account, so that a cold start does not wait for Firebase Authentication. */
const ACCOUNT_KEY = 'account';

export const EMPTY_SESSION_STATE = {
  uid: null,
  email: null,
  isEmailVerified: false,
  user: null,
  isUserLoaded: false,
  isCacheCurrent: false,
  pendingWriteCount: 0,
  failedWrites: [],
  isStorageFull: false,
  lastSyncedAt: null,
  signOutReason: null,
};

/**
 * Opens and closes the user session as the account changes. The caller must run these methods one
 * at a time. `signOutReason` is 'requested', 'expired', 'accountDeleted' or 'storageFailed'.
 */
export function createSessionManager({ services, stores, preferences, onAccountDeleted }) {
  const { auth, secureStorage } = services;
  const { sessionStore, patientStore } = stores;
  let session = null;
  let storedAccount = null;

  async function openSession({ account, userStorage }) {
    session = await openUserSession({
      services,
      userId: account.uid,
      userStorage,
      stores,
      onAccountDeleted: () => onAccountDeleted(account.uid),
    });
    await preferences.loadUserPreferences(session.userStorage);
    session.activate();
    sessionStore.setState({ ...account, status: 'signedIn', signOutReason: null });
  }

  async function closeSession() {
    const closingSession = session;
    session = null;
    await closingSession?.close();
  }

  /** Leaves the cache and the queue on the phone. */
  async function endSession(signOutReason) {
    await closeSession();
    sessionStore.setState({ ...EMPTY_SESSION_STATE, status: 'signedOut', signOutReason });
    patientStore.setState(EMPTY_PATIENT_STATE);
    await preferences.loadUserPreferences(null);
  }

  async function storeAccount(account) {
    if (isEqual(account, storedAccount)) return;
    if (account) await secureStorage.setItem(ACCOUNT_KEY, serializeValue(account));
    else await secureStorage.removeItem(ACCOUNT_KEY);
    storedAccount = account;
  }

  /** Resolves to null if the Keychain or AsyncStorage fails. */
  async function openAccountStorage(account) {
    try {
      await storeAccount(account);
      return await openUserStorage(services, account.uid);
    } catch {
      return null;
    }
  }

  return {
    getSession: () => session,
    closeSession,

    /** Opens the last account's session from the phone. On failure, `applyAccount` tries again. */
    async restoreSession() {
      storedAccount = await secureStorage.getItem(ACCOUNT_KEY).then(parseValue, () => null);
      const userStorage = storedAccount && (await openAccountStorage(storedAccount));
      if (userStorage) await openSession({ account: storedAccount, userStorage });
    },

    /** Makes the session match the account that Firebase Authentication reports. */
    async applyAccount() {
      const account = auth.getAccount();
      if (session && session.userId !== account?.uid) await endSession('expired');

      if (account && !session) {
        const userStorage = await openAccountStorage(account);
        if (!userStorage) {
          await endSession('storageFailed');
          await auth.signOut();
          return;
        }
        await openSession({ account, userStorage });
      }
      sessionStore.setState(account ?? { status: 'signedOut' });
      session?.connect();
      await storeAccount(account);
    },

    /** Removes the cache and preferences. Pending writes stay, and are sent at the next sign-in. */
    async signOut() {
      const userId = session?.userId;
      await auth.signOut();
      await storeAccount(null);
      if (!userId) return;
      await endSession('requested');
      await clearUserStorage(services, { userId, keptNamePrefix: QUEUE_NAME_PREFIX });
    },

    /** Removes everything that the phone holds about a deleted account. */
    async eraseAccount(userId) {
      const isCurrentUser = session?.userId === userId;
      if (isCurrentUser) await closeSession();
      await eraseUserStorage(services, userId);
      if (!isCurrentUser) return;

      await preferences.setPreferences({ signInEmail: null });
      await auth.signOut();
      await storeAccount(null);
      await endSession('accountDeleted');
    },
  };
}
