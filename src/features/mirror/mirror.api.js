export function markAlertViewed(functions, { patientId, alertId }) {
  return functions.call('markAlertsViewed', { patientId, alertIds: [alertId] });
}
