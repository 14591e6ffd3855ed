import { buildCatalogDocuments } from '../../factories/catalogDocuments.js';
import { buildUser } from '../../factories/records.js';

export const TEST_PASSWORD = 'test-password';

/**
 * The in-memory state behind the fake `auth`, `database` and `functions` services. Several phones
 * can share one. Tests use its methods as an administrator would: no access rule applies to them.
 */
export function createFakeServer({ now }) {
  const collections = new Map();
  const listeners = new Set();
  let serverTime = now;

  function getCollection(name) {
    if (!collections.has(name)) collections.set(name, new Map());
    return collections.get(name);
  }

  /** Applies `[{ collection, id, document }]` atomically; a null document is a deletion. */
  function commitChanges(changes) {
    serverTime += 1;
    for (const { collection, id, document } of changes) {
      if (document) getCollection(collection).set(id, { ...document, id, syncedAt: serverTime });
      else getCollection(collection).delete(id);
    }
    [...listeners].forEach((listener) => listener(changes));
  }

  function writeDocuments(collection, documents) {
    commitChanges(documents.map((document) => ({ collection, id: document.id, document })));
  }

  const server = {
    /** `{ uid, email, password, isEmailVerified }` by uid. */
    accounts: new Map(),
    /** `{ type: 'signIn' | 'passwordReset' | 'verification', email, url }` for each Auth email. */
    sentEmails: [],
    /** Handlers `(input, { uid }) => result` by function name; tests add the ones that they need. */
    callables: {},
    /** A predicate on `{ collection, id, document }` that stands for a validation rule. */
    refusesWrite: () => false,
    /** Document reads, counted as Firestore bills them. */
    readCount: 0,

    commitChanges,
    writeDocuments,
    deleteDocument: (collection, id) => commitChanges([{ collection, id, document: null }]),
    readDocument: (collection, id) => getCollection(collection).get(id) ?? null,
    listDocuments: (collection) => [...getCollection(collection).values()],

    watchChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    advanceTime(durationMs) {
      serverTime += durationMs;
    },

    /** Adds an Auth account and, unless `user` is null (no role chosen), its user document. */
    addAccount({ user = buildUser(), ...fields } = {}) {
      const { id: uid, email } = user ?? buildUser();
      const account = { uid, email, password: TEST_PASSWORD, isEmailVerified: true, ...fields };
      server.accounts.set(account.uid, account);
      if (user) writeDocuments('users', [user]);
      return account;
    },

    publishCatalog(snapshot) {
      const { chunks, deviceInfo } = buildCatalogDocuments(snapshot);
      writeDocuments('catalogSnapshots', chunks);
      writeDocuments('deviceInfo', [deviceInfo]);
    },
  };
  return server;
}
