import { hcpReviewSchema } from '@dosewave/domain';
import { activateInvites } from '../careLinks/activateInvites.js';
import { endCareLink } from '../careLinks/endCareLink.js';
import { parseInput, requireRole } from '../support/callable.js';
import { setHcpStatus } from './setHcpStatus.js';

/** Verifies a professional and activates their invites, or rejects them and revokes their links. */
export async function reviewHcp(context, request) {
  await requireRole(context, request, 'admin');
  const { hcpId, hcpStatus } = parseInput(hcpReviewSchema, request.data);

  const hcp = await setHcpStatus(context, hcpId, { hcpStatus });
  if (hcpStatus === 'verified') {
    await activateInvites(context, hcp.email);
    return;
  }
  const links = await context.db.collection('careLinks').where('hcpId', '==', hcpId).get();
  await Promise.all(links.docs.map(({ ref }) => endCareLink(context, ref)));
}
