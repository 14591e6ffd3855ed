import { hcpCredentialsSchema } from '@dosewave/domain';
import { createCallError, parseInput, requireRole } from '../support/callable.js';
import { setHcpStatus } from './setHcpStatus.js';

/**
 * Returns a rejected professional to `pending` with corrected credentials. Credentials cannot change
 * in any other status, so an admin always verifies the ones that they saw.
 */
export async function resubmitCredentials(context, request) {
  const hcp = await requireRole(context, request, 'hcp');
  const credentials = parseInput(hcpCredentialsSchema, request.data);
  if (hcp.hcpStatus !== 'rejected') {
    throw createCallError(
      'failed-precondition',
      'notRejected',
      `hcpStatus must be rejected, found ${hcp.hcpStatus}`,
    );
  }
  await setHcpStatus(context, hcp.id, { ...credentials, hcpStatus: 'pending' });
}
