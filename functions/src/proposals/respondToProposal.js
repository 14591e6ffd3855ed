import {
  acceptProposal,
  findCurrentPlan,
  getCurrentPlans,
  getProposalState,
  INPUT_LIMITS,
  proposalResponseSchema,
} from '@dosewave/domain';
import { updateSummaries } from '../careLinks/updateSummaries.js';
import { createCallError, parseInput, requireRole } from '../support/callable.js';
import { stampEdit } from '../support/documents.js';
import { loadAnswers, queryOwned } from '../support/patientRecords.js';
import {
  closeProposal,
  createPlanEndedError,
  createProposalClosedError,
} from './proposalDocument.js';

function checkApplicable({ proposal: { proposalKind, seriesId }, plans, now }) {
  const { maxActivePlans } = INPUT_LIMITS;
  if (proposalKind !== 'new' && !findCurrentPlan({ plans, seriesId, now })) {
    throw createPlanEndedError();
  }
  if (proposalKind === 'new' && getCurrentPlans({ plans, now }).length >= maxActivePlans) {
    const message = `A patient can have at most ${maxActivePlans} active plans`;
    throw createCallError('resource-exhausted', 'tooManyPlans', message);
  }
}

/** Returns false if the proposal had already been closed in another way. */
function storeAcceptance(context, { userId, proposalId }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryOwned(context, 'plans', userId));
    const plans = docs.map((snapshot) => snapshot.data());
    const proposal = plans.find(({ id }) => id === proposalId);
    if (!proposal) return false;
    if (proposal.status !== 'proposed') return getProposalState(proposal) === 'accepted';

    const now = clock.getNow();
    checkApplicable({ proposal, plans, now });
    const timeZone = (await db.doc(`profiles/${userId}`).get()).get('timeZone');
    const intakes = await loadAnswers(context, userId, { startAt: now, endAt: Infinity });
    for (const plan of acceptProposal({ proposal, plans, intakes, timeZone, now })) {
      const stored = plans.find(({ id }) => id === plan.id);
      transaction.set(db.doc(`plans/${plan.id}`), stampEdit({ stored, changes: plan, now }));
    }
    return true;
  });
}

/** Accepts or declines a proposal made to the caller. Repeating the same answer succeeds. */
export async function respondToProposal(context, request) {
  const { id: userId } = await requireRole(context, request, 'patient');
  const { proposalId, isAccepted } = parseInput(proposalResponseSchema, request.data);

  const proposal = await context.db.doc(`plans/${proposalId}`).get();
  if (proposal.get('userId') !== userId) throw createProposalClosedError();
  const isStored = isAccepted
    ? await storeAcceptance(context, { userId, proposalId })
    : await closeProposal(context, proposal.ref, 'declined');
  if (!isStored) throw createProposalClosedError();
  await updateSummaries(context, userId);
}
