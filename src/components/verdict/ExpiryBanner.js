import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { formatLongDate } from '../../utils/dateFormats.js';
import { Banner } from '../ui/index.js';

/** Warns before the device expires, and says that verdicts are off once it has. */
export function ExpiryBanner() {
  const expiry = useExpiryStatus();
  if (expiry === null || expiry.status === 'valid') return null;
  const date = formatLongDate(expiry.expiryDate);

  if (expiry.status === 'expiring') {
    return (
      <Banner
        tone="caution"
        title="Dosewave expires soon"
        message={`Dose checks stop after ${date} unless the medicine information is updated. Go online to get any update.`}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title="Dosewave has expired"
      message={`Its medicine information was valid until ${date}. Dose checks, their alerts and recommendations are off, and curves may be wrong. Ask a pharmacist instead. Recording and the agenda still work.`}
    />
  );
}
