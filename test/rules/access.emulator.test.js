import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildCareLink, buildClientDocuments, buildHcp, buildInvite } from '../factories/care.js';
import { buildUser, USER_ID } from '../factories/records.js';
import { createDatabase, setUpRules, writeDocument } from './setUpRules.js';

const serverDb = setUpRules();

const VERIFIED = { role: 'hcp', hcpStatus: 'verified' };

/** The claims of each signed-in actor, by uid. */
const CLAIMS = {
  [USER_ID]: { role: 'patient' },
  otherpatient: { role: 'patient' },
  admin: { role: 'admin', admin: true },
  pending: { role: 'hcp', hcpStatus: 'pending' },
  rejected: { role: 'hcp', hcpStatus: 'rejected' },
  unlinked: VERIFIED,
  invited: VERIFIED,
  active: VERIFIED,
  revoked: VERIFIED,
  // A verified professional who changed their sign-in address to that of the active one.
  impostor: { ...VERIFIED, email: 'active@example.com' },
};

const DATABASES = Object.fromEntries([
  ['signedOut', createDatabase('signedOut')],
  ...Object.entries(CLAIMS).map(([uid, claims]) => [
    uid,
    createDatabase(uid, { sub: uid, email: `${uid}@example.com`, ...claims }),
  ]),
]);

const buildLinkTo = (hcpId, fields) =>
  buildCareLink({ hcpId, hcpEmail: `${hcpId}@example.com`, ...fields });

/** The pending and rejected professionals have active links, so that their claims alone decide. */
const LINKS = [
  ...['pending', 'rejected', 'active'].map((hcpId) => buildLinkTo(hcpId)),
  buildLinkTo('revoked', { status: 'revoked', summary: null }),
  buildInvite({ hcpEmail: 'invited@example.com' }),
];

const READ = ['get', 'list'];
const EDIT = [...READ, 'update', 'create'];
const ALL = [...READ, 'update', 'delete', 'create'];
const SIGNED_IN_READ = Object.fromEntries(Object.keys(CLAIMS).map((uid) => [uid, READ]));

/** For each collection, the operations that each actor may perform. All others must be refused. */
const EXPECTED_ACCESS = {
  users: { [USER_ID]: [...READ, 'update'] },
  profiles: { [USER_ID]: EDIT, active: READ },
  alerts: { [USER_ID]: EDIT, active: READ },
  plans: { [USER_ID]: ALL, active: READ },
  intakes: { [USER_ID]: ALL, active: READ },
  customDrugs: { [USER_ID]: ALL, active: READ },
  symptoms: { [USER_ID]: ALL, active: READ },
  recommendations: { [USER_ID]: ALL },
  inventories: { [USER_ID]: ALL },
  pushTokens: { [USER_ID]: ALL },
  tombstones: { [USER_ID]: ALL },
  careLinks: { [USER_ID]: READ, active: ['get'] },
  missedDoseTimers: {},
  pushMessages: {},
  inviteQuotas: {},
  deviceInfo: { ...SIGNED_IN_READ, signedOut: READ },
  catalogSnapshots: SIGNED_IN_READ,
  ingredients: SIGNED_IN_READ,
  drugs: SIGNED_IN_READ,
  drugModels: SIGNED_IN_READ,
  interactions: SIGNED_IN_READ,
  sideEffects: SIGNED_IN_READ,
  classes: SIGNED_IN_READ,
  sources: SIGNED_IN_READ,
  labelImports: { admin: READ },
  'labelImports/1/stagedDrugs': {},
  'labelImports/1/stagedSources': {},
  skippedLabels: { admin: READ },
};

const DOCUMENTS = {
  ...buildClientDocuments(),
  users: buildUser({ userId: USER_ID }),
  careLinks: buildLinkTo('active'),
};

