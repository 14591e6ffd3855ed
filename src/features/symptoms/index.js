export { LogSymptomButton } from './components/LogSymptomButton.js';
export { SymptomSheet } from './components/SymptomSheet.js';
