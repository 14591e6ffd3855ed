import { createStore } from 'zustand/vanilla';

import { getHistoryWindow, getLongLookBacks, getWindowQueries } from '../sync/historyWindow.js';
import { loadRecords } from '../sync/loadRecords.js';
import { EMPTY_PATIENT_STATE, groupVersions, setChangedState } from '../sync/patientState.js';
import { createVersion, getPath } from '../sync/versions.js';

/** The collections that a linked professional may read. */
const SHARED_COLLECTIONS = ['plans', 'intakes', 'alerts', 'symptoms', 'customDrugs'];

/**
 * Creates a live, read-only source of one patient's records for a professional. It stays in memory.
 * The store fills once all listeners have answered, with `isHistoryComplete` true. If one fails, as
 * after a revocation, the store is emptied and holds the `error`; `start` then tries again.
 */
export function createMirrorSource({ services: { clock, database }, patientId, catalog }) {
  const longLookBacks = getLongLookBacks(catalog);
  const window = getHistoryWindow({ longLookBacks, now: clock.getNow() });
  const queries = getWindowQueries({ userId: patientId, collections: SHARED_COLLECTIONS, window });
  const profileKey = { collection: 'profiles', id: patientId };
  const emptyState = {
    ...EMPTY_PATIENT_STATE,
    userId: patientId,
    historyStartAt: window.startAt,
    error: null,
  };
  const store = createStore(() => emptyState);
  const versionsByTarget = new Map();
  let unsubscribers = [];

  function publishState() {
    if (versionsByTarget.size < unsubscribers.length) return;
    // An intake that an edit moves between two queries is briefly in both results.
    const versions = [...versionsByTarget.values()].flat().sort((a, b) => a.syncedAt - b.syncedAt);
    const versionsByPath = new Map(versions.map((version) => [getPath(version), version]));
    setChangedState(store, {
      ...groupVersions([...versionsByPath.values()]),
      isHistoryComplete: true,
    });
  }

  function createObserver(target) {
    return {
      onChange(result) {
        const documents = [result ?? []].flat();
        versionsByTarget.set(
          target,
          documents.map((document) => createVersion(target.collection, document)),
        );
        publishState();
      },
      onError(error) {
        stop();
        store.setState({ error });
      },
    };
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
    versionsByTarget.clear();
    store.setState(emptyState);
  }

  function start() {
    stop();
    unsubscribers = [
      database.watchDocument(profileKey, createObserver(profileKey)),
      ...queries.map((query) => database.watchQuery(query, createObserver(query))),
    ];
  }

  return {
    store,
    isReadOnly: true,
    loadRecords: (query) => loadRecords({ database, userId: patientId }, query),
    start,
    stop,
  };
}
