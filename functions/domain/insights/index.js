export { getBandTime, getScheduledIngredients } from './bandTime.js';
export {
  describeAdherence,
  describeBandTime,
  describeDrugAdherence,
  describeMissedDoses,
  describeOmissions,
  describeSymptom,
  describeTiming,
  describeUnscheduledUse,
} from './describeInsights.js';
export { getInsights } from './getInsights.js';
export { formatPeriod, PERIOD_DAY_COUNTS } from './period.js';
