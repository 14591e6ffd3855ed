import { compareSummaryAlerts, groupBy } from '@dosewave/domain';
import { matchesSearch } from '../../utils/matchesSearch.js';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

const hasData = ({ data }) => data.length > 0;

/** True if a patient has an open alert above a note, or one that the professional has not viewed. */
export function needsAttention({ summary }) {
  return summary.alerts.some(({ severity, isUnviewed }) => severity !== 'info' || isUnviewed);
}

/** Returns the list sections of the patients that match `query`: worst alert first, then by name. */
export function getPatientSections(links, query) {
  const matches = links.filter(({ summary }) => matchesSearch(summary.patientName, query));
  const alertedLinks = matches
    .filter(({ summary }) => summary.alerts.length > 0)
    .sort((first, second) =>
      compareSummaryAlerts(first.summary.alerts[0], second.summary.alerts[0]),
    );
  const otherLinks = matches
    .filter(({ summary }) => summary.alerts.length === 0)
    .sort((first, second) =>
      nameCollator.compare(first.summary.patientName, second.summary.patientName),
    );
  return [
    { key: 'alerted', title: 'Open alerts', data: alertedLinks },
    { key: 'other', title: 'No alerts', data: otherLinks },
  ].filter(hasData);
}

/** Returns the listed alerts of all patients, worst first, each with `patientId` and `patientName`. */
export function getPatientAlerts(links) {
  return links
    .flatMap(({ patientId, summary: { patientName, alerts } }) =>
      alerts.map((alert) => ({ ...alert, patientId, patientName })),
    )
    .sort(compareSummaryAlerts);
}

/** Keeps the first of the `alerts` that differ only in time, and sets its `isRepeated`. */
function collapseRepeats(alerts) {
  const groups = groupBy(alerts, ({ patientId, severity, title, drugIds }) =>
    JSON.stringify([patientId, severity, title, drugIds]),
  );
  return [...groups.values()].map((group) => ({ ...group[0], isRepeated: group.length > 1 }));
}

/** Returns the sections of the Alerts tab. Each unviewed alert has its own row. */
export function getAlertSections(links) {
  const alerts = getPatientAlerts(links);
  const viewedAlerts = alerts.filter(({ isUnviewed }) => !isUnviewed);
  return [
    { key: 'unviewed', title: 'New for you', data: alerts.filter(({ isUnviewed }) => isUnviewed) },
    { key: 'open', title: 'Still open', data: collapseRepeats(viewedAlerts) },
  ].filter(hasData);
}
