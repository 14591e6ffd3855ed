import { act, screen } from '@testing-library/react-native';
import { DAY_MS, deriveAlerts } from '@dosewave/domain';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { buildPlan, USER_ID } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildExpiredCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_D,
  NOW,
} from '../../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton, selectOption } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

const OVERDOSE = buildEarlierIntake(1, { doseMg: 1600 });
const OVERDOSE_ROW = /^Danger: Over the daily limit/;
const MISSED_ROW = /^Caution: No dose recorded/;
const TWO_MISSED_DOSES = buildPlan({
  drugId: DRUG_D,
  timesOfDay: ['06:00', '08:00'],
  startDate: '2027-01-12',
});

async function renderAlerts({ records, ...options } = {}) {
  const { services } = await renderPatientApp({
    url: '/alerts',
    now: NOW,
    records: { intakes: [OVERDOSE], ...records },
    ...options,
  });
  return services;
}

async function openShareOptions() {
  await pressButton(OVERDOSE_ROW);
  await pressButton('Share');
}

describe('the list', () => {
  it('says "No alerts" when there are none', async () => {
    await renderAlerts({ records: { intakes: [] } });
    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it('orders alerts by severity, then newest first', async () => {
    await renderAlerts({
      records: { plans: [TWO_MISSED_DOSES], intakes: [buildEarlierIntake(10, { doseMg: 1600 })] },
    });
    const rows = await screen.findAllByRole('button', { name: /^(Danger|Caution):/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Danger: Over the daily limit. Drug A 400 mg. 02:00',
      'Caution: No dose recorded. Drug D 400 mg. 08:00',
      'Caution: No dose recorded. Drug D 400 mg. 06:00',
    ]);
  });

  it('names the amount of a missed dose, not the strength of its tablets', async () => {
    const plan = buildPlan({ drugId: DRUG_D, doseMg: 800, startDate: '2027-01-12' });
    await renderAlerts({ records: { plans: [plan] } });
    expect(await screen.findByRole('button', { name: MISSED_ROW })).toHaveTextContent(
      /Drug D 800 mg/,
    );
  });

  it('says that doses are not checked when an expired device has no alert', async () => {
    const snapshot = buildFixtureSnapshot({ deviceInfo: buildExpiredCatalog().deviceInfo });
    await renderAlerts({ snapshot });
    expect(await screen.findByText('Doses are not being checked')).toBeOnTheScreen();
  });

  it('shows a stored missed alert as resolved once the dose is marked', async () => {
    const plans = [buildPlan({ startDate: '2027-01-12' })];
    const alerts = deriveAlerts({ ...buildPatientRecords({ plans }), startAt: NOW - DAY_MS });
    await renderAlerts({
      records: {
        plans,
        alerts: alerts.map((alert) => ({ ...alert, updatedAt: NOW })),
        intakes: buildPlanIntakes(plans),
      },
    });
    await selectOption('Past');
    expect(
      await screen.findByRole('button', { name: /No dose recorded.*Resolved$/ }),
    ).toBeOnTheScreen();
  });

  it('shows the banner and only missed doses on an expired device', async () => {
    const snapshot = buildFixtureSnapshot({ deviceInfo: buildExpiredCatalog().deviceInfo });
    await renderAlerts({ snapshot, records: { plans: [TWO_MISSED_DOSES] } });
    expect(await screen.findAllByRole('button', { name: MISSED_ROW })).toHaveLength(2);
    expect(screen.getByText('Dosewave has expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OVERDOSE_ROW })).toBeNull();
  });
});

it('gives the numbers, the advice and the source in an alert’s detail', async () => {
  await renderAlerts();
  await pressButton(OVERDOSE_ROW);
  expect(
    await screen.findByText(/1,600 mg in 24 hours. The label allows 1,200 mg/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Call your local emergency number/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /FDA label: Fixture/ })).toBeOnTheScreen();
});

describe('acknowledging', () => {
  it('works offline, before the server knows the alert', async () => {
    const services = await renderAlerts();
    await pressButton(OVERDOSE_ROW);
    await setOnline(services, false);
    await pressButton('Acknowledge');
    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderAlerts();
    await pressButton(OVERDOSE_ROW);
    await pressButton('Acknowledge');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: OVERDOSE_ROW })).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    const services = await renderAlerts();
    await pressButton(OVERDOSE_ROW);
    services.storage.setQuota(0);
    await pressButton('Acknowledge');
    expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  });

  it('leaves danger alerts open when done in bulk', async () => {
    await renderAlerts({ records: { plans: [TWO_MISSED_DOSES] } });
    await pressButton('Acknowledge all but danger');
    expect(await screen.findByText('2 alerts acknowledged')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Danger|Caution):/ })).toHaveLength(1);
  });
});

