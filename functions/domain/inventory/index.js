export { describeSupply } from './describeSupply.js';
export { getRefillReminders } from './getRefillReminders.js';
export { DEFAULT_REFILL_LEAD_DAYS, getSupplies } from './getSupplies.js';
export { addRefill, sumTakenUnits } from './unitCounts.js';
