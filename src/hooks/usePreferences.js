import { useStore } from 'zustand';

import { useClient } from '../contexts/ClientContext.js';

/** Selects from the settings that stay on this phone; `client.setPreferences` changes them. */
export function usePreferences(selector) {
  return useStore(useClient().preferencesStore, selector);
}
