import { getActiveUser } from '../support/documents.js';
import { getAffectedRanges } from './getAffectedRanges.js';
import { storeAlerts } from './storeAlerts.js';
import { updateMissedDoseTimer } from './updateMissedDoseTimer.js';

/** Brings a patient's alerts since `startAt`, and their missed-dose timer, up to date. */
export async function reconcileAlertsSince(context, userId, startAt) {
  const checkedAt = context.clock.getNow();
  await storeAlerts(context, userId, { startAt, endAt: Infinity });
  await updateMissedDoseTimer(context, userId, { startAt, endAt: checkedAt });
}

/**
 * Handles a write to an intake, plan, profile or symptom. The event only selects the time range;
 * the result depends on current state alone, so events can repeat or arrive in any order.
 */
export async function reconcileAlerts(context, change) {
  const { userId } = change.after ?? change.before;
  // Erasure triggers this for every record that it deletes.
  if (!(await getActiveUser(context, userId))) return;
  const [catalog, profile] = await Promise.all([
    context.loadCatalog(),
    context.db.doc(`profiles/${userId}`).get(),
  ]);
  const now = context.clock.getNow();

  for (const range of getAffectedRanges(change, { catalog, profile: profile.data(), now })) {
    if (range.endAt === Infinity) await reconcileAlertsSince(context, userId, range.startAt);
    else await storeAlerts(context, userId, range);
  }
}
