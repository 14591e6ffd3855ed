export { RecommendationsScreen as default } from '../../src/features/recommendations/RecommendationsScreen.js';
