import { FieldValue } from 'firebase-admin/firestore';
import { stampEdit } from '../support/documents.js';

const BATCH_SIZE = 400;

/** Every collection whose documents belong to the user in their `userId` field, except `users`. */
const OWNED_COLLECTIONS = [
  'profiles',
  'plans',
  'intakes',
  'alerts',
  'customDrugs',
  'symptoms',
  'recommendations',
  'inventories',
  'pushTokens',
  'tombstones',
  'missedDoseTimers',
  'pushMessages',
  'inviteQuotas',
];

/** Writes to the matches of `query` in batches. `addWrite` must make its document stop matching. */
async function drainQuery(query, addWrite) {
  let page = await query.limit(BATCH_SIZE).get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => addWrite(batch, snapshot));
    await batch.commit();
    page = await query.limit(BATCH_SIZE).get();
  }
}

function deleteMatches(query) {
  return drainQuery(query, (batch, { ref }) => batch.delete(ref));
}

/** The patient keeps an accepted plan as a paper prescription, so its limits stay the same. */
function getChangesWithoutPrescriber(plan) {
  return {
    prescribedBy: null,
    prescriberName: null,
    isPrescribed: true,
    ...(plan.status === 'proposed' && { status: 'ended', endReason: 'withdrawn' }),
  };
}

async function removeHcpReferences({ db, clock }, hcpId) {
  function updateMatches(query, getChanges) {
    return drainQuery(query, (batch, snapshot) => {
      const stored = snapshot.data();
      const changes = getChanges(stored);
      batch.update(snapshot.ref, stampEdit({ stored, changes, now: clock.getNow() }));
    });
  }

  await updateMatches(
    db.collection('plans').where('prescribedBy', '==', hcpId),
    getChangesWithoutPrescriber,
  );
  await updateMatches(db.collection('alerts').where('sharedWith', 'array-contains', hcpId), () => ({
    sharedWith: FieldValue.arrayRemove(hcpId),
  }));
}

/**
 * Erases an account whose `accountStatus` is `deleting`. Links go first, which ends professionals'
 * access. The `users` document goes last, so that an interrupted erasure is found and resumed.
 */
export async function eraseAccount(context, uid) {
  const { db, auth } = context;
  const userRef = db.doc(`users/${uid}`);
  const user = (await userRef.get()).data();

  await deleteMatches(db.collection('careLinks').where('patientId', '==', uid));
  if (user?.role === 'hcp') {
    await deleteMatches(db.collection('careLinks').where('hcpEmail', '==', user.email));
    await removeHcpReferences(context, uid);
  }
  await deleteMatches(db.collection('pushMessages').where('payload.patientId', '==', uid));
  for (const collection of OWNED_COLLECTIONS) {
    await deleteMatches(db.collection(collection).where('userId', '==', uid));
  }

  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await userRef.delete();
}
