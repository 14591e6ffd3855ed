export { DrugScreen as default } from '../../src/features/drugs/DrugScreen.js';
