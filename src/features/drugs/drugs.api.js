const MAX_RECENT_DRUG_COUNT = 6;

/** Moves `drug` to the front of the recently viewed list, in place of its group's other drugs. */
export function saveRecentDrug({ client, catalog }, drug) {
  const otherIds = client.preferencesStore
    .getState()
    .recentDrugIds.filter((id) => catalog.getDrug(id)?.groupId !== drug.groupId);
  const recentDrugIds = [drug.id, ...otherIds].slice(0, MAX_RECENT_DRUG_COUNT);
  return client.setPreferences({ recentDrugIds });
}
