import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { buildValidSnapshot } from '../build/buildCatalog.js';
import { publishCatalog } from '../publish/publishCatalog.js';

const { values } = parseArgs({ options: { project: { type: 'string' } } });
const projectId = values.project ?? process.env.GCLOUD_PROJECT;
if (!projectId) {
  console.error('Usage: npm run catalog:publish -- --project <Firebase project id>');
  process.exit(2);
}

const firestore = getFirestore(initializeApp({ projectId }));
const { deviceInfo, writeCount } = await publishCatalog({
  firestore,
  snapshot: buildValidSnapshot(),
});
await firestore.terminate();
console.log(
  `Published catalog version ${deviceInfo.version} to ${projectId}: ${writeCount} documents changed.`,
);
