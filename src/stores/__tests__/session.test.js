import { Buffer } from 'node:buffer';

import { HOUR_MS } from '@dosewave/domain';

import {
  buildIntake,
  buildPlan,
  buildProfile,
  buildUser,
  USER_ID,
} from '../../../test/factories/records.js';
import { createTestServices, DEFAULT_NOW } from '../../../test/support/createTestServices.js';
import { flushPromises, startClient } from '../../../test/support/testClient.js';
import { createSetWrite, startPhone } from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const intakes = [3, 2, 1].map((hourCount) =>
  buildIntake({ at: DEFAULT_NOW - hourCount * HOUR_MS }),
);

async function startPhoneWithPendingWrites() {
  const phone = await startPhone({ records: { profiles: [buildProfile()], plans: [buildPlan()] } });
  await phone.setOnline(false);
  for (const intake of intakes) await phone.write(createSetWrite('intakes', intake));
  await phone.client.setPreferences({ recentDrugIds: [intakes[0].drugId] });
  return phone;
}

function listUserKeys({ services: { storage, secureStorage } }) {
  return [...storage.values, ...secureStorage.values]
    .filter((entry) => entry.join().includes(USER_ID))
    .map(([key]) => key);
}

it('opens the last session without waiting for Firebase Authentication', async () => {
  const phone = await startPhone();
  phone.services.auth.watchAccount = () => () => {};

  await phone.restart();

  expect(phone.getSession()).toMatchObject({ status: 'signedIn', user: { role: 'patient' } });
});

it('does not conclude that an account has no role until the server says so', async () => {
  const phone = await startPhone({ user: null, isOnline: false });
  expect(phone.getSession().isUserLoaded).toBe(false);

  await phone.setOnline(true);

  expect(phone.getSession()).toMatchObject({ status: 'signedIn', isUserLoaded: true, user: null });
});

it('refreshes the token before it exposes a new hcpStatus', async () => {
  const services = createTestServices({ user: buildUser({ role: 'hcp', hcpStatus: 'pending' }) });
  const { sessionStore } = await startClient(services);
  const statuses = [];
  const recordStatus = () => statuses.push(sessionStore.getState().user.hcpStatus);
  services.auth.refreshToken = async () => recordStatus();

  services.server.writeDocuments('users', [buildUser({ role: 'hcp', hcpStatus: 'verified' })]);
  await flushPromises();
  recordStatus();

  expect(statuses).toEqual(['pending', 'verified']);
});

it("reports a patient's last sync to the server", async () => {
  const { server } = await startPhone();

  expect(server.readDocument('users', USER_ID).lastSyncedAt).toBe(DEFAULT_NOW);
});

it('returns to sign-in with a reason if the Keychain refuses the encryption key', async () => {
  const services = createTestServices();
  services.secureStorage.setQuota(0);

  const { sessionStore } = await startClient(services);

  expect(sessionStore.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'storageFailed',
  });
});

it('stores no drug, profile value or email address in readable form', async () => {
  const { services } = await startPhoneWithPendingWrites();

  const storedText = [...services.storage.values]
    .filter(([key]) => !key.startsWith('catalog/'))
    .flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()])
    .join();

  expect(storedText).toContain(`users/${USER_ID}/queue/`);
  expect(storedText).not.toMatch(/drug-a|doseMg|weightKg|1987-01-01|female|example\.com/);
});

it('removes the cached records and preferences at a requested sign-out', async () => {
  const phone = await startPhoneWithPendingWrites();

  await phone.client.signOut();

  expect(phone.getPatient().profile).toBeNull();
  expect(listUserKeys(phone).filter((key) => /cache|preferences/.test(key))).toEqual([]);
});

describe.each([
  ['requested', (phone) => phone.client.signOut()],
  ['expired', (phone) => phone.services.auth.signOut()],
])('after a sign-out (%s) with three pending writes', (signOutReason, signOut) => {
  async function startSignedOutPhone() {
    const phone = await startPhoneWithPendingWrites();
    await signOut(phone);
    await phone.setOnline(true);
    return phone;
  }

  const signInOtherUser = (phone) =>
    phone.signIn(
      phone.server.addAccount({ user: buildUser({ id: 'patient2', email: 'other@example.com' }) }),
    );

  it('reports the reason', async () => {
    const phone = await startSignedOutPhone();

    expect(phone.getSession()).toMatchObject({ status: 'signedOut', signOutReason });
  });

  it('shows nothing of the first account to a second one', async () => {
    const phone = await startSignedOutPhone();

    await signInOtherUser(phone);

    expect(phone.getPatient()).toMatchObject({ userId: 'patient2', profile: null, intakes: [] });
    expect(phone.client.preferencesStore.getState().recentDrugIds).toEqual([]);
    expect(phone.server.listDocuments('intakes')).toEqual([]);
  });

  it('syncs all three when the first account returns', async () => {
    const phone = await startSignedOutPhone();
    await signInOtherUser(phone);
    await phone.client.signOut();

    await phone.signIn(phone.server.accounts.get(USER_ID));

    expect(phone.server.listDocuments('intakes')).toHaveLength(3);
  });
});

describe.each([
  [
    'has started',
    (server) => server.writeDocuments('users', [buildUser({ accountStatus: 'deleting' })]),
  ],
  ['has finished', (server) => server.deleteDocument('users', USER_ID)],
])('when a phone reconnects after the deletion of its account %s', (_name, deleteAccount) => {
  async function reconnectAfterDeletion() {
    const phone = await startPhoneWithPendingWrites();
    deleteAccount(phone.server);
    await phone.setOnline(true);
    return phone;
  }

  it('sends none of its pending writes', async () => {
    const { server } = await reconnectAfterDeletion();

    expect(server.listDocuments('intakes')).toEqual([]);
  });

  it('signs out and erases its records, queue and encryption key', async () => {
    const phone = await reconnectAfterDeletion();

    expect(phone.getSession()).toMatchObject({
      status: 'signedOut',
      signOutReason: 'accountDeleted',
    });
    expect(listUserKeys(phone)).toEqual([]);
  });
});

it('restores device and user preferences after a restart', async () => {
  const phone = await startPhone();
  await phone.client.setPreferences({ themeMode: 'dark', recentDrugIds: ['drug-b-400mg-tablet'] });
  const expectedPreferences = phone.client.preferencesStore.getState();

  await phone.restart();

  expect(phone.client.preferencesStore.getState()).toEqual(expectedPreferences);
});

describe('isCacheCurrent', () => {
  /** Listeners that open later get no result, as on a network that does not reach the server. */
  const blockListeners = ({ database }) =>
    jest.spyOn(database, 'watchQuery').mockReturnValue(() => {});

  it('is true once the server has answered every listener', async () => {
    const phone = await startPhone();

    expect(phone.getSession().isCacheCurrent).toBe(true);
  });

  it('is false after a cold start until the server answers', async () => {
    const phone = await startPhone();
    blockListeners(phone.services);

    await phone.restart();

    expect(phone.getSession()).toMatchObject({ isOnline: true, isCacheCurrent: false });
  });

  it('is false after a return to the foreground until the server answers', async () => {
    const phone = await startPhone();
    blockListeners(phone.process.services);

    await phone.setOnline(true);

    expect(phone.getSession().isCacheCurrent).toBe(false);
  });
});
