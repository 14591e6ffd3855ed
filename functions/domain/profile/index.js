export { formatHeight, formatWeight } from './bodyUnits.js';
export {
  estimateClearance,
  MIN_CLEARANCE_ESTIMATE_AGE_YEARS,
  parseCreatinine,
} from './clearance.js';
export { formatAge } from './formatAge.js';
export { isUnusualWeight } from './isUnusualWeight.js';
export { parseWeight } from './measurements.js';
export {
  convertProfileFormUnits,
  createProfileFormSchema,
  createProfileFormValues,
  isLargeWeightChange,
  MIN_BIRTH_DATE,
} from './profileForm.js';
