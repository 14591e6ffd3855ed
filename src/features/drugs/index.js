export { DrugField } from './components/DrugField.js';
export { DrugPickerSheet } from './components/DrugPickerSheet.js';
export { formatProduct } from './drugText.js';
