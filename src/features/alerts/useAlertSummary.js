import {
  describeFinding,
  formatDate,
  getDrugName,
  getLocalDate,
  getSources,
} from '@dosewave/domain';
import { SEVERITY_LABELS } from '../../components/ui/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

/**
 * Returns what an alert's detail and its shared copies state. Dates are absolute, since a copy is
 * read later, and nothing names the patient.
 */
export function useAlertSummary(alert) {
  const catalog = useCatalog();
  const { isReadOnly } = usePatientSource();
  const { timeZone, formatTime } = useTimeFormat();
  const formatInstant = (at) =>
    `${formatDate(getLocalDate(at, timeZone), 'ddd D MMM YYYY')}, ${formatTime(at)}`;
  const { severity, title, advice, drugIds, plannedAt, repeatCount, resolvedAt } = alert;
  const isRepeated = repeatCount > 1;

  const facts = [
    {
      label: drugIds.length === 1 ? 'Medicine' : 'Medicines',
      value: drugIds.map((drugId) => getDrugName(catalog, drugId)).join(', '),
    },
    plannedAt
      ? { label: 'Planned for', value: formatInstant(plannedAt) }
      : { label: isRepeated ? 'Latest' : 'When', value: formatInstant(alert.lastOccurredAt) },
    isRepeated && {
      label: 'Repeated',
      value: `${repeatCount} doses since ${formatInstant(alert.createdAt)}`,
    },
    resolvedAt && { label: 'Status', value: 'Resolved: it no longer applies to the records' },
  ].filter(Boolean);
  const furtherMessages = alert.findings
    .slice(1)
    .map((finding) => describeFinding({ catalog, finding, isTaken: true }).message);

  return {
    severity,
    headline: `${SEVERITY_LABELS[severity]}: ${title}`,
    messages: [alert.message, ...furtherMessages],
    advice: resolvedAt ? null : `${isReadOnly ? 'Advice to the patient: ' : ''}${advice}`,
    facts,
    sources: getSources(catalog, alert.sourceRefs),
  };
}
