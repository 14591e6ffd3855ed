import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import { buildClientDocuments, buildProposal } from '../factories/care.js';
import { buildPlan, buildUser, USER_ID } from '../factories/records.js';
import { createDatabase, setUpRules, writeDocument } from './setUpRules.js';

const serverDb = setUpRules();
const ownerDb = createDatabase('owner', { sub: USER_ID, role: 'patient' });

const USER = buildUser({ userId: USER_ID });
const DOCUMENTS = { ...buildClientDocuments(), users: USER };

const writeChanges = (name, changes) =>
  writeDocument(ownerDb, name, { ...DOCUMENTS[name], ...changes });
const createTimes = (count) => Array.from({ length: count }, (_, index) => `${10 + index}:00`);

beforeEach(() => writeDocument(serverDb, 'users', USER));

describe('fields', () => {
  it.each([
    ['users', 'role', 'patient', 'admin'],
    ['users', 'hcpStatus', null, 'verified'],
    ['users', 'email', USER.email, 'hcp@example.com'],
    ['users', 'accountStatus', 'active', 'deleting'],
    ['users', 'displayName', 'x'.repeat(100), 'x'.repeat(101)],
    [
      'users',
      'settings',
      { ...USER.settings, unitSystem: 'imperial' },
      { ...USER.settings, isPaid: true },
    ],
    ['profiles', 'weightKg', 2, 1.9],
    ['profiles', 'weightKg', 300, 300.1],
    ['profiles', 'heightCm', 40, 39.9],
    ['profiles', 'heightCm', 250, 250.1],
    ['profiles', 'birthDate', '1987-12-31', '31/12/1987'],
    ['profiles', 'hepatic', 'severe', 'unknown'],
    ['profiles', 'id', USER_ID, `${USER_ID}_second`],
    ['plans', 'timesOfDay', createTimes(12), createTimes(13)],
    ['plans', 'timesOfDay', ['23:59'], ['24:00']],
    ['plans', 'timesOfDay', ['08:00', '20:00'], ['08:00,20:00']],
    ['plans', 'note', 'x'.repeat(1000), 'x'.repeat(1001)],
    [
      'plans',
      'recurrence',
      { type: 'weekly', weekdays: [1, 7] },
      { type: 'weekly', weekdays: [0] },
    ],
    [
      'plans',
      'recurrence',
      { type: 'interval', intervalDays: 1 },
      { type: 'interval', intervalDays: 0 },
    ],
    ['plans', 'status', 'ended', 'proposed'],
    ['plans', 'proposalKind', null, 'new'],
    ['plans', 'seriesId', `${USER_ID}_series`, 'patient2_series'],
    ['intakes', 'doseMg', 0.025, 0],
    ['intakes', 'doseMg', 4000, NaN],
    ['intakes', 'unitCount', null, 1],
    ['intakes', 'status', 'skipped', 'planned'],
    ['intakes', 'at', Date.parse('2099-01-01'), '2027-01-01'],
    ['intakes', 'userId', USER_ID, 'patient2'],
    ['intakes', 'id', `${USER_ID}_other`, 'patient2_other'],
    ['intakes', 'syncedAt', serverTimestamp(), new Date(0)],
    ['customDrugs', 'name', '💊'.repeat(50), 'x'.repeat(101)],
    ['inventories', 'unitCount', 0, -1],
    ['tombstones', 'collection', 'intakes', 'alerts'],
  ])(
    'accepts only the valid value of %s.%s (case %#)',
    async (name, key, validValue, invalidValue) => {
      await assertSucceeds(writeChanges(name, { [key]: validValue }));
      await assertFails(writeChanges(name, { [key]: invalidValue }));
    },
  );

  it.each(Object.keys(DOCUMENTS))('refuses an unknown key in %s', async (name) => {
    await assertFails(writeChanges(name, { unknownKey: true }));
  });

  it('allows pregnant for female only', async () => {
    await assertSucceeds(writeChanges('profiles', { sex: 'female', pregnant: true }));
    await assertFails(writeChanges('profiles', { sex: 'male', pregnant: true }));
  });

  it('accepts an as-needed plan with no times', async () => {
    await assertSucceeds(
      writeChanges('plans', { recurrence: { type: 'asNeeded' }, timesOfDay: [] }),
    );
  });
});

