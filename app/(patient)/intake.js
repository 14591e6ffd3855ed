export { IntakeScreen as default } from '../../src/features/history/IntakeScreen.js';