describe('sharing', () => {
  const link = {
    id: `${USER_ID}_hcp@example.com`,
    patientId: USER_ID,
    hcpId: 'hcp1',
    hcpName: 'Professional A',
    status: 'active',
  };

  it('exports the summary and its sources as text', async () => {
    const services = await renderAlerts();
    await openShareOptions();
    await pressButton('Share as text');
    expect(services.sharing.sharedItems[0].content).toMatch(
      /Danger: Over the daily limit.*1,600 mg.*Tue 12 Jan 2027, 11:00.*FDA label: Fixture.*https:.*not a substitute/s,
    );
  });

  it('exports a view that Android keeps as a native view', async () => {
    const services = await renderAlerts();
    await openShareOptions();
    await pressButton('Share as image');
    expect(services.sharing.sharedItems[0].view.props.collapsable).toBe(false);
  });

  it('shows a failure of the share sheet', async () => {
    const services = await renderAlerts();
    services.sharing.shareView = () => Promise.reject(new Error('Capture failed'));
    await openShareOptions();
    await pressButton('Share as image');
    expect(await screen.findByText(/^That could not be shared/)).toBeOnTheScreen();
  });

  it('sends an alert to active links only', async () => {
    const revokedLink = {
      ...link,
      id: `${USER_ID}_other@example.com`,
      hcpId: 'hcp2',
      status: 'revoked',
    };
    const services = await renderAlerts({ records: { careLinks: [link, revokedLink] } });
    await openShareOptions();
    await pressButton('Send to my professionals');
    expect(await screen.findByText(/^Added to the alerts of Professional A\./)).toBeOnTheScreen();
    expect(services.server.listDocuments('alerts')).toMatchObject([{ sharedWith: ['hcp1'] }]);
  });

  it('offers an invitation when no professional is linked', async () => {
    await renderAlerts();
    await openShareOptions();
    await pressButton('Send to my professionals');
    expect(await screen.findByRole('button', { name: 'Invite a professional' })).toBeOnTheScreen();
  });

  it('says that sending needs the internet', async () => {
    const services = await renderAlerts({ records: { careLinks: [link] } });
    await openShareOptions();
    await setOnline(services, false);
    await pressButton('Send to my professionals');
    expect(await screen.findByText(/needs the internet/)).toBeOnTheScreen();
  });
});

describe('push', () => {
  const [{ id: alertId }] = deriveAlerts({
    ...buildPatientRecords({ intakes: [OVERDOSE] }),
    startAt: OVERDOSE.at,
  });

  it('registers the installation’s token', async () => {
    const services = await renderAlerts();
    await screen.findByRole('button', { name: OVERDOSE_ROW });
    expect(services.server.listDocuments('pushTokens')).toMatchObject([
      { userId: USER_ID, token: 'fake-push-token' },
    ]);
  });

  it('opens its alert from another screen', async () => {
    const services = await renderAlerts({ url: '/home' });
    await screen.findByRole('button', { name: 'Alerts, 1 open' });
    await act(async () => services.pushGateway.deliver({ patientId: USER_ID, alertId }));
    expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  });

  it('says so when its alert has not synced yet', async () => {
    await renderAlerts({ url: `/alerts?alertId=${alertId}`, records: { intakes: [] } });
    expect(await screen.findByText(/^That alert is not on this phone yet/)).toBeOnTheScreen();
  });

  it('is ignored when it is for another account', async () => {
    const services = await renderAlerts();
    await screen.findByRole('button', { name: OVERDOSE_ROW });
    await act(async () => services.pushGateway.deliver({ patientId: 'other', alertId: 'other_1' }));
    expect(screen.queryByText(/^That alert is not on this phone yet/)).toBeNull();
  });
});
