export { PrescribeButton } from './components/PrescribeButton.js';
export { PatientPlansView } from './PatientPlansView.js';
