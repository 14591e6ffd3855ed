import { getLocalDate, isAlertOpen } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { Banner, Button, ButtonRow } from '../../../components/ui/index.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { useAcknowledge } from '../useAcknowledge.js';
import { ShareActions } from './ShareActions.js';

/** The patient's buttons under an alert's detail. */
export function AlertActions({ alert, summary, summaryRef, isSharing, onChangeSharing, onClose }) {
  const router = useRouter();
  const { timeZone } = useTimeFormat();
  const acknowledgement = useAcknowledge({ alerts: [alert], onDone: onClose });
  const needsMark = alert.kind === 'missed' && !alert.resolvedAt;

  function openScreen(href) {
    onClose();
    router.navigate(href);
  }

  if (isSharing) {
    return (
      <ShareActions
        alert={alert}
        summary={summary}
        summaryRef={summaryRef}
        onInvite={() => openScreen('/sharing')}
        onDone={() => onChangeSharing(false)}
      />
    );
  }
  return (
    <>
      {acknowledgement.error && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      {needsMark && (
        <Button
          label="Mark it in the Agenda"
          onPress={() => openScreen(`/agenda?date=${getLocalDate(alert.plannedAt, timeZone)}`)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label="Share"
          onPress={() => onChangeSharing(true)}
        />
        {isAlertOpen(alert) && (
          <Button
            variant={needsMark ? 'secondary' : 'primary'}
            label="Acknowledge"
            isLoading={acknowledgement.isRunning}
            onPress={acknowledgement.run}
          />
        )}
      </ButtonRow>
    </>
  );
}
