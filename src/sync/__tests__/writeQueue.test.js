import { evaluateDose, HOUR_MS, MINUTE_MS } from '@dosewave/domain';

import { buildIntake, buildProfile, USER_ID } from '../../../test/factories/records.js';
import { createTestServices, DEFAULT_NOW } from '../../../test/support/createTestServices.js';
import { createError } from '../../../test/support/fakes/createError.js';
import { flushPromises, startClient } from '../../../test/support/testClient.js';
import { createDeleteWrite, createSetWrite, startPhone } from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const intake = buildIntake({ at: DEFAULT_NOW - 2 * HOUR_MS });
const laterIntake = buildIntake({ at: DEFAULT_NOW - HOUR_MS });
const write = createSetWrite('intakes', intake);
const laterWrite = createSetWrite('intakes', laterIntake);

const getIds = (records) => records.map((record) => record.id);
const getServerIds = (phone) => getIds(phone.server.listDocuments('intakes'));

async function startOfflinePhone() {
  const phone = await startPhone();
  await phone.setOnline(false);
  return phone;
}

/** Replaces a service's method in the running app. */
const spyOnService = (phone, serviceName, methodName) =>
  jest.spyOn(phone.process.services[serviceName], methodName);

describe('an offline write', () => {
  it('is visible and pending, also after a restart', async () => {
    const phone = await startOfflinePhone();
    await phone.write(write);

    await phone.restart();

    expect(getIds(phone.getPatient().intakes)).toEqual([intake.id]);
    expect(phone.getPatient().pendingIds).toEqual(new Set([intake.id]));
  });

  it('reaches the server on reconnection', async () => {
    const phone = await startOfflinePhone();
    await phone.write(write);

    await phone.setOnline(true);

    expect(getServerIds(phone)).toEqual([intake.id]);
    expect(phone.getSession().pendingWriteCount).toBe(0);
  });

  it('keeps the identity of the intakes array while it syncs', async () => {
    const phone = await startOfflinePhone();
    await phone.write(write);
    const { intakes } = phone.getPatient();

    await phone.setOnline(true);

    expect(phone.getPatient().intakes).toBe(intakes);
  });

  it('acknowledges an alert whose content the server changed in the meantime', async () => {
    const phone = await startOfflinePhone();
    const id = `${USER_ID}_alert`;
    await phone.write({ type: 'merge', collection: 'alerts', id, data: { acknowledged: true } });
    phone.server.writeDocuments('alerts', [
      {
        id,
        userId: USER_ID,
        repeatCount: 2,
        acknowledged: false,
        updatedAt: DEFAULT_NOW + HOUR_MS,
      },
    ]);

    await phone.setOnline(true);

    expect(phone.getPatient().alerts).toMatchObject([{ repeatCount: 2, acknowledged: true }]);
  });
});

it('retries a transient failure on a timer, with no connectivity event', async () => {
  const phone = await startPhone();
  spyOnService(phone, 'database', 'runTransaction').mockRejectedValueOnce(
    createError('unavailable'),
  );
  await phone.write(write);
  expect(getServerIds(phone)).toEqual([]);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getServerIds(phone)).toEqual([intake.id]);
});

it('ignores a delayed listener result that is older than an acknowledged write', async () => {
  const services = createTestServices({ records: { intakes: [{ ...intake, status: 'snoozed' }] } });
  const watchQuery = jest.spyOn(services.database, 'watchQuery');
  const client = await startClient(services);
  const [, observer] = watchQuery.mock.calls.find(([query]) => query.collection === 'intakes');
  const outdatedResult = services.server.listDocuments('intakes');
  await client.enqueueWrite([write]);
  await flushPromises();

  await observer.onChange(outdatedResult);

  expect(client.patientSource.store.getState().intakes).toMatchObject([{ status: 'taken' }]);
});

describe('when the app is killed during a write', () => {
  // Storing the entry, the transaction, saving the cache and removing the entry: two steps each,
  // and up to eight more for removed shards and the listener's own save.
  const stepCounts = Array.from({ length: 17 }, (_, stepCount) => stepCount);

  it.each(stepCounts)(
    'commits a confirmed record once (killed after step %i)',
    async (stepCount) => {
      const phone = await startPhone();
      const committedIds = [];
      phone.server.watchChanges((changes) => committedIds.push(...getIds(changes)));
      const confirmedIds = [];

      phone.process.killAfter(stepCount);
      phone.client.enqueueWrite([write]).then(() => confirmedIds.push(intake.id));
      await flushPromises();
      await phone.setOnline(false);
      await phone.restart();
      const visibleIds = getIds(phone.getPatient().intakes);
      await phone.setOnline(true);

      expect(visibleIds).toEqual(expect.arrayContaining(confirmedIds));
      expect(committedIds).toEqual(visibleIds);
    },
  );
});

