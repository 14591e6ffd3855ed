export { ReminderEffects } from './ReminderEffects.js';
export { ReminderWarning } from './ReminderWarning.js';
