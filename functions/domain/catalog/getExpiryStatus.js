import { dayjs } from '../time/dayjs.js';

const DEVICE_LIFETIME_YEARS = 2;
const EXPIRY_WARNING_DAYS = 60;

function getStatus(remainingDays) {
  if (remainingDays > EXPIRY_WARNING_DAYS) return 'valid';
  return remainingDays >= 0 ? 'expiring' : 'expired';
}

/**
 * The device is usable through `expiryDate`, two years after its last content update. Days are
 * counted in UTC, so that the phone and the server agree.
 */
export function getExpiryStatus({ deviceInfo, now }) {
  const expiryDay = dayjs.utc(deviceInfo.lastContentUpdate).add(DEVICE_LIFETIME_YEARS, 'year');
  const remainingDays = expiryDay.diff(dayjs.utc(now).startOf('day'), 'day');
  return {
    status: getStatus(remainingDays),
    expiryDate: expiryDay.format('YYYY-MM-DD'),
    remainingDays,
  };
}

export function isDeviceExpired({ catalog, now }) {
  return getExpiryStatus({ deviceInfo: catalog.deviceInfo, now }).status === 'expired';
}
