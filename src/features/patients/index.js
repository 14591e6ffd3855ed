export { DangerBanner } from './DangerBanner.js';
export { formatLastSync } from './formatLastSync.js';
export { LinkedPatient } from './LinkedPatient.js';
export { PatientLinksProvider } from './PatientLinksContext.js';
export { ProfileFlags } from './ProfileFlags.js';
