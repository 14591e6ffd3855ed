import { viewedAlertsSchema } from '@dosewave/domain';
import { parseInput, requireRole } from '../support/callable.js';
import { requireActiveLink } from './careLinkDocument.js';
import { updateSummaries } from './updateSummaries.js';

/** Records that the caller saw `alertIds`. An alert that arrived meanwhile stays unviewed. */
export async function markAlertsViewed(context, request) {
  const hcp = await requireRole(context, request, 'hcp');
  const { patientId, alertIds } = parseInput(viewedAlertsSchema, request.data);

  await context.db.runTransaction(async (transaction) => {
    const link = await requireActiveLink(context, transaction, { hcp, patientId });
    transaction.update(link.ref, {
      hcpViewedAt: context.clock.getNow(),
      unviewedAlertIds: link.get('unviewedAlertIds').filter((id) => !alertIds.includes(id)),
    });
  });
  await updateSummaries(context, patientId);
}
