import { formatRelativeDate, getCareLinkState, getLocalDate } from '@dosewave/domain';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

const INVITE_BADGES = {
  sending: { tone: 'neutral', icon: 'paper-plane', label: 'Sending' },
  sent: { tone: 'info', icon: 'time', label: 'Invited' },
  failed: { tone: 'caution', icon: 'warning', label: 'Not sent' },
};

/** Returns the `badge` and one-line `caption` of an active link or an invitation. */
export function useLinkStatus(link) {
  const now = useNow();
  const { timeZone } = useTimeFormat();
  const formatDay = (at) =>
    formatRelativeDate(getLocalDate(at, timeZone), getLocalDate(now, timeZone));

  switch (getCareLinkState(link, now)) {
    case 'active':
      return {
        badge: { tone: 'brand', icon: 'checkmark', label: 'Active' },
        caption: `${link.hcpSpecialty} · since ${formatDay(link.activatedAt)}`,
      };
    case 'expired':
      return {
        badge: { tone: 'neutral', icon: 'hourglass', label: 'Expired' },
        caption: `Expired ${formatDay(link.expiresAt)}`,
      };
    default:
      return {
        badge: INVITE_BADGES[link.mailStatus],
        caption:
          link.mailStatus === 'failed'
            ? 'The email failed. Send it again.'
            : `Expires ${formatDay(link.expiresAt)}`,
      };
  }
}
