export { deriveAlerts } from './deriveAlerts.js';
export { isAlertOpen, mergeAlerts } from './mergeAlerts.js';
export { findSymptomMatches } from './symptomCauses.js';
export { isUrgentSymptom, URGENT_SYMPTOM_ADVICE } from './urgentSymptoms.js';
