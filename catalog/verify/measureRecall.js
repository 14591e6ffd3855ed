import { findInteraction } from '@dosewave/domain';
import { readAnsmPairs, readNdfrtPairs } from './referenceLists.js';

const MIN_RECALL = 0.97;

const REFERENCE_LISTS = [
  {
    name: 'NDF-RT Critical',
    readPairs: readNdfrtPairs,
    severity: 'Critical',
    minRecall: MIN_RECALL,
  },
  {
    name: 'ANSM contraindicated',
    readPairs: readAnsmPairs,
    levelPattern: /^CONTRE/,
    minRecall: MIN_RECALL,
  },
  { name: 'NDF-RT Significant', readPairs: readNdfrtPairs, severity: 'Significant' },
  { name: 'ANSM not recommended', readPairs: readAnsmPairs, levelPattern: /DECONSEILLEE/ },
];

/** Measures the share of each reference list's pairs that the catalog rates moderate or major. */
export function measureRecall({ catalog, directories }) {
  const ingredientIds = catalog.ingredients.map(({ id }) => id);
  return REFERENCE_LISTS.flatMap(({ name, readPairs, minRecall = 0, ...filter }) => {
    const pairs = readPairs({ directories, ingredientIds, ...filter }).map((pair) => ({
      ...pair,
      severity: findInteraction({ catalog, ingredientIds: pair.ingredientIds })?.severity,
    }));
    if (pairs.length === 0) return [];
    const missedPairs = pairs.filter(({ severity }) => !['moderate', 'major'].includes(severity));
    const recall = 1 - missedPairs.length / pairs.length;
    return { name, pairs, missedPairs, recall, isSufficient: recall >= minRecall };
  });
}
