import { publishCatalog } from '../../catalog/publish/publishCatalog.js';
import { advanceLabelImport } from '../../functions/src/labelImport/advanceLabelImport.js';
import { importLabels } from '../../functions/src/labelImport/importLabels.js';
import { buildFixtureSnapshot } from '../factories/catalog.js';
import { setUpBackend } from './emulatorBackend.js';
import { setUpLabelServer } from './setUpLabelServer.js';

/** As `setUpBackend`, with the fixture catalog's collections and functions that drive an import. */
export function setUpLabelImport() {
  const backend = setUpBackend();
  const startServer = setUpLabelServer();
  const { context } = backend;

  function publishFixture(fields) {
    return publishCatalog({ firestore: context.db, snapshot: buildFixtureSnapshot(fields) });
  }

  /** Points the import at a new label server that has `records`. */
  async function serveRecords(records) {
    const server = await startServer(records);
    context.labelSource = server.labelSource;
    return server;
  }

  const readLastRun = async () => (await backend.listDocuments('labelImports')).at(-1);

  const deliverEvent = (run) => advanceLabelImport(context, { id: run.id, after: run });

  /** Delivers the last run's events until it ends or `shouldPause(run)`, and returns the run. */
  async function advanceRun(shouldPause = () => false) {
    const run = await readLastRun();
    if (run.status !== 'running' || shouldPause(run)) return run;
    await deliverEvent(run);
    return advanceRun(shouldPause);
  }

  async function runImport(shouldPause) {
    await importLabels(context);
    return advanceRun(shouldPause);
  }

  beforeEach(() => publishFixture());

  return { ...backend, publishFixture, serveRecords, deliverEvent, advanceRun, runImport };
}
