import { useStore } from 'zustand';

import { useClient } from '../contexts/ClientContext.js';

/** Selects from `{ status: 'loading' | 'ready' | 'error', catalog, deviceInfo }`. */
export function useCatalogState(selector) {
  return useStore(useClient().catalogStore, selector);
}
