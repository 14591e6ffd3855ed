import { DAY_MS, expandPlan, HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildAsNeededPlan,
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
  buildProfile,
} from '../../../../test/factories/records.js';
import { DRUG_B } from '../../../../test/factories/simulation.js';
import {
  NOW,
  OTHER_PATIENT,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { countReads } from '../../../../test/support/emulatorReads.js';
import { checkMissedDoses } from '../checkMissedDoses.js';
import { reconcileAlerts } from '../reconcileAlerts.js';

const {
  context,
  readDocument,
  listDocuments,
  writeDocument,
  deleteDocument,
  addAccount,
  runFanOut,
  syncRecord,
} = setUpBackend();

const FIRST_HALF = buildIntake({ at: NOW - 6 * HOUR_MS, doseMg: 800 });
const SECOND_HALF = buildIntake({ at: NOW, doseMg: 800 });
const OPEN_OVERDOSE = { kind: 'overdose', severity: 'danger', resolvedAt: null };

const listAlerts = async (kind) =>
  (await listDocuments('alerts')).filter((alert) => alert.kind === kind);

beforeEach(() => addAccount(PATIENT));

describe('reconcileAlerts', () => {
  it('alerts once two phones have each synced half of an overdose, the later half first', async () => {
    await syncRecord('intakes', SECOND_HALF);
    expect(await listDocuments('alerts')).toEqual([]);

    await syncRecord('intakes', FIRST_HALF);

    expect(await listDocuments('alerts')).toMatchObject([OPEN_OVERDOSE]);
  });

  it('gives one alert and one push for events that arrive twice, reversed and concurrently', async () => {
    const first = await writeDocument('intakes', FIRST_HALF);
    const second = await writeDocument('intakes', SECOND_HALF);

    await Promise.all(
      [second, first, second, first].map((change) => reconcileAlerts(context, change)),
    );
    await runFanOut();

    expect(await listDocuments('alerts')).toMatchObject([{ ...OPEN_OVERDOSE, repeatCount: 1 }]);
    expect(context.pushGateway.sentMessages).toHaveLength(1);
  });

  it('ignores the stale event of an intake that has since been corrected', async () => {
    const staleChange = await writeDocument('intakes', { ...SECOND_HALF, doseMg: 4000 });
    await syncRecord('intakes', SECOND_HALF);

    await reconcileAlerts(context, staleChange);

    expect(await listDocuments('alerts')).toEqual([]);
  });

  describe('after an earlier dose of an overdose is deleted', () => {
    beforeEach(async () => {
      await writeDocument('intakes', FIRST_HALF);
      await syncRecord('intakes', SECOND_HALF);
      await reconcileAlerts(context, await deleteDocument('intakes', FIRST_HALF));
    });

    it('resolves the alert', async () => {
      expect(await listDocuments('alerts')).toMatchObject([{ resolvedAt: NOW }]);
    });

    it('reopens the alert on undo', async () => {
      await syncRecord('intakes', FIRST_HALF);

      expect(await listDocuments('alerts')).toMatchObject([OPEN_OVERDOSE]);
    });
  });

  it('resolves a year-old alert when one of its doses is moved to today', async () => {
    const oldAt = NOW - 365 * DAY_MS;
    await writeDocument('intakes', { ...FIRST_HALF, at: oldAt });
    await syncRecord('intakes', { ...SECOND_HALF, at: oldAt + HOUR_MS });

    await syncRecord('intakes', FIRST_HALF);

    expect(await listDocuments('alerts')).toMatchObject([{ kind: 'overdose', resolvedAt: NOW }]);
  });

  it('alerts on a dose that is recorded 30 minutes ahead', async () => {
    await syncRecord('intakes', buildIntake({ at: NOW + 30 * MINUTE_MS, doseMg: 1600 }));

    expect(await listDocuments('alerts')).toMatchObject([OPEN_OVERDOSE]);
  });

  it('keeps an acknowledgement that arrived before the content', async () => {
    await writeDocument('intakes', FIRST_HALF);
    await syncRecord('intakes', SECOND_HALF);
    const [{ id, userId }] = await listDocuments('alerts');
    await writeDocument('alerts', { id, userId, acknowledged: true, updatedAt: NOW });

    await syncRecord('intakes', SECOND_HALF);

    expect(await listDocuments('alerts')).toMatchObject([{ ...OPEN_OVERDOSE, acknowledged: true }]);
  });

  it('counts a standing interaction in one alert, with one push', async () => {
    const plans = [
      buildPlan({ validFrom: NOW }),
      buildPlan({ validFrom: NOW, drugId: DRUG_B, timesOfDay: ['08:30'] }),
    ];
    await Promise.all(plans.map((plan) => writeDocument('plans', plan)));
    const occurrences = plans
      .flatMap((plan) => expandPlan({ plan, startAt: NOW, endAt: NOW + 3 * DAY_MS }))
      .sort((first, second) => first.at - second.at);

    for (const occurrence of occurrences) {
      context.clock.setNow(occurrence.at);
      await syncRecord('intakes', buildOccurrenceIntake(occurrence));
      await runFanOut();
    }

    expect(await listAlerts('interaction')).toMatchObject([{ severity: 'danger', repeatCount: 6 }]);
    expect(context.pushGateway.sentMessages).toHaveLength(1);
  });

  it('alerts on a symptom that an active drug lists', async () => {
    await writeDocument('intakes', buildIntake({ at: NOW - HOUR_MS }));

    await syncRecord('symptoms', {
      id: 'patient1_symptom',
      userId: PATIENT.uid,
      term: 'Rash',
      at: NOW,
    });

    expect(await listDocuments('alerts')).toMatchObject([{ kind: 'sideEffect' }]);
  });

  it("alerts when a new allergy applies to today's dose", async () => {
    await writeDocument('intakes', buildIntake({ at: NOW - HOUR_MS }));

    await syncRecord('profiles', buildProfile({ allergyIds: ['drug-a'] }));

    expect(await listDocuments('alerts')).toMatchObject([
      { kind: 'contraindication', severity: 'danger' },
    ]);
  });

  it("does not check last week's dose against a new allergy when a plan is ended", async () => {
    const plan = buildAsNeededPlan();
    await writeDocument('plans', plan);
    await writeDocument('intakes', buildIntake({ at: NOW - 7 * DAY_MS }));
    await syncRecord('profiles', buildProfile({ allergyIds: ['drug-a'] }));

    const stop = { status: 'ended', endReason: 'stopped', validUntil: NOW, updatedAt: NOW };
    await syncRecord('plans', { ...plan, ...stop });

    expect(await listDocuments('alerts')).toEqual([]);
  });

  it('stores no verdict alert once the device has expired', async () => {
    await writeDocument('deviceInfo', {
      ...(await readDocument('deviceInfo/current')),
      lastContentUpdate: '2025-01-01',
    });

    await syncRecord('intakes', buildIntake({ at: NOW, doseMg: 1600 }));

    expect(await listDocuments('alerts')).toEqual([]);
  });

  it('reads no more documents with a year of history than with a month', async () => {
    async function countReadsWithHistory(dayCount) {
      const batch = context.db.batch();
      for (let dayIndex = 1; dayIndex <= dayCount; dayIndex += 1) {
        const intake = buildIntake({ at: NOW - dayIndex * DAY_MS });
        batch.set(context.db.doc(`intakes/${intake.id}`), intake);
      }
      await batch.commit();
      return countReads(() => syncRecord('intakes', buildIntake({ at: NOW })));
    }

    const monthReadCount = await countReadsWithHistory(30);

    expect(await countReadsWithHistory(365)).toBe(monthReadCount);
  });
});

describe('checkMissedDoses', () => {
  const PLAN = buildPlan({ validFrom: NOW, updatedAt: NOW });
  const [OCCURRENCE] = expandPlan({ plan: PLAN, startAt: NOW, endAt: NOW + DAY_MS });

  async function runCheckAt(at) {
    context.clock.setNow(at);
    await checkMissedDoses(context);
    expect(context.logger.error).not.toHaveBeenCalled();
    return listAlerts('missed');
  }

  async function syncRecordAt(localText, collection, record) {
    context.clock.setNow(getParisAt(localText));
    await syncRecord(collection, record);
  }

  beforeEach(() => syncRecord('plans', PLAN));

  it('declares an 08:00 dose missed after 09:00, not at it', async () => {
    expect(await runCheckAt(getParisAt('02-02 09:00'))).toEqual([]);
    expect(await runCheckAt(getParisAt('02-02 09:01'))).toMatchObject([
      { plannedAt: OCCURRENCE.at },
    ]);
  });

  it('gives one alert when two runs overlap', async () => {
    await Promise.all([
      runCheckAt(getParisAt('02-02 09:01')),
      runCheckAt(getParisAt('02-02 09:01')),
    ]);

    expect(await listAlerts('missed')).toHaveLength(1);
  });

  it('moves the timer to the next dose when a dose is taken', async () => {
    await syncRecordAt('02-02 08:00', 'intakes', buildOccurrenceIntake(OCCURRENCE));

    expect(await readDocument('missedDoseTimers/patient1')).toMatchObject({
      nextCheckAt: getParisAt('02-03 09:00'),
    });
  });

  it('follows local time across the change to summer time', async () => {
    await syncRecordAt('02-01 12:01', 'plans', { ...PLAN, startDate: '2027-03-27' });
    await runCheckAt(Date.parse('2027-03-27T08:01Z'));

    const alerts = await runCheckAt(Date.parse('2027-03-28T07:01Z'));

    expect(alerts.map(({ plannedAt }) => plannedAt).sort()).toEqual(
      ['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map(Date.parse),
    );
  });

  it('resolves the alerts of the days after a stop that syncs late', async () => {
    await runCheckAt(getParisAt('02-05 07:00'));
    const stoppedAt = getParisAt('02-01 20:00');
    const stop = { status: 'ended', endReason: 'stopped', validUntil: stoppedAt };

    await syncRecord('plans', { ...PLAN, ...stop, updatedAt: stoppedAt });

    expect(await listAlerts('missed')).toMatchObject(
      Array(3).fill({ resolvedAt: getParisAt('02-05 07:00') }),
    );
  });

  it('waits until 10 minutes after a snooze ends', async () => {
    const snooze = { status: 'snoozed', snoozedUntil: getParisAt('02-02 09:05') };
    await syncRecordAt('02-02 08:55', 'intakes', buildOccurrenceIntake(OCCURRENCE, snooze));

    expect(await runCheckAt(getParisAt('02-02 09:15'))).toEqual([]);
    expect(await runCheckAt(getParisAt('02-02 09:16'))).toHaveLength(1);
  });

  it('resolves the alert when a dose that was marked offline syncs', async () => {
    await runCheckAt(getParisAt('02-02 09:01'));

    await syncRecordAt('02-02 11:00', 'intakes', buildOccurrenceIntake(OCCURRENCE));

    expect(await listAlerts('missed')).toMatchObject([{ resolvedAt: getParisAt('02-02 11:00') }]);
  });

  it('reports every missed dose after a scheduler outage, even if a trigger ran meanwhile', async () => {
    await syncRecordAt('02-05 12:00', 'intakes', buildIntake({ at: getParisAt('02-05 12:00') }));

    expect(await runCheckAt(getParisAt('02-05 12:01'))).toHaveLength(4);
  });

  it('clears the timer when the plan ends', async () => {
    await syncRecord('plans', { ...PLAN, status: 'ended', endReason: 'stopped', validUntil: NOW });

    expect(await readDocument('missedDoseTimers/patient1')).toMatchObject({ nextCheckAt: null });
  });

  it('reads no patient whose timer is not due', async () => {
    await addAccount(OTHER_PATIENT);
    await syncRecord('plans', buildPlan({ userId: OTHER_PATIENT.uid, validFrom: NOW }));

    expect(await countReads(() => checkMissedDoses(context))).toBe(1);
  });
});
