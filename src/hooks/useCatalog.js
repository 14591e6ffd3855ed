import { addCustomDrugs } from '@dosewave/domain';
import { memoizeOne } from 'memoize-one';
import { useMemo } from 'react';

import { useCatalogState } from './useCatalogState.js';
import { usePatient } from './usePatient.js';

// Components share one result, because caches such as that of useDrugColors compare it by identity.
const getPatientCatalog = memoizeOne(addCustomDrugs);

/** Returns the catalog with the current patient's custom drugs, or null before its download. */
export function useCatalog() {
  const catalog = useCatalogState((state) => state.catalog);
  const customDrugs = usePatient((state) => state.customDrugs);
  return useMemo(() => catalog && getPatientCatalog(catalog, customDrugs), [catalog, customDrugs]);
}
