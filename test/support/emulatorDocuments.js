import { PORTS, PROJECT_ID } from '../../dev/emulatorConfig.js';
import { requestEmulator } from './emulatorRequest.js';

const ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

function encodeValue(value) {
  if (value === null) return { nullValue: null };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (Number.isInteger(value)) return { integerValue: String(value) };
  if (typeof value === 'number') return { doubleValue: value };
  if (typeof value === 'boolean') return { booleanValue: value };
  if (typeof value === 'string') return { stringValue: value };
  return { mapValue: { fields: mapValues(value, encodeValue) } };
}

function decodeValue(value) {
  if ('integerValue' in value) return Number(value.integerValue);
  if ('arrayValue' in value) return (value.arrayValue.values ?? []).map(decodeValue);
  if ('mapValue' in value) return mapValues(value.mapValue.fields ?? {}, decodeValue);
  return Object.values(value)[0];
}

function decodeDocument({ fields: { syncedAt, ...fields } }) {
  return mapValues(fields, decodeValue);
}

function callFirestore(methodName, body) {
  const path = `/v1/${ROOT}:${methodName}`;
  return requestEmulator({ port: PORTS.firestore, method: 'POST', path, body });
}

function createWrite(collection, id, data) {
  return {
    update: { name: `${ROOT}/${collection}/${id}`, fields: mapValues(data, encodeValue) },
    updateTransforms: [{ fieldPath: 'syncedAt', setToServerValue: 'REQUEST_TIME' }],
  };
}

/** Writes `documents` under their `id` as the server, in one commit, and stamps `syncedAt`. */
export async function writeDocuments(collection, documents) {
  const writes = documents.map((document) => createWrite(collection, document.id, document));
  await callFirestore('commit', { writes });
}

/** Replaces the top-level fields in `changes` as the server, and stamps `syncedAt`. */
export async function updateDocument(collection, id, changes) {
  const updateMask = { fieldPaths: Object.keys(changes) };
  await callFirestore('commit', {
    writes: [{ ...createWrite(collection, id, changes), updateMask }],
  });
}

/** Deletes a document as the server, without a tombstone. */
export async function deleteDocument(collection, id) {
  await callFirestore('commit', { writes: [{ delete: `${ROOT}/${collection}/${id}` }] });
}

/** Returns a document's data without `syncedAt`, or null if it does not exist. */
export async function readDocument(collection, id) {
  const [result] = await callFirestore('batchGet', { documents: [`${ROOT}/${collection}/${id}`] });
  return result.found ? decodeDocument(result.found) : null;
}

/** Returns the documents whose fields equal those of `fieldValues`, such as `{ userId }`. */
export async function queryDocuments(collection, fieldValues) {
  const filters = Object.entries(fieldValues).map(([fieldPath, value]) => ({
    fieldFilter: { field: { fieldPath }, op: 'EQUAL', value: encodeValue(value) },
  }));
  const results = await callFirestore('runQuery', {
    structuredQuery: {
      from: [{ collectionId: collection }],
      where: { compositeFilter: { op: 'AND', filters } },
    },
  });
  return results.flatMap(({ document }) => (document ? [decodeDocument(document)] : []));
}
