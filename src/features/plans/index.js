export { PlanFields } from './components/PlanFields.js';
export { PlanPreview } from './components/PlanPreview.js';
export { PlanResult } from './components/PlanResult.js';
export { TimeZonePrompt } from './components/TimeZonePrompt.js';
export { formatPlanDates } from './planDates.js';
export { writePlans } from './plans.api.js';
export { usePlanForm } from './usePlanForm.js';
export { usePlanReview } from './usePlanReview.js';
