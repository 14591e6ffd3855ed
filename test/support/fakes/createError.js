/** Returns an error with a `code`, as the Firebase SDKs throw. */
export function createError(code) {
  return Object.assign(new Error(code), { code });
}
