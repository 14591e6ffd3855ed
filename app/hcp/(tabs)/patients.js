export { PatientsScreen as default } from '../../../src/features/patients/PatientsScreen.js';
