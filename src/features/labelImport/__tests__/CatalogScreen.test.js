import { DAY_MS, HOUR_MS } from '@dosewave/domain';
import { screen } from '@testing-library/react-native';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import {
  buildImportedCombination,
  buildImportRun,
  createSetId,
} from '../../../../test/factories/labelImport.js';
import { buildUser } from '../../../../test/factories/records.js';
import { createTestServices, DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderApp, renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

const [SOURCE] = buildFixtureSnapshot().sources;
const FAILED = { status: 'failed', failure: { reason: 'unavailable', httpStatus: 503 } };

const buildRun = (fields) => buildImportRun({ startedAt: DEFAULT_NOW, ...fields });

async function renderCatalog({ runs = [], skippedLabels = [], ...snapshotFields } = {}) {
  const services = createTestServices({
    user: buildUser({ id: 'admin1', role: 'admin' }),
    records: { labelImports: runs, skippedLabels },
    snapshot: buildFixtureSnapshot(snapshotFields),
  });
  await renderApp({ services, url: '/admin/catalog' });
  return services;
}

describe('the last run', () => {
  it('shows the progress of a run that the admin starts', async () => {
    const { server } = await renderCatalog();
    const run = buildRun({ status: 'running', refresh: { readCount: 50, totalCount: 600 } });
    server.callables.startLabelImport = () => server.writeDocuments('labelImports', [run]);

    await pressButton('Start import');

    expect(await screen.findByRole('progressbar', { name: /50 of 600 labels/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start import' })).toBeNull();
  });

  it('shows an error when the start call fails', async () => {
    const { server } = await renderCatalog();
    server.callables.startLabelImport = () => Promise.reject(new Error('internal'));

    await pressButton('Start import');

    expect(await screen.findByText(/Dosewave did not answer/)).toBeOnTheScreen();
  });

  it('shows how many cited labels a finished run found', async () => {
    await renderCatalog({ runs: [buildRun({ refresh: { readCount: 600, missingCount: 4 } })] });

    expect(screen.getByText('596 of 600')).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    await renderCatalog({ runs: [buildRun(FAILED)] });

    expect(screen.getByText(/openFDA did not answer \(HTTP 503\)/)).toBeOnTheScreen();
  });

  it.each([
    ['a recent failure', FAILED, 'Resume import'],
    ['a stalled run', { status: 'running', startedAt: DEFAULT_NOW - HOUR_MS }, 'Resume import'],
    ['an old failure', { ...FAILED, startedAt: DEFAULT_NOW - 2 * DAY_MS }, 'Start import'],
  ])('offers the next action after %s', async (_, fields, name) => {
    await renderCatalog({ runs: [buildRun(fields)] });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('replaces the start button with a notice when offline', async () => {
    const services = await renderCatalog({ runs: [buildRun()] });

    await setOnline(services, false);

    expect(screen.getByText(/this may be out of date/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start import' })).toBeNull();
  });
});

describe('the lists', () => {
  it('shows the failure of an earlier run', async () => {
    const earlierRun = buildRun({ ...FAILED, startedAt: DEFAULT_NOW - 7 * DAY_MS });
    await renderCatalog({ runs: [earlierRun, buildRun({ id: '2' })] });

    expect(screen.getByText('Failed · openFDA did not answer')).toBeOnTheScreen();
  });

  it('opens the labels that were skipped for a reason', async () => {
    await renderCatalog({
      runs: [buildRun({ discovery: { skipCounts: { repackager: 1 } } })],
      skippedLabels: [{ ...SOURCE, runId: '1', skipReason: 'repackager' }],
    });

    await pressButton(/^Repackaged/);

    expect(await screen.findByRole('link', { name: /Fixture/ })).toBeOnTheScreen();
  });

  it('opens the flagged labels beyond the first three', async () => {
    const sources = [2, 3, 4, 5].map((version) => ({
      ...SOURCE,
      id: createSetId(version),
      version,
      citedVersion: 1,
      needsReview: true,
    }));
    await renderCatalog({ sources: [SOURCE, ...sources] });

    await pressButton('Show all 4');

    expect(screen.getByText('Version 1 to 5 · 1 Dec 2026')).toBeOnTheScreen();
  });
});

it('tells the admin that the catalog has expired', async () => {
  await renderCatalog({ deviceInfo: { lastContentUpdate: '2025-01-01', version: '1' } });

  expect(screen.getByText('The catalog has expired')).toBeOnTheScreen();
});

describe('an imported drug on the patient’s screens', () => {
  const combination = buildImportedCombination();

  function renderWithDrug(drug, url) {
    const drugs = [...buildFixtureSnapshot().drugs, drug];
    return renderPatientApp({ url, snapshot: buildFixtureSnapshot({ drugs }) });
  }

  it('names its unknown ingredient instead of describing it as the known one', async () => {
    await renderWithDrug(combination, `/drug?drugId=${combination.id}`);

    expect(screen.getByText('No information on Drug X yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Pain reliever|Relieves mild/)).toBeNull();
  });

  it('lists the amounts of its known and unknown ingredients in Simulate', async () => {
    await renderWithDrug(combination, `/simulate?drugId=${combination.id}`);

    expect(screen.getByText('Drug A 200 mg + Drug X 10 mg')).toBeOnTheScreen();
  });

  it('does not replace the curated drug in its group’s row', async () => {
    const drug = buildDrug({ strengthMg: 50, covered: false, isReviewed: false, isImported: true });
    await renderWithDrug(drug, '/drugs');

    expect(screen.getByRole('button', { name: 'Drug A' })).toHaveTextContent(/Modelled/);
  });
});
