import { buildLabelRecord, createSetId } from '../../../test/factories/labelImport.js';
import { getRealSnapshot } from '../../../test/factories/realCatalog.js';
import { setUpLabelServer } from '../../../test/support/setUpLabelServer.js';
import { queryRecords } from '../queryRecords.js';
import { readRecords } from '../readRecords.js';

const serveRecords = setUpLabelServer();

const RECORDS = [
  ['DRUG X', '20260101'],
  ['DRUG X AND DRUG Y', '20260301'],
  ['DRUG Y', '20260201'],
  ['DRUG Z', '20260401'],
].map(([name, date], index) =>
  buildLabelRecord({
    set_id: createSetId(index),
    effective_time: date,
    openfda: { generic_name: [name] },
  }),
);

function runQuery(parameters) {
  const url = new URL(`http://localhost/drug/label.json?${new URLSearchParams(parameters)}`);
  return queryRecords(RECORDS, url);
}

const followLink = ({ headers }) => queryRecords(RECORDS, new URL(headers.link.match(/<(.+)>/)[1]));

const getIndexes = ({ body }) => body.results.map((record) => RECORDS.indexOf(record));

it.each([
  ['openfda.generic_name:"drug x"', [0, 1]],
  ['openfda.generic_name.exact:"DRUG X"', [0]],
  ['openfda.generic_name:x openfda.generic_name:z', [0, 1, 3]],
  ['openfda.generic_name:x AND openfda.generic_name:y', [1]],
  ['effective_time:[20260201 TO 20260301]', [1, 2]],
  [`set_id:"${createSetId(2)}"`, [2]],
])('matches %s', (search, expectedIndexes) => {
  expect(getIndexes(runQuery({ search, limit: 10 }))).toEqual(expectedIndexes);
});

it.each([
  [{ search: 'openfda.generic_name.exact:"drug x"' }, 404, 'NOT_FOUND'],
  [{ search: `set_id.exact:"${createSetId(2)}"` }, 404, 'NOT_FOUND'],
  [{ page: 2 }, 400, 'BAD_REQUEST'],
  [{ limit: 1001 }, 400, 'BAD_REQUEST'],
  [{ skip: 25_001 }, 400, 'BAD_REQUEST'],
  [{ skip: 1, search_after: '0=1' }, 400, 'BAD_REQUEST'],
  [{ search: 'openfda.generic_name:"é"' }, 400, 'BAD_REQUEST'],
  [{ search: 'openfda.generic_name:"unclosed' }, 500, 'SERVER_ERROR'],
])('answers %j with %i', (parameters, status, code) => {
  expect(runQuery(parameters)).toMatchObject({ status, body: { error: { code } } });
});

it('returns one record by default, with the total', () => {
  expect(runQuery({}).body).toEqual({
    meta: { results: { skip: 0, limit: 1, total: 4 } },
    results: [RECORDS[0]],
  });
});

it('links to the next page in the sort order', () => {
  const firstPage = runQuery({ sort: 'effective_time:desc', limit: 2 });

  expect([firstPage, followLink(firstPage)].flatMap(getIndexes)).toEqual([3, 1, 2, 0]);
});

it('omits the API key from the link', () => {
  expect(runQuery({ api_key: 'secret' }).headers.link).not.toContain('secret');
});

it('links a full last page to a 404', () => {
  expect(followLink(followLink(runQuery({ limit: 2 }))).status).toBe(404);
});

it('answers 429 after 240 requests in a minute', async () => {
  const { baseUrl } = await serveRecords(RECORDS);
  const statuses = [];

  while (statuses.length < 241) {
    statuses.push((await fetch(`${baseUrl}/drug/label.json`, { method: 'HEAD' })).status);
  }

  expect(statuses.slice(-2)).toEqual([200, 429]);
});

it('has a sample record that is newer than a label of the real catalog', () => {
  const { sources } = getRealSnapshot();
  const isRevision = (record) =>
    sources.some(({ id, version }) => id === record.set_id && version < Number(record.version));

  expect(readRecords().filter(isRevision)).toHaveLength(1);
});
