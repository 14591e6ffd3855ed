export { redirectSystemPath } from '../src/features/shell/redirectSystemPath.js';
