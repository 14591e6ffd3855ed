import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  isSignInWithEmailLink,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  updatePassword,
} from 'firebase/auth';

function convertUser(user) {
  return user && { uid: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

/**
 * Wraps Firebase Authentication. An account is `{ uid, email, isEmailVerified }`, or null when
 * signed out. Errors keep Firebase's `code`.
 */
export function createAuthAdapter(auth, signInLinkSettings) {
  return {
    getAccount: () => convertUser(auth.currentUser),

    /** The first call can take up to 60 s on a poor network, so nothing may wait for it. */
    watchAccount: (listener) => onAuthStateChanged(auth, (user) => listener(convertUser(user))),

    /** Fetches the account again, to detect a verified email address. */
    reloadAccount: async () => auth.currentUser.reload(),

    /** Fetches an ID token with the current claims. */
    async refreshToken() {
      await auth.currentUser.getIdToken(true);
    },

    async signIn({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password);
    },

    async signUp({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password);
    },

    signOut: () => signOut(auth),

    sendSignInLink: (email) => sendSignInLinkToEmail(auth, email, signInLinkSettings),

    isSignInLink: (url) => isSignInWithEmailLink(auth, url),

    async signInWithLink({ email, url }) {
      await signInWithEmailLink(auth, email, url);
    },

    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),

    sendVerificationEmail: () => sendEmailVerification(auth.currentUser),

    async reauthenticateWithPassword(password) {
      const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
      await reauthenticateWithCredential(auth.currentUser, credential);
    },

    async reauthenticateWithLink(url) {
      const credential = EmailAuthProvider.credentialWithLink(auth.currentUser.email, url);
      await reauthenticateWithCredential(auth.currentUser, credential);
    },

    /** Requires a recent sign-in or reauthentication. */
    changePassword: (password) => updatePassword(auth.currentUser, password),
  };
}
