export { HistoryExportButton } from './HistoryExportButton.js';
export { SharedFileCleanup } from './SharedFileCleanup.js';
