export { PlanFields } from './components/PlanFields.js';
export { PlanPreview } from './components/PlanPreview.js';
export { TimeZonePrompt } from './components/TimeZonePrompt.js';
export { usePlanForm } from './usePlanForm.js';
