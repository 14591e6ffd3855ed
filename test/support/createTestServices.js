import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@dosewave/domain';

import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications.js';
import { createFakeSharing } from '../../dev/fakes/fakeSharing.js';
import { buildFixtureSnapshot } from '../factories/catalog.js';
import { TIME_ZONE } from '../factories/records.js';
import { createFakeAuth } from './fakes/fakeAuth.js';
import { createFakeClock } from './fakes/fakeClock.js';
import { createFakeDatabase } from './fakes/fakeDatabase.js';
import { createFakeNetwork, routeThroughNetwork } from './fakes/fakeNetwork.js';
import { createFakeServer } from './fakes/fakeServer.js';
import { createFakeStorage } from './fakes/fakeStorage.js';
import { nodeCipher } from './fakes/nodeCipher.js';

/** Monday 1 February 2027, 12:00 in Europe/Paris. */
export const DEFAULT_NOW = Date.parse('2027-02-01T12:00:00+01:00');

/**
 * Returns a fake server with a catalog, one account and its records.
 *
 * @param {object | null} [options.user] The user document; null for an account with no role yet.
 * @param {object} [options.records] Arrays of documents by collection: `{ profiles, intakes, … }`.
 * @param {object | null} [options.snapshot] The catalog; null for none.
 */
export function createTestServer({
  now = DEFAULT_NOW,
  user,
  records = {},
  snapshot = buildFixtureSnapshot(),
} = {}) {
  const server = createFakeServer({ now: now - HOUR_MS });
  if (snapshot) server.publishCatalog(snapshot);
  for (const [collection, documents] of Object.entries(records)) {
    server.writeDocuments(collection, documents);
  }
  // The records are older than the account's last sync, so a new phone does not see them as changes.
  server.advanceTime(HOUR_MS);
  server.addAccount({ user });
  return server;
}

/** Returns fakes of the services that the phone itself provides. */
export function createFakePhoneServices({ now, timeZone }) {
  const clock = createFakeClock({ now, timeZone });
  return {
    cipher: nodeCipher,
    clock,
    createId: () => randomUUID().replaceAll('-', ''),
    network: createFakeNetwork(),
    notifications: createFakeNotifications({ clock }),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
}

/**
 * Returns the services of one phone, all in memory, and the `server` behind them. The phone is
 * signed in to the server's first account unless `isSignedIn` is false. Without `server`, the
 * remaining options go to `createTestServer`.
 */
export function createTestServices({
  now = DEFAULT_NOW,
  timeZone = TIME_ZONE,
  isSignedIn = true,
  server: sharedServer,
  ...serverOptions
} = {}) {
  const server = sharedServer ?? createTestServer({ now, ...serverOptions });
  const phoneServices = createFakePhoneServices({ now, timeZone });
  const [firstUid] = server.accounts.keys();
  const auth = createFakeAuth({ server, initialUid: isSignedIn ? firstUid : null });
  const database = createFakeDatabase({ server, auth });
  const functions = {
    call: async (name, input) => server.callables[name](input, auth.getAccount()),
  };

  return {
    ...phoneServices,
    ...routeThroughNetwork({ auth, database, functions }, phoneServices.network),
    server,
  };
}
