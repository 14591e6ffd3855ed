import { HOUR_MS, isAlertOpen, MAX_TRACKED_ALERT_COUNT } from '@dosewave/domain';
import { queryActiveLinks } from '../careLinks/careLinkDocument.js';
import { updateSummaries } from '../careLinks/updateSummaries.js';
import { getActiveUser, getQueryData, stampEdit } from '../support/documents.js';
import { queryOwned } from '../support/patientRecords.js';
import { createConditionalWrite, writeUntilStable } from '../support/writeUntilStable.js';
import { createPushWrite } from './pushMessages.js';

/** An older missed dose, found when a phone syncs late, is listed without a push. */
const MAX_MISSED_PUSH_AGE_MS = HOUR_MS;

function appendId(ids, id) {
  return [...ids.filter((otherId) => otherId !== id), id].slice(-MAX_TRACKED_ALERT_COUNT);
}

/** Doses that are missed together give one push, for the alert with the lowest id. */
async function needsMissedPush(context, alert) {
  const isRecent = context.clock.getNow() - alert.lastOccurredAt < MAX_MISSED_PUSH_AGE_MS;
  if (alert.kind !== 'missed' || !isRecent) return false;
  const [patient, slotAlerts] = await Promise.all([
    getActiveUser(context, alert.userId),
    getQueryData(
      queryOwned(context, 'alerts', alert.userId)
        .where('kind', '==', 'missed')
        .where('plannedAt', '==', alert.plannedAt),
    ),
  ]);
  return (
    patient?.settings.remindersEnabled &&
    slotAlerts.every(({ pushedAt }) => !pushedAt) &&
    slotAlerts.find(isAlertOpen)?.id === alert.id
  );
}

/** Returns the topic of the push that the patient still has to get for `alert`, or null. */
async function findPatientTopic(context, alert) {
  if (alert.pushedAt || alert.resolvedAt) return null;
  if (alert.severity === 'danger') return 'danger';
  return (await needsMissedPush(context, alert)) ? 'missed' : null;
}

function getHcpWrites(context, { linkSnapshot, alert, isNewDanger }) {
  const { hcpId, patientId, unviewedAlertIds, sharedAlertIds } = linkSnapshot.data();
  const isNewShare = alert.sharedWith.includes(hcpId) && !sharedAlertIds.includes(alert.id);
  if (!isNewDanger && !isNewShare) return [];
  return [
    createConditionalWrite(linkSnapshot, {
      unviewedAlertIds: appendId(unviewedAlertIds, alert.id),
      sharedAlertIds: isNewShare ? appendId(sharedAlertIds, alert.id) : sharedAlertIds,
    }),
    createPushWrite(context, {
      userId: hcpId,
      topic: isNewDanger ? 'patientDanger' : 'patientShare',
      target: { patientId, alertId: alert.id },
    }),
  ];
}

async function getDeliveryWrites(context, alertId) {
  const snapshot = await context.db.doc(`alerts/${alertId}`).get();
  const alert = snapshot.data();
  // An acknowledgement can be stored before the alert's content.
  if (!alert?.kind) return [];
  const { userId } = alert;

  const topic = await findPatientTopic(context, alert);
  const links = await queryActiveLinks(context, userId).get();
  const hcpWrites = links.docs.flatMap((linkSnapshot) =>
    getHcpWrites(context, { linkSnapshot, alert, isNewDanger: topic === 'danger' }),
  );
  if (!topic) return hcpWrites;

  const now = context.clock.getNow();
  return [
    createConditionalWrite(snapshot, stampEdit({ stored: alert, changes: { pushedAt: now }, now })),
    createPushWrite(context, { userId, topic, target: { patientId: userId, alertId } }),
    ...hcpWrites,
  ];
}

/** Handles a write to an alert: queues each of its pushes once, and updates the link summaries. */
export async function fanOutAlert(context, { id, after }) {
  if (!after) return;
  await writeUntilStable(context, after.userId, () => getDeliveryWrites(context, id));
  await updateSummaries(context, after.userId);
}
