import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@dosewave/domain';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import {
  buildLabelRecord,
  buildProductRecord,
  createSetId,
} from '../../../../test/factories/labelImport.js';
import { ADMIN, expectRefusal, HCP, PATIENT } from '../../../../test/support/emulatorBackend.js';
import { setUpLabelImport } from '../../../../test/support/setUpLabelImport.js';
import { API_KEY } from '../../../../test/support/setUpLabelServer.js';
import { readCatalogCollections } from '../../publishSnapshot.js';
import { importLabels, startLabelImport } from '../importLabels.js';

const backend = setUpLabelImport();
const {
  context,
  readDocument,
  listDocuments,
  publishFixture,
  serveRecords,
  advanceRun,
  runImport,
} = backend;

const [CITED_SOURCE] = buildFixtureSnapshot().sources;
const CITED_LABEL = buildLabelRecord({ set_id: CITED_SOURCE.id, effective_time: '20261201' });
const REVISED_LABEL = { ...CITED_LABEL, version: '10', effective_time: '20270120' };
const NEW_PRODUCT = [buildLabelRecord(), buildProductRecord()];
const NEW_DRUG_ID = 'drug-x-10mg-tablet';

/** Two pages of labels that all describe the same product. */
const SIXTY_LABELS = Array.from({ length: 60 }, (_, index) => createSetId(index)).flatMap(
  (setId) => [buildLabelRecord({ set_id: setId }), buildProductRecord({ setId })],
);

const failSecondPage = (url) => (url.searchParams.has('search_after') ? { status: 503 } : null);
const isOnSecondPage = (run) => run.phase === 'discovery' && run.cursor !== null;

const loadDrug = async (id) => (await context.loadCatalog()).getDrug(id);
const loadSource = async (id) => (await context.loadCatalog()).getSource(id);

async function readPublishedState() {
  return {
    ...(await readDocument('deviceInfo/current')),
    ...(await readCatalogCollections(context.db)),
    chunks: await listDocuments('catalogSnapshots'),
  };
}

async function importRecords(records) {
  await serveRecords(records);
  return runImport();
}

async function runFailingImport() {
  const { intercept } = await serveRecords([REVISED_LABEL, ...SIXTY_LABELS]);
  intercept.mockImplementation(failSecondPage);
  const run = await runImport();
  intercept.mockReset();
  return { run, intercept };
}

describe('a complete run', () => {
  it('publishes a new product as uncovered and unreviewed, with its label', async () => {
    await importRecords([CITED_LABEL, ...NEW_PRODUCT]);

    const drug = await loadDrug(NEW_DRUG_ID);
    expect(drug).toMatchObject({ covered: false, isReviewed: false });
    expect(await loadSource(drug.sourceRef)).toMatchObject({ date: '2027-01-15' });
  });

  it('flags a cited label that has a newer version', async () => {
    await importRecords([REVISED_LABEL]);

    const revision = { version: 10, date: '2027-01-20', citedVersion: 1, needsReview: true };
    expect(await loadSource(CITED_SOURCE.id)).toEqual({ ...CITED_SOURCE, ...revision });
  });

  it('keeps and reports the cited labels that openFDA lacks, over several pages', async () => {
    const sources = [...Array(60).keys()].map((index) => ({
      ...CITED_SOURCE,
      id: createSetId(index),
    }));
    await publishFixture({ sources: [CITED_SOURCE, ...sources] });

    const { refresh } = await importRecords([CITED_LABEL]);

    expect(refresh).toMatchObject({ readCount: 61, missingCount: 60 });
    expect(await listDocuments('sources')).toHaveLength(61);
    expect(await readDocument(`skippedLabels/${createSetId(59)}`)).toMatchObject({
      skipReason: 'notFound',
    });
  });

  it('stores a reason for each skipped label, over several pages', async () => {
    const { discovery } = await importRecords([CITED_LABEL, ...SIXTY_LABELS]);

    expect(discovery.skipCounts).toEqual({ alreadyListed: 59, noProducts: 1 });
    expect(await listDocuments('skippedLabels')).toHaveLength(60);
  });

  it('changes only lastContentUpdate when repeated', async () => {
    await importRecords([REVISED_LABEL, ...NEW_PRODUCT]);
    const state = await readPublishedState();
    context.clock.advanceBy(7 * DAY_MS);

    await runImport();

    expect(await readPublishedState()).toEqual({ ...state, lastContentUpdate: '2027-02-08' });
  });

  it('makes the next run start 90 days before its own date', async () => {
    await importRecords([CITED_LABEL, buildLabelRecord({ effective_time: '20261102' })]);

    expect(await runImport()).toMatchObject({
      startDate: '2026-11-03',
      discovery: { readCount: 1 },
    });
  });

  it('does not overwrite a drug that was curated during the run', async () => {
    const curatedDrug = buildDrug({ ingredientId: 'drug-x', strengthMg: 10 });
    await serveRecords([CITED_LABEL, ...NEW_PRODUCT]);
    await runImport((run) => run.phase === 'validation');
    await publishFixture({ drugs: [curatedDrug] });

    await advanceRun();

    expect(await loadDrug(NEW_DRUG_ID)).toEqual(curatedDrug);
  });
});

