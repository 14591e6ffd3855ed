import { isAlertOpen } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { AlertRow } from './AlertRow.js';
import { AlertSheet } from './AlertSheet.js';

const MAX_ROW_COUNT = 3;

/** Home's card with the most severe open alerts. */
export function OpenAlerts({ title, alerts }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const [selectedId, setSelectedId] = useState(null);
  const openAlerts = alerts.filter(isAlertOpen);
  const selectedAlert = alerts.find(({ id }) => id === selectedId);
  const hiddenCount = openAlerts.length - MAX_ROW_COUNT;

  return (
    <>
      {openAlerts.length > 0 && (
        <ListGroup title={title}>
          {openAlerts.slice(0, MAX_ROW_COUNT).map((alert) => (
            <AlertRow key={alert.id} alert={alert} onPress={() => setSelectedId(alert.id)} />
          ))}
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
