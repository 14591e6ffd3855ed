export { SimulateScreen as default } from '../../../src/features/simulate/SimulateScreen.js';
