import { formatDate, formatNumber } from '@dosewave/domain';
import { AdaptiveRow, Banner, StatTile } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useExpiryStatus } from '../../../hooks/useExpiryStatus.js';
import { formatShortDate } from '../../../utils/dateFormats.js';

const EXPIRY_BANNERS = {
  expiring: {
    tone: 'caution',
    title: 'The catalog expires soon',
    message: 'Dose checks stop for every patient unless an import finishes first.',
  },
  expired: {
    tone: 'danger',
    title: 'The catalog has expired',
    message: 'Dose checks are off for every patient until an import finishes.',
  },
};

/** The size and age of the published catalog. */
export function CatalogSummary() {
  const { drugs, deviceInfo } = useCatalog();
  const { status, expiryDate } = useExpiryStatus();
  const banner = EXPIRY_BANNERS[status];
  const importedCount = drugs.filter((drug) => drug.isImported).length;

  return (
    <>
      {banner && <Banner {...banner} />}
      <AdaptiveRow align="stretch">
        <StatTile
          icon="medical"
          label="Products"
          value={formatNumber(drugs.length)}
          caption={`${formatNumber(importedCount)} imported`}
        />
        <StatTile
          icon="calendar"
          color={banner?.tone}
          label="Updated"
          value={formatShortDate(deviceInfo.lastContentUpdate)}
          caption={`${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiryDate, 'MMM YYYY')}`}
        />
      </AdaptiveRow>
    </>
  );
}
