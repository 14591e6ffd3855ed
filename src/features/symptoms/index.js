export { SymptomSheet } from './SymptomSheet.js';
