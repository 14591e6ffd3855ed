import { useStore } from 'zustand';

import { useClient } from '../contexts/ClientContext.js';

/** Selects from the account, its user document and the sync status. */
export function useSession(selector) {
  return useStore(useClient().sessionStore, selector);
}
