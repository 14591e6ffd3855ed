export { describeCurve, roundEstimatedTime } from './describeCurve.js';
export { getCurves } from './getCurves.js';
export { getLookBackMs } from './lookBack.js';
export { sampleConcentration } from './sampleConcentration.js';
