import { createStore } from 'zustand/vanilla';

import { loadRecords } from '../sync/loadRecords.js';
import { EMPTY_PATIENT_STATE } from '../sync/patientState.js';
import { createTaskQueue } from '../utils/createTaskQueue.js';
import { INITIAL_CATALOG_STATE, startCatalogLoader } from './catalogLoader.js';
import { createPreferences } from './preferences.js';
import { createSessionManager, EMPTY_SESSION_STATE } from './sessionManager.js';

/** Creates the app's stores and the actions that change them. It has no React dependency. */
export function createClient(services) {
  const { auth, database, network } = services;
  const sessionStore = createStore(() => ({
    ...EMPTY_SESSION_STATE,
    status: 'loading',
    isOnline: true,
  }));
  const catalogStore = createStore(() => INITIAL_CATALOG_STATE);
  const patientStore = createStore(() => EMPTY_PATIENT_STATE);
  const preferences = createPreferences(services);
  const sessionManager = createSessionManager({
    services,
    stores: { sessionStore, catalogStore, patientStore },
    preferences,
    onAccountDeleted: eraseLocalData,
  });
  // Starts, stops, account changes and writes run in call order, so none sees a half-open session.
  const runTask = createTaskQueue();
  let catalogLoader = null;
  let unsubscribers = [];

  function eraseLocalData(userId) {
    return runTask(() => sessionManager.eraseAccount(userId));
  }

  function synchronize() {
    catalogLoader?.run();
    sessionManager.getSession()?.synchronize();
  }

  async function applyAccount() {
    const isStarted = catalogLoader !== null;
    if (!isStarted) return;
    await sessionManager.applyAccount();
    catalogLoader.run();
  }

  function handleConnectivity(isOnline) {
    sessionStore.setState({ isOnline });
    // An open listener does not report that it is current after a suspension; a new one does.
    sessionManager.getSession()?.closeRecordListeners();
    // The value is only a hint, so an attempt is made either way.
    synchronize();
  }

  async function start() {
    await preferences.loadDevicePreferences();
    catalogLoader = await startCatalogLoader({ services, catalogStore });
    await sessionManager.restoreSession();
    unsubscribers = [
      auth.watchAccount(() => runTask(applyAccount)),
      network.watchConnectivity(handleConnectivity),
    ];
  }

  async function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
    catalogLoader?.stop();
    catalogLoader = null;
    await sessionManager.closeSession();
  }

  function updateQueue(update) {
    return runTask(async () => {
      const session = sessionManager.getSession();
      if (!session) throw new Error('The write queue requires a signed-in user');
      await update(session.queue);
      session.synchronize();
    });
  }

  return {
    sessionStore,
    catalogStore,
    preferencesStore: preferences.store,
    patientSource: {
      store: patientStore,
      isReadOnly: false,
      loadRecords: (query) => loadRecords({ database, userId: sessionStore.getState().uid }, query),
    },

    /** Resolves once the stores hold what is on the phone. It does not wait for the network. */
    start: () => runTask(start),
    stop: () => runTask(stop),

    /**
     * Queues writes that commit together, each `{ type: 'set' | 'merge' | 'delete', collection, id,
     * data?, preservesTaken? }`. Resolves once they are stored on the phone and visible in the
     * stores. Rejects with the code `storage/write-failed` if they could not be stored.
     */
    enqueueWrite: (writes) => updateQueue((queue) => queue.appendEntry(writes)),
    retryFailedWrite: (entryId) => updateQueue((queue) => queue.setFailureReason(entryId, null)),
    dismissFailedWrite: (entryId) => updateQueue((queue) => queue.removeEntry(entryId)),

    /** Rules require the id of a user's document to start with the uid. */
    createDocumentId: () => `${sessionStore.getState().uid}_${services.createId()}`,

    /** Fetches the account and its claims again, for example after an email verification. */
    async refreshSession() {
      await auth.reloadAccount();
      await auth.refreshToken();
      await runTask(applyAccount);
    },

    signOut: () => runTask(sessionManager.signOut),
    eraseLocalData,
    synchronize,
    setPreferences: preferences.setPreferences,
  };
}
