import { createLinkSummary, MAX_OPEN_ALERT_COUNT, mergeById } from '@dosewave/domain';
import { queryOpenProposals } from '../proposals/proposalDocument.js';
import { getActiveUser, hasChanges } from '../support/documents.js';
import { queryOwned } from '../support/patientRecords.js';
import { createConditionalWrite, writeUntilStable } from '../support/writeUntilStable.js';
import { queryActiveLinks } from './careLinkDocument.js';

/** Danger alerts have their own query, so that many newer missed doses cannot hide one. */
async function loadAlerts(context, patientId, links) {
  const openAlerts = queryOwned(context, 'alerts', patientId)
    .where('acknowledged', '==', false)
    .where('resolvedAt', '==', null)
    .orderBy('lastOccurredAt', 'desc')
    .limit(MAX_OPEN_ALERT_COUNT);
  const unviewedIds = [...new Set(links.flatMap((link) => link.get('unviewedAlertIds')))];

  const [latest, dangers, ...unviewed] = await Promise.all([
    openAlerts.get(),
    openAlerts.where('severity', '==', 'danger').get(),
    ...unviewedIds.map((id) => context.db.doc(`alerts/${id}`).get()),
  ]);
  const snapshots = [...latest.docs, ...dangers.docs, ...unviewed].filter(({ exists }) => exists);
  return mergeById(snapshots.map((snapshot) => snapshot.data()));
}

async function getSummaryWrites(context, patientId) {
  const { docs: links } = await queryActiveLinks(context, patientId).get();
  if (links.length === 0) return [];
  const [patient, alerts, proposals] = await Promise.all([
    getActiveUser(context, patientId),
    loadAlerts(context, patientId, links),
    queryOpenProposals(context, patientId).get(),
  ]);
  if (!patient) return [];

  return links.flatMap((snapshot) => {
    const link = snapshot.data();
    const ownProposals = proposals.docs.filter((plan) => plan.get('prescribedBy') === link.hcpId);
    const summary = createLinkSummary({
      link,
      patient,
      alerts,
      proposalCount: ownProposals.length,
    });
    return hasChanges(link, { summary }) ? createConditionalWrite(snapshot, { summary }) : [];
  });
}

/** Rebuilds the `summary` of each of a patient's active links. A revoked link never gets one. */
export function updateSummaries(context, patientId) {
  return writeUntilStable(context, patientId, () => getSummaryWrites(context, patientId));
}
