/** AsyncStorage's limits on Android. */
const DEFAULT_QUOTA_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

const getByteCount = (values) =>
  [...values].reduce((total, [key, value]) => total + key.length + value.length, 0);

/** An in-memory AsyncStorage. Tests inspect or damage `values`, and fill it with `setQuota(0)`. */
export function createFakeStorage() {
  const values = new Map();
  let quotaBytes = DEFAULT_QUOTA_BYTES;

  async function multiSet(entries) {
    if (getByteCount(new Map([...values, ...entries])) > quotaBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    entries.forEach(([key, value]) => values.set(key, value));
  }

  async function multiRemove(keys) {
    keys.forEach((key) => values.delete(key));
  }

  return {
    async getItem(key) {
      if (values.get(key)?.length > MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values.get(key) ?? null;
    },
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    multiSet,
    multiRemove,

    values,
    getByteCount: () => getByteCount(values),
    setQuota(byteCount) {
      quotaBytes = byteCount;
    },
  };
}
