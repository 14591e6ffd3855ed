import { MINUTE_MS } from '@dosewave/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { buildClientDocuments, buildProposal } from '../../../../test/factories/care.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import {
  expectRefusal,
  HCP,
  NOW,
  OTHER_PATIENT,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { fanOutAlert } from '../../alerts/fanOutAlert.js';
import { reconcileAlerts, reconcileAlertsSince } from '../../alerts/reconcileAlerts.js';
import { deleteAccount } from '../deleteAccount.js';
import { findAuthUser } from '../findAuthUser.js';
import { resumeErasures } from '../resumeErasures.js';

const {
  context,
  readDocument,
  listDocuments,
  writeDocument,
  addAccount,
  addLinkedAccounts,
  callHandler,
  syncRecord,
} = setUpBackend();

const OVERDOSE = buildIntake({ at: NOW, doseMg: 1600 });

async function fillEveryCollection() {
  await addLinkedAccounts();
  await Promise.all([
    ...Object.entries(buildClientDocuments()).map((entry) => writeDocument(...entry)),
    writeDocument('plans', buildProposal()),
    writeDocument(
      'plans',
      buildPlan({
        id: 'patient1_prescribed',
        prescribedBy: HCP.uid,
        prescriberName: HCP.displayName,
      }),
    ),
  ]);
  await syncRecord('intakes', OVERDOSE);
  const alert = (await listDocuments('alerts')).find(({ severity }) => severity === 'danger');
  await fanOutAlert(context, await writeDocument('alerts', { ...alert, sharedWith: [HCP.uid] }));
}

/** Scans the whole database, and returns the collections that mention the account. */
async function findReferencingCollections({ uid, email, displayName }) {
  const collections = await context.db.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return collections
    .filter((collection, index) => {
      const text = JSON.stringify(results[index].docs.map((doc) => [doc.id, doc.data()]));
      return [uid, email, displayName].some((value) => text.includes(value));
    })
    .map(({ id }) => id);
}

/** Runs `deleteAccount` with a database that fails after `commitCount` commits. */
async function interruptErasure(account, commitCount) {
  const { commit } = WriteBatch.prototype;
  const spy = jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockRejectedValue(new Error('unavailable'));
  for (let index = 0; index < commitCount; index += 1) spy.mockImplementationOnce(commit);
  await expect(callHandler(deleteAccount, account)).rejects.toThrow('unavailable');
  spy.mockRestore();
}

it('erases a patient from every collection and from Auth', async () => {
  await fillEveryCollection();
  const serverCollections = [
    'users',
    'careLinks',
    'inviteQuotas',
    'missedDoseTimers',
    'pushMessages',
  ];
  expect(await findReferencingCollections(PATIENT)).toEqual(
    [...Object.keys(buildClientDocuments()), ...serverCollections].sort(),
  );

  await callHandler(deleteAccount, PATIENT);

  expect(await findReferencingCollections(PATIENT)).toEqual([]);
  expect(await findAuthUser(context, { uid: PATIENT.uid })).toBeNull();
});

it('erases a professional, also from the documents of their patients', async () => {
  await fillEveryCollection();

  await callHandler(deleteAccount, HCP);

  expect(await findReferencingCollections(HCP)).toEqual([]);
});

it('keeps the accepted plan of an erased professional', async () => {
  await fillEveryCollection();

  await callHandler(deleteAccount, HCP);

  expect(await readDocument('plans/patient1_prescribed')).toMatchObject({
    status: 'active',
    isPrescribed: true,
  });
});

it('withdraws the open proposal of an erased professional', async () => {
  await fillEveryCollection();

  await callHandler(deleteAccount, HCP);

  expect(await readDocument('plans/patient1_proposal')).toMatchObject({ endReason: 'withdrawn' });
});

it("keeps another patient's documents", async () => {
  await Promise.all([addAccount(PATIENT), addAccount(OTHER_PATIENT)]);

  await callHandler(deleteAccount, PATIENT);

  expect(await findReferencingCollections(OTHER_PATIENT)).toEqual(['profiles', 'users']);
});

it('erases more documents than one batch holds', async () => {
  await addAccount(PATIENT);
  const batch = context.db.batch();
  for (let at = 0; at < 401; at += 1)
    batch.set(context.db.doc(`intakes/patient1_${at}`), buildIntake({ at }));
  await batch.commit();

  await callHandler(deleteAccount, PATIENT);

  expect(await listDocuments('intakes')).toEqual([]);
});

it('erases an account that never chose a role', async () => {
  await addAccount({ uid: PATIENT.uid, email: PATIENT.email });

  await callHandler(deleteAccount, PATIENT);

  expect(await findAuthUser(context, { uid: PATIENT.uid })).toBeNull();
  expect(await findReferencingCollections(PATIENT)).toEqual([]);
});

it.each([1, 6, 13])('finishes an erasure that failed after %i commits', async (commitCount) => {
  await fillEveryCollection();
  await interruptErasure(PATIENT, commitCount);

  await resumeErasures(context);

  expect(await findReferencingCollections(PATIENT)).toEqual([]);
  expect(await findAuthUser(context, { uid: PATIENT.uid })).toBeNull();
});

it('stores no alert for an account that is being erased', async () => {
  await addAccount(PATIENT);
  await writeDocument('intakes', OVERDOSE);
  await interruptErasure(PATIENT, 1);

  await reconcileAlertsSince(context, PATIENT.uid, NOW);

  expect(await listDocuments('alerts')).toEqual([]);
});

it('recreates nothing when an event arrives after the erasure', async () => {
  await addAccount(PATIENT);
  const change = await writeDocument('intakes', OVERDOSE);
  await callHandler(deleteAccount, PATIENT);

  await reconcileAlerts(context, change);

  expect(await findReferencingCollections(PATIENT)).toEqual([]);
});

it('refuses a sign-in that is more than 5 minutes old', async () => {
  const token = { auth_time: (NOW - 5 * MINUTE_MS) / 1000 - 1 };

  await expectRefusal(
    deleteAccount(context, { auth: { uid: PATIENT.uid, token } }),
    'requiresRecentLogin',
  );
});
