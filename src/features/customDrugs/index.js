export { CustomDrugSheet } from './components/CustomDrugSheet.js';
