import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorConfig.js';

/** Points the Admin SDK at the emulators, and keeps it from probing Google's metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
