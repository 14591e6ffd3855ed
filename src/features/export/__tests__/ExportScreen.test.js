import { DAY_MS } from '@dosewave/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Papa from 'papaparse';
import { buildCareLink } from '../../../../test/factories/care.js';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildCustomDrug,
  buildIntake,
  buildInventory,
  buildPlan,
  buildSymptom,
  buildUser,
  USER_ID,
} from '../../../../test/factories/records.js';
import { buildPlanIntakes, DRUG_B } from '../../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import {
  pickDateTime,
  pressButton,
  pressTab,
  selectOption,
} from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

const now = getParisAt('02-10 12:00');
const OLD_AT = now - 400 * DAY_MS;

/** More than two pages from the server, all at one instant so that the cursor must use the id. */
const oldIntakes = Array.from({ length: 1001 }, (_, index) =>
  buildIntake({ id: `${USER_ID}_old${index}`, at: OLD_AT }),
);

function buildCustomDrugRecords(name) {
  const drug = buildCustomDrug({ name });
  return {
    customDrugs: [drug],
    intakes: [buildIntake({ drugId: drug.id, doseMg: null, unitCount: 1, at: now })],
  };
}

async function renderExport(records, options) {
  const { services } = await renderPatientApp({ url: '/export', now, records, ...options });
  return services;
}

async function shareFile({ sharing }, format) {
  await pressButton(`Share ${format}`);
  await waitFor(() => expect(sharing.sharedItems).toHaveLength(1));
  return sharing.sharedItems[0];
}

const shareReport = async (services) => (await shareFile(services, 'PDF')).html;
const shareRows = async (services) =>
  Papa.parse((await shareFile(services, 'CSV')).content, { header: true }).data;
const shareAccount = async (services) => JSON.parse((await shareFile(services, 'JSON')).content);

/** Holds every page after the first. Returns a function that lets them continue. */
function pauseAfterFirstPage({ database }) {
  const { getDocuments } = database;
  let resolvePause;
  const pause = new Promise((resolve) => {
    resolvePause = resolve;
  });
  database.getDocuments = async (query) => {
    if (query.startAfter) await pause;
    return getDocuments(query);
  };
  return () => act(async () => resolvePause());
}

describe('the report', () => {
  it('covers the chosen period', async () => {
    const plans = [buildPlan()];
    const services = await renderExport({ plans, intakes: buildPlanIntakes(plans, now) });
    await selectOption('90 days');

    expect(await shareReport(services)).toContain('41 of 41 planned doses were taken.');
  });

  it('has the profile, plans, a chart, alerts, symptoms, sources and the notice', async () => {
    const intakes = [buildIntake({ at: now - 1, doseMg: 1600 })];
    const html = await shareReport(
      await renderExport({ plans: [buildPlan()], intakes, symptoms: [buildSymptom({ at: now })] }),
    );
    const expectedTexts = [
      '70 kg',
      'Every day at 08:00',
      'Band 2 mg/L to 30 mg/L',
      'Over the daily limit',
      'Logged on 10 Feb.',
      'FDA label: Fixture',
      'not a substitute',
    ];

    expect(expectedTexts.filter((text) => !html.includes(text))).toEqual([]);
  });

  it('prints a drug named =1+1 unchanged', async () => {
    expect(await shareReport(await renderExport(buildCustomDrugRecords('=1+1')))).toContain(
      '>=1+1<',
    );
  });

  it('prints markup as text in every field that a user can write', async () => {
    const text = '<b>x</b>';
    const records = buildCustomDrugRecords(text);
    const plans = [
      buildPlan({
        drugId: records.customDrugs[0].id,
        doseMg: null,
        unitCount: 1,
        note: text,
        prescriberName: text,
      }),
    ];
    const services = await renderExport(
      { ...records, plans, symptoms: [buildSymptom({ term: text, at: now })] },
      { user: buildUser({ displayName: text }) },
    );
    const html = await shareReport(services);

    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(html).not.toContain('<b>x');
  });

  it('is made offline, and says so', async () => {
    const services = await renderExport();
    await setOnline(services, false);

    expect(await shareReport(services)).toContain('Made offline');
  });

  it('says that the device has expired', async () => {
    const snapshot = buildFixtureSnapshot({
      deviceInfo: { lastContentUpdate: '2025-01-01', version: '1' },
    });

    expect(await shareReport(await renderExport({}, { snapshot }))).toContain(
      'Dosewave has expired',
    );
  });
});

