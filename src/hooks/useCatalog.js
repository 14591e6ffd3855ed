import { addCustomDrugs } from '@dosewave/domain';
import { useMemo } from 'react';

import { useCatalogState } from './useCatalogState.js';
import { usePatient } from './usePatient.js';

/** Returns the catalog with the current patient's custom drugs, or null before its download. */
export function useCatalog() {
  const catalog = useCatalogState((state) => state.catalog);
  const customDrugs = usePatient((state) => state.customDrugs);
  return useMemo(() => catalog && addCustomDrugs(catalog, customDrugs), [catalog, customDrugs]);
}
