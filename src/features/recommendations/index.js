export { TopRecommendation } from './components/TopRecommendation.js';
