export { DangerBanner } from './components/DangerBanner.js';
export { formatLastSync, isSyncStale } from './lastSync.js';
export { LinkedPatient } from './components/LinkedPatient.js';
export { PatientLinksProvider } from './PatientLinksContext.js';
export { ProfileFlags } from './components/ProfileFlags.js';
