/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Returns the values without duplicates, in order of first appearance. */
export function getUniqueValues(values) {
  return [...new Set(values)];
}

/** Returns one record for each `id`: the last one, at the index of the first. */
export function mergeById(...recordLists) {
  return [...new Map(recordLists.flat().map((record) => [record.id, record])).values()];
}

/** Caches the results of a function of one argument. */
export function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}
