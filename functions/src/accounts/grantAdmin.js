import { addSyncedAt } from '../support/documents.js';
import { findAuthUser } from './findAuthUser.js';
import { createUserDocument, getClaims } from './userDocument.js';

/** Makes an admin of the account with `email`, which must be verified and have no other role. */
export async function grantAdmin(context, { email, displayName }) {
  const { db, auth, clock } = context;
  const authUser = await findAuthUser(context, { email });
  if (!authUser?.emailVerified) {
    throw new Error(`No account has the verified email ${email}. Sign up in the app first.`);
  }
  const { uid } = authUser;
  const userRef = db.doc(`users/${uid}`);
  const role = (await userRef.get()).get('role');
  if (role === 'admin') return;
  if (role) throw new Error(`${email} has role ${role}. An admin needs an account with no role.`);

  const now = clock.getNow();
  const user = createUserDocument({
    uid,
    role: 'admin',
    email,
    displayName,
    noticeAcceptedAt: now,
    now,
  });
  await auth.setCustomUserClaims(uid, getClaims(user));
  await userRef.create(addSyncedAt(user));
}
