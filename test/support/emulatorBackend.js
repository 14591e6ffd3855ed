import { deleteApp } from 'firebase-admin/app';
import { Query } from 'firebase-admin/firestore';
import { PORTS } from '../../dev/emulatorConfig.js';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { createDevContext } from '../../dev/functions/createDevContext.js';
import { createUserDocument } from '../../functions/src/accounts/userDocument.js';
import { fanOutAlert } from '../../functions/src/alerts/fanOutAlert.js';
import { sendPushMessage } from '../../functions/src/alerts/pushMessages.js';
import { reconcileAlerts } from '../../functions/src/alerts/reconcileAlerts.js';
import { inviteHcp } from '../../functions/src/careLinks/inviteHcp.js';
import { getQueryData } from '../../functions/src/support/documents.js';
import { buildFixtureSnapshot } from '../factories/catalog.js';
import { buildCatalogDocuments } from '../factories/catalogDocuments.js';
import { getParisAt } from '../factories/instants.js';
import { buildProfile, TIME_ZONE, USER_ID } from '../factories/records.js';
import { assertIndexed } from './assertIndexed.js';
import { requestEmulator } from './emulatorRequest.js';
import { createFakeClock } from './fakes/fakeClock.js';

/** No trigger is registered in this project, so a test decides when each event is delivered. */
const PROJECT_ID = 'demo-dosewave-handlers';

export const NOW = getParisAt('02-01 12:00');

export const PATIENT = {
  uid: USER_ID,
  email: 'patient@example.com',
  role: 'patient',
  displayName: 'Patient A',
};
export const OTHER_PATIENT = { ...PATIENT, uid: 'patient2', email: 'other.patient@example.org' };
export const HCP = {
  uid: 'hcp1',
  email: 'hcp@example.com',
  role: 'hcp',
  hcpStatus: 'verified',
  displayName: 'Professional A',
  licenceNumber: 'TEST-0001',
  specialty: 'General practice',
};
export const OTHER_HCP = { ...HCP, uid: 'hcp2', email: 'other.hcp@example.org' };
export const ADMIN = {
  uid: 'admin1',
  email: 'admin@example.com',
  role: 'admin',
  displayName: 'Admin',
};

function assertServerQueryIndexed(query) {
  const { from, where, orderBy = [] } = query.toProto().structuredQuery;
  const orders = orderBy
    .filter(({ field }) => field.fieldPath !== '__name__')
    .map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction }));
  const equalityFields = (where?.compositeFilter?.filters ?? (where ? [where] : []))
    .map((filter) => (filter.fieldFilter ?? filter.unaryFilter).field.fieldPath)
    .filter((field) => !orders.some(({ fieldPath }) => fieldPath === field));
  assertIndexed({ collection: from[0].collectionId, equalityFields, orders });
}

function clearProject() {
  const path = `/emulator/v1/projects/${PROJECT_ID}`;
  return Promise.all([
    requestEmulator({ port: PORTS.auth, method: 'DELETE', path: `${path}/accounts` }),
    requestEmulator({
      port: PORTS.firestore,
      method: 'DELETE',
      path: `${path}/databases/(default)/documents`,
    }),
  ]);
}

function createFakeAdapters() {
  return {
    clock: createFakeClock({ now: NOW, timeZone: TIME_ZONE }),
    pushGateway: createFakePushGateway(),
    mailer: { getAppUrl: () => 'https://dosewave.test', send: jest.fn() },
    logger: { error: jest.fn() },
  };
}

/**
 * Registers hooks that give each test an empty project with the fixture catalog, and that fail on a
 * query with no index. Returns the handlers' `context` and functions that act on it.
 */
export function setUpBackend() {
  const context = createDevContext({ projectId: PROJECT_ID });
  const { db, auth } = context;
  const getSpy = jest.spyOn(Query.prototype, 'get');

  const readDocument = async (path) => (await db.doc(path).get()).data() ?? null;
  const listDocuments = (collection) => getQueryData(db.collection(collection));

  /** Stores a document and returns the change that its trigger would receive. */
  async function writeDocument(collection, after) {
    const before = await readDocument(`${collection}/${after.id}`);
    await db.collection(collection).doc(after.id).set(after);
    return { collection, id: after.id, before, after };
  }

  async function deleteDocument(collection, before) {
    await db.collection(collection).doc(before.id).delete();
    return { collection, id: before.id, before, after: null };
  }

  async function addAccount({ isEmailVerified = true, hcpStatus = null, ...account }) {
    await auth.createUser({
      uid: account.uid,
      email: account.email,
      emailVerified: isEmailVerified,
    });
    if (!account.role) return;
    const user = createUserDocument({ ...account, noticeAcceptedAt: NOW, now: NOW });
    await writeDocument('users', { ...user, hcpStatus });
    if (account.role === 'patient')
      await writeDocument('profiles', buildProfile({ userId: account.uid }));
  }

  /** Calls a callable's handler as `account`, which has just signed in, or signed out if null. */
  function callHandler(handler, account, data) {
    const token = { auth_time: context.clock.getNow() / 1000 };
    return handler(context, { auth: account && { uid: account.uid, token }, data });
  }

  async function addLinkedAccounts() {
    await Promise.all([addAccount(PATIENT), addAccount(HCP)]);
    await callHandler(inviteHcp, PATIENT, { hcpEmail: HCP.email });
  }

  /** Delivers the event of every alert, then that of every message in the outbox. */
  async function runFanOut() {
    for (const alert of await listDocuments('alerts'))
      await fanOutAlert(context, { id: alert.id, after: alert });
    const outbox = await db.collection('pushMessages').get();
    for (const { id } of outbox.docs) await sendPushMessage(context, { id });
  }

  /** Stores a patient's record and delivers its event to `reconcileAlerts`. */
  async function syncRecord(collection, record) {
    await reconcileAlerts(context, await writeDocument(collection, record));
  }

  beforeEach(async () => {
    Object.assign(context, createFakeAdapters());
    await clearProject();
    const { chunks, deviceInfo } = buildCatalogDocuments(buildFixtureSnapshot());
    await Promise.all([
      writeDocument('deviceInfo', deviceInfo),
      ...chunks.map((chunk) => writeDocument('catalogSnapshots', chunk)),
    ]);
  });

  afterEach(() => getSpy.mock.contexts.splice(0).forEach(assertServerQueryIndexed));

  afterAll(async () => {
    await db.terminate();
    await deleteApp(auth.app);
  });

  return {
    context,
    readDocument,
    listDocuments,
    writeDocument,
    deleteDocument,
    addAccount,
    addLinkedAccounts,
    callHandler,
    runFanOut,
    syncRecord,
  };
}

/** Asserts that a call is refused with `reason` in its details. */
export function expectRefusal(callPromise, reason) {
  return expect(callPromise).rejects.toMatchObject({ details: { reason } });
}
