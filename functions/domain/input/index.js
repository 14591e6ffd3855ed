export {
  formatAmount,
  formatDose,
  formatDrugDose,
  formatNumber,
  formatUnitCount,
  getUnitName,
} from './amounts.js';
export { formatDecimalInput, getDecimalErrorMessage, parseDecimal } from './decimal.js';
export { emailSchema, INPUT_LIMITS, nameSchema, noteSchema } from './schemas.js';
