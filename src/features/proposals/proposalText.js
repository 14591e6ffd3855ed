/** The name of each `proposalKind`. */
export const PROPOSAL_LABELS = { new: 'New plan', change: 'Change', stop: 'Stop' };
