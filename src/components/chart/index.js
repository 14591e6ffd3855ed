export { ChartHelpButton } from './ChartHelpButton.js';
export { ConcentrationChart } from './ConcentrationChart.js';
export { LevelsCard, LevelThresholds } from './LevelsCard.js';
export { formatConcentration } from './concentrationUnit.js';
