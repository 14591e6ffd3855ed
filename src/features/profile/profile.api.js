/** Queues the profile, and the unit system in which it was entered. */
export function saveProfile({ client, clock }, { fields, unitSystem, previousProfile }) {
  const { uid } = client.sessionStore.getState();
  const isSameWeight = fields.weightKg === previousProfile?.weightKg;
  const profile = {
    ...fields,
    weightUpdatedAt: isSameWeight ? previousProfile.weightUpdatedAt : clock.getNow(),
    // After the first save, only the time-zone prompt changes the zone.
    timeZone: previousProfile?.timeZone ?? clock.getTimeZone(),
  };
  return client.enqueueWrite([
    { type: 'set', collection: 'profiles', id: uid, data: profile },
    { type: 'merge', collection: 'users', id: uid, data: { settings: { unitSystem } } },
  ]);
}
