import { setImmediate } from 'node:timers/promises';

import { createClient } from '../../src/stores/createClient.js';

/** Resolves once the in-memory fakes are idle: all their work runs in microtasks. */
export function flushPromises() {
  return setImmediate();
}

/** Resolves to the state of a zustand store once it satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}

/** Starts a client. On in-memory services, it has also finished synchronizing. */
export async function startClient(services) {
  const client = createClient(services);
  await client.start();
  await flushPromises();
  return client;
}
