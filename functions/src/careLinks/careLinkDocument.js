import { INVITE_LIFETIME_MS } from '@dosewave/domain';
import { createCallError } from '../support/callable.js';

/** The fields of a link that hold patient data, with the values that they have without access. */
export const EMPTY_PATIENT_FIELDS = { summary: null, unviewedAlertIds: [], sharedAlertIds: [] };

/** Returns a link's reference. The security rules compute the same id from a professional's token. */
export function getCareLinkRef({ db }, { patientId, hcpEmail }) {
  return db.doc(`careLinks/${patientId}_${hcpEmail}`);
}

/** Returns the query for a patient's active links. */
export function queryActiveLinks({ db }, patientId) {
  return db
    .collection('careLinks')
    .where('patientId', '==', patientId)
    .where('status', '==', 'active');
}

/** Returns a new `careLinks` document. `mailStatus` becomes `sent` or `failed`. */
export function createInviteDocument({ id, patientId, hcpEmail, now }) {
  return {
    id,
    patientId,
    hcpEmail,
    hcpId: null,
    hcpName: null,
    hcpSpecialty: null,
    status: 'invited',
    mailStatus: 'sending',
    createdAt: now,
    expiresAt: now + INVITE_LIFETIME_MS,
    activatedAt: null,
    hcpViewedAt: null,
    ...EMPTY_PATIENT_FIELDS,
  };
}

/** Returns the link from `patientId` to the user `hcp`, or throws unless it gives access. */
export async function requireActiveLink(context, transaction, { hcp, patientId }) {
  const link = await transaction.get(getCareLinkRef(context, { patientId, hcpEmail: hcp.email }));
  const isActive = link.get('status') === 'active' && link.get('hcpId') === hcp.id;
  if (!isActive || hcp.hcpStatus !== 'verified') {
    throw createCallError(
      'permission-denied',
      'notLinked',
      'The caller must be verified and have an active link to patientId',
    );
  }
  return link;
}
