export { PrescribeScreen as default } from '../../src/features/prescribe/PrescribeScreen.js';
