import { groupBy } from '@dosewave/domain';
import { buildDrugs } from './buildDrugs.js';
import { buildIngredient, buildSideEffects } from './buildIngredient.js';
import { buildInteractions } from './buildInteractions.js';
import { buildModels } from './buildModels.js';
import { findReferenceErrors } from './findReferenceErrors.js';
import { buildSource, getLabelId } from './labels.js';
import { listContentFiles, readCatalogFiles } from './readCatalogFiles.js';

function buildIngredientRecords(file) {
  return {
    ingredients: [buildIngredient(file)],
    drugs: buildDrugs(file, [file]),
    drugModels: buildModels(file),
    sideEffects: buildSideEffects(file),
  };
}

function buildCombinationRecords(file, { ingredientFiles }) {
  const components = file.ingredientIds.map((ingredientId) => {
    const component = ingredientFiles.find(({ id }) => id === ingredientId);
    if (!component) throw new TypeError(`unknown ingredient "${ingredientId}"`);
    return component;
  });
  return { drugs: buildDrugs(file, components) };
}

function buildRecords(file, files) {
  if (file.rules) {
    return { interactions: buildInteractions(file, new Set(files.classes.map(({ id }) => id))) };
  }
  return file.ingredientIds ? buildCombinationRecords(file, files) : buildIngredientRecords(file);
}

function buildSources(files) {
  const labels = listContentFiles(files).flatMap((file) => Object.values(file.labels));
  return [
    ...[...groupBy(labels, getLabelId).values()].map(([label]) => buildSource(label)),
    ...files.publications.map((publication) => ({ ...publication, kind: 'publication' })),
  ];
}

function findDuplicateIds(records) {
  return [...groupBy(records, ({ id }) => id)]
    .filter(([, matches]) => matches.length > 1)
    .map(([id]) => `duplicate id "${id}"`);
}

/**
 * Builds the snapshot from the catalog's files. A file that cannot be built is left out, so that
 * one run reports all `errors`; a snapshot is fit to publish only if there are none.
 */
export function buildCatalog(files = readCatalogFiles()) {
  const errors = [...files.errors, ...findReferenceErrors(files)];
  const fileRecords = listContentFiles(files).flatMap((file) => {
    try {
      return buildRecords(file, files);
    } catch (error) {
      errors.push(`${file.filePath}: ${error.message}`);
      return [];
    }
  });
  const collectRecords = (name) => fileRecords.flatMap((records) => records[name] ?? []);
  const sources = buildSources(files);
  const labelDates = sources.filter(({ kind }) => kind === 'label').map(({ date }) => date);

  const snapshot = {
    // The date of the newest label, so that rebuilding old content does not postpone expiry.
    deviceInfo: { lastContentUpdate: labelDates.sort().at(-1), version: '1' },
    ingredients: collectRecords('ingredients'),
    drugs: collectRecords('drugs'),
    drugModels: collectRecords('drugModels'),
    interactions: collectRecords('interactions'),
    sideEffects: collectRecords('sideEffects'),
    classes: files.classes,
    sources,
  };
  const { ingredients, classes, drugs, interactions } = snapshot;
  errors.push(...findDuplicateIds([...ingredients, ...classes, ...drugs, ...interactions]));

  // Serialising drops the fields that are undefined because they do not apply.
  return { snapshot: JSON.parse(JSON.stringify(snapshot)), errors };
}

/** Returns the snapshot, or throws an error that lists every fault in the catalog's files. */
export function buildValidSnapshot(files) {
  const { snapshot, errors } = buildCatalog(files);
  if (errors.length > 0) throw new Error(`The catalog is invalid:\n${errors.join('\n')}`);
  return snapshot;
}
