import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';

import { cipher } from './cipher.js';
import { clock } from './clock.js';
import { createDateTimePicker } from './dateTimePicker.js';
import { createFirebaseServices } from './firebase/createFirebaseServices.js';
import { network } from './network.js';
import { createNotifications } from './notifications.js';
import { pushGateway } from './pushGateway.js';
import { createSecureStorage } from './secureStorage.js';
import { createSharing } from './sharing.js';

function getApplicationIds() {
  const { ios, android } = Constants.expoConfig;
  return { iosBundleId: ios.bundleIdentifier, androidPackageName: android.package };
}

/**
 * Returns the adapters through which the app reaches Firebase and the phone. An entry point
 * replaces a service by passing it under the same name.
 *
 * @param {object} options
 * @param {{ host, authPort, firestorePort, functionsPort }} [options.emulators]
 * @param {object} [options.authPersistence] Where Firebase keeps the session; SecureStore by default.
 */
export function createServices({
  firebaseConfig,
  region,
  emulators,
  applicationIds = getApplicationIds(),
  secureStorage = createSecureStorage(AsyncStorage),
  authPersistence = getReactNativePersistence(secureStorage),
  notifications = createNotifications({ clock }),
  sharing = createSharing(),
  ...overrides
}) {
  return {
    ...createFirebaseServices({
      firebaseConfig,
      region,
      emulators,
      authPersistence,
      applicationIds,
    }),
    cipher,
    clock,
    createId: () => randomUUID().replaceAll('-', ''),
    dateTimePicker: createDateTimePicker(),
    network,
    notifications,
    pushGateway,
    secureStorage,
    sharing,
    storage: AsyncStorage,
    ...overrides,
  };
}
