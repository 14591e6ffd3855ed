import {
  DAY_MS,
  expandPlans,
  findNextOccurrence,
  HOUR_MS,
  matchDoseToPlan,
  MINUTE_MS,
  revisePlan,
} from '@dosewave/domain';

import { getParisAt } from '../../../test/factories/instants.js';
import {
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
  USER_ID,
} from '../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../test/support/createTestServices.js';
import {
  createDeleteWrite,
  createSetWrite,
  startPhone,
  startTwoPhones,
} from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const intake = buildIntake({ at: DEFAULT_NOW - HOUR_MS });
const takeWrite = createSetWrite('intakes', intake);
const deleteWrite = createDeleteWrite('intakes', intake);
const createEditWrite = (changes) => createSetWrite('intakes', { ...intake, ...changes });
const createAnswerWrite = (status) => ({ ...createEditWrite({ status }), preservesTaken: true });

/** Returns two offline phones. The second one's clock is a minute later, so it edits later. */
async function startOfflinePhones(records) {
  const phones = await startTwoPhones({ records });
  await Promise.all(phones.map((phone) => phone.setOnline(false)));
  phones[1].services.clock.advanceBy(MINUTE_MS);
  return phones;
}

/** Returns `field` of each intake, on the server and on both phones. */
function getReplicaValues(phones, field) {
  return [
    phones[0].server.listDocuments('intakes'),
    ...phones.map((phone) => phone.getPatient().intakes),
  ].map((intakes) => intakes.map((record) => record[field]).sort());
}

const repeatForReplicas = (values) => [values, values, values];

