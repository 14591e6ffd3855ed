export { DrugSearchScreen as default } from '../../../src/features/drugs/DrugSearchScreen.js';
