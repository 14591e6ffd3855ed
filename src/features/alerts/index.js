export { AlertBell } from './AlertBell.js';
export { AlertsView } from './AlertsView.js';
export { OpenAlerts } from './OpenAlerts.js';
export { PushEffects } from './PushEffects.js';
export { useAlerts } from './useAlerts.js';
