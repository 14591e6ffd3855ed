export { YouScreen as default } from '../../../src/features/you/YouScreen.js';
