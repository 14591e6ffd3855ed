/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to contact a real project. */
export const PROJECT_ID = 'demo-dosewave';

export const REGION = 'europe-west1';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators' ports are also declared in firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  panel: 4000,
  labels: 4010,
  metro: 8081,
};

export const FIREBASE_CONFIG = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  authDomain: `${PROJECT_ID}.firebaseapp.com`,
  projectId: PROJECT_ID,
};
