export { CatalogScreen as default } from '../../../src/features/labelImport/CatalogScreen.js';
