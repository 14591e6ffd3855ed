export { HcpStatusScreen as default } from '../src/features/hcpStatus/HcpStatusScreen.js';
