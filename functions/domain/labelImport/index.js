export { getImportStatus, isImportResumable } from './importStatus.js';
