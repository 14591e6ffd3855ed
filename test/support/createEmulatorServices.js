import { randomUUID } from 'node:crypto';

import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import XMLHttpRequest from 'xhr2';

import { FIREBASE_CONFIG, LOOPBACK_HOST, PORTS, REGION } from '../../dev/emulatorConfig.js';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices.js';
import { TIME_ZONE } from '../factories/records.js';
import { createFakePhoneServices } from './createTestServices.js';
import { routeThroughNetwork } from './fakes/fakeNetwork.js';
import { fetchWithoutKeepAlive } from './fetchWithoutKeepAlive.js';

// Firestore's WebChannel transport, which phones use, sends transactions with XMLHttpRequest.
globalThis.XMLHttpRequest = XMLHttpRequest;
globalThis.fetch = fetchWithoutKeepAlive;

/**
 * Returns the services of one signed-out phone: the real Firebase adapters on the emulators, and
 * fakes for the rest. The clock follows the real time until it is set. Call `dispose` afterwards.
 */
export function createEmulatorServices({ now = null, timeZone = TIME_ZONE } = {}) {
  const appName = randomUUID();
  const phoneServices = createFakePhoneServices({ now, timeZone });
  const firebaseServices = createFirebaseServices({
    firebaseConfig: FIREBASE_CONFIG,
    region: REGION,
    emulators: {
      host: LOOPBACK_HOST,
      authPort: PORTS.auth,
      firestorePort: PORTS.firestore,
      functionsPort: PORTS.functions,
    },
    authPersistence: inMemoryPersistence,
    applicationIds: { iosBundleId: 'test.dosewave', androidPackageName: 'test.dosewave' },
    appName,
  });

  return {
    ...phoneServices,
    ...routeThroughNetwork(firebaseServices, phoneServices.network),
    dispose: () => deleteApp(getApp(appName)),
  };
}
