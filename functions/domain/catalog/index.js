export {
  classesFileSchema,
  combinationFileSchema,
  ingredientFileSchema,
  interactionFileSchema,
  sourcesFileSchema,
} from './catalogFileSchemas.js';
export { addCustomDrugs, createCatalog } from './createCatalog.js';
export { createDrugId, formatStrength } from './drugIds.js';
export { formatDrugName, formatInSentence, groupDrugs } from './drugs.js';
export { getExpiryStatus, isDeviceExpired } from './getExpiryStatus.js';
export { findInteraction, findInteractions } from './interactions.js';
export { applyLabelRevision, buildLabelSource, getLabelName } from './labelSources.js';
export { searchDrugs } from './searchDrugs.js';
export { decodeSnapshot, encodeSnapshot } from './snapshotEncoding.js';
