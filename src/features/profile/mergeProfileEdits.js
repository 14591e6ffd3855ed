/**
 * Applies the differences between `initialProfile` and the form's `fields` to the current
 * `profile`, so that a save keeps what another phone changed while the form was open.
 */
export function mergeProfileEdits({ initialProfile, profile, fields }) {
  if (!initialProfile || !profile) return fields;
  const mergedFields = Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value === initialProfile[name] ? profile[name] : value,
    ]),
  );
  const addedIds = fields.allergyIds.filter((id) => !initialProfile.allergyIds.includes(id));
  const removedIds = initialProfile.allergyIds.filter((id) => !fields.allergyIds.includes(id));
  const keptIds = profile.allergyIds.filter((id) => !removedIds.includes(id));
  return { ...mergedFields, allergyIds: [...new Set([...keptIds, ...addedIds])] };
}
