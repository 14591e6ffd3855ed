export { TopRecommendation } from './TopRecommendation.js';
