// Publishes the catalog to the running emulators, and creates the demo accounts and their history.
import { getLocalDate, MINUTE_MS } from '@dosewave/domain';
import { buildCatalog } from '../../catalog/build/buildCatalog.js';
import { publishCatalog } from '../../catalog/publish/publishCatalog.js';
import { createUserDocument, getClaims } from '../../functions/src/accounts/userDocument.js';
import { addSyncedAt } from '../../functions/src/support/documents.js';
import { LOOPBACK_HOST, PORTS } from '../emulatorConfig.js';
import { createDevContext } from '../functions/createDevContext.js';
import { createDemoRecords } from './createDemoRecords.js';
import { DEMO_ACCOUNTS } from './demoAccounts.js';
import { DEMO_PATIENTS } from './demoPatients.js';
import { seedCare } from './seedCare.js';

/** A file with an error is reported but does not stop the app, so that it can be edited meanwhile. */
async function seedCatalog({ db, clock }) {
  const { snapshot, errors } = buildCatalog();
  if (errors.length > 0) {
    console.warn(`The catalog has ${errors.length} errors. "npm run catalog:build" lists them.`);
  }
  // The emulator runs no weekly import, which in production keeps the device from expiring.
  const deviceInfo = { lastContentUpdate: getLocalDate(clock.getNow(), 'UTC') };
  await publishCatalog({ firestore: db, snapshot: { ...snapshot, deviceInfo } });
}

async function seedAccount({ db, auth, clock }, { password, hcpStatus = null, ...account }) {
  const { uid, email } = account;
  const now = clock.getNow();
  const user = { ...createUserDocument({ ...account, noticeAcceptedAt: now, now }), hcpStatus };
  await auth.createUser({ uid, email, password, emailVerified: true });
  await auth.setCustomUserClaims(uid, getClaims(user));
  await db.doc(`users/${uid}`).set(addSyncedAt(user));
}

async function seedHistory({ db, clock }, patient) {
  const userId = patient.account.uid;
  const now = clock.getNow();
  const batch = db.batch();
  for (const [collection, records] of Object.entries(createDemoRecords(patient, now))) {
    for (const record of records) {
      const data = addSyncedAt({ ...record, userId, updatedAt: now });
      batch.set(db.collection(collection).doc(record.id), data);
    }
  }
  const lastSyncedAt = now - patient.syncedMinutesAgo * MINUTE_MS;
  await batch.update(db.doc(`users/${userId}`), { lastSyncedAt }).commit();
}

function callEmulatorHub(action) {
  return fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${action}`, { method: 'PUT' });
}

console.log('Publishing the catalog and creating the demo accounts…');
const context = createDevContext();

// Each of the seed's documents would otherwise start a trigger.
await callEmulatorHub('disableBackgroundTriggers');
await seedCatalog(context);
await Promise.all(Object.values(DEMO_ACCOUNTS).map((account) => seedAccount(context, account)));
await Promise.all(DEMO_PATIENTS.map((patient) => seedHistory(context, patient)));
await seedCare(context);
await callEmulatorHub('enableBackgroundTriggers');