describe('a refused write', () => {
  async function startPhoneWithRefusal() {
    const phone = await startPhone();
    phone.server.refusesWrite = ({ id }) => id === intake.id;
    return phone;
  }

  it('still counts in a verdict, also after a restart', async () => {
    const phone = await startPhoneWithRefusal();
    await phone.write(createSetWrite('intakes', { ...intake, doseMg: 1000 }));

    await phone.restart();

    const { catalog } = phone.client.catalogStore.getState();
    const records = { ...phone.getPatient(), catalog, profile: buildProfile(), now: DEFAULT_NOW };
    const dose = { drugId: intake.drugId, doseMg: 400, at: DEFAULT_NOW };
    expect(evaluateDose({ ...records, dose }).verdict).toBe('danger');
  });

  it('yields to a later deletion of its record', async () => {
    const phone = await startPhoneWithRefusal();
    await phone.write(write);
    phone.server.refusesWrite = () => false;

    await phone.write(createDeleteWrite('intakes', intake));

    expect(phone.getPatient().intakes).toEqual([]);
  });

  it('does not show an alert as sent to a professional', async () => {
    const phone = await startPhone();
    phone.server.refusesWrite = ({ collection }) => collection === 'alerts';
    const data = { sharedWith: ['hcp1'] };

    await phone.write({ type: 'merge', collection: 'alerts', id: `${USER_ID}_alert`, data });

    expect(phone.getPatient().alerts).toEqual([]);
  });

  it('is reported with its content, also after a restart', async () => {
    const phone = await startPhoneWithRefusal();
    await phone.write(write);

    await phone.restart();

    expect(phone.getSession().failedWrites).toMatchObject([
      { failureReason: 'refused', writes: [{ data: { doseMg: 400, at: intake.at } }] },
    ]);
  });

  it('does not block later writes', async () => {
    const phone = await startPhoneWithRefusal();

    await Promise.all([phone.write(write), phone.write(laterWrite)]);

    expect(getServerIds(phone)).toEqual([laterIntake.id]);
  });

  it('also cancels the other writes of its entry', async () => {
    const phone = await startPhoneWithRefusal();

    await phone.write(laterWrite, write);

    expect(getServerIds(phone)).toEqual([]);
  });

  it('succeeds if a token refresh removes the cause', async () => {
    const phone = await startPhoneWithRefusal();
    spyOnService(phone, 'auth', 'refreshToken').mockImplementation(async () => {
      phone.server.refusesWrite = () => false;
    });

    await phone.write(write);

    expect(getServerIds(phone)).toEqual([intake.id]);
  });

  it('stays pending if the token refresh fails', async () => {
    const phone = await startPhoneWithRefusal();
    spyOnService(phone, 'auth', 'refreshToken').mockRejectedValue(
      createError('auth/network-request-failed'),
    );

    await phone.write(write);

    expect(phone.getSession()).toMatchObject({ pendingWriteCount: 1, failedWrites: [] });
  });

  it('is sent again on request', async () => {
    const phone = await startPhoneWithRefusal();
    await phone.write(write);
    phone.server.refusesWrite = () => false;

    await phone.client.retryFailedWrite(phone.getSession().failedWrites[0].id);
    await flushPromises();

    expect(getServerIds(phone)).toEqual([intake.id]);
  });

  it('does not return after it is dismissed', async () => {
    const phone = await startPhoneWithRefusal();
    await phone.write(write);

    await phone.client.dismissFailedWrite(phone.getSession().failedWrites[0].id);
    await phone.restart();

    expect(phone.getSession().failedWrites).toEqual([]);
    expect(phone.getPatient().intakes).toEqual([]);
  });
});

describe('when the storage is full', () => {
  it('rejects a new write and does not show it', async () => {
    const phone = await startOfflinePhone();
    phone.services.storage.setQuota(0);

    await expect(phone.write(write)).rejects.toMatchObject({ code: 'storage/write-failed' });

    expect(phone.getPatient().intakes).toEqual([]);
  });

  it('still sends the writes that were already queued', async () => {
    const phone = await startOfflinePhone();
    await phone.write(write);
    await phone.write(laterWrite);
    phone.services.storage.setQuota(0);

    await phone.restart();
    await phone.setOnline(true);

    expect(getServerIds(phone)).toEqual([intake.id, laterIntake.id]);
  });
});

it('reports a corrupt queue entry and sends the others', async () => {
  const phone = await startOfflinePhone();
  await phone.write(write);
  await phone.write(laterWrite);
  const { values } = phone.services.storage;
  values.set(
    [...values.keys()].find((key) => key.includes('/queue/')),
    'corrupt',
  );

  await phone.restart();
  await phone.setOnline(true);

  expect(getServerIds(phone)).toEqual([laterIntake.id]);
  expect(phone.getSession().failedWrites).toMatchObject([{ failureReason: 'unreadable' }]);
});
