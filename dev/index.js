import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '../src/App.js';
import { routeContext } from '../src/routeContext.js';
import { clock } from '../src/services/clock.js';
import { createServices } from '../src/services/createServices.js';
import { FIREBASE_CONFIG, PORTS, REGION } from './emulatorConfig.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { createBrowserNotifications } from './fakes/browserNotifications.js';
import { createBrowserSharing } from './fakes/browserSharing.js';
import { fakeDateTimePicker } from './fakes/fakeDateTimePicker.js';
import { fakeSecureStorage } from './fakes/fakeSecureStorage.js';

const isBrowser = Platform.OS === 'web';

/** Stand-ins for what only a phone has. */
function createBrowserFakes() {
  return {
    applicationIds: { iosBundleId: 'test.dosewave', androidPackageName: 'test.dosewave' },
    authPersistence: browserLocalPersistence,
    dateTimePicker: fakeDateTimePicker,
    notifications: createBrowserNotifications({ clock }),
    secureStorage: fakeSecureStorage,
    sharing: createBrowserSharing(),
  };
}

const services = createServices({
  firebaseConfig: FIREBASE_CONFIG,
  region: REGION,
  emulators: {
    // The emulators run on the machine that serves the bundle.
    host: isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0],
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
  },
  pushGateway: createFakePushGateway(),
  ...(isBrowser && createBrowserFakes()),
});

registerRootComponent(() => <App services={services} routeContext={routeContext} />);
