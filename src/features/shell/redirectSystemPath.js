/** An email sign-in link is not a route: the open screen reads it through expo-linking. */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes('/__/auth/')) return path;
  return initial ? '/' : null;
}
