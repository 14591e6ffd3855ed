import { getLocalDate } from '@dosewave/domain';
import { memo } from 'react';

import { IconButton, ListRow, PendingMark } from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { deleteRecord } from '../history.api.js';

export const SymptomRow = memo(function SymptomRow({ symptom, onOpenDay }) {
  const client = useClient();
  const { isReadOnly } = usePatientSource();
  const { formatTime, timeZone } = useTimeFormat();
  const isPending = usePatient((patient) => patient.pendingIds.has(symptom.id));
  const deleteButton = (
    <IconButton
      variant="plain"
      icon="trash-outline"
      label={`Delete ${symptom.term}`}
      onPress={() =>
        deleteRecord(client, { collection: 'symptoms', record: symptom, name: symptom.term })
      }
    />
  );

  return (
    <ListRow
      icon="thermometer"
      iconColor="caution"
      title={symptom.term}
      subtitle={`Symptom at ${formatTime(symptom.at)}`}
      action={!isReadOnly && deleteButton}
      onPress={() => onOpenDay(getLocalDate(symptom.at, timeZone))}
    >
      {isPending && <PendingMark />}
    </ListRow>
  );
});
