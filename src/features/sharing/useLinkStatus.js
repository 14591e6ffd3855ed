import { formatRelativeDate, getCareLinkState, getLocalDate } from '@dosewave/domain';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

/** Returns the `label`, `color` and `detail` of an active link, and an invitation's `icon` too. */
export function useLinkStatus(link) {
  const now = useNow();
  const { timeZone } = useTimeFormat();
  const formatDay = (at) =>
    formatRelativeDate(getLocalDate(at, timeZone), getLocalDate(now, timeZone));
  const state = getCareLinkState(link, now);

  if (state === 'active') {
    return { label: 'Active', color: 'brand', detail: `since ${formatDay(link.activatedAt)}` };
  }
  if (state === 'expired') {
    return { label: 'Expired', color: 'textMuted', icon: 'hourglass', detail: 'tap to send again' };
  }
  if (link.mailStatus === 'failed') {
    return { label: 'Not sent', color: 'caution', icon: 'warning', detail: 'tap to send again' };
  }
  return {
    label: link.mailStatus === 'sent' ? 'Invited' : 'Sending',
    color: 'info',
    icon: 'mail',
    detail: `expires ${formatDay(link.expiresAt)}`,
  };
}
