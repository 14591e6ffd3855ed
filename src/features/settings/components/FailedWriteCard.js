import { useState } from 'react';

import {
  Button,
  ButtonRow,
  Card,
  Column,
  ConfirmSheet,
  FieldError,
  Text,
} from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { getPath } from '../../../sync/versions.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { describeWrite } from '../syncStatus.js';

const EXPLANATIONS = {
  refused: 'The server did not accept this change. Try again, or dismiss it and enter it again.',
  unreadable:
    'It was damaged on this phone before it could be sent. Check your recent doses and plans.',
};

export function FailedWriteCard({ entry: { id, writes, failureReason } }) {
  const client = useClient();
  const catalog = useCatalog();
  const timeFormat = useTimeFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useAsyncAction((updateEntry) => {
    setIsConfirming(false);
    return updateEntry(id);
  });
  const isRefused = failureReason === 'refused';

  return (
    <Card>
      <Column gap="xs">
        {writes.map((write) => (
          <Text key={getPath(write)} variant="label">
            {describeWrite({ write, catalog, timeFormat })}
          </Text>
        ))}
        {!isRefused && <Text variant="label">A change could not be read</Text>}
        <Text variant="caption">{EXPLANATIONS[failureReason]}</Text>
      </Column>
      <FieldError message={request.error && STORAGE_ERROR_MESSAGE} />
      <ButtonRow>
        {isRefused && (
          <Button
            variant="secondary"
            label="Try again"
            onPress={() => request.run(client.retryFailedWrite)}
          />
        )}
        <Button variant="dangerText" label="Dismiss" onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Dismiss this change?"
        message="It is removed from this phone, and no longer counts in your history, reminders or dose checks."
        confirmLabel="Dismiss change"
        isDestructive
        onConfirm={() => request.run(client.dismissFailedWrite)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
