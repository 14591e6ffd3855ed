export { StartRedirect as default } from '../src/features/shell/StartRedirect.js';
