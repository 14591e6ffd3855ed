import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

function isExempt(collection, field) {
  return fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === field,
  );
}

function hasCompositeIndex({ collection, equalityFields, orders }) {
  return indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      fields
        .slice(0, equalityFields.length)
        .every(({ fieldPath }) => equalityFields.includes(fieldPath)) &&
      JSON.stringify(fields.slice(equalityFields.length)) === JSON.stringify(orders),
  );
}

/**
 * Throws, as Cloud Firestore does and its emulator does not, if firestore.indexes.json has no index
 * for a query. `orders` lists `{ fieldPath, order }` for its range and sort fields.
 */
export function assertIndexed(query) {
  const fields = [...query.equalityFields, ...query.orders.map(({ fieldPath }) => fieldPath)];
  const isIndexed =
    query.orders.length > 0 && fields.length > 1
      ? hasCompositeIndex(query)
      : !fields.some((field) => isExempt(query.collection, field));
  if (!isIndexed) throw new Error(`firestore.indexes.json does not cover ${JSON.stringify(query)}`);
}

/** As `assertIndexed`, for a query of the app's `database` service. */
export function assertAppQueryIndexed({ collection, where, descendingBy }) {
  const isEquality = ([, operator]) => ['==', 'in'].includes(operator);
  const fieldPath = descendingBy ?? where.find((filter) => !isEquality(filter))?.[0];
  assertIndexed({
    collection,
    equalityFields: where.filter(isEquality).map(([field]) => field),
    orders: fieldPath ? [{ fieldPath, order: descendingBy ? 'DESCENDING' : 'ASCENDING' }] : [],
  });
}
