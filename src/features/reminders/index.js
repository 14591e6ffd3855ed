export { ReminderEffects } from './components/ReminderEffects.js';
export { ReminderWarning } from './components/ReminderWarning.js';