describe('alerts', () => {
  const mergeAlert = (changes) =>
    writeDocument(ownerDb, 'alerts', { ...DOCUMENTS.alerts, ...changes }, { merge: true });

  beforeEach(() =>
    writeDocument(serverDb, 'alerts', {
      ...DOCUMENTS.alerts,
      severity: 'danger',
      resolvedAt: null,
      acknowledged: false,
    }),
  );

  it('lets the owner acknowledge and share', async () => {
    await assertSucceeds(mergeAlert({ acknowledged: true, sharedWith: ['hcp1'] }));
  });

  it.each([{ severity: 'info' }, { resolvedAt: 1 }, { pushedAt: 1 }])(
    'refuses the content change %o',
    async (changes) => {
      await assertFails(mergeAlert(changes));
    },
  );

  it('refuses an overwrite that removes the content', async () => {
    await assertFails(writeChanges('alerts', {}));
  });
});

describe('prescribedBy', () => {
  const PRESCRIBED = buildPlan({ prescribedBy: 'hcp1', prescriberName: 'Professional A' });
  const buildSuccessor = (plan, changes) => ({
    ...plan,
    id: `${USER_ID}_successor`,
    previousPlanId: plan.id,
    ...changes,
  });
  const writePlan = (plan) => writeDocument(ownerDb, 'plans', plan);

  it('cannot be set on a first version', async () => {
    await assertFails(writePlan(PRESCRIBED));
  });

  it('cannot be shown through prescriberName alone', async () => {
    await assertFails(writeChanges('plans', { prescriberName: 'Professional A' }));
  });

  it('cannot be added to a stored plan', async () => {
    await writePlan(buildPlan());

    await assertFails(writePlan(PRESCRIBED));
  });

  it('cannot come from two new versions that name each other', async () => {
    const second = buildSuccessor(PRESCRIBED);
    const batch = writeBatch(ownerDb);
    for (const plan of [{ ...PRESCRIBED, previousPlanId: second.id }, second]) {
      batch.set(doc(ownerDb, 'plans', plan.id), { ...plan, syncedAt: serverTimestamp() });
    }

    await assertFails(batch.commit());
  });

  describe('with a stored prescription', () => {
    beforeEach(() => writeDocument(serverDb, 'plans', PRESCRIBED));

    it('stays on a successor that only moves the time', async () => {
      await assertSucceeds(writePlan(buildSuccessor(PRESCRIBED, { timesOfDay: ['09:00'] })));
    });

    it('stays on the plan when the patient ends it', async () => {
      await assertSucceeds(
        writePlan({ ...PRESCRIBED, status: 'ended', endReason: 'stopped', validUntil: 1 }),
      );
    });

    it.each([
      { doseMg: 800 },
      { drugId: 'drug-b-400mg-tablet' },
      { timesOfDay: ['08:00', '20:00'] },
      { recurrence: { type: 'interval', intervalDays: 2 } },
      { prescribedBy: 'hcp2' },
      { seriesId: `${USER_ID}_secondSeries` },
    ])('cannot stay through the change %j', async (changes) => {
      await assertFails(writePlan(buildSuccessor(PRESCRIBED, changes)));
      await assertFails(writePlan({ ...PRESCRIBED, ...changes }));
    });
  });

  describe('with an open proposal', () => {
    const PROPOSAL = buildProposal();
    const ACTIVATION = { status: 'active', proposalKind: null, validFrom: 1 };

    beforeEach(() => writeDocument(serverDb, 'plans', PROPOSAL));

    it('cannot be activated without the function', async () => {
      await assertFails(writePlan({ ...PROPOSAL, ...ACTIVATION }));
      await assertFails(writePlan(buildSuccessor(PROPOSAL, ACTIVATION)));
    });

    it('cannot be deleted', async () => {
      await assertFails(deleteDoc(doc(ownerDb, 'plans', PROPOSAL.id)));
    });
  });
});

describe("a second phone's queue", () => {
  const assertEveryWriteFails = () =>
    Promise.all(Object.keys(DOCUMENTS).map((name) => assertFails(writeChanges(name, {}))));

  it('is refused while the account is being erased', async () => {
    await writeDocument(serverDb, 'users', { ...USER, accountStatus: 'deleting' });

    await assertEveryWriteFails();
  });

  it('is refused after the account was erased', async () => {
    await deleteDoc(doc(serverDb, 'users', USER_ID));

    await assertEveryWriteFails();
  });
});
