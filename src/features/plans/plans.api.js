import { endPlan, findCurrentPlan, movePlanToTimeZone } from '@dosewave/domain';
import { createDraft } from './planDraft.js';

const getPatient = (client) => client.patientSource.store.getState();

/** True if one of `editedPlans` is no longer the current version of its series. */
export function hasOutdatedPlan(client, { editedPlans, now }) {
  const { plans } = getPatient(client);
  return editedPlans.some(
    ({ id, seriesId }) => findCurrentPlan({ plans, seriesId, now })?.id !== id,
  );
}

/** Queues plan documents that commit together. */
export function writePlans(client, plans) {
  return client.enqueueWrite(
    plans.map((data) => ({ type: 'set', collection: 'plans', id: data.id, data })),
  );
}

/** Queues the new versions of `steps` together with the versions that they end. */
export function savePlan(client, options) {
  const { documents } = createDraft(
    { ...options, createId: client.createDocumentId },
    getPatient(client),
  );
  return writePlans(client, documents);
}

/** Stops a plan, or every remaining step of a taper. */
export function stopPlans(client, { editedPlans, now }) {
  const { plans } = getPatient(client);
  return writePlans(
    client,
    editedPlans.flatMap(({ seriesId }) => endPlan({ plans, seriesId, now })),
  );
}

/** Moves `movedPlans` and the profile to `timeZone`. */
export async function moveToTimeZone(client, { movedPlans, timeZone, now }) {
  const { plans, intakes, profile } = getPatient(client);
  // One entry per plan: rules read the previous version of each, and limit the reads of an entry.
  for (const { seriesId } of movedPlans) {
    const id = client.createDocumentId();
    await writePlans(
      client,
      movePlanToTimeZone({ plans, seriesId, id, timeZone, intakes, now }).documents,
    );
  }
  if (!profile) return;
  // A travelling phone is often offline; its whole profile would overwrite another phone's edit.
  await client.enqueueWrite([
    { type: 'merge', collection: 'profiles', id: profile.id, data: { timeZone } },
  ]);
}
