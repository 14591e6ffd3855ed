export { AdminTabs as default } from '../../../src/features/admin/AdminTabs.js';
