export { getRecommendations } from './getRecommendations.js';
export { applyScheduleChanges, simulateScheduleChanges } from './scheduleChanges.js';
