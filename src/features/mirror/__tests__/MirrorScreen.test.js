import { createCatalog, DAY_MS, deriveAlerts } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { buildCareLink, buildSummaryAlert } from '../../../../test/factories/care.js';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import {
  buildIntake,
  buildPlan,
  buildProfile,
  USER_ID,
} from '../../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import { pressButton, pressTab } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

const URL = `/hcp/mirror?patientId=${USER_ID}`;
const OVERDOSE = buildIntake({ at: DEFAULT_NOW, doseMg: 1600 });

const renderMirror = (records, options) => renderHcpApp({ url: URL, records, ...options });

it('derives an alert from a new intake before the server has stored one', async () => {
  const { services } = await renderMirror();

  await act(async () => services.server.writeDocuments('intakes', [OVERDOSE]));

  expect(await screen.findByLabelText(/^Danger: Over the daily limit/)).toBeOnTheScreen();
});

it("shows a due dose without the patient's actions", async () => {
  await renderMirror({ plans: [buildPlan({ timesOfDay: ['12:00'], validFrom: DEFAULT_NOW })] });

  expect(await screen.findByText(/^Due now/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Take/ })).toBeNull();
});

it('warns that records may be incomplete when the last sync is over 24 h old', async () => {
  const summary = { lastSyncedAt: DEFAULT_NOW - 3 * DAY_MS };

  await renderMirror({ careLinks: [buildCareLink({ summary })] });

  expect(await screen.findByText('Last synced 3 days ago, doses may be missing')).toBeOnTheScreen();
});

it("shows times in the patient's zone and names it", async () => {
  await renderMirror({
    profiles: [buildProfile({ timeZone: 'America/New_York' })],
    intakes: [buildIntake({ at: DEFAULT_NOW })],
  });

  await pressTab('History');

  expect(await screen.findByText(/06:00/)).toBeOnTheScreen();
  expect(screen.getByText(/New York time/)).toBeOnTheScreen();
});

it("lists the patient's profile", async () => {
  await renderMirror({ profiles: [buildProfile({ crClMlMin: 95 })] });

  await pressButton('Patient profile');

  expect(screen.getByText('95 mL/min')).toBeOnTheScreen();
});

it('flags an allergy above every section', async () => {
  await renderMirror({ profiles: [buildProfile({ allergyIds: ['drug-a'] })] });

  expect(await screen.findByText('Allergy: Drug A')).toBeOnTheScreen();
});

it('marks an acknowledged danger alert viewed only when the professional opens it', async () => {
  const [alert] = deriveAlerts({
    catalog: createCatalog(buildFixtureSnapshot()),
    userId: USER_ID,
    profile: buildProfile(),
    intakes: [OVERDOSE],
    plans: [],
    startAt: DEFAULT_NOW,
    now: DEFAULT_NOW,
  });
  const summary = { alerts: [buildSummaryAlert({ id: alert.id, isUnviewed: true })] };
  const { services } = await renderMirror({
    intakes: [OVERDOSE],
    alerts: [{ ...alert, acknowledged: true, updatedAt: DEFAULT_NOW }],
    careLinks: [buildCareLink({ summary, unviewedAlertIds: [alert.id] })],
  });
  const markAlertsViewed = jest.fn();
  services.server.callables.markAlertsViewed = markAlertsViewed;
  await pressTab('Alerts');
  expect(markAlertsViewed).not.toHaveBeenCalled();

  await pressButton(/^New: Over the daily limit/);

  expect(screen.getByText(/1,600 mg in 24 hours/)).toBeOnTheScreen();
  expect(markAlertsViewed).toHaveBeenCalledWith(
    { patientId: USER_ID, alertIds: [alert.id] },
    expect.anything(),
  );
});

it('can leave the Alerts section when the requested alert does not exist', async () => {
  await renderMirror({}, { url: `${URL}&alertId=${USER_ID}_missing` });

  await pressTab('Plans');

  expect(screen.getByText('No current plan')).toBeOnTheScreen();
});

it('clears itself when the link is revoked', async () => {
  const { services } = await renderMirror({ intakes: [OVERDOSE] });
  await screen.findByLabelText(/^Danger: Over the daily limit/);

  await act(async () =>
    services.server.writeDocuments('careLinks', [
      buildCareLink({ status: 'revoked', summary: null }),
    ]),
  );

  expect(screen.getByText('Access has ended')).toBeOnTheScreen();
  expect(screen.queryByText(/Drug A|Patient A/, { includeHiddenElements: true })).toBeNull();
});

it("writes nothing to the professional's storage", async () => {
  const { services } = await renderMirror(
    { careLinks: [], intakes: [OVERDOSE] },
    { url: '/hcp/patients' },
  );
  await screen.findByText('No patients yet');
  const storedValues = new Map(services.storage.values);

  await act(async () => services.server.writeDocuments('careLinks', [buildCareLink()]));
  await pressButton(/^Patient A/);
  for (const sectionName of ['Plans', 'History', 'Alerts']) await pressTab(sectionName);

  expect(services.storage.values).toEqual(storedValues);
});

it('says that it is not live while the professional is offline', async () => {
  const { services } = await renderMirror();

  await setOnline(services, false);

  expect(screen.getByText(/Offline, not live/)).toBeOnTheScreen();
});

it('says when the device has expired', async () => {
  const deviceInfo = { lastContentUpdate: '2025-01-01', version: '1' };

  await renderMirror({}, { snapshot: buildFixtureSnapshot({ deviceInfo }) });

  expect(await screen.findByRole('alert', { name: /expired/ })).toBeOnTheScreen();
});
