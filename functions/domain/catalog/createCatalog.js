import { getUniqueValues, groupBy } from '../collections.js';
import { createInteractionIndex } from './interactions.js';
import { compareDrugs } from './drugs.js';
import { createSearchIndex } from './searchIndex.js';

const NO_RECORDS = Object.freeze([]);

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Defers `createValue` to the first call, which keeps index construction out of app start. */
function createLazyGetter(createValue) {
  let value = null;
  return () => {
    value ??= createValue();
    return value;
  };
}

/**
 * Indexes a snapshot. A getter returns `null`, or an empty list, for an unknown id. The result
 * holds closures only, so `{ ...catalog, deviceInfo }` is a catalog that shares its indexes.
 */
export function createCatalog(snapshot) {
  const { deviceInfo, drugs, ingredients, classes, sources } = snapshot;
  const drugsById = indexById(drugs);
  const ingredientsById = indexById(ingredients);
  const classesById = indexById(classes);
  const sourcesById = indexById(sources);
  const drugsByGroup = groupBy(drugs, (drug) => drug.groupId);
  const modelsByIngredient = groupBy(snapshot.drugModels, (model) => model.ingredientId);
  const sideEffectsByIngredient = groupBy(snapshot.sideEffects, (effect) => effect.ingredientId);

  return {
    deviceInfo,
    drugs,
    ingredients,
    classes,
    sources,
    symptomTerms: getUniqueValues(snapshot.sideEffects.map((effect) => effect.term)).sort(),
    getDrug: (id) => drugsById.get(id) ?? null,
    getIngredient: (id) => ingredientsById.get(id) ?? null,
    getClass: (id) => classesById.get(id) ?? null,
    getSource: (idOrSourceRef) => sourcesById.get(idOrSourceRef?.split('#')[0]) ?? null,
    getModel: (ingredientId, release) =>
      modelsByIngredient.get(ingredientId)?.find((model) => model.release === release) ?? null,
    getSideEffects: (ingredientId) => sideEffectsByIngredient.get(ingredientId) ?? NO_RECORDS,
    getGroupDrugs: (groupId) => [...(drugsByGroup.get(groupId) ?? NO_RECORDS)].sort(compareDrugs),
    getInteractionIndex: createLazyGetter(() => createInteractionIndex(snapshot.interactions)),
    getSearchIndexes: createLazyGetter(() => [createSearchIndex({ drugs, ingredientsById })]),
  };
}

function createUnreviewedDrug({ id, name, form }) {
  return {
    id,
    groupId: id,
    name,
    strengthMg: null,
    strengthText: '',
    displayUnit: 'mg',
    form,
    route: null,
    release: 'immediate',
    effectType: 'immediate',
    covered: false,
    labelSetId: null,
    sourceRef: null,
    modelVersion: null,
    brandNames: [],
    isOverTheCounter: false,
    isSystemic: true,
    isReviewed: false,
    isCustom: true,
    ingredients: [],
  };
}

/** Returns a catalog that also holds a user's `customDrugs` documents, as unreviewed drugs. */
export function addCustomDrugs(catalog, customDrugs) {
  if (customDrugs.length === 0) return catalog;
  const drugs = customDrugs.map(createUnreviewedDrug);
  const drugsById = indexById(drugs);

  return {
    ...catalog,
    drugs: [...catalog.drugs, ...drugs],
    getDrug: (id) => drugsById.get(id) ?? catalog.getDrug(id),
    getGroupDrugs: (groupId) =>
      drugsById.has(groupId) ? [drugsById.get(groupId)] : catalog.getGroupDrugs(groupId),
    getSearchIndexes: createLazyGetter(() => [
      ...catalog.getSearchIndexes(),
      createSearchIndex({ drugs, ingredientsById: new Map() }),
    ]),
  };
}
