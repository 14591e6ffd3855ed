/** Queues a change to the user's `displayName` or to some of their `settings`. */
export function updateUser(client, data) {
  const { uid } = client.sessionStore.getState();
  return client.enqueueWrite([{ type: 'merge', collection: 'users', id: uid, data }]);
}

/** Stops pushes to this phone if the server can be reached, and signs out in any case. */
export async function signOut({ client, database }) {
  const { uid, isOnline } = client.sessionStore.getState();
  const { installationId } = client.preferencesStore.getState();
  const tokenKey = { collection: 'pushTokens', id: `${uid}_${installationId}` };
  if (isOnline) {
    // The queue stops at sign-out, so this write cannot wait in it.
    await Promise.allSettled([
      database.runTransaction(async (transaction) => transaction.delete(tokenKey)),
    ]);
  }
  await client.signOut();
}

/** Requires a recent reauthentication. The server finishes the erasure even if the app closes. */
export async function deleteAccount({ client, functions }) {
  const { uid } = client.sessionStore.getState();
  await functions.call('deleteAccount', {});
  await client.eraseLocalData(uid);
}
