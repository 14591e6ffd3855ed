/** Returns `{userId}_{parts…}`. Document ids among the parts lose their own `userId` prefix. */
export function createCauseId(userId, parts) {
  const prefix = `${userId}_`;
  const shortParts = parts.map((part) =>
    part.startsWith(prefix) ? part.slice(prefix.length) : part,
  );
  return prefix + shortParts.join('_');
}
