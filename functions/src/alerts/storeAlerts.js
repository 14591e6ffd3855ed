import { deriveAlerts, mergeAlerts } from '@dosewave/domain';
import { getQueryData, stampEdit } from '../support/documents.js';
import { loadIntakes, loadPatient, queryOwned, whereInRange } from '../support/patientRecords.js';
import { createConditionalWrite, writeUntilStable } from '../support/writeUntilStable.js';

/** Returns by id the snapshots of the derived alerts, and of all that may have a cause in `range`. */
async function loadAlertSnapshots(context, { userId, range, derivedAlerts }) {
  const alerts = queryOwned(context, 'alerts', userId);
  const queries = [whereInRange(alerts, 'lastOccurredAt', range)];
  if (range.endAt < Infinity) {
    // Only an alert with several causes can have one in the range and its last after it.
    const laterRange = { startAt: range.endAt, endAt: Infinity };
    queries.push(
      whereInRange(alerts.where('isRepeated', '==', true), 'lastOccurredAt', laterRange),
    );
  }
  const results = await Promise.all(queries.map((query) => query.get()));
  const snapshotsById = new Map(
    results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.id, snapshot]),
  );

  await Promise.all(
    derivedAlerts
      .filter(({ id }) => !snapshotsById.has(id))
      .map(async ({ id }) => snapshotsById.set(id, await context.db.doc(`alerts/${id}`).get())),
  );
  return snapshotsById;
}

/** True if a resolved alert is reopened by another cause, which needs its own push; not by an undo. */
function hasRecurred(stored, alert) {
  return Boolean(stored?.resolvedAt) && alert.lastOccurredAt !== stored.lastOccurredAt;
}

async function getAlertWrites(context, userId, range) {
  const now = context.clock.getNow();
  const patient = await loadPatient(context, userId);
  const [intakes, symptoms] = await Promise.all([
    loadIntakes(context, patient, range),
    getQueryData(whereInRange(queryOwned(context, 'symptoms', userId), 'at', range)),
  ]);
  const derivedAlerts = deriveAlerts({ ...patient, intakes, symptoms, ...range, now });

  const snapshotsById = await loadAlertSnapshots(context, { userId, range, derivedAlerts });
  const storedAlerts = [...snapshotsById.values()].flatMap((snapshot) => snapshot.data() ?? []);
  return mergeAlerts({ catalog: patient.catalog, storedAlerts, derivedAlerts, ...range, now })
    .filter((alert) => !storedAlerts.includes(alert))
    .map((alert) => {
      const snapshot = snapshotsById.get(alert.id);
      const stored = snapshot.data();
      const pushedAt = hasRecurred(stored, alert) ? null : alert.pushedAt;
      const changes = { ...alert, pushedAt, isRepeated: alert.repeatCount > 1 };
      return createConditionalWrite(snapshot, stampEdit({ stored, changes, now }));
    });
}

/** Creates, counts, resolves and reopens a patient's alerts whose causes lie in `range`. */
export function storeAlerts(context, userId, range) {
  return writeUntilStable(context, userId, () => getAlertWrites(context, userId, range));
}
