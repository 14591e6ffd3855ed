export { RoleScreen as default } from '../src/features/auth/RoleScreen.js';
