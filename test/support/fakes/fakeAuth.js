import { createError } from './createError.js';

const LINK_PREFIX = 'https://dosewave.test/__/auth/links?mode=';

/** The `auth` service of one phone, on a fake server. `initialUid` is its stored session. */
export function createFakeAuth({ server, initialUid }) {
  const listeners = new Set();
  let account = server.accounts.get(initialUid) ?? null;

  const getAccount = () =>
    account && { uid: account.uid, email: account.email, isEmailVerified: account.isEmailVerified };

  const findAccount = (email) =>
    [...server.accounts.values()].find((candidate) => candidate.email === email);

  const createAccount = (fields) =>
    server.addAccount({ user: null, uid: `new-user-${server.accounts.size + 1}`, ...fields });

  function setAccount(newAccount) {
    account = newAccount;
    listeners.forEach((listener) => listener(getAccount()));
  }

  async function sendEmail(type, email) {
    const url = `${LINK_PREFIX}${type}&oobCode=${server.sentEmails.length}`;
    server.sentEmails.push({ type, email, url });
  }

  function assertValidLink({ email, url }) {
    const sentEmail = server.sentEmails.find((candidate) => candidate.url === url);
    if (sentEmail?.email !== email) throw createError('auth/invalid-action-code');
  }

  async function assertAccountExists() {
    if (server.accounts.has(account.uid)) return;
    setAccount(null);
    throw createError('auth/user-token-expired');
  }

  return {
    getAccount,
    reloadAccount: assertAccountExists,
    refreshToken: assertAccountExists,
    signOut: async () => setAccount(null),
    isSignInLink: (url) => url.startsWith(`${LINK_PREFIX}signIn`),
    sendSignInLink: (email) => sendEmail('signIn', email),
    sendPasswordReset: (email) => sendEmail('passwordReset', email),
    sendVerificationEmail: () => sendEmail('verification', account.email),
    reauthenticateWithLink: async (url) => assertValidLink({ email: account.email, url }),

    watchAccount(listener) {
      listeners.add(listener);
      listener(getAccount());
      return () => listeners.delete(listener);
    },

    async signIn({ email, password }) {
      if (findAccount(email)?.password !== password) throw createError('auth/invalid-credential');
      setAccount(findAccount(email));
    },

    async signUp({ email, password }) {
      if (findAccount(email)) throw createError('auth/email-already-in-use');
      setAccount(createAccount({ email, password, isEmailVerified: false }));
    },

    async signInWithLink({ email, url }) {
      assertValidLink({ email, url });
      setAccount(findAccount(email) ?? createAccount({ email, password: null }));
    },

    async reauthenticateWithPassword(password) {
      if (account.password !== password) throw createError('auth/invalid-credential');
    },

    async changePassword(password) {
      account.password = password;
    },
  };
}
