export { HomeView } from './HomeView.js';
