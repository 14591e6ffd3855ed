export { PeriodControl } from './components/PeriodControl.js';
export { InsightsView } from './InsightsView.js';
export { BAND_TIME_NOTE } from './insightsText.js';
