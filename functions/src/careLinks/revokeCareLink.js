import { inviteSchema } from '@dosewave/domain';
import { parseInput, requireRole } from '../support/callable.js';
import { getCareLinkRef } from './careLinkDocument.js';
import { endCareLink } from './endCareLink.js';

/** Ends the caller's link or invite to `hcpEmail`, if there is one. */
export async function revokeCareLink(context, request) {
  const patient = await requireRole(context, request, 'patient');
  const { hcpEmail } = parseInput(inviteSchema, request.data);

  const link = await getCareLinkRef(context, { patientId: patient.id, hcpEmail }).get();
  if (link.exists) await endCareLink(context, link.ref);
}
