/**
 * Firestore's browser build uses WebChannel, as on a phone. Its Node build uses gRPC, on which the
 * emulator corrupts a stream that has several listeners (firebase/firebase-tools#8654).
 *
 * @jest-environment-options {"customExportConditions": ["browser"]}
 */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dosewave/domain';

import { buildFixtureSnapshot } from '../../../test/factories/catalog.js';
import { buildIntake, buildProfile } from '../../../test/factories/records.js';
import { createEmulatorServices } from '../../../test/support/createEmulatorServices.js';
import { createPatient } from '../../../test/support/emulatorAccounts.js';
import { publishCatalog } from '../../../test/support/emulatorCatalog.js';
import {
  queryDocuments,
  readDocument,
  writeDocuments,
} from '../../../test/support/emulatorDocuments.js';
import { startClient, waitForState } from '../../../test/support/testClient.js';
import { createDeleteWrite, createSetWrite } from '../../../test/support/testPhone.js';

const runningPhones = [];
let account;
let intake;

beforeAll(() => publishCatalog(buildFixtureSnapshot()));

beforeEach(async () => {
  account = await createPatient();
  intake = buildIntake({ userId: account.uid, at: Date.now() - HOUR_MS });
});

afterEach(async () => {
  for (const { client, services } of runningPhones.splice(0)) {
    await client.stop();
    await services.dispose();
  }
});

const waitForPatient = (phone, predicate) =>
  waitForState(phone.client.patientSource.store, predicate);
const waitForUpload = (phone) =>
  waitForState(phone.client.sessionStore, (state) => state.pendingWriteCount === 0);
// The emulator can omit a write that commits while a listener opens, so tests wait for the answer.
const waitForListeners = (phone) =>
  waitForState(phone.client.sessionStore, (state) => state.isCacheCurrent);
const createEditWrite = (changes) => createSetWrite('intakes', { ...intake, ...changes });
const readIntakes = () => queryDocuments('intakes', { userId: account.uid });

async function startPhone() {
  const services = createEmulatorServices();
  await services.auth.signIn(account);
  const phone = { services, client: await startClient(services) };
  runningPhones.push(phone);
  await waitForListeners(phone);
  return phone;
}

/** Queues `earlierWrite` and `laterWrites` on two offline phones, which then reconnect in `order`. */
async function replayConflict({ earlierWrite, laterWrites, order }) {
  const phones = await Promise.all([startPhone(), startPhone()]);
  phones.forEach(({ services }) => services.network.setOnline(false));
  await phones[0].client.enqueueWrite([earlierWrite]);
  phones[1].services.clock.advanceBy(MINUTE_MS);
  for (const write of laterWrites) await phones[1].client.enqueueWrite([write]);

  for (const index of order) {
    phones[index].services.network.setOnline(true);
    await waitForListeners(phones[index]);
    expect(await waitForUpload(phones[index])).toMatchObject({ failedWrites: [] });
  }
  return phones;
}

describe.each([
  ['earlier', [0, 1]],
  ['later', [1, 0]],
])('when the phone with the %s edit reconnects first', (_name, order) => {
  it('keeps a dose taken that another phone skips and then unmarks', async () => {
    await replayConflict({
      earlierWrite: createSetWrite('intakes', intake),
      laterWrites: [
        { ...createEditWrite({ status: 'skipped' }), preservesTaken: true },
        createDeleteWrite('intakes', intake),
      ],
      order,
    });

    expect(await readIntakes()).toMatchObject([{ status: 'taken' }]);
  });

  it('keeps an intake deleted when the deletion is later than the edit', async () => {
    await writeDocuments('intakes', [intake]);

    const phones = await replayConflict({
      earlierWrite: createEditWrite({ doseMg: 200 }),
      laterWrites: [createDeleteWrite('intakes', intake)],
      order,
    });

    await waitForPatient(phones[0], (state) => state.intakes.length === 0);
    expect(await readIntakes()).toEqual([]);
  });
});

it('keeps an edit made after one from a phone whose clock is a year ahead', async () => {
  const phones = await Promise.all([startPhone(), startPhone()]);
  phones[0].services.clock.advanceBy(365 * DAY_MS);
  await phones[0].client.enqueueWrite([createEditWrite({ doseMg: 200 })]);
  await waitForPatient(phones[1], (state) => state.intakes.length === 1);

  await phones[1].client.enqueueWrite([createEditWrite({ doseMg: 600 })]);
  await waitForUpload(phones[1]);

  expect(await readIntakes()).toMatchObject([{ doseMg: 600 }]);
});

