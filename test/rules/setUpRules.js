import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';

const PROJECT_ID = 'demo-dosewave-rules';

/**
 * Returns a client whose ID token is `mockUserToken`, or a signed-out one. It uses the Lite SDK,
 * whose single requests avoid the emulator's faults on gRPC listen streams.
 */
export function createDatabase(name, mockUserToken) {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, name));
  connectFirestoreEmulator(db, LOOPBACK_HOST, PORTS.firestore, { mockUserToken });
  return db;
}

/** Writes `document` as the app's queue does. */
export function writeDocument(db, collection, document, options) {
  return setDoc(
    doc(db, collection, document.id),
    { syncedAt: serverTimestamp(), ...document },
    options,
  );
}

/** Loads firestore.rules and clears the data before each test. Returns a client with no rules. */
export function setUpRules() {
  let environment;
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
  return createDatabase('server', 'owner');
}
