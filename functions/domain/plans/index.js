export {
  getAgendaDoses,
  getOccurrenceId,
  isAnswered,
  MISSED_AFTER_MS,
  SNOOZE_MS,
} from './agendaDoses.js';
export { expandPlan } from './expandPlan.js';
export { formatSchedule, WEEKDAY_NAMES } from './formatSchedule.js';
export { getOccurrenceDose, matchDoseToPlan, MAX_EARLY_MS } from './matchDoseToPlan.js';
export {
  expandPlans,
  findNextOccurrence,
  findNextSeriesOccurrence,
  getAssumedDoses,
  isSuperseded,
} from './occurrences.js';
export { createPlan, endPlan, revisePlan } from './planChanges.js';
export { dayCountSchema, planFieldsSchema } from './planFieldsSchema.js';
export { scheduleTaperSteps } from './taper.js';
export { getPlansInOtherZones, movePlanToTimeZone } from './timeZoneMove.js';
export { getCurrentPlans, getPastPlans } from './versions.js';
