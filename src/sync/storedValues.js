/** Increase it when a stored shape changes, and convert older queue entries in `parseValue`. */
const FORMAT_VERSION = 1;

export const serializeValue = (value) => JSON.stringify({ formatVersion: FORMAT_VERSION, value });

/** Returns the value in `text`, or null if `text` is null, corrupt or in another format. */
export function parseValue(text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/** Returns the AsyncStorage keys that start with `prefix`, in ascending order. */
export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}
