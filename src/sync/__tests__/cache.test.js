import { DAY_MS, HOUR_MS } from '@dosewave/domain';

import {
  buildDrug,
  buildFixtureSnapshot,
  buildIngredient,
} from '../../../test/factories/catalog.js';
import { buildIntake, buildPlan, buildProfile } from '../../../test/factories/records.js';
import { createTestServer, DEFAULT_NOW } from '../../../test/support/createTestServices.js';
import {
  createDeleteWrite,
  createSetWrite,
  startPhone,
  startTwoPhones,
} from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const buildPastIntake = (dayCount, overrides) =>
  buildIntake({ at: DEFAULT_NOW - dayCount * DAY_MS, ...overrides });
const intake = buildPastIntake(1);

const slowDrug = buildDrug({ ingredientId: 'slow' });

/** The fixture catalog and a drug that stays active for five half-lives of 40 days. */
function buildSnapshotWithSlowDrug() {
  const snapshot = buildFixtureSnapshot();
  return {
    ...snapshot,
    ingredients: [...snapshot.ingredients, buildIngredient({ id: 'slow', halfLifeH: 40 * 24 })],
    drugs: [...snapshot.drugs, { ...slowDrug, covered: false }],
  };
}

async function restartOffline(phone) {
  await phone.setOnline(false);
  await phone.restart();
}

const findStorageKey = (phone, text) =>
  [...phone.services.storage.values.keys()].find((key) => key.includes(text));

describe('a cold start with no network', () => {
  it('shows the cached records as a complete history', async () => {
    const records = { profiles: [buildProfile()], plans: [buildPlan()], intakes: [intake] };
    const phone = await startPhone({ records });

    await restartOffline(phone);

    expect(phone.getPatient()).toMatchObject({
      profile: buildProfile(),
      plans: [buildPlan()],
      intakes: [intake],
      isHistoryComplete: true,
    });
  });

  it('reports an incomplete history on a new phone', async () => {
    const phone = await startPhone({ records: { intakes: [intake] }, isOnline: false });

    expect(phone.getPatient().isHistoryComplete).toBe(false);
  });

  it.each([0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50])(
    'never reports a complete history without its intakes (first load killed after step %i)',
    async (stepCount) => {
      const phone = await startPhone({ records: { intakes: [intake] }, isOnline: false });
      phone.process.killAfter(stepCount);
      await phone.setOnline(true);

      await restartOffline(phone);

      expect(phone.getPatient()).not.toMatchObject({ isHistoryComplete: true, intakes: [] });
    },
  );
});

describe('the history window', () => {
  it('holds 90 days of intakes', async () => {
    const phone = await startPhone({
      records: { intakes: [buildPastIntake(100), buildPastIntake(90)] },
    });

    expect(phone.getPatient().intakes).toEqual([buildPastIntake(90)]);
  });

  it('holds older intakes of a slowly eliminated drug', async () => {
    const slowIntake = buildPastIntake(190, { drugId: slowDrug.id });
    const phone = await startPhone({
      snapshot: buildSnapshotWithSlowDrug(),
      records: { intakes: [slowIntake, buildPastIntake(190)] },
    });

    await restartOffline(phone);

    expect(phone.getPatient().intakes).toEqual([slowIntake]);
  });

  it('grows when a new catalog lengthens the look-back of a drug', async () => {
    const slowIntake = buildPastIntake(190, { drugId: slowDrug.id });
    const phone = await startPhone({ records: { intakes: [slowIntake] } });

    phone.server.publishCatalog(buildSnapshotWithSlowDrug());
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getPatient()).toMatchObject({ intakes: [slowIntake], isHistoryComplete: true });
  });

  it('drops a month from storage once it has left the window', async () => {
    const phone = await startPhone({ records: { intakes: [intake] } });
    phone.services.clock.advanceBy(130 * DAY_MS);
    phone.server.advanceTime(130 * DAY_MS);
    await phone.write(createSetWrite('intakes', buildPastIntake(-130)));
    expect(findStorageKey(phone, 'intakes/2027-1')).toBeDefined();

    await phone.restart();

    expect(findStorageKey(phone, 'intakes/2027-1')).toBeUndefined();
  });

  it('does not hide an older intake whose deletion was undone', async () => {
    const oldIntake = buildPastIntake(200);
    const phone = await startPhone({ records: { intakes: [oldIntake] } });
    await phone.write(createDeleteWrite('intakes', oldIntake));
    await phone.write(createSetWrite('intakes', oldIntake));
    phone.services.clock.advanceBy(DAY_MS);
    phone.server.advanceTime(DAY_MS);
    await phone.restart();

    const newPhone = await startPhone({ server: phone.server });

    expect(newPhone.getPatient().deletedIds).toEqual(new Set());
  });

  it('keeps its intakes when the clock jumps a year ahead', async () => {
    const phone = await startPhone({ records: { intakes: [intake] } });
    phone.services.clock.advanceBy(365 * DAY_MS);

    await phone.restart();

    expect(phone.getPatient().intakes).toEqual([intake]);
  });

  it('is incomplete once a clock that was a year ahead during the first load is corrected', async () => {
    const server = createTestServer({ records: { intakes: [intake] } });
    const phone = await startPhone({ server, now: DEFAULT_NOW + 365 * DAY_MS });
    phone.services.clock.setNow(DEFAULT_NOW);

    await phone.setOnline(false);

    expect(phone.getPatient().isHistoryComplete).toBe(false);
  });
});

