import { DAY_MS } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { buildCareLink, buildHcp, buildSummaryAlert } from '../../../../test/factories/care.js';
import { createTestServices, DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import { enterText, pressButton } from '../../../../test/support/screenActions.js';

const NEW_DANGER = buildSummaryAlert({ isUnviewed: true });
const BANNER_NAME = 'New danger alert for Patient A: Over the daily limit';

function buildLink(patientName, summary) {
  return buildCareLink({
    patientId: patientName.replace(/\W/g, ''),
    summary: { patientName, ...summary },
  });
}

const renderPatients = (careLinks, url = '/hcp/patients') =>
  renderHcpApp({ url, records: { careLinks } });

async function findPatientNames() {
  const names = await screen.findAllByText(/^Patient /);
  return names.map(({ props }) => props.children);
}

describe('patient list', () => {
  it('orders patients by their worst alert, then by name', async () => {
    await renderPatients([
      buildLink('Patient D'),
      buildLink('Patient B', { alerts: [buildSummaryAlert({ severity: 'caution' })] }),
      buildLink('Patient A'),
      buildLink('Patient C', { alerts: [NEW_DANGER] }),
    ]);

    expect(await findPatientNames()).toEqual(['Patient C', 'Patient B', 'Patient A', 'Patient D']);
  });

  it('gives the alert count, the severity and the last sync of a patient', async () => {
    await renderPatients([
      buildLink('Patient A', {
        alerts: [NEW_DANGER],
        openAlertCount: 2,
        lastSyncedAt: DEFAULT_NOW - 3 * DAY_MS,
      }),
    ]);

    expect(
      await screen.findByLabelText(/Open alerts: 2. Danger: .* Last synced 3 days ago/),
    ).toBeOnTheScreen();
  });

  it('says which patient has an open proposal', async () => {
    await renderPatients([buildLink('Patient A', { proposalCount: 1 })]);

    expect(await screen.findByLabelText(/^Patient A.*1 proposal waiting/)).toBeOnTheScreen();
  });

  it('searches names without regard to case, accents or word order', async () => {
    await renderPatients([buildLink('Patient Éx'), buildLink('Patient B')]);

    await enterText('Search by name', ' ex PATIENT');

    expect(await findPatientNames()).toEqual(['Patient Éx']);
  });

  it('loads 200 patients with one query and mounts only the first rows', async () => {
    const careLinks = Array.from({ length: 200 }, (_, index) => buildLink(`Patient ${index}`));
    const services = createTestServices({ user: buildHcp(), records: { careLinks } });
    const watchQuery = jest.spyOn(services.database, 'watchQuery');

    await renderApp({ services, url: '/hcp/patients' });

    expect(await screen.findByText('200 linked')).toBeOnTheScreen();
    expect(watchQuery).toHaveBeenCalledTimes(1);
    expect((await findPatientNames()).length).toBeLessThan(50);
  });

  it('tells a professional with no patients how to get one', async () => {
    await renderPatients([]);

    expect(await screen.findByText(/invite hcp@example.com/)).toBeOnTheScreen();
  });

  it('shares instructions with the address to invite', async () => {
    const { services } = await renderPatients([]);
    const shareText = jest.spyOn(services.sharing, 'shareText');

    await pressButton('Send instructions');

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('invite hcp@example.com'));
  });
});

describe('Alerts tab', () => {
  function renderRepeatedAlerts({ isUnviewed }) {
    const alerts = [2, 3].map((dayCount) =>
      buildSummaryAlert({
        id: `alert${dayCount}`,
        lastOccurredAt: DEFAULT_NOW - dayCount * DAY_MS,
        isUnviewed,
      }),
    );
    return renderPatients([buildLink('Patient A', { alerts })], '/hcp/alerts');
  }

  it('lists the repeats of an alert in one row', async () => {
    await renderRepeatedAlerts({ isUnviewed: false });

    expect(await screen.findByRole('button', { name: /^Patient A/ })).toHaveAccessibleName(
      'Patient A. Danger: Over the daily limit. Drug A. Repeated, last 2 days ago',
    );
  });

  it('gives each unviewed repeat its own row', async () => {
    await renderRepeatedAlerts({ isUnviewed: true });

    expect(await screen.findAllByRole('button', { name: /^Patient A/ })).toHaveLength(2);
  });

  it('lists an alert that a patient sent as new', async () => {
    const alert = buildSummaryAlert({ severity: 'caution', isUnviewed: true, isShared: true });

    await renderPatients([buildLink('Patient A', { alerts: [alert] })], '/hcp/alerts');

    expect(await screen.findByRole('heading', { name: 'New for you' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/Patient A. Caution.*sent by the patient/)).toBeOnTheScreen();
  });
});

describe('danger banner', () => {
  async function receiveDangerAlert() {
    const { services } = await renderPatients([buildCareLink()], '/privacy');
    await act(async () =>
      services.server.writeDocuments('careLinks', [
        buildCareLink({ summary: { alerts: [NEW_DANGER] } }),
      ]),
    );
  }

  it("shows on a screen outside the professional's tabs and opens the patient", async () => {
    await receiveDangerAlert();

    await pressButton(BANNER_NAME);

    expect(await screen.findByRole('tab', { name: 'Alerts' })).toBeSelected();
  });

  it('can be dismissed', async () => {
    await receiveDangerAlert();

    await pressButton('Dismiss');

    expect(screen.queryByLabelText(BANNER_NAME)).toBeNull();
  });

  it('does not show for an alert that was there at launch', async () => {
    await renderPatients([buildLink('Patient A', { alerts: [NEW_DANGER] })]);
    await findPatientNames();

    expect(screen.queryByLabelText(BANNER_NAME)).toBeNull();
  });
});
