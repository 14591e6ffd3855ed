import { MINUTE_MS } from '@dosewave/domain';
import { createCallError, requireUid } from '../support/callable.js';
import { stampEdit } from '../support/documents.js';
import { eraseAccount } from './eraseAccount.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Marks the caller's account, which blocks every further write to it, and erases it. */
export async function deleteAccount(context, request) {
  const uid = requireUid(request);
  const now = context.clock.getNow();
  if (now - request.auth.token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw createCallError(
      'failed-precondition',
      'requiresRecentLogin',
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }

  const userRef = context.db.doc(`users/${uid}`);
  const stored = (await userRef.get()).data();
  const changes = { accountStatus: 'deleting' };
  await userRef.set(stampEdit({ stored, changes, now }), { merge: true });
  await eraseAccount(context, uid);
}
