export { InventoryScreen as default } from '../../src/features/inventory/InventoryScreen.js';
