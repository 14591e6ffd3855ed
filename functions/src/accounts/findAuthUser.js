/** Returns the Auth user that matches `{ uid }` or `{ email }`, or null. */
export async function findAuthUser({ auth }, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}
