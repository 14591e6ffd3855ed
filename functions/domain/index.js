export * from './input/index.js';
export * from './plans/index.js';
export * from './time/index.js';
export * from './catalog/index.js';
export * from './reminders/index.js';
export * from './care/index.js';
export { groupBy } from './collections.js';
export { getEliminationRate } from './curve/eliminationRate.js';