describe.each([
  ['earlier', [0, 1]],
  ['later', [1, 0]],
])('when the phone with the %s edit reconnects first', (_name, order) => {
  async function reconnectPhones(phones) {
    for (const index of order) await phones[index].setOnline(true);
  }

  it('stores one intake for Taken tapped twice on one phone and once on another', async () => {
    const phones = await startOfflinePhones();
    await Promise.all([phones[0].write(takeWrite), phones[0].write(takeWrite)]);
    await phones[1].write(takeWrite);

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'status')).toEqual(repeatForReplicas(['taken']));
  });

  it('keeps the 08:00 dose when the other phone records one more at noon', async () => {
    const plans = [buildPlan()];
    const occurrence = findNextOccurrence({ plans, at: getParisAt('02-01 08:00') });
    const phones = await startOfflinePhones({ plans });
    await phones[0].write(createSetWrite('intakes', buildOccurrenceIntake(occurrence)));
    const dose = buildIntake({ at: DEFAULT_NOW });
    await phones[1].write(createSetWrite('intakes', matchDoseToPlan({ plans, intakes: [], dose })));

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'at')).toEqual(repeatForReplicas([occurrence.at, DEFAULT_NOW]));
  });

  it('keeps the later of two edits', async () => {
    const phones = await startOfflinePhones({ intakes: [intake] });
    await phones[0].write(createEditWrite({ doseMg: 200 }));
    await phones[1].write(createEditWrite({ doseMg: 600 }));

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'doseMg')).toEqual(repeatForReplicas([600]));
  });

  it('keeps an intake deleted when the deletion is later than the edit', async () => {
    const phones = await startOfflinePhones({ intakes: [intake] });
    await phones[0].write(createEditWrite({ doseMg: 200 }));
    await phones[1].write(deleteWrite);

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'doseMg')).toEqual(repeatForReplicas([]));
  });

  it('restores an intake when the edit is later than the deletion', async () => {
    const phones = await startOfflinePhones({ intakes: [intake] });
    await phones[0].write(deleteWrite);
    await phones[1].write(createEditWrite({ doseMg: 200 }));

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'doseMg')).toEqual(repeatForReplicas([200]));
  });

  it.each(['skipped', 'snoozed'])(
    'keeps a dose taken that another phone later marks %s',
    async (status) => {
      const phones = await startOfflinePhones();
      await phones[0].write(takeWrite);
      await phones[1].write(createAnswerWrite(status));

      await reconnectPhones(phones);

      expect(getReplicaValues(phones, 'status')).toEqual(repeatForReplicas(['taken']));
    },
  );

  it('keeps a dose taken when another phone skips it and undoes the skip', async () => {
    const phones = await startOfflinePhones();
    await phones[0].write(takeWrite);
    await phones[1].write(createAnswerWrite('skipped'));
    await phones[1].write(deleteWrite);

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'status')).toEqual(repeatForReplicas(['taken']));
  });

  it('does not keep a dose taken that was undone before another phone skipped it', async () => {
    const phones = await startOfflinePhones();
    await phones[0].write(takeWrite);
    await phones[0].write(deleteWrite);
    await phones[1].write(createAnswerWrite('skipped'));

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'status').flat()).not.toContain('taken');
  });

  it('lets a later History edit change a taken dose to skipped', async () => {
    const phones = await startOfflinePhones({ intakes: [intake] });
    await phones[0].write(createEditWrite({ doseMg: 200 }));
    await phones[1].write(createEditWrite({ status: 'skipped' }));

    await reconnectPhones(phones);

    expect(getReplicaValues(phones, 'status')).toEqual(repeatForReplicas(['skipped']));
  });

  it('schedules one dose a day after both phones edit the same plan', async () => {
    const plan = buildPlan();
    const phones = await startOfflinePhones({ plans: [plan] });
    for (const [phone, doseMg] of [
      [phones[0], 200],
      [phones[1], 600],
    ]) {
      const versions = revisePlan({
        plans: [plan],
        seriesId: plan.seriesId,
        id: phone.client.createDocumentId(),
        changes: { doseMg },
        intakes: [],
        now: phone.services.clock.getNow(),
      });
      await phone.write(...versions.map((version) => createSetWrite('plans', version)));
    }

    await reconnectPhones(phones);

    const range = { startAt: DEFAULT_NOW, endAt: DEFAULT_NOW + DAY_MS };
    const schedules = phones.map((phone) =>
      expandPlans({ plans: phone.getPatient().plans, ...range }),
    );
    expect(schedules).toMatchObject([[{ doseMg: 600 }], [{ doseMg: 600 }]]);
  });

  it('keeps changes to two different settings', async () => {
    const phones = await startOfflinePhones();
    const createWrite = (settings) => ({
      type: 'merge',
      collection: 'users',
      id: USER_ID,
      data: { settings },
    });
    await phones[0].write(createWrite({ unitSystem: 'imperial' }));
    await phones[1].write(createWrite({ showDrugNames: true }));

    await reconnectPhones(phones);

    expect(phones[0].getSession().user.settings).toEqual({
      remindersEnabled: true,
      showDrugNames: true,
      unitSystem: 'imperial',
    });
  });
});

describe('after a phone with its clock a year ahead has synced', () => {
  it('keeps a later edit from another phone', async () => {
    const phones = await startTwoPhones({ records: { intakes: [intake] } });
    phones[0].services.clock.advanceBy(365 * DAY_MS);
    await phones[0].write(createEditWrite({ doseMg: 200 }));

    await phones[1].write(createEditWrite({ doseMg: 600 }));

    expect(getReplicaValues(phones, 'doseMg')).toEqual(repeatForReplicas([600]));
  });

  it('lets a new phone record a dose that the first phone had undone', async () => {
    const firstPhone = await startPhone({ records: { intakes: [intake] } });
    firstPhone.services.clock.advanceBy(365 * DAY_MS);
    await firstPhone.write(deleteWrite);
    const newPhone = await startPhone({ server: firstPhone.server });

    await newPhone.write(takeWrite);

    expect(getReplicaValues([firstPhone, newPhone], 'status')).toEqual(
      repeatForReplicas(['taken']),
    );
  });
});
