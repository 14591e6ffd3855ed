import { formatList } from '@dosewave/domain';
import { ListRow, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useCatalogState } from '../../../hooks/useCatalogState.js';
import { capitalize } from '../../../utils/capitalize.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';

export function PatientAlertRow({ alert, now, onPress }) {
  const { patientName, severity, title, drugIds, lastOccurredAt, isShared, isRepeated } = alert;
  const catalog = useCatalogState((state) => state.catalog);
  const headline = `${SEVERITY_LABELS[severity]}: ${title}`;
  // A product's strength is omitted, since it would be misread as the dose that was taken.
  const names = drugIds.map((drugId) => catalog.getDrug(drugId)?.name ?? 'A medicine');
  const drugNames = formatList([...new Set(names)]);
  const elapsedText = formatElapsedTime(lastOccurredAt, now);
  const timeText = isRepeated ? `Repeated, last ${elapsedText}` : capitalize(elapsedText);
  const origin = isShared ? `${timeText} · sent by the patient` : timeText;

  return (
    <ListRow
      icon={TONE_ICONS[severity]}
      iconColor={severity}
      title={patientName}
      aria-label={[patientName, headline, drugNames, origin].join('. ')}
      onPress={onPress}
    >
      <Text variant="caption" color={severity} isBold>
        {headline}
      </Text>
      <Text variant="caption">{drugNames}</Text>
      <Text variant="caption">{origin}</Text>
    </ListRow>
  );
}
