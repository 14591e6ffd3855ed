export { getRecommendations } from './getRecommendations.js';
export { getMissedDoseAdvice, isTakenUnplanned } from './rules/missedDose.js';
export { applyScheduleChanges, simulateScheduleChanges } from './scheduleChanges.js';
