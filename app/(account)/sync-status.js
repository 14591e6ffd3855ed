export { SyncStatusScreen as default } from '../../src/features/settings/SyncStatusScreen.js';
