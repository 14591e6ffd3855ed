import { isDeviceExpired } from '../catalog/index.js';
import { getUniqueValues } from '../collections.js';
import { compareSeverity } from '../verdict/findings.js';

/** Bounds the size of a standing alert. Older causes remain in `repeatCount` only. */
const MAX_CAUSE_TIME_COUNT = 200;

/** Firestore reorders the keys of a map, so findings are compared by rule, not as JSON. */
function getContentKey({ message, advice, drugIds, findings, causeTimes, resolvedAt }) {
  const rules = findings.map(({ rule }) => rule);
  return JSON.stringify([message, advice, drugIds, rules, causeTimes, resolvedAt]);
}

/** Replaces the stored causes that were derived again. An alert with no cause left is resolved. */
function updateAlert({ stored, derived, isRederived, now }) {
  const unlistedCount = stored.repeatCount - stored.causeTimes.length;
  const isUnlisted = (at) => unlistedCount > 0 && at < stored.causeTimes[0];
  const causeTimes = [
    ...stored.causeTimes.filter(
      (at) => !isRederived(stored, at) && !derived?.causeTimes.includes(at),
    ),
    ...(derived?.causeTimes ?? []).filter((at) => !isUnlisted(at)),
  ].sort((first, second) => first - second);
  if (causeTimes.length === 0) return { ...stored, resolvedAt: now };

  const alert = {
    ...stored,
    ...(derived?.lastOccurredAt === causeTimes.at(-1) && derived),
    causeTimes: causeTimes.slice(-MAX_CAUSE_TIME_COUNT),
    repeatCount: unlistedCount + causeTimes.length,
    createdAt: unlistedCount > 0 ? stored.createdAt : causeTimes[0],
    lastOccurredAt: causeTimes.at(-1),
    ...getDeliveryState(stored),
  };
  return getContentKey(alert) === getContentKey(stored) ? stored : alert;
}

function getDeliveryState({ pushedAt = null, acknowledged = false, sharedWith = [] } = {}) {
  return { pushedAt, acknowledged, sharedWith };
}

function mergeAlert({ stored, derived, isRederived, now }) {
  // An acknowledgement can be stored before the server has written the alert's content.
  const hasContent = Boolean(stored?.kind);
  if (hasContent && !stored.resolvedAt) return updateAlert({ stored, derived, isRederived, now });
  if (!derived) return hasContent ? stored : null;
  const causeTimes = derived.causeTimes.slice(-MAX_CAUSE_TIME_COUNT);
  return { ...stored, ...derived, causeTimes, ...getDeliveryState(stored) };
}

/**
 * Applies the result of `deriveAlerts` for `[startAt, endAt]` to the stored alerts: creates, counts,
 * resolves and reopens them. Returns all alerts, most severe and then newest first; one that did
 * not change keeps its identity. Nothing is resolved merely because it could not be derived, as
 * with an incomplete history or an expired device.
 */
export function mergeAlerts({
  catalog,
  storedAlerts,
  derivedAlerts,
  startAt,
  endAt = Infinity,
  now,
  isHistoryComplete = true,
}) {
  const isExpired = isDeviceExpired({ catalog, now });
  // A dose that the server's clock has declared missed may not be missed yet at this `now`.
  const isRederived = ({ kind }, at) =>
    isHistoryComplete &&
    at >= startAt &&
    at <= endAt &&
    (kind === 'missed' ? at < now : !isExpired);
  const storedById = new Map(storedAlerts.map((alert) => [alert.id, alert]));
  const derivedById = new Map(derivedAlerts.map((alert) => [alert.id, alert]));

  return getUniqueValues([...storedById.keys(), ...derivedById.keys()])
    .map((id) =>
      mergeAlert({ stored: storedById.get(id), derived: derivedById.get(id), isRederived, now }),
    )
    .filter((alert) => alert !== null)
    .sort(
      (first, second) =>
        compareSeverity(first, second) || second.lastOccurredAt - first.lastOccurredAt,
    );
}

/** True for an alert that still holds and that the patient has not acknowledged. */
export function isAlertOpen({ resolvedAt, acknowledged }) {
  return !resolvedAt && !acknowledged;
}
