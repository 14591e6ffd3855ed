import { getExpiryStatus } from '@dosewave/domain';
import { useCatalogState } from './useCatalogState.js';
import { useNow } from './useNow.js';

/** Returns the device's expiry status, or null until the content date has been downloaded. */
export function useExpiryStatus() {
  const deviceInfo = useCatalogState((state) => state.deviceInfo);
  const now = useNow();
  return deviceInfo ? getExpiryStatus({ deviceInfo, now }) : null;
}
