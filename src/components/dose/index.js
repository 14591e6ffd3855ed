export { DoseField } from './DoseField.js';
export { createDoseInput, getDoseUnitLabel, parseDoseInput } from './doseInput.js';
export { DrugTile } from './DrugTile.js';
