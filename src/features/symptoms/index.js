export { SymptomSheet } from './components/SymptomSheet.js';
