import { userRoleSchema } from '@dosewave/domain';
import { createCallError, parseInput, requireUid } from '../support/callable.js';
import { addSyncedAt } from '../support/documents.js';
import { findAuthUser } from './findAuthUser.js';
import { createUserDocument, getClaims } from './userDocument.js';

/** Creates the caller's `users` document and claims. A retry succeeds; another role is refused. */
export async function setUserRole(context, request) {
  const { db, auth, clock } = context;
  const uid = requireUid(request);
  const input = parseInput(userRoleSchema, request.data);

  // An ID token stays valid for up to 1 h after its account was deleted.
  const authUser = await findAuthUser(context, { uid });
  if (!authUser?.email) {
    throw createCallError(
      'unauthenticated',
      'signedOut',
      'No Auth user with an email has this uid',
    );
  }
  if (input.role === 'hcp' && !authUser.emailVerified) {
    throw createCallError(
      'failed-precondition',
      'emailNotVerified',
      'Role hcp requires a verified email address',
    );
  }

  await db.runTransaction(async (transaction) => {
    const userRef = db.doc(`users/${uid}`);
    const storedUser = (await transaction.get(userRef)).data();
    if (storedUser && (storedUser.role !== input.role || storedUser.accountStatus !== 'active')) {
      throw createCallError('already-exists', 'roleAlreadySet', 'The account already has a role');
    }
    const user =
      storedUser ??
      createUserDocument({ ...input, uid, email: authUser.email, now: clock.getNow() });

    // The claims precede the commit, because the app refreshes its token when the document changes.
    await auth.setCustomUserClaims(uid, getClaims(user));
    transaction.set(userRef, addSyncedAt(user));
  });
}
