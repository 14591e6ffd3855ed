/** Stores a symptom and resolves to its record. */
export async function logSymptom(client, { term, at }) {
  const symptom = { id: client.createDocumentId(), term, at };
  await client.enqueueWrite([
    { type: 'set', collection: 'symptoms', id: symptom.id, data: symptom },
  ]);
  return symptom;
}

export function deleteSymptom(client, symptom) {
  return client.enqueueWrite([
    { type: 'delete', collection: 'symptoms', id: symptom.id, data: symptom },
  ]);
}