const listWhere = (db, name, field, value) =>
  getDocs(query(collection(db, name), where(field, '==', value)));

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Tries each operation on the patient's document as every actor, and returns those that succeed. */
async function getAccess(name) {
  const document = DOCUMENTS[name] ?? { id: USER_ID, userId: USER_ID };
  const writeTarget = (db) => writeDocument(db, name, document);
  const deleteTarget = (db) => deleteDoc(doc(db, name, document.id));
  const operations = {
    get: (db) => getDoc(doc(db, name, document.id)),
    list: (db) => listWhere(db, name, name === 'careLinks' ? 'patientId' : 'userId', USER_ID),
    update: writeTarget,
    delete: deleteTarget,
    create: writeTarget,
  };
  const otherActors = Object.keys(DATABASES).filter((actor) => actor !== USER_ID);

  const access = {};
  for (const [operation, sendRequest] of Object.entries(operations)) {
    async function recordAccess(actor) {
      if (await isAllowed(sendRequest(DATABASES[actor]))) (access[actor] ??= []).push(operation);
    }
    await (operation === 'create' ? deleteTarget(serverDb) : writeTarget(serverDb));
    // The owner goes last, so that the others meet the state that the operation needs.
    await Promise.all(otherActors.map(recordAccess));
    await recordAccess(USER_ID);
  }
  return access;
}

beforeEach(async () => {
  const batch = writeBatch(serverDb);
  for (const [id, { role }] of Object.entries(CLAIMS))
    batch.set(doc(serverDb, 'users', id), buildUser({ id, userId: id, role }));
  for (const link of LINKS) batch.set(doc(serverDb, 'careLinks', link.id), link);
  await batch.commit();
});

it.each(Object.entries(EXPECTED_ACCESS))(
  'gives each actor only its own access to %s',
  async (name, expectedAccess) => {
    expect(await getAccess(name)).toEqual(expectedAccess);
  },
);

it.each([USER_ID, 'active', 'admin'])(
  'refuses a query by %s across all patients',
  async (actor) => {
    await assertFails(getDocs(collection(DATABASES[actor], 'intakes')));
  },
);

it('lets the owner read a document that does not exist', async () => {
  await assertSucceeds(getDoc(doc(DATABASES[USER_ID], 'intakes', `${USER_ID}_missing`)));
});

it("does not reveal whether another patient's document exists", async () => {
  await assertFails(getDoc(doc(DATABASES.otherpatient, 'intakes', `${USER_ID}_missing`)));
});

it("lets a professional list their own links and not another's", async () => {
  await assertSucceeds(listWhere(DATABASES.active, 'careLinks', 'hcpId', 'active'));
  await assertFails(listWhere(DATABASES.unlinked, 'careLinks', 'hcpId', 'active'));
});

it('hides an invite from its recipient until it is active', async () => {
  await assertFails(listWhere(DATABASES.invited, 'careLinks', 'hcpEmail', 'invited@example.com'));
});

it('lets only an admin list professionals', async () => {
  await assertSucceeds(listWhere(DATABASES.admin, 'users', 'role', 'hcp'));
  await assertFails(listWhere(DATABASES.active, 'users', 'role', 'hcp'));
});

it.each(['pending', 'admin'])('does not let %s write hcpStatus', async (actor) => {
  await writeDocument(
    serverDb,
    'users',
    buildHcp({ id: 'pending', userId: 'pending', hcpStatus: 'pending' }),
  );

  await assertFails(
    writeDocument(DATABASES[actor], 'users', buildHcp({ id: 'pending', userId: 'pending' })),
  );
});

it('lets a professional store a push token but no patient record of their own', async () => {
  const owner = { id: 'active_document', userId: 'active' };

  await assertSucceeds(
    writeDocument(DATABASES.active, 'pushTokens', { ...DOCUMENTS.pushTokens, ...owner }),
  );
  await assertFails(writeDocument(DATABASES.active, 'intakes', { ...DOCUMENTS.intakes, ...owner }));
});
