import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeSnapshot } from '@dosewave/domain';
import { buildValidSnapshot } from '../build/buildCatalog.js';
import { CATALOG_DIRECTORY } from '../build/readCatalogFiles.js';

const snapshot = buildValidSnapshot();
const outputPath = path.join(CATALOG_DIRECTORY, 'dist', 'snapshot.json');
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, JSON.stringify(snapshot));

const { ingredients, drugs, drugModels, interactions } = snapshot;
const encodedSizeKb = Math.round(encodeSnapshot(snapshot).join('').length / 1000);
console.log(
  `Wrote ${outputPath}: ${ingredients.length} ingredients, ${drugs.length} drugs, ` +
    `${drugModels.length} models, ${interactions.length} interactions; ${encodedSizeKb} kB encoded.`,
);
