export { MirrorScreen as default } from '../../src/features/mirror/MirrorScreen.js';
