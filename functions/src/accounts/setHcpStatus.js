import { createCallError } from '../support/callable.js';
import { getActiveUser, stampEdit } from '../support/documents.js';
import { getClaims } from './userDocument.js';

/** Applies `changes`, which include `hcpStatus`, to a professional's document and claims. */
export async function setHcpStatus(context, hcpId, changes) {
  const { db, auth, clock } = context;
  return db.runTransaction(async (transaction) => {
    const hcp = await getActiveUser(context, hcpId, transaction);
    if (hcp?.role !== 'hcp') {
      throw createCallError('not-found', 'hcpNotFound', 'No professional has this hcpId');
    }
    // The claims precede the commit, because the app refreshes its token when the document changes.
    await auth.setCustomUserClaims(hcpId, getClaims({ ...hcp, ...changes }));
    transaction.update(
      db.doc(`users/${hcpId}`),
      stampEdit({ stored: hcp, changes, now: clock.getNow() }),
    );
    return hcp;
  });
}
