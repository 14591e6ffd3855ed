import { createOwnLinksQuery } from '../sharing/index.js';

export function setAlertsAcknowledged(client, { alerts, acknowledged }) {
  return client.enqueueWrite(
    alerts.map(({ id }) => ({ type: 'merge', collection: 'alerts', id, data: { acknowledged } })),
  );
}

/**
 * Adds every linked professional to the alert's `sharedWith`, for the server to notify. Resolves to
 * their links, and rejects with the code `unavailable` when offline.
 */
export async function shareWithHcps({ client, database }, alert) {
  const links = await database.getDocuments(createOwnLinksQuery(alert.userId));
  const activeLinks = links.filter(({ status }) => status === 'active');
  if (activeLinks.length > 0) {
    const data = { sharedWith: activeLinks.map(({ hcpId }) => hcpId) };
    await client.enqueueWrite([{ type: 'merge', collection: 'alerts', id: alert.id, data }]);
  }
  return activeLinks;
}

/** Stores this installation's push token, if the gateway has one. Sign-out deletes it. */
export async function registerPushToken({ client, pushGateway }, { uid, installationId }) {
  const token = await pushGateway.register();
  if (token === null || client.sessionStore.getState().uid !== uid) return;
  await client.enqueueWrite([
    { type: 'set', collection: 'pushTokens', id: `${uid}_${installationId}`, data: { token } },
  ]);
}
