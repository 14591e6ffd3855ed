export function respondToProposal(functions, { proposalId, isAccepted }) {
  return functions.call('respondToProposal', { proposalId, isAccepted });
}
