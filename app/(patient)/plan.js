export { PlanScreen as default } from '../../src/features/plans/PlanScreen.js';
