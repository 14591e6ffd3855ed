import { getCareLinkState } from '@dosewave/domain';
import { findAuthUser } from '../accounts/findAuthUser.js';
import { getActiveUser } from '../support/documents.js';
import { updateSummaries } from './updateSummaries.js';

function activateInvite(context, { linkRef, hcpId }) {
  return context.db.runTransaction(async (transaction) => {
    const now = context.clock.getNow();
    const hcp = await getActiveUser(context, hcpId, transaction);
    const link = (await transaction.get(linkRef)).data();
    const isOpenInvite = link && getCareLinkState(link, now) === 'invited';
    if (!isOpenInvite || hcp?.hcpStatus !== 'verified' || hcp.email !== link.hcpEmail) return;

    transaction.update(linkRef, {
      status: 'active',
      hcpId,
      hcpName: hcp.displayName,
      hcpSpecialty: hcp.specialty,
      activatedAt: now,
    });
  });
}

/** Activates the unexpired invites to `hcpEmail`, if a verified professional owns that address. */
export async function activateInvites(context, hcpEmail) {
  const authUser = await findAuthUser(context, { email: hcpEmail });
  if (!authUser?.emailVerified) return;

  const invites = await context.db
    .collection('careLinks')
    .where('hcpEmail', '==', hcpEmail)
    .where('status', '==', 'invited')
    .get();
  await Promise.all(
    invites.docs.map(async (invite) => {
      await activateInvite(context, { linkRef: invite.ref, hcpId: authUser.uid });
      await updateSummaries(context, invite.get('patientId'));
    }),
  );
}
