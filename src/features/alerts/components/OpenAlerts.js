import { getLocalDate, groupBy, isAlertOpen } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { AlertRow } from './AlertRow.js';
import { AlertSheet } from './AlertSheet.js';

const MAX_ROW_COUNT = 3;

/** Missed alerts with one `plannedAt` share a row, or one slot could take all `MAX_ROW_COUNT` rows. */
function groupAlertsByRow(alerts) {
  return [
    ...groupBy(alerts, ({ id, kind, plannedAt }) => (kind === 'missed' ? plannedAt : id)).values(),
  ];
}

function MissedSlotRow({ alerts }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const { timeZone } = useTimeFormat();
  const date = getLocalDate(alerts[0].plannedAt, timeZone);
  const slotAlert = {
    ...alerts[0],
    title: `${alerts.length} doses not recorded`,
    drugIds: alerts.flatMap(({ drugIds }) => drugIds),
  };
  return (
    <AlertRow
      alert={slotAlert}
      onPress={isReadOnly ? undefined : () => router.navigate(`/agenda?date=${date}`)}
    />
  );
}

/** Home's card with the most severe open alerts. */
export function OpenAlerts({ title, alerts }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const [selectedId, setSelectedId] = useState(null);
  const rows = groupAlertsByRow(alerts.filter(isAlertOpen));
  const selectedAlert = alerts.find(({ id }) => id === selectedId);
  const hiddenCount = rows.slice(MAX_ROW_COUNT).flat().length;

  function renderRow(rowAlerts) {
    const [alert] = rowAlerts;
    if (rowAlerts.length > 1) return <MissedSlotRow key={alert.id} alerts={rowAlerts} />;
    return <AlertRow key={alert.id} alert={alert} onPress={() => setSelectedId(alert.id)} />;
  }

  return (
    <>
      {rows.length > 0 && (
        <ListGroup title={title}>
          {rows.slice(0, MAX_ROW_COUNT).map(renderRow)}
          {hiddenCount > 0 && (
            <ListRow
              title={`${hiddenCount} more in Alerts`}
              titleColor={isReadOnly ? 'textMuted' : 'brand'}
              onPress={isReadOnly ? undefined : () => router.push('/alerts')}
            />
          )}
        </ListGroup>
      )}
      {selectedAlert && <AlertSheet alert={selectedAlert} onClose={() => setSelectedId(null)} />}
    </>
  );
}
