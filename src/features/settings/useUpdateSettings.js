import { useClient } from '../../contexts/ClientContext.js';
import { showStorageError } from '../../utils/storageError.js';
import { updateUser } from './settings.api.js';

/** Returns a function that changes some of the account's settings, and reports a failure. */
export function useUpdateSettings() {
  const client = useClient();
  return (settings) => updateUser(client, { settings }).catch(showStorageError);
}
