export { SharingScreen as default } from '../../src/features/sharing/SharingScreen.js';
