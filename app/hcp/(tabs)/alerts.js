export { PatientAlertsScreen as default } from '../../../src/features/patients/PatientAlertsScreen.js';
