import { withdrawalSchema } from '@dosewave/domain';
import { updateSummaries } from '../careLinks/updateSummaries.js';
import { parseInput, requireRole } from '../support/callable.js';
import { closeProposal, createProposalClosedError } from './proposalDocument.js';

/** Takes back one of the caller's own proposals before the patient has answered it. */
export async function withdrawProposal(context, request) {
  const hcp = await requireRole(context, request, 'hcp');
  const { proposalId } = parseInput(withdrawalSchema, request.data);

  const proposal = await context.db.doc(`plans/${proposalId}`).get();
  const isWithdrawn =
    proposal.get('prescribedBy') === hcp.id &&
    (await closeProposal(context, proposal.ref, 'withdrawn'));
  if (!isWithdrawn) throw createProposalClosedError();
  await updateSummaries(context, proposal.get('userId'));
}