describe('the spreadsheet', () => {
  it('follows the dates of History up to 23:50 on the last one, also offline', async () => {
    const times = ['01-31 23:50', '02-01 00:00', '02-07 23:50', '02-08 00:00'];
    const services = await renderExport(
      { intakes: times.map((time) => buildIntake({ at: getParisAt(time) })) },
      { url: '/history' },
    );
    await setOnline(services, false);
    await pressButton(/^Filter by date/);
    await pickDateTime('From', '2027-02-01');
    await pickDateTime('To', '2027-02-07');
    await pressButton('Show these dates');
    expect(screen.getByText('Taken at 23:50')).toBeOnTheScreen();

    await pressButton('Export this list');
    expect((await shareRows(services)).map((row) => `${row.Date} ${row.Time}`)).toEqual([
      '2027-02-01 00:00',
      '2027-02-07 23:50',
    ]);
  });

  it('follows the drug of History', async () => {
    const intakes = [now, OLD_AT].flatMap((at) => [
      buildIntake({ at }),
      buildIntake({ at, drugId: DRUG_B }),
    ]);
    const services = await renderExport(
      { intakes, symptoms: [buildSymptom({ at: now })] },
      { url: '/history' },
    );
    await pressButton(/^Filter by medicine/);
    await selectOption(/^Drug B/);
    await pressButton('Export this list');

    expect((await shareRows(services)).map((row) => row.Name)).toEqual([
      'Drug B 400 mg',
      'Drug B 400 mg',
    ]);
  });

  it('is not offered in the Mirror view', async () => {
    await renderHcpApp({ url: `/hcp/mirror?patientId=${USER_ID}` });
    await pressTab('History');
    await screen.findByRole('button', { name: /^Filter by date/ });

    expect(screen.queryByRole('button', { name: 'Export this list' })).toBeNull();
  });
});

describe('the account data', () => {
  it('holds every collection, with records older than the cache', async () => {
    const records = {
      plans: [buildPlan()],
      intakes: [buildIntake({ at: OLD_AT })],
      symptoms: [buildSymptom({ at: OLD_AT })],
      alerts: [{ id: `${USER_ID}_alert`, userId: USER_ID, createdAt: OLD_AT, updatedAt: OLD_AT }],
      customDrugs: buildCustomDrugRecords('Tea').customDrugs,
      recommendations: [{ id: `${USER_ID}_advice`, userId: USER_ID, dismissed: true }],
      inventories: [buildInventory()],
      careLinks: [buildCareLink()],
    };

    expect(await shareAccount(await renderExport(records))).toMatchObject({
      ...records,
      user: { email: 'patient@example.com' },
      profile: { weightKg: 70 },
    });
  });

  it('holds a write that the server has not received', async () => {
    const services = await renderExport({}, { url: '/history' });
    services.database.runTransaction = () => new Promise(() => {});
    await pressButton('Log a symptom');
    await pressButton('Nausea');
    await act(async () => router.navigate('/export'));

    expect((await shareAccount(services)).symptoms).toMatchObject([{ term: 'Nausea' }]);
  });

  it('holds no push token', async () => {
    const pushTokens = [{ id: `${USER_ID}_phone`, userId: USER_ID, token: 'secret-token' }];
    const { content } = await shareFile(await renderExport({ pushTokens }), 'JSON');

    expect(content).toContain(pushTokens[0].id);
    expect(content).not.toContain('secret-token');
  });
});

describe('a long download', () => {
  async function startPausedExport() {
    const services = await renderExport({ intakes: oldIntakes });
    const resumeDownload = pauseAfterFirstPage(services);
    // `pressButton` would wait for the export to end.
    fireEvent.press(screen.getByRole('button', { name: 'Share CSV' }));
    await screen.findByText('500 records downloaded');
    return { services, resumeDownload, sharedItems: services.sharing.sharedItems };
  }

  it('shows its progress and then shares every page', async () => {
    const { resumeDownload, sharedItems } = await startPausedExport();
    await resumeDownload();

    expect(Papa.parse(sharedItems[0].content, { header: true }).data).toHaveLength(1001);
  });

  it('shares nothing and says why when the connection is lost', async () => {
    const { services, resumeDownload, sharedItems } = await startPausedExport();
    await setOnline(services, false);
    await resumeDownload();

    expect(await screen.findByText(/no file was made/)).toBeOnTheScreen();
    expect(sharedItems).toEqual([]);
  });

  it('shares nothing after Cancel', async () => {
    const { resumeDownload, sharedItems } = await startPausedExport();
    await pressButton('Cancel');
    await resumeDownload();

    expect(sharedItems).toEqual([]);
  });

  it('shares nothing after the session has ended', async () => {
    const { services, resumeDownload, sharedItems } = await startPausedExport();
    await act(() => services.auth.signOut());
    await resumeDownload();

    expect(sharedItems).toEqual([]);
  });
});

it('deletes shared files at sign-out', async () => {
  const services = await renderExport();
  await shareFile(services, 'JSON');
  await act(() => services.auth.signOut());

  expect(services.sharing.sharedItems).toEqual([]);
});
