export { ProfessionalsScreen as default } from '../../../src/features/admin/ProfessionalsScreen.js';
