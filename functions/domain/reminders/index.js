export { getReminders } from './getReminders.js';
