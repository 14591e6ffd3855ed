import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import * as fc from 'fast-check';

import { buildIntake, USER_ID } from '../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../test/support/createTestServices.js';
import { flushPromises } from '../../../test/support/testClient.js';
import {
  createDeleteWrite,
  createSetWrite,
  startTwoPhones,
} from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 500;

const OCCURRENCE_IDS = [`${USER_ID}_plan_2027-02-01_0800`, `${USER_ID}_plan_2027-02-01_2000`];

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'add',
    'edit',
    'delete',
    'take',
    'skip',
    'toggleNetwork',
    'restart',
    'setClock',
  ),
  targetIndex: fc.nat(5),
  clockErrorMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS),
  killStepCount: fc.oneof(fc.constant(null), fc.constant(null), fc.nat(10)),
});

/** Returns the write for a step, or null. Each write has its own `doseMg`, which identifies it. */
function createWrite({ phone, step: { action, targetIndex }, doseMg }) {
  const { intakes } = phone.getPatient();
  const target = intakes[targetIndex % intakes.length];
  const occurrenceId = OCCURRENCE_IDS[targetIndex % OCCURRENCE_IDS.length];
  // The times span several months, so that an edit can move a record to another shard.
  const at = DEFAULT_NOW - targetIndex * 15 * DAY_MS;
  const createIntakeWrite = (fields) =>
    createSetWrite('intakes', buildIntake({ at, doseMg, updatedAt: 0, ...fields }));

  if (action === 'add') return createIntakeWrite({ id: `${USER_ID}_manual-${doseMg}` });
  if (action === 'take') return createIntakeWrite({ id: occurrenceId });
  if (action === 'skip') {
    return { ...createIntakeWrite({ id: occurrenceId, status: 'skipped' }), preservesTaken: true };
  }
  if (!target) return null;
  if (action === 'edit') return createSetWrite('intakes', { ...target, at, doseMg });
  return createDeleteWrite('intakes', target);
}

/** Resolves to a record of the attempt. An unconfirmed write may or may not take effect. */
async function performWrite({ phone, write, killStepCount }) {
  const replacedIntake = phone.getPatient().intakes.find(({ id }) => id === write.id);
  const attempt = { write, replacedIntake, now: phone.services.clock.getNow(), isConfirmed: false };

  if (killStepCount !== null) phone.process.killAfter(killStepCount);
  phone.client.enqueueWrite([write]).then(() => {
    attempt.isConfirmed = true;
  });
  await flushPromises();
  if (killStepCount !== null) {
    // Restarting offline delays the replay, so that the other phone can write in between.
    await phone.setOnline(false);
    await phone.restart();
  }
  return attempt;
}

async function runSteps(steps) {
  const phones = await startTwoPhones();
  const attempts = [];

  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    phones.forEach(({ services }) => services.clock.advanceBy(MINUTE_MS));
    phone.server.advanceTime(MINUTE_MS);

    if (step.action === 'toggleNetwork') await phone.setOnline(!phone.services.network.isOnline());
    else if (step.action === 'restart') await phone.restart();
    else if (step.action === 'setClock') {
      phone.services.clock.setNow(DEFAULT_NOW + index * MINUTE_MS + step.clockErrorMs);
    } else {
      const write = createWrite({ phone, step, doseMg: index + 1 });
      if (write) attempts.push(await performWrite({ phone, write, ...step }));
    }
  }

  for (const phone of phones) await phone.setOnline(true);
  // What each phone shows from here on comes from its storage alone.
  for (const phone of phones) {
    await phone.setOnline(false);
    await phone.restart();
  }
  jest.clearAllTimers();
  return { phones, attempts };
}

function expectEqualState(phones) {
  const summarizeIntakes = (intakes) =>
    intakes.map(({ id, doseMg, at, status }) => `${id} ${doseMg} ${at} ${status}`).sort();
  const expectedIntakes = summarizeIntakes(phones[0].server.listDocuments('intakes'));

  for (const phone of phones) {
    expect(summarizeIntakes(phone.getPatient().intakes)).toEqual(expectedIntakes);
    expect(phone.getSession()).toMatchObject({ pendingWriteCount: 0, failedWrites: [] });
  }
}

/** A confirmed write is stored, or else a later edit or deletion has replaced it. */
function expectWriteNotLost({ server, attempt: { write, replacedIntake, now }, attempts }) {
  const document = server.readDocument('intakes', write.id);
  const deletions = attempts.filter(
    (other) => other.write.id === write.id && other.write.type === 'delete',
  );

  if (deletions.length === 0) expect(document).not.toBeNull();

  const isUndone = deletions.some((deletion) => deletion.replacedIntake.status === 'taken');
  if (write.data?.status === 'taken' && !isUndone) expect(document?.status).toBe('taken');

  if (!OCCURRENCE_IDS.includes(write.id)) {
    const winner = document ?? server.readDocument('tombstones', `${write.id}_intakes`);
    expect(winner.updatedAt).toBeGreaterThanOrEqual(now);
    if (replacedIntake) expect(winner.doseMg).not.toBe(replacedIntake.doseMg);
  }
}

it(
  'ends with equal state on two phones, and no confirmed write lost or doubled',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const { phones, attempts } = await runSteps(steps);
        const { server } = phones[0];

        expectEqualState(phones);
        for (const attempt of attempts.filter(({ isConfirmed }) => isConfirmed)) {
          expectWriteNotLost({ server, attempt, attempts });
        }
        const storedDoses = server.listDocuments('intakes').map((intake) => intake.doseMg);
        expect(storedDoses).toEqual([...new Set(storedDoses)]);
      },
    );

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
