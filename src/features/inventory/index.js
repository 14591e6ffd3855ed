export { EarlierUsageLoader } from './components/EarlierUsageLoader.js';
