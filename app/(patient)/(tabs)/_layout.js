export { PatientTabs as default } from '../../../src/features/shell/PatientTabs.js';
