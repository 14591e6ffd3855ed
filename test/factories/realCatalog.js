import { buildCatalog } from '../../catalog/build/buildCatalog.js';

let snapshot = null;

/** Returns the snapshot of the catalog that ships, built once for each test file. */
export function getRealSnapshot() {
  snapshot ??= buildCatalog().snapshot;
  return snapshot;
}
