export { ConcentrationChart } from './ConcentrationChart.js';
export { LevelsCard, LevelThresholds } from './LevelsCard.js';
