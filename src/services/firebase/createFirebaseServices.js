import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createAuthAdapter } from './authAdapter.js';
import { createDatabaseAdapter } from './databaseAdapter.js';

/**
 * Initializes a Firebase app and returns the `auth`, `database` and `functions` services.
 *
 * @param {object} options
 * @param {{ host, authPort, firestorePort, functionsPort }} [options.emulators]
 * @param {{ iosBundleId, androidPackageName }} options.applicationIds The apps that open email links.
 * @param {string} [options.appName] Distinguishes several Firebase apps in one process.
 */
export function createFirebaseServices({
  firebaseConfig,
  region,
  emulators,
  authPersistence,
  applicationIds,
  appName,
}) {
  // Firestore's warning about a failed request prints the records in it to the phone's log.
  setLogLevel('error');
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, region);

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  return {
    auth: createAuthAdapter(auth, {
      url: `https://${firebaseConfig.authDomain}`,
      handleCodeInApp: true,
      iOS: { bundleId: applicationIds.iosBundleId },
      android: { packageName: applicationIds.androidPackageName },
    }),
    database: createDatabaseAdapter(firestore),
    functions: {
      call: async (name, input) => (await httpsCallable(functions, name)(input)).data,
    },
  };
}
