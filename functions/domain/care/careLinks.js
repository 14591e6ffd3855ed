import { DAY_MS } from '../time/index.js';

export const INVITE_LIFETIME_MS = 14 * DAY_MS;

/** Returns a link's `status`, or `expired` for an invite at or after its `expiresAt`. */
export function getCareLinkState(link, now) {
  return link.status === 'invited' && now >= link.expiresAt ? 'expired' : link.status;
}
