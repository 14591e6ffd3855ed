export { PlanComparison } from './components/PlanComparison.js';
export { PlanSummaryRow } from './components/PlanSummaryRow.js';
export { PendingProposals } from './components/PendingProposals.js';
export { useDescribePlan } from './useDescribePlan.js';
