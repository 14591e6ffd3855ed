export { getAgendaDoses, isAnswered, MISSED_AFTER_MS, SNOOZE_MS } from './agendaDoses.js';
export { expandPlan } from './expandPlan.js';
export { expandPlans, findNextOccurrence, getAssumedDoses } from './occurrences.js';
export { createPlan, endPlan, revisePlan } from './planChanges.js';
export { dayCountSchema, planFieldsSchema } from './planFieldsSchema.js';
export { scheduleTaperSteps } from './taper.js';
export { getPlansInOtherZones, movePlanToTimeZone } from './timeZoneMove.js';
export { getCurrentPlans, getPastPlans } from './versions.js';
