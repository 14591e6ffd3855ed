/** `proposal` is `{ patientId, requestId, kind }` with `fields`, `seriesId` or `note`, by kind. */
export function proposePlan(functions, proposal) {
  return functions.call('proposePlan', proposal);
}

export function withdrawProposal(functions, proposalId) {
  return functions.call('withdrawProposal', { proposalId });
}
