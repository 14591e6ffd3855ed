// One message for three codes, so that the screen does not reveal which addresses have an account.
const WRONG_CREDENTIALS = 'The email or password is not right.';
const OFFLINE = 'There is no connection. Go online and try again.';

const MESSAGES = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/invalid-email': 'Check the email address. For a link, use the address it was sent to.',
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a password that is harder to guess.',
  'auth/invalid-action-code': 'This link was already used or is incomplete. Ask for a new one.',
  'auth/expired-action-code': 'This link has expired. Ask for a new one.',
  'auth/requires-recent-login': 'Confirm that it is you, then try again.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/network-request-failed': OFFLINE,
  'functions/unavailable': OFFLINE,
};

export function isUnverifiedEmailError(error) {
  return error.details?.reason === 'emailNotVerified';
}

/** Returns the user's message for an error from Firebase Authentication or `setUserRole`. */
export function getAuthErrorMessage(error) {
  if (isUnverifiedEmailError(error)) {
    return 'Confirm your email first: open the link that we sent you.';
  }
  return MESSAGES[error.code] ?? 'That did not work. Check your connection and try again.';
}
