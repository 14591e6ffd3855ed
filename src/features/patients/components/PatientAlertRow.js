import { formatList, getDrugName } from '@dosewave/domain';
import { ListRow, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useCatalogState } from '../../../hooks/useCatalogState.js';
import { capitalize } from '../../../utils/capitalize.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';

export function PatientAlertRow({ alert, now, onPress }) {
  const { patientName, severity, title, drugIds, lastOccurredAt, isShared } = alert;
  const catalog = useCatalogState((state) => state.catalog);
  const headline = `${SEVERITY_LABELS[severity]}: ${title}`;
  const drugNames = formatList(drugIds.map((drugId) => getDrugName(catalog, drugId)));
  const elapsedText = capitalize(formatElapsedTime(lastOccurredAt, now));
  const origin = isShared ? `${elapsedText} · sent by the patient` : elapsedText;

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
