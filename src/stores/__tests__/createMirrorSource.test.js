import { createCatalog } from '@dosewave/domain';

import { buildFixtureSnapshot } from '../../../test/factories/catalog.js';
import { buildIntake, buildProfile, USER_ID } from '../../../test/factories/records.js';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { createError } from '../../../test/support/fakes/createError.js';
import { flushPromises } from '../../../test/support/testClient.js';
import { createMirrorSource } from '../createMirrorSource.js';

const intake = buildIntake();

function createSource() {
  const services = createTestServices({
    records: { profiles: [buildProfile()], intakes: [intake] },
  });
  const catalog = createCatalog(buildFixtureSnapshot());
  return { services, source: createMirrorSource({ services, patientId: USER_ID, catalog }) };
}

it('publishes the profile and the intakes together', async () => {
  const { source } = createSource();
  source.start();
  const states = [];
  source.store.subscribe((state) => states.push(state));

  await flushPromises();

  expect(states).toMatchObject([
    { profile: buildProfile(), intakes: [intake], isHistoryComplete: true },
  ]);
});

it('drops an intake that the patient deletes', async () => {
  const { services, source } = createSource();
  source.start();
  await flushPromises();

  services.server.deleteDocument('intakes', intake.id);
  await flushPromises();

  expect(source.store.getState().intakes).toEqual([]);
});

it('clears the records when access is denied', async () => {
  const { services, source } = createSource();
  const watchQuery = jest.spyOn(services.database, 'watchQuery');
  source.start();
  await flushPromises();
  const [[, observer]] = watchQuery.mock.calls;
  const error = createError('permission-denied');

  observer.onError(error);

  expect(source.store.getState()).toMatchObject({
    error,
    profile: null,
    intakes: [],
    isHistoryComplete: false,
  });
});

it('writes nothing to storage', async () => {
  const { services, source } = createSource();

  source.start();
  await flushPromises();

  expect(services.storage.values.size).toBe(0);
});
