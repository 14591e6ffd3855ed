import { isAlertOpen } from '../alerts/index.js';
import { compareSeverity } from '../verdict/findings.js';

/** A link's summary stops counting open alerts at this number. */
export const MAX_OPEN_ALERT_COUNT = 30;

/** The length limit of a link's `unviewedAlertIds` and `sharedAlertIds`. */
export const MAX_TRACKED_ALERT_COUNT = 100;

const MAX_LISTED_ALERT_COUNT = 10;

/** Orders summary alerts: most severe first, then unviewed first, then newest first. */
export function compareSummaryAlerts(first, second) {
  return (
    compareSeverity(first, second) ||
    second.isUnviewed - first.isUnviewed ||
    second.lastOccurredAt - first.lastOccurredAt
  );
}

/**
 * A danger alert stays open for a professional until they have viewed it, even if the patient
 * acknowledged it. So does any alert that the patient sent to them, even if it is resolved.
 */
function isOpenForHcp(alert, { unviewedAlertIds, sharedAlertIds }) {
  if (!unviewedAlertIds.includes(alert.id)) return isAlertOpen(alert);
  return !alert.resolvedAt || sharedAlertIds.includes(alert.id);
}

/** Returns what the professional of `link` sees of a patient without opening their records. */
export function createLinkSummary({ link, patient, alerts, proposalCount }) {
  const openAlerts = alerts
    .filter((alert) => isOpenForHcp(alert, link))
    .map(({ id, severity, title, drugIds, lastOccurredAt }) => ({
      id,
      severity,
      title,
      drugIds,
      lastOccurredAt,
      isUnviewed: link.unviewedAlertIds.includes(id),
      isShared: link.sharedAlertIds.includes(id),
    }))
    .sort(compareSummaryAlerts);

  return {
    patientName: patient.displayName,
    lastSyncedAt: patient.lastSyncedAt,
    proposalCount,
    openAlertCount: Math.min(openAlerts.length, MAX_OPEN_ALERT_COUNT),
    alerts: openAlerts.filter((alert, index) => index < MAX_LISTED_ALERT_COUNT || alert.isUnviewed),
  };
}
