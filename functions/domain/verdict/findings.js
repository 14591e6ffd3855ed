import { getUniqueValues } from '../collections.js';

const SEVERITY_RANKS = { info: 0, caution: 1, danger: 2 };

/** A problem with this dose's amount or time precedes those that come with every dose. */
const KIND_ORDER = ['overdose', 'overlap', 'contraindication', 'interaction', 'unchecked'];

/** Orders records that have a `severity`, most severe first. */
export function compareSeverity(first, second) {
  return SEVERITY_RANKS[second.severity] - SEVERITY_RANKS[first.severity];
}

/** Returns the sorted, distinct drug ids of ingredient doses or plan periods. */
export function getDrugIds(items) {
  return getUniqueValues(items.map(({ drug }) => drug.id)).sort();
}

/**
 * Returns a finding about one ingredient of a dose. `fields` gives `kind`, `rule`, `severity` and
 * the rule's numbers. Alerts store findings, so no value may be undefined.
 */
export function createFinding({ ingredient, dose }, { sourceRefs = [], ...fields }) {
  return {
    ingredientIds: [ingredient.id],
    drugIds: [dose.drug.id],
    ...fields,
    sourceRefs: sourceRefs.filter(Boolean),
  };
}

/** Returns a key that is equal for two findings that report the same problem. */
function getFindingKey({ rule, ingredientIds, drugIds, conditionIndex = '' }) {
  const subjectIds = ingredientIds.length > 0 ? ingredientIds : drugIds;
  return [`${rule}${conditionIndex}`, ...[...subjectIds].sort()].join('+');
}

/** Returns the worst finding of each problem, most severe first. */
export function rankFindings(findings) {
  const sortedFindings = [...findings].sort(
    (first, second) =>
      compareSeverity(first, second) ||
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      // A product's own limit has milder advice than any other overdose.
      Number(first.scope === 'product') - Number(second.scope === 'product'),
  );
  const findingsByKey = new Map();
  for (const finding of sortedFindings) {
    const key = getFindingKey(finding);
    if (!findingsByKey.has(key)) findingsByKey.set(key, finding);
  }
  return [...findingsByKey.values()];
}

export function isDanger({ severity }) {
  return severity === 'danger';
}

/** The worst finding decides; `info` findings leave the verdict `ok`. */
export function getVerdict(findings) {
  if (findings.some(isDanger)) return 'danger';
  return findings.some(({ severity }) => severity === 'caution') ? 'caution' : 'ok';
}
