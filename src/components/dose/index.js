export { DoseField } from './DoseField.js';
export { createDoseInput, getDoseUnitLabel, parseDoseInput } from './doseInput.js';
export { formatDoseUnits, formatUnitsHint } from './doseUnits.js';
export { DrugTile } from './DrugTile.js';
