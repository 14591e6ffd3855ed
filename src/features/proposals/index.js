export { PlanComparison } from './components/PlanComparison.js';
export { PlanSummaryRow } from './components/PlanSummaryRow.js';
export { PendingProposals } from './PendingProposals.js';
export { useDescribePlan } from './useDescribePlan.js';
