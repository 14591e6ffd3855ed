export { AlertBell } from './components/AlertBell.js';
export { AlertsView } from './AlertsView.js';
export { OpenAlerts } from './components/OpenAlerts.js';
export { PushEffects } from './components/PushEffects.js';
export { useAlerts } from './useAlerts.js';
