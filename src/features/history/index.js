export { HistoryView } from './HistoryView.js';
