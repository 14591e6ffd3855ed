import { createError } from './createError.js';

/** The methods of the `auth` service that need no connection. */
const LOCAL_AUTH_METHODS = ['getAccount', 'watchAccount', 'isSignInLink', 'signOut'];

/** A `network` service with a switch. Each `setOnline` call also stands for a return to the foreground. */
export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    watchConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },

    isOnline: () => isOnline,
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      [...listeners].forEach((listener) => listeners.has(listener) && listener(isOnline));
    },
  };
}

/**
 * Makes the Firebase services obey `network`, as the SDK behaves without a connection: requests
 * reject, and listeners are silent until the connection returns.
 */
export function routeThroughNetwork({ auth, database, functions }, network) {
  const wrapRequest =
    (request, errorCode) =>
    async (...args) => {
      if (!network.isOnline()) throw createError(errorCode);
      const response = await request(...args);
      // The server has handled the request, but its response is lost.
      if (!network.isOnline()) throw createError(errorCode);
      return response;
    };

  const wrapListener = (watch) => (target, observer) => {
    let unsubscribe = null;
    const unsubscribeFromNetwork = network.watchConnectivity((isOnline) => {
      if (isOnline) {
        unsubscribe ??= watch(target, observer);
      } else {
        unsubscribe?.();
        unsubscribe = null;
      }
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribe?.();
    };
  };

  return {
    auth: Object.fromEntries(
      Object.entries(auth).map(([name, method]) => [
        name,
        LOCAL_AUTH_METHODS.includes(name)
          ? method
          : wrapRequest(method, 'auth/network-request-failed'),
      ]),
    ),
    database: {
      getDocument: wrapRequest(database.getDocument, 'unavailable'),
      getDocuments: wrapRequest(database.getDocuments, 'unavailable'),
      runTransaction: wrapRequest(database.runTransaction, 'unavailable'),
      watchDocument: wrapListener(database.watchDocument),
      watchQuery: wrapListener(database.watchQuery),
    },
    functions: { call: wrapRequest(functions.call, 'functions/internal') },
  };
}
