import { createCatalog } from '@dosewave/domain';
import { buildCatalog } from '../build/buildCatalog.js';
import { listContentFiles, readCatalogFiles } from '../build/readCatalogFiles.js';
import { measureAccuracy } from '../verify/measureAccuracy.js';
import { measureRecall } from '../verify/measureRecall.js';
import { verifyCitations } from '../verify/verifyCitations.js';

function printSection(heading, lines) {
  console.log([heading, ...lines].join('\n  '));
}

function formatCitationCount(citations) {
  const figureCount = citations.filter(({ figure }) => figure).length;
  return `${citations.length} citations (${figureCount} figures)`;
}

function printCitations({ checkedCitations, uncheckedCitations }, catalog) {
  const missingIds = [...new Set(uncheckedCitations.map(({ sourceId }) => sourceId))];
  printSection(
    `The directories lack ${missingIds.length} sources, with ${formatCitationCount(uncheckedCitations)}.`,
    missingIds.map((id) => `${id} ${catalog.getSource(id)?.title}`),
  );
  console.log(`Checked ${formatCitationCount(checkedCitations)}.`);
}

function printAccuracy({ comparisons, exclusions, meanFoldError, meanStudyDisagreement }) {
  if (comparisons.length === 0) return;
  const closeCount = comparisons.filter(({ foldError }) => foldError <= 2).length;
  printSection(
    `Modelled over observed peak: ${closeCount} of ${comparisons.length} within 2-fold, ` +
      `geometric mean fold error ${meanFoldError.toFixed(2)}. ` +
      `One observed study differs from the others by ${meanStudyDisagreement.toFixed(2)}.`,
    [
      ...comparisons.map(({ ingredientId, ratio }) => `${ingredientId} ${ratio.toFixed(2)}`),
      ...exclusions.map((result) => `${result.ingredientId} excluded: ${result.exclusionReason}`),
    ],
  );
}

function printRecall({ name, pairs, missedPairs, recall, isSufficient }) {
  const majorCount = pairs.filter(({ severity }) => severity === 'major').length;
  printSection(
    `${name}: ${pairs.length - missedPairs.length} of ${pairs.length} pairs found ` +
      `(${(100 * recall).toFixed(1)}%), ${majorCount} as major.`,
    isSufficient ? [] : missedPairs.map(({ ingredientIds }) => ingredientIds.join(' with ')),
  );
}

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('Usage: npm run catalog:verify -- <data directory> [<data directory> ...]');
  process.exit(2);
}

const files = readCatalogFiles();
const { snapshot, errors: buildErrors } = buildCatalog(files);
const catalog = createCatalog(snapshot);
const citationResult = verifyCitations({ files: listContentFiles(files), directories });
const recallResults = measureRecall({ catalog, directories });

printCitations(citationResult, catalog);
printAccuracy(measureAccuracy({ catalog, directories }));
recallResults.forEach(printRecall);

const errors = [
  ...buildErrors,
  ...citationResult.errors,
  ...recallResults
    .filter((result) => !result.isSufficient)
    .map(({ name }) => `${name}: low recall`),
];
printSection(`${errors.length} errors.`, errors);
process.exitCode = errors.length === 0 ? 0 : 1;
