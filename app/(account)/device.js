export { DeviceScreen as default } from '../../src/features/settings/DeviceScreen.js';