it('removes the tombstone when a deletion is undone', async () => {
  await writeDocuments('intakes', [intake]);
  const phone = await startPhone();

  await phone.client.enqueueWrite([createDeleteWrite('intakes', intake)]);
  await phone.client.enqueueWrite([createSetWrite('intakes', intake)]);
  await waitForUpload(phone);

  expect(await readIntakes()).toMatchObject([{ id: intake.id }]);
  expect(await queryDocuments('tombstones', { userId: account.uid })).toEqual([]);
});

it("has another phone's dose once it is current after a return to the foreground", async () => {
  const phone = await startPhone();
  await writeDocuments('intakes', [intake]);

  phone.services.network.setOnline(true);
  await waitForListeners(phone);

  expect(phone.client.patientSource.store.getState().intakes).toHaveLength(1);
});

it('reports a write that the rules refuse, and sends the next one', async () => {
  const phone = await startPhone();

  await phone.client.enqueueWrite([createEditWrite({ doseMg: -1 })]);
  await phone.client.enqueueWrite([createEditWrite({ doseMg: 200 })]);
  const { failedWrites } = await waitForUpload(phone);

  expect(failedWrites).toMatchObject([{ writes: [{ data: { doseMg: -1 } }] }]);
  expect(await readIntakes()).toMatchObject([{ doseMg: 200 }]);
});

it('commits an entry of 50 doses within the limits of the rules', async () => {
  const phone = await startPhone();
  const writes = Array.from({ length: 50 }, (_, index) =>
    createEditWrite({ id: `${intake.id}-${index}` }),
  );

  await phone.client.enqueueWrite(writes);
  await waitForUpload(phone);

  expect(await readIntakes()).toHaveLength(50);
});

it('logs no drug when a commit fails', async () => {
  const phone = await startPhone();
  const spies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method));

  await phone.client.enqueueWrite([createEditWrite({ doseMg: -1 })]);
  await waitForUpload(phone);

  const logText = JSON.stringify(spies.map((spy) => spy.mock.calls));
  spies.forEach((spy) => spy.mockRestore());
  expect(logText).not.toContain(intake.drugId);
});

it('changes one setting and keeps the others', async () => {
  const phone = await startPhone();
  const data = { settings: { unitSystem: 'imperial' } };

  await phone.client.enqueueWrite([{ type: 'merge', collection: 'users', id: account.uid, data }]);
  await waitForUpload(phone);

  expect((await readDocument('users', account.uid)).settings).toEqual({
    remindersEnabled: true,
    showDrugNames: false,
    unitSystem: 'imperial',
  });
});

it("changes the profile's time zone and keeps its other fields", async () => {
  await writeDocuments('profiles', [buildProfile({ userId: account.uid, allergyIds: ['drug-b'] })]);
  const phone = await startPhone();
  const data = { timeZone: 'America/New_York' };

  await phone.client.enqueueWrite([
    { type: 'merge', collection: 'profiles', id: account.uid, data },
  ]);
  await waitForUpload(phone);

  expect(await readDocument('profiles', account.uid)).toMatchObject({
    ...data,
    allergyIds: ['drug-b'],
  });
});

it('pages through intakes that share one instant', async () => {
  const intakes = ['a', 'b', 'c'].map((suffix) => ({ ...intake, id: `${intake.id}-${suffix}` }));
  await writeDocuments('intakes', intakes);
  const { loadRecords } = (await startPhone()).client.patientSource;
  const query = { collection: 'intakes', drugId: intake.drugId, limit: 2 };

  const firstPage = await loadRecords(query);
  const lastPage = await loadRecords({ ...query, cursor: firstPage.cursor });

  expect([...firstPage.records, ...lastPage.records]).toEqual(intakes.reverse());
});

it('leaves no record when a second phone replays its queue during account deletion', async () => {
  const [phone, secondPhone] = await Promise.all([startPhone(), startPhone()]);
  secondPhone.services.network.setOnline(false);
  for (let index = 0; index < 5; index += 1) {
    await secondPhone.client.enqueueWrite([createEditWrite({ id: `${intake.id}-${index}` })]);
  }

  secondPhone.services.network.setOnline(true);
  await phone.services.functions.call('deleteAccount', {});
  await waitForState(secondPhone.client.sessionStore, (state) => state.status === 'signedOut');

  expect(await readIntakes()).toEqual([]);
});