describe('after the first load', () => {
  it('receives an intake that another phone backdated while the app was closed', async () => {
    const [phone, otherPhone] = await startTwoPhones();
    phone.process.kill();
    await otherPhone.write(createSetWrite('intakes', buildPastIntake(30)));

    await phone.restart();

    expect(phone.getPatient().intakes).toMatchObject([{ id: buildPastIntake(30).id }]);
  });

  it('drops an intake that another phone deleted while the app was closed', async () => {
    const [phone, otherPhone] = await startTwoPhones({ records: { intakes: [intake] } });
    phone.process.kill();
    await otherPhone.write(createDeleteWrite('intakes', intake));

    await phone.restart();

    expect(phone.getPatient().intakes).toEqual([]);
  });

  it('starts with at most 25 reads when nothing is new', async () => {
    const server = createTestServer();
    for (let dayCount = 80; dayCount > 0; dayCount -= 1) {
      server.advanceTime(HOUR_MS);
      server.writeDocuments('intakes', [buildPastIntake(dayCount)]);
    }
    const phone = await startPhone({ server });
    server.readCount = 0;

    await phone.restart();

    expect(server.readCount).toBeLessThanOrEqual(25);
  });
});

describe.each([
  ['corrupt', (values, key) => values.set(key, 'corrupt')],
  ['missing', (values, key) => values.delete(key)],
])('with one %s cache entry', (_name, damageEntry) => {
  const pendingIntake = buildPastIntake(0);

  async function startDamagedPhone() {
    const phone = await startPhone({ records: { plans: [buildPlan()], intakes: [intake] } });
    await phone.setOnline(false);
    await phone.write(createSetWrite('intakes', pendingIntake));
    damageEntry(phone.services.storage.values, findStorageKey(phone, 'intakes/2027-1'));
    await phone.restart();
    return phone;
  }

  it('keeps the queue and the other entries, and reports an incomplete history', async () => {
    const phone = await startDamagedPhone();

    expect(phone.getPatient()).toMatchObject({
      plans: [buildPlan()],
      intakes: [{ id: pendingIntake.id }],
      isHistoryComplete: false,
    });
  });

  it('fetches the history again on reconnection', async () => {
    const phone = await startDamagedPhone();

    await phone.setOnline(true);

    expect(phone.getPatient()).toMatchObject({
      intakes: [{ id: intake.id }, { id: pendingIntake.id }],
      isHistoryComplete: true,
    });
  });
});

describe('when a full storage prevents caching a new intake', () => {
  async function startFullPhone() {
    const [phone, otherPhone] = await startTwoPhones();
    phone.services.storage.setQuota(0);
    await otherPhone.write(createSetWrite('intakes', intake));
    return phone;
  }

  it('shows the intake and reports the full storage', async () => {
    const phone = await startFullPhone();

    expect(phone.getPatient().intakes).toHaveLength(1);
    expect(phone.getSession().isStorageFull).toBe(true);
  });

  it('reports an incomplete history after an offline restart', async () => {
    const phone = await startFullPhone();

    await restartOffline(phone);

    expect(phone.getPatient().isHistoryComplete).toBe(false);
  });

  it('saves the intake on the next return to the foreground with free space', async () => {
    const phone = await startFullPhone();
    phone.services.storage.setQuota(Infinity);

    await phone.setOnline(true);
    await restartOffline(phone);

    expect(phone.getPatient()).toMatchObject({
      intakes: [{ id: intake.id }],
      isHistoryComplete: true,
    });
  });
});

it('pages through intakes that share one instant without omission or repetition', async () => {
  const intakes = ['a', 'b', 'c'].map((suffix) => ({ ...intake, id: `${intake.id}-${suffix}` }));
  const { client } = await startPhone({ records: { intakes } });
  const query = { collection: 'intakes', limit: 2 };

  const firstPage = await client.patientSource.loadRecords(query);
  const lastPage = await client.patientSource.loadRecords({ ...query, cursor: firstPage.cursor });

  expect(firstPage.records).toEqual([intakes[2], intakes[1]]);
  expect(lastPage).toEqual({ records: [intakes[0]], cursor: null });
});
