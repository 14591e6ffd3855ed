const PRIMARY_COLOR_COUNT = 4;
const COLOR_COUNT = 16;

/** Returns the palette index that an id has when no other active id competes for it. */
export function getDefaultColorIndex(id) {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 65521;
  return hash % PRIMARY_COLOR_COUNT;
}

/** Returns a map from each of `ids` to a palette index, distinct for the first 16. */
export function assignColorIndexes(ids) {
  const freeIndexes = new Set(Array(COLOR_COUNT).keys());
  const indexesById = new Map();
  for (const id of new Set(ids)) {
    const defaultIndex = getDefaultColorIndex(id);
    const [firstFreeIndex = defaultIndex] = freeIndexes;
    const index = freeIndexes.has(defaultIndex) ? defaultIndex : firstFreeIndex;
    freeIndexes.delete(index);
    indexesById.set(id, index);
  }
  return indexesById;
}
