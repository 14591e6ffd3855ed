export { PlansScreen as default } from '../../src/features/plans/PlansScreen.js';
