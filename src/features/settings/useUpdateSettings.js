import { useClient } from '../../contexts/ClientContext.js';
import { STORAGE_ERROR_MESSAGE } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';
import { updateUser } from './settings.api.js';

/** Returns a function that changes some of the account's settings, and reports a failure. */
export function useUpdateSettings() {
  const client = useClient();
  return (settings) =>
    updateUser(client, { settings }).catch(() =>
      showToast({ tone: 'danger', message: STORAGE_ERROR_MESSAGE }),
    );
}
