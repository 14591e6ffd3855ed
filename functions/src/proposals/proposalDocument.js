import { createCallError } from '../support/callable.js';
import { stampEdit } from '../support/documents.js';
import { queryOwned } from '../support/patientRecords.js';

/** Returns the error for a proposal that is missing, another user's, or closed in another way. */
export function createProposalClosedError() {
  const message = 'proposalId is not an open proposal of the caller';
  return createCallError('failed-precondition', 'proposalClosed', message);
}

/** Returns the error for a change or a stop of a series that is not running. */
export function createPlanEndedError() {
  return createCallError('failed-precondition', 'planEnded', 'seriesId has no current plan');
}

/** Returns the query for the proposals that wait for a patient's answer. */
export function queryOpenProposals(context, patientId) {
  return queryOwned(context, 'plans', patientId).where('status', '==', 'proposed');
}

/**
 * Ends an open proposal with `endReason`, `declined` or `withdrawn`.
 * Returns false if the proposal had already been closed in another way.
 */
export function closeProposal({ db, clock }, proposalRef, endReason) {
  return db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(proposalRef)).data();
    if (stored?.status !== 'proposed') return stored?.endReason === endReason;

    const changes = { status: 'ended', endReason };
    transaction.update(proposalRef, stampEdit({ stored, changes, now: clock.getNow() }));
    return true;
  });
}
