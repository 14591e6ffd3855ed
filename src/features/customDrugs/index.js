export { CustomDrugSheet } from './CustomDrugSheet.js';
