/** Stores a custom drug and returns its document. With no `id`, an identical one is reused. */
export async function saveCustomDrug(client, { id, name, form }) {
  const { customDrugs } = client.patientSource.store.getState();
  const duplicate = customDrugs.find(
    (drug) => drug.form === form && drug.name.toLowerCase() === name.toLowerCase(),
  );
  const data = { id: id ?? duplicate?.id ?? client.createDocumentId(), name, form };
  await client.enqueueWrite([{ type: 'set', collection: 'customDrugs', id: data.id, data }]);
  return data;
}
