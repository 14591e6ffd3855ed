export { describeCurve, roundEstimatedTime } from './describeCurve.js';
export { getUnitCount } from './doses.js';
export { getEliminationRate } from './eliminationRate.js';
export { getCurves } from './getCurves.js';
export { getLookBackMs } from './lookBack.js';
export { sampleConcentration } from './sampleConcentration.js';
