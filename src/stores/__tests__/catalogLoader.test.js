import { buildFixtureSnapshot } from '../../../test/factories/catalog.js';
import { createError } from '../../../test/support/fakes/createError.js';
import { flushPromises } from '../../../test/support/testClient.js';
import { startPhone } from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const oldInfo = { version: '1', lastContentUpdate: '2026-01-01' };
const newInfo = { version: '2', lastContentUpdate: '2027-01-15' };
const snapshot = buildFixtureSnapshot({ deviceInfo: oldInfo });

const getCatalogState = (phone) => phone.client.catalogStore.getState();

const listChunkKeys = (phone) =>
  [...phone.services.storage.values.keys()].filter((key) => key.startsWith('catalog/chunks/'));

async function publishNewCatalog(phone) {
  phone.server.publishCatalog(buildFixtureSnapshot({ deviceInfo: newInfo }));
  await flushPromises();
}

it('loads the device information but not the content while signed out', async () => {
  const phone = await startPhone({ snapshot, isSignedIn: false });

  expect(getCatalogState(phone)).toMatchObject({ catalog: null, deviceInfo: oldInfo });
});

it('opens the stored catalog with no network', async () => {
  const phone = await startPhone({ snapshot });
  await phone.setOnline(false);

  await phone.restart();

  expect(getCatalogState(phone).catalog.drugs).toEqual(snapshot.drugs);
});

it('reports an error until the first download is possible', async () => {
  const phone = await startPhone({ snapshot, isOnline: false });
  expect(getCatalogState(phone).status).toBe('error');

  await phone.setOnline(true);

  expect(getCatalogState(phone).status).toBe('ready');
});

it('replaces the stored catalog with a newly published one', async () => {
  const phone = await startPhone({ snapshot });

  await publishNewCatalog(phone);

  expect(getCatalogState(phone).catalog.deviceInfo).toMatchObject(newInfo);
  expect(listChunkKeys(phone)).toHaveLength(1);
});

it('keeps the old content date while the new content cannot be downloaded', async () => {
  const phone = await startPhone({ snapshot });
  jest
    .spyOn(phone.process.services.database, 'getDocument')
    .mockRejectedValue(createError('unavailable'));

  await publishNewCatalog(phone);

  expect(getCatalogState(phone)).toMatchObject({ status: 'ready', deviceInfo: oldInfo });
});

it('stores a new content date for unchanged content', async () => {
  const phone = await startPhone({ snapshot });
  const { server } = phone;
  server.writeDocuments('deviceInfo', [
    { ...server.readDocument('deviceInfo', 'current'), ...newInfo },
  ]);
  await flushPromises();
  await phone.setOnline(false);

  await phone.restart();

  expect(getCatalogState(phone).catalog.deviceInfo).toMatchObject(newInfo);
});

it('downloads the catalog again if a stored chunk is corrupt', async () => {
  const phone = await startPhone({ snapshot });
  phone.services.storage.values.set(listChunkKeys(phone)[0], 'corrupt');

  await phone.restart();

  expect(getCatalogState(phone).catalog.drugs).toEqual(snapshot.drugs);
});
