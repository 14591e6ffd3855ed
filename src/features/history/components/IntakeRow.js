import { formatDrugDose, MINUTE_MS } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { memo } from 'react';

import { DrugTile } from '../../../components/dose/index.js';
import { Badge, ListRow, PendingMark, Text } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { usePlanZoneTime } from '../usePlanZoneTime.js';

const NOTABLE_DELAY_MS = 30 * MINUTE_MS;

function describeTiming({ status, at, plannedAt }, formatTime) {
  if (status === 'skipped') return `Planned for ${formatTime(at)}`;
  const takenText = `Taken at ${formatTime(at)}`;
  const isAsPlanned = plannedAt === null || Math.abs(at - plannedAt) < NOTABLE_DELAY_MS;
  return isAsPlanned ? takenText : `${takenText} · planned ${formatTime(plannedAt)}`;
}

export const IntakeRow = memo(function IntakeRow({ intake }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const { formatTime } = useTimeFormat();
  const drug = useCatalog().getDrug(intake.drugId);
  const isPending = usePatient((patient) => patient.pendingIds.has(intake.id));
  const planZoneTime = usePlanZoneTime(intake);
  const openEditor = () => router.push({ pathname: '/intake', params: { intakeId: intake.id } });

  return (
    <ListRow
      leading={<DrugTile drug={drug} />}
      title={formatDrugDose({ ...intake, drug })}
      subtitle={describeTiming(intake, formatTime)}
      trailing={intake.status === 'skipped' && <Badge icon="close" label="Skipped" />}
      onPress={isReadOnly ? undefined : openEditor}
    >
      {planZoneTime && <Text variant="caption">{planZoneTime}</Text>}
      {isPending && <PendingMark />}
    </ListRow>
  );
});
