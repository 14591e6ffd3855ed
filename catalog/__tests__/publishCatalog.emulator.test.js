import { randomUUID } from 'node:crypto';
import { decodeSnapshot } from '@dosewave/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { publishSnapshot } from '../../functions/src/publishSnapshot.js';
import { buildDrug, buildFixtureSnapshot } from '../../test/factories/catalog.js';
import { publishCatalog } from '../publish/publishCatalog.js';

let app;
let firestore;

// Each test has an empty project of its own, so that the other tests keep their catalog.
beforeEach(async () => {
  const projectId = `demo-${randomUUID()}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
  await publishFixture();
});

afterEach(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

function publishFixture(fields) {
  return publishCatalog({ firestore, snapshot: buildFixtureSnapshot(fields) });
}

async function downloadSnapshot() {
  const { contentHash, chunkCount } = (await firestore.doc('deviceInfo/current').get()).data();
  const references = Array.from({ length: chunkCount }, (_, index) =>
    firestore.doc(`catalogSnapshots/${contentHash}_${index}`),
  );
  const documents = await firestore.getAll(...references);
  return decodeSnapshot(documents.map((document) => document.get('data')));
}

describe('publishCatalog', () => {
  it('publishes chunks that decode to the snapshot', async () => {
    expect(await downloadSnapshot()).toEqual(buildFixtureSnapshot());
  });

  it('writes nothing and keeps the version when the content is unchanged', async () => {
    expect(await publishFixture()).toMatchObject({ writeCount: 0, deviceInfo: { version: '1' } });
  });

  it('writes only the changed document and increments the version', async () => {
    const result = await publishFixture({ classes: [{ id: 'nsaid', name: 'NSAIDs' }] });

    expect(result).toMatchObject({ writeCount: 1, deviceInfo: { version: '2' } });
  });

  it('deletes an interaction that left the files', async () => {
    await publishFixture({ interactions: [] });

    expect((await downloadSnapshot()).interactions).toEqual([]);
  });

  it('keeps a drug that left the files, as unreviewed', async () => {
    await publishFixture({ drugs: [] });

    expect((await downloadSnapshot()).drugs).toContainEqual(
      buildDrug({ covered: false, isReviewed: false }),
    );
  });

  it('keeps an imported drug', async () => {
    const drug = buildDrug({ ingredientId: 'imported', covered: false, isReviewed: false });
    await firestore.doc(`drugs/${drug.id}`).set(drug);

    await publishFixture();

    expect((await downloadSnapshot()).drugs).toContainEqual(drug);
  });

  it('keeps the review flag of a label that is newer than the cited version', async () => {
    const [source] = buildFixtureSnapshot().sources;
    await firestore.doc(`sources/${source.id}`).update({ version: 2, needsReview: true });

    await publishFixture();

    expect((await downloadSnapshot()).sources).toMatchObject([{ version: 2, needsReview: true }]);
  });

  it('clears the review flag once the files cite the newer version', async () => {
    const source = { ...buildFixtureSnapshot().sources[0], version: 2 };
    await firestore.doc(`sources/${source.id}`).update({ version: 2, needsReview: true });

    await publishFixture({ sources: [source] });

    expect((await downloadSnapshot()).sources).toEqual([source]);
  });
});

describe('publishSnapshot', () => {
  it('changes only lastContentUpdate when the content is unchanged', async () => {
    const previous = (await firestore.doc('deviceInfo/current').get()).data();

    const deviceInfo = await publishSnapshot({ firestore, lastContentUpdate: '2027-06-01' });

    expect(deviceInfo).toEqual({ ...previous, lastContentUpdate: '2027-06-01' });
  });

  it('does not move lastContentUpdate back', async () => {
    const deviceInfo = await publishSnapshot({ firestore, lastContentUpdate: '2026-01-01' });

    expect(deviceInfo.lastContentUpdate).toBe('2027-01-01');
  });

  it('keeps the chunks of the current and the previous version only', async () => {
    const second = await publishFixture({ interactions: [] });
    const third = await publishFixture({ sideEffects: [] });

    const { docs } = await firestore.collection('catalogSnapshots').get();

    expect(docs.map((document) => document.get('contentHash'))).toEqual(
      [second, third].map(({ deviceInfo }) => deviceInfo.contentHash).sort(),
    );
  });
});
