export { describeFinding, getSources } from './describeFinding.js';
export { evaluateDose } from './evaluateDose.js';
export { findEarliestDoseTime } from './findEarliestDoseTime.js';
export { getEvenIntervalMs } from './schedule.js';
export { simulateDose } from './simulateDose.js';
export { simulatePlan } from './simulatePlan.js';
export { validateDose } from './validateDose.js';
export { getDrugName } from './text/names.js';
