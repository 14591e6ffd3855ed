export { HcpTabs as default } from '../../../src/features/patients/HcpTabs.js';
