import { HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import { buildInvite } from '../../../../test/factories/care.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import { buildPlanIntakes, DRUG_A, DRUG_B, DRUG_D } from '../../../../test/factories/simulation.js';
import {
  expectRefusal,
  HCP,
  NOW,
  OTHER_HCP,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { markAlertsViewed } from '../../careLinks/markAlertsViewed.js';
import { revokeCareLink } from '../../careLinks/revokeCareLink.js';
import { updateSummaries } from '../../careLinks/updateSummaries.js';
import { fanOutAlert } from '../fanOutAlert.js';
import { reconcileAlerts } from '../reconcileAlerts.js';

const {
  context,
  readDocument,
  listDocuments,
  writeDocument,
  deleteDocument,
  addAccount,
  addLinkedAccounts,
  callHandler,
  runFanOut,
  syncRecord,
} = setUpBackend();

const OVERDOSE = buildIntake({ id: 'patient1_intake', at: NOW, doseMg: 1600 });

const getRecipientIds = () => context.pushGateway.sentMessages.map(({ userId }) => userId).sort();
const readSummary = async () => (await readDocument('careLinks/patient1_hcp@example.com')).summary;
const viewAlerts = (alertIds, hcp = HCP) =>
  callHandler(markAlertsViewed, hcp, { patientId: PATIENT.uid, alertIds });

async function createDangerAlert() {
  await syncRecord('intakes', OVERDOSE);
  await runFanOut();
  return (await listDocuments('alerts')).find(({ severity }) => severity === 'danger');
}

/** Stores plans whose only past dose, at `time` today, is unanswered. */
async function createMissedAlert({ time = '10:30', drugIds = [DRUG_D] } = {}) {
  for (const [index, drugId] of drugIds.entries()) {
    const validFrom = NOW - 6 * HOUR_MS;
    await syncRecord(
      'plans',
      buildPlan({ id: `patient1_plan${index}`, drugId, timesOfDay: [time], validFrom }),
    );
  }
  await runFanOut();
  return (await listDocuments('alerts')).find(({ kind }) => kind === 'missed');
}

async function editAlert(alert, changes) {
  await writeDocument('alerts', { ...alert, ...changes });
  await runFanOut();
}

beforeEach(addLinkedAccounts);

describe('pushes', () => {
  it('pushes a danger alert to the patient and the active professional only', async () => {
    await addAccount({ ...OTHER_HCP, hcpStatus: 'pending' });
    await writeDocument('careLinks', buildInvite({ hcpEmail: OTHER_HCP.email }));

    await createDangerAlert();

    expect(getRecipientIds()).toEqual([HCP.uid, PATIENT.uid]);
  });

  it('alerts the professional to one unplanned dose on top of a plan at its limit', async () => {
    const plan = buildPlan({ timesOfDay: ['06:00', '14:00', '22:00'], startDate: '2027-01-30' });
    await writeDocument('plans', plan);
    await Promise.all(
      buildPlanIntakes([plan], NOW).map((intake) => writeDocument('intakes', intake)),
    );

    await syncRecord('intakes', buildIntake({ at: NOW }));
    await runFanOut();

    expect(getRecipientIds()).toEqual([HCP.uid, PATIENT.uid]);
    expect((await readSummary()).alerts).toMatchObject([{ severity: 'danger', isUnviewed: true }]);
  });

  describe('of an interaction whose first dose was recorded by mistake and deleted', () => {
    const plans = [DRUG_A, DRUG_B].map((drugId) =>
      buildPlan({ drugId, timesOfDay: ['12:00'], validFrom: NOW }),
    );
    const [intake] = buildPlanIntakes(plans, NOW + 1);
    const countHcpPushes = () => getRecipientIds().filter((userId) => userId === HCP.uid).length;

    beforeEach(async () => {
      await Promise.all(plans.map((plan) => writeDocument('plans', plan)));
      await syncRecord('intakes', intake);
      await runFanOut();
      await reconcileAlerts(context, await deleteDocument('intakes', intake));
    });

    it('are sent again when the dose is really taken', async () => {
      context.clock.advanceBy(30 * MINUTE_MS);

      await syncRecord('intakes', { ...intake, at: context.clock.getNow() });
      await runFanOut();

      expect(countHcpPushes()).toBe(2);
    });

    it('are not sent again when the deletion is undone', async () => {
      await syncRecord('intakes', intake);
      await runFanOut();

      expect(countHcpPushes()).toBe(1);
    });
  });

  it('gives a revoked professional neither a push nor a summary', async () => {
    await callHandler(revokeCareLink, PATIENT, { hcpEmail: HCP.email });

    await createDangerAlert();

    expect(getRecipientIds()).toEqual([PATIENT.uid]);
    expect(await readSummary()).toBeNull();
  });

  it('pushes once when the event is delivered three times at once', async () => {
    await syncRecord('intakes', OVERDOSE);
    const [alert] = await listDocuments('alerts');

    await Promise.all([1, 2, 3].map(() => fanOutAlert(context, { id: alert.id, after: alert })));
    await runFanOut();

    expect(getRecipientIds()).toEqual([HCP.uid, PATIENT.uid]);
  });

  it('sends a push on the retry after the gateway failed', async () => {
    jest.spyOn(context.pushGateway, 'send').mockRejectedValueOnce(new Error('unavailable'));
    await expect(createDangerAlert()).rejects.toThrow('unavailable');

    await runFanOut();

    expect(getRecipientIds()).toEqual([HCP.uid, PATIENT.uid]);
  });

  it('puts no drug, amount, finding or name in a payload', async () => {
    await createDangerAlert();
    await editAlert(await createMissedAlert(), { sharedWith: [HCP.uid] });

    expect(context.pushGateway.sentMessages).toHaveLength(4);
    expect(JSON.stringify(context.pushGateway.sentMessages)).not.toMatch(
      /drug| mg|overdose|missed|Patient A\b/i,
    );
  });

  it('pushes once to the patient for doses that are missed together', async () => {
    await createMissedAlert({ drugIds: [DRUG_A, DRUG_D] });

    expect(getRecipientIds()).toEqual([PATIENT.uid]);
  });

  it('does not push a dose that was missed hours ago', async () => {
    await createMissedAlert({ time: '07:00' });

    expect(getRecipientIds()).toEqual([]);
  });

  it('does not push a missed dose when reminders are off', async () => {
    await context.db.doc('users/patient1').update({ 'settings.remindersEnabled': false });

    await createMissedAlert();

    expect(getRecipientIds()).toEqual([]);
  });

  it('pushes an alert that the patient sends to the professional once', async () => {
    const alert = await createMissedAlert({ time: '07:00' });

    await editAlert(alert, { sharedWith: [HCP.uid] });
    await runFanOut();

    expect(getRecipientIds()).toEqual([HCP.uid]);
  });
});

describe('link summary', () => {
  it('lists the worst alert first and counts all open ones', async () => {
    await createDangerAlert();
    await createMissedAlert();

    expect(await readSummary()).toMatchObject({
      openAlertCount: 2,
      alerts: [
        { severity: 'danger', isUnviewed: true },
        { severity: 'caution', isUnviewed: false },
      ],
    });
  });

  it('keeps an acknowledged danger alert open until the professional has viewed it', async () => {
    const alert = await createDangerAlert();

    await editAlert(alert, { acknowledged: true });
    expect(await readSummary()).toMatchObject({ openAlertCount: 1 });

    await viewAlerts([alert.id]);
    expect(await readSummary()).toMatchObject({ openAlertCount: 0 });
  });

  it('leaves unviewed an alert that the professional did not have on screen', async () => {
    await createDangerAlert();

    await viewAlerts([]);

    expect(await readSummary()).toMatchObject({ alerts: [{ isUnviewed: true }] });
  });

  it('drops a danger alert whose intake was corrected', async () => {
    await createDangerAlert();

    await syncRecord('intakes', { ...OVERDOSE, doseMg: 400 });
    await runFanOut();

    expect(await readSummary()).toMatchObject({ openAlertCount: 0 });
  });

  it('lists an acknowledged alert that the patient sent', async () => {
    await editAlert(await createMissedAlert(), { acknowledged: true, sharedWith: [HCP.uid] });

    expect(await readSummary()).toMatchObject({ alerts: [{ isShared: true, isUnviewed: true }] });
  });

  it('keeps a viewed danger alert first behind 40 newer missed doses', async () => {
    const alert = await createDangerAlert();
    await viewAlerts([alert.id]);
    const batch = context.db.batch();
    for (let index = 1; index <= 40; index += 1) {
      const id = `patient1_missed${index}`;
      batch.set(context.db.doc(`alerts/${id}`), {
        ...alert,
        id,
        severity: 'caution',
        lastOccurredAt: NOW + index,
      });
    }
    await batch.commit();

    await updateSummaries(context, PATIENT.uid);

    expect((await readSummary()).alerts[0].id).toBe(alert.id);
  });

  it('does not let an unlinked professional mark alerts viewed', async () => {
    await addAccount(OTHER_HCP);

    await expectRefusal(viewAlerts([], OTHER_HCP), 'notLinked');
  });
});
