import { showToast } from '../../utils/toast.js';

export async function signUp({ auth }, credentials) {
  await auth.signUp(credentials);
  // The account exists and the form has closed, so a failure is reported outside it.
  await auth.sendVerificationEmail().catch(() =>
    showToast({
      tone: 'caution',
      message: 'The confirmation email was not sent. Tap Send again.',
    }),
  );
}

/** Completing a link needs the same address, which must not travel in the link. */
export async function sendSignInLink({ auth, client }, email) {
  await auth.sendSignInLink(email);
  await client.setPreferences({ signInEmail: email });
}

export async function signInWithLink({ auth, client }, { email, url }) {
  await auth.signInWithLink({ email, url });
  await client.setPreferences({ signInEmail: null });
}

/** Only the server can set a role. The session's listener then opens the role's screens. */
export async function chooseRole({ functions, client }, fields) {
  const { noticeAcceptedAt } = client.preferencesStore.getState();
  await client.setPreferences({ needsProfileSetup: fields.role === 'patient' });
  // The server reads the verified address from the ID token.
  if (fields.role === 'hcp') await client.refreshSession();
  await functions.call('setUserRole', { ...fields, noticeAcceptedAt });
}
