import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { nodeCipher } from '../../../test/support/fakes/nodeCipher.js';
import { cipher } from '../cipher.js';
import { clock } from '../clock.js';
import { network } from '../network.js';
import { getProductionConfig } from '../productionConfig.js';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

// AES-GCM on Web Crypto, as on Android 9: fromCombined takes only bytes, and the decrypted buffer is
// as long as the ciphertext with its tag.
jest.mock('expo-crypto', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  const { randomBytes, subtle } = jest.requireActual('node:crypto');
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (key, encoding) =>
        subtle.importKey('raw', Buffer.from(key, encoding), 'AES-GCM', false, [
          'encrypt',
          'decrypt',
        ]),
    },
    AESSealedData: {
      fromCombined: (bytes) => ({
        iv: bytes.subarray(0, 12),
        data: bytes.subarray(12),
        combinedSize: bytes.length,
        ivSize: 12,
        tagSize: 16,
      }),
    },
    async aesEncryptAsync(bytes, key) {
      const iv = randomBytes(12);
      const data = await subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes);
      return {
        combined: async (encoding) => Buffer.concat([iv, Buffer.from(data)]).toString(encoding),
      };
    },
    async aesDecryptAsync({ iv, data }, key, { output }) {
      const plaintext = Buffer.from(await subtle.decrypt({ name: 'AES-GCM', iv }, key, data));
      return Buffer.concat([plaintext], data.length).toString(output);
    },
  };
});

describe('cipher', () => {
  const plaintext = 'Lévothyroxine 50 µg';

  it('encrypts to standard AES-256-GCM', async () => {
    const key = await cipher.generateKey();

    const ciphertext = await cipher.encrypt(plaintext, key);

    expect(await nodeCipher.decrypt(ciphertext, key)).toBe(plaintext);
  });

  it('decrypts standard AES-256-GCM', async () => {
    const key = await cipher.generateKey();
    const ciphertext = await nodeCipher.encrypt(plaintext, key);

    expect(await cipher.decrypt(ciphertext, key)).toBe(plaintext);
  });

  it('rejects a ciphertext made with another key', async () => {
    const ciphertext = await cipher.encrypt(plaintext, await cipher.generateKey());

    await expect(cipher.decrypt(ciphertext, await cipher.generateKey())).rejects.toMatchObject({
      name: 'OperationError',
    });
  });
});

describe('clock', () => {
  it("follows a change of the phone's time zone", () => {
    getCalendars
      .mockReturnValueOnce([{ timeZone: 'Europe/Paris' }])
      .mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
      'Europe/Paris',
      'America/New_York',
    ]);
  });

  it("reports the phone's 12-hour setting", () => {
    getCalendars.mockReturnValueOnce([{ uses24hourClock: false }]);

    expect(clock.uses24HourClock()).toBe(false);
  });
});

describe('network', () => {
  async function watchWhileOffline() {
    const remove = jest.fn();
    const listener = jest.fn();
    addNetworkStateListener.mockReturnValue({ remove });
    AppState.addEventListener.mockReturnValue({ remove });
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const unsubscribe = network.watchConnectivity(listener);
    await getNetworkStateAsync();
    return { listener, remove, unsubscribe };
  }

  it('reports the initial state and each change', async () => {
    const { listener } = await watchWhileOffline();
    const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

    emitNetworkState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('reads the state again on a return to the foreground', async () => {
    const { listener } = await watchWhileOffline();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    getNetworkStateAsync.mockResolvedValue({ isConnected: true });

    emitAppState('active');
    await getNetworkStateAsync();

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('removes both subscriptions', async () => {
    const { remove, unsubscribe } = await watchWhileOffline();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(2);
  });
});

describe('getProductionConfig', () => {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example.com',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west9',
  };

  beforeEach(() => Object.assign(process.env, variables));
  afterEach(() => Object.keys(variables).forEach((name) => delete process.env[name]));

  it('reads the Firebase settings and the region', () => {
    expect(getProductionConfig()).toEqual({
      firebaseConfig: {
        apiKey: 'key',
        appId: 'app',
        authDomain: 'auth.example.com',
        projectId: 'project',
      },
      region: 'europe-west9',
    });
  });

  it('names each missing or empty variable', () => {
    Object.assign(process.env, {
      EXPO_PUBLIC_FIREBASE_APP_ID: '',
      EXPO_PUBLIC_FUNCTIONS_REGION: '',
    });

    expect(getProductionConfig).toThrow(
      'Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_FUNCTIONS_REGION.',
    );
  });
});
