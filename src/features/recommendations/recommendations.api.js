const COLLECTION = 'recommendations';
const MAX_TEXT_LENGTH = 2000;

/** Recommendations are computed; only a dismissal is stored. */
export function dismissRecommendation(client, { id, text, reason }, now) {
  const data = { text, reason: reason.slice(0, MAX_TEXT_LENGTH), createdAt: now, dismissed: true };
  return client.enqueueWrite([{ type: 'set', collection: COLLECTION, id, data }]);
}

export function restoreRecommendations(client, recommendations) {
  return client.enqueueWrite(
    recommendations.map(({ id }) => ({ type: 'delete', collection: COLLECTION, id })),
  );
}
