export { DoseField } from './DoseField.js';
export { createDoseInput, parseDoseInput } from './doseInput.js';
export { DrugTile } from './DrugTile.js';
