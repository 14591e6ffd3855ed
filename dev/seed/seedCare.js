import { DAY_MS, getLocalDate } from '@dosewave/domain';
import { fanOutAlert } from '../../functions/src/alerts/fanOutAlert.js';
import { sendPushMessage } from '../../functions/src/alerts/pushMessages.js';
import { reconcileAlertsSince } from '../../functions/src/alerts/reconcileAlerts.js';
import { inviteHcp } from '../../functions/src/careLinks/inviteHcp.js';
import { proposePlan } from '../../functions/src/proposals/proposePlan.js';
import { queryOwned } from '../../functions/src/support/patientRecords.js';
import { DEMO_ACCOUNTS } from './demoAccounts.js';
import { DEMO_PATIENTS } from './demoPatients.js';

const ALERT_HISTORY_MS = 42 * DAY_MS;

/** The demo patients have acknowledged the alerts that began longer ago than this. */
const UNACKNOWLEDGED_AGE_MS = 2 * DAY_MS;

function createRequest(account, data) {
  return { auth: { uid: account.uid }, data };
}

async function seedAlertsAndLink(context, { account }) {
  const now = context.clock.getNow();
  await reconcileAlertsSince(context, account.uid, now - ALERT_HISTORY_MS);
  const { docs: alerts } = await queryOwned(context, 'alerts', account.uid).get();
  const isOld = (alert) => alert.get('createdAt') < now - UNACKNOWLEDGED_AGE_MS;
  await Promise.all(alerts.filter(isOld).map(({ ref }) => ref.update({ acknowledged: true })));

  await inviteHcp(context, createRequest(account, { hcpEmail: DEMO_ACCOUNTS.hcp.email }));
  for (const alert of alerts.filter((snapshot) => !isOld(snapshot))) {
    await fanOutAlert(context, { id: alert.id, after: alert.data() });
  }
}

function seedProposal(context) {
  const fields = {
    drugId: 'atorvastatin-10mg-tablet',
    doseMg: 10,
    unitCount: null,
    timesOfDay: ['19:00'],
    recurrence: { type: 'daily' },
    startDate: getLocalDate(context.clock.getNow(), 'UTC'),
    endDate: null,
    note: 'For your cholesterol, as we discussed. We will check your blood in three months.',
  };
  const { hcp, patientA } = DEMO_ACCOUNTS;
  const input = { kind: 'new', patientId: patientA.uid, requestId: 'proposal', fields };
  return proposePlan(context, createRequest(hcp, input));
}

/** Creates the demo alerts, links and proposal by calling the functions' own handlers. */
export async function seedCare(context) {
  const { patientA, pendingHcp } = DEMO_ACCOUNTS;
  await Promise.all(DEMO_PATIENTS.map((patient) => seedAlertsAndLink(context, patient)));
  await inviteHcp(context, createRequest(patientA, { hcpEmail: pendingHcp.email }));
  await seedProposal(context);

  const outbox = await context.db.collection('pushMessages').get();
  await Promise.all(outbox.docs.map(({ id }) => sendPushMessage(context, { id })));
}
