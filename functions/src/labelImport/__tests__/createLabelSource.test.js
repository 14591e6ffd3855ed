import {
  buildLabelRecord,
  buildProductRecord,
  createSetId,
} from '../../../../test/factories/labelImport.js';
import { API_KEY, setUpLabelServer } from '../../../../test/support/setUpLabelServer.js';

const serveRecords = setUpLabelServer();

const LABEL = buildLabelRecord();
const SET_IDS = [LABEL.set_id];

function expectFailure(promise, failure) {
  return expect(promise).rejects.toMatchObject({ failure });
}

it('returns the labels of the requested set ids', async () => {
  const labels = [1, 2, 3].map((index) => buildLabelRecord({ set_id: createSetId(index) }));
  const { labelSource } = await serveRecords(labels);

  expect(await labelSource.getLabels([createSetId(1), createSetId(3)])).toEqual([
    labels[0],
    labels[2],
  ]);
});

it('treats NOT_FOUND as an empty result', async () => {
  const { labelSource } = await serveRecords([]);

  expect(await labelSource.getLabels(SET_IDS)).toEqual([]);
});

it.each([1001, 2000])('reads all pages of %i products', async (productCount) => {
  const { labelSource } = await serveRecords(Array(productCount).fill(buildProductRecord()));

  expect(await labelSource.getProducts(SET_IDS)).toHaveLength(productCount);
});

it('sends the API key as the Basic auth user name and not in the URL', async () => {
  const { labelSource, intercept } = await serveRecords([LABEL]);

  await labelSource.getLabels(SET_IDS);

  const [url, request] = intercept.mock.lastCall;
  expect(request.headers.authorization).toBe('Basic dGVzdC1hcGkta2V5Og==');
  expect(url.href).not.toContain(API_KEY);
});

it.each([429, 500, 502])('retries after status %i', async (status) => {
  const { labelSource, intercept } = await serveRecords([LABEL]);
  intercept.mockReturnValueOnce({ status, body: '<html>' });

  expect(await labelSource.getLabels(SET_IDS)).toEqual([LABEL]);
});

it('fails after three retries with increasing delays', async () => {
  const { labelSource, intercept, sleep } = await serveRecords([LABEL]);
  intercept.mockReturnValue({ status: 503, body: '' });

  await expectFailure(labelSource.getLabels(SET_IDS), { reason: 'unavailable', httpStatus: 503 });

  expect(sleep.mock.calls.flat()).toEqual([5000, 15_000, 45_000]);
});

it('waits for the duration in Retry-After', async () => {
  const { labelSource, intercept, sleep } = await serveRecords([LABEL]);
  intercept.mockReturnValueOnce({ status: 429, headers: { 'retry-after': '60' }, body: '' });

  await labelSource.getLabels(SET_IDS);

  expect(sleep.mock.calls.flat()).toEqual([60_000]);
});

it.each([
  [{ status: 429, headers: { 'retry-after': '61' }, body: '' }, 'rateLimited'],
  [{ status: 403, body: '' }, 'keyRefused'],
  [{ status: 400, body: { error: { code: 'BAD_REQUEST' } } }, 'invalidResponse'],
  [{ status: 404, body: '<html>' }, 'invalidResponse'],
  [{ status: 200, body: '<html>' }, 'invalidResponse'],
  [{ status: 200, body: {} }, 'invalidResponse'],
])('fails without a retry on %j', async (response, reason) => {
  const { labelSource, intercept } = await serveRecords([LABEL]);
  intercept.mockReturnValueOnce(response);

  await expectFailure(labelSource.getLabels(SET_IDS), { reason });
});

it('fails as unavailable when the connection is refused', async () => {
  const { labelSource, stop } = await serveRecords([LABEL]);
  stop();

  await expectFailure(labelSource.getLabels(SET_IDS), { reason: 'unavailable', httpStatus: null });
});
