import { buildSideEffects } from './buildIngredient.js';
import { listCitations } from './citations.js';
import { listContentFiles } from './readCatalogFiles.js';

const getIds = (records) => records.map((record) => record.id);

function findUnknownIds(kind, ids, knownIds) {
  return [...new Set(ids)]
    .filter((id) => !knownIds.includes(id))
    .map((id) => `unknown ${kind} "${id}"`);
}

/** Lists each reference to an ingredient, class, source or symptom that the catalog lacks. */
export function findReferenceErrors(files) {
  const ingredientIds = getIds(files.ingredientFiles);
  const classIds = getIds(files.classes);
  const publicationIds = getIds(files.publications);

  return listContentFiles(files).flatMap((file) => {
    const sourceKeys = listCitations(file).map(({ citation }) => citation.split('#')[0]);
    const sideIds = file.rules?.flatMap((rule) => [...rule.between, ...rule.and]);
    return [
      ...findUnknownIds('source', sourceKeys, [...Object.keys(file.labels), ...publicationIds]),
      ...findUnknownIds('class', file.classIds, classIds),
      ...findUnknownIds('ingredient', file.contraindicatedWith?.ingredientIds, ingredientIds),
      ...findUnknownIds('ingredient or class', sideIds, [...ingredientIds, ...classIds]),
      ...findUnknownIds(
        'symptom',
        buildSideEffects(file).map(({ term }) => term),
        files.symptomTerms,
      ),
    ].map((message) => `${file.filePath}: ${message}`);
  });
}
