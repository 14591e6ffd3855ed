import { findSymptomMatches, formatInSentence, formatList } from '@dosewave/domain';

import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';

function describeMatches(matches) {
  if (matches.length === 0) return null;
  const names = formatList(matches.map(({ name }) => formatInSentence(name)));
  return `Listed as a side effect of ${names}. It can also have other causes.`;
}

/** Lists `symptoms`, each with the drugs that were active then and whose label lists it. */
export function DaySymptoms({ symptoms, records }) {
  const { formatTime } = useTimeFormat();
  if (symptoms.length === 0) return null;
  return (
    <ListGroup title="Symptoms">
      {symptoms.map((symptom) => (
        <ListRow
          key={symptom.id}
          icon="thermometer"
          iconColor="caution"
          title={`${symptom.term} at ${formatTime(symptom.at)}`}
          subtitle={describeMatches(findSymptomMatches({ ...records, symptom }))}
        />
      ))}
    </ListGroup>
  );
}
