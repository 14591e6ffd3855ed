export { EarlierUsageLoader } from './EarlierUsageLoader.js';
