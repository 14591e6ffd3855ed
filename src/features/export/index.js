export { HistoryExportButton } from './components/HistoryExportButton.js';
export { SharedFileCleanup } from './components/SharedFileCleanup.js';
