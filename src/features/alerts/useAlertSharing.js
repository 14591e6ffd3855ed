import { formatList } from '@dosewave/domain';
import { useState } from 'react';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { STORAGE_ERROR_MESSAGE } from '../../utils/storageError.js';
import { shareWithHcps } from './alerts.api.js';
import { formatSummaryText } from './formatSummaryText.js';

const ERROR_MESSAGES = {
  unavailable: 'Sending to your professionals needs the internet. Connect, then try again.',
  'storage/write-failed': STORAGE_ERROR_MESSAGE,
};
const DEFAULT_ERROR_MESSAGE = 'That could not be shared. Try again, or choose another way.';

/**
 * Returns the three ways to share an alert. One runs at a time. `recipientNames` is null until the
 * alert is sent to professionals, and empty if none is linked.
 */
export function useAlertSharing({ alert, summary, summaryRef }) {
  const client = useClient();
  const { database, sharing } = useServices();
  const [recipientNames, setRecipientNames] = useState(null);
  const { run, isRunning, error } = useAsyncAction((share) => {
    setRecipientNames(null);
    return share();
  });

  async function sendToHcps() {
    const links = await shareWithHcps({ client, database }, alert);
    setRecipientNames(formatList(links.map(({ hcpName, hcpEmail }) => hcpName ?? hcpEmail)));
  }

  return {
    isRunning,
    recipientNames,
    errorMessage: error && (ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE),
    shareImage: () => run(() => sharing.shareView(summaryRef)),
    shareText: () => run(() => sharing.shareText(formatSummaryText(summary))),
    sendToHcps: () => run(sendToHcps),
  };
}
