export { DoseProgress } from './components/DoseProgress.js';
export { DueDoses } from './components/DueDoses.js';
export { IntakeWarningSheet } from './components/IntakeWarningSheet.js';
export { NextDoses } from './components/NextDoses.js';
