// The phone's stored form of the catalog. Inflating the server's chunks in JavaScript is too slow for
// every start, so this is plain JSON, halved by listing each distinct value of a field once.

/** In bytes, since the text is ASCII. Android cannot read a stored value over about 2 MB. */
const CHUNK_LENGTH = 500_000;

/** The value index of a record that does not have the field. */
const ABSENT_INDEX = -1;

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** A chunk boundary inside a surrogate pair would not survive storage as UTF-8. */
const escapeNonAscii = (json) =>
  json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function packColumn(records, field) {
  const values = [];
  const indexesByJson = new Map();
  const valueIndexes = records.map(({ [field]: value }) => {
    if (value === undefined) return ABSENT_INDEX;
    const json = JSON.stringify(value);
    if (!indexesByJson.has(json)) {
      indexesByJson.set(json, values.length);
      values.push(value);
    }
    return indexesByJson.get(json);
  });
  return { field, values, valueIndexes };
}

function packRecords(records) {
  const fields = [...new Set(records.flatMap(Object.keys))];
  return {
    recordCount: records.length,
    columns: fields.map((field) => packColumn(records, field)),
  };
}

function unpackRecords({ recordCount, columns }) {
  const records = Array.from({ length: recordCount }, () => ({}));
  for (const { field, values, valueIndexes } of columns) {
    valueIndexes.forEach((valueIndex, recordIndex) => {
      if (valueIndex !== ABSENT_INDEX) records[recordIndex][field] = values[valueIndex];
    });
  }
  return records;
}

/** Returns `snapshot` as text chunks that each fit a storage value. */
export function packSnapshot({ deviceInfo, ...collections }) {
  const json = escapeNonAscii(
    JSON.stringify({ deviceInfo, tables: mapValues(collections, packRecords) }),
  );
  return Array.from({ length: Math.ceil(json.length / CHUNK_LENGTH) }, (_, index) =>
    json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

/** Reverses `packSnapshot`. Records share equal values. Throws if `chunks` is incomplete. */
export function unpackSnapshot(chunks) {
  const { deviceInfo, tables } = JSON.parse(chunks.join(''));
  return { deviceInfo, ...mapValues(tables, unpackRecords) };
}