describe('a failed run', () => {
  it('leaves the catalog and lastContentUpdate unchanged', async () => {
    const state = await readPublishedState();

    const { run } = await runFailingImport();

    expect(run).toMatchObject({ status: 'failed', failure: { reason: 'unavailable' } });
    expect(await readPublishedState()).toEqual(state);
  });

  it('neither logs nor stores the API key', async () => {
    const { run } = await runFailingImport();

    expect(JSON.stringify([run, context.logger.error.mock.calls])).not.toContain(API_KEY);
  });

  it('results when openFDA has none of the cited labels', async () => {
    expect((await importRecords(NEW_PRODUCT)).failure.reason).toBe('noLabelsFound');
  });

  it('results when the list ends before its total', async () => {
    const { intercept } = await serveRecords([CITED_LABEL, ...SIXTY_LABELS]);
    await runImport(isOnSecondPage);
    intercept.mockReturnValue({ status: 404, body: { error: { code: 'NOT_FOUND' } } });

    expect((await advanceRun()).failure.reason).toBe('incompleteList');
  });

  it('results when the collections hold an unfinished publish', async () => {
    await backend.writeDocument('drugs', buildDrug({ strengthMg: 800 }));

    expect((await importRecords([CITED_LABEL])).failure.reason).toBe('unpublishedChanges');
  });

  it('results when the compressed catalog would exceed 1 MB', async () => {
    const classes = ['a', 'b'].map((id) => ({ id, name: randomBytes(510_000).toString('base64') }));
    await publishFixture({ classes });

    expect((await importRecords([CITED_LABEL])).failure.reason).toBe('catalogTooLarge');
  });
});

describe('resumption', () => {
  const COMPLETE_RUN = { status: 'succeeded', discovery: { readCount: 61, addedDrugCount: 1 } };

  it('continues a failed run at the page that failed', async () => {
    const { intercept } = await runFailingImport();

    expect(await runImport()).toMatchObject({ id: '1', ...COMPLETE_RUN });
    expect(intercept.mock.calls[0][0].searchParams.has('search_after')).toBe(true);
  });

  it('stores a step once when its event is delivered twice', async () => {
    await serveRecords([CITED_LABEL]);
    const run = await runImport(() => true);

    await Promise.all([backend.deliverEvent(run), backend.deliverEvent(run)]);
    const finishedRun = await advanceRun();
    await backend.deliverEvent(run);

    expect(await listDocuments('labelImports')).toEqual([finishedRun]);
  });

  it.each([
    { idleMs: 21 * MINUTE_MS, expectedRuns: [COMPLETE_RUN] },
    { idleMs: DAY_MS + 1, expectedRuns: [{ failure: { reason: 'abandoned' } }, COMPLETE_RUN] },
  ])('recovers from a run that stalled for $idleMs ms', async ({ idleMs, expectedRuns }) => {
    await serveRecords([CITED_LABEL, ...SIXTY_LABELS]);
    await runImport(isOnSecondPage);
    context.clock.advanceBy(idleMs);

    await runImport();

    expect(await listDocuments('labelImports')).toMatchObject(expectedRuns);
  });
});

describe('startLabelImport', () => {
  it('creates one run for simultaneous starts', async () => {
    await backend.addAccount(ADMIN);

    await Promise.all([backend.callHandler(startLabelImport, ADMIN), importLabels(context)]);

    expect(await listDocuments('labelImports')).toMatchObject([
      { status: 'running', stepIndex: 0 },
    ]);
  });

  it('refuses a signed-out caller', async () => {
    await expectRefusal(backend.callHandler(startLabelImport, null), 'signedOut');
  });

  it.each([PATIENT, HCP])('refuses role $role', async (account) => {
    await backend.addAccount(account);

    await expectRefusal(backend.callHandler(startLabelImport, account), 'wrongRole');
  });
});

describe('a later catalog:publish', () => {
  beforeEach(() => importRecords([REVISED_LABEL, ...NEW_PRODUCT]));

  it('keeps imported drugs and flags', async () => {
    expect((await publishFixture()).writeCount).toBe(0);
  });

  it('clears the flag of a label whose new version is cited', async () => {
    const source = { ...CITED_SOURCE, version: 10, date: '2027-01-20' };

    await publishFixture({ sources: [source] });

    expect(await loadSource(source.id)).toEqual(source);
  });

  it('clears the flag of a label that is no longer cited', async () => {
    await publishFixture({ sources: [] });

    expect(await loadSource(CITED_SOURCE.id)).not.toHaveProperty('needsReview');
  });
});
