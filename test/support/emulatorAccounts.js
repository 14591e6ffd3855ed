import { randomUUID } from 'node:crypto';
import { PORTS, PROJECT_ID } from '../../dev/emulatorConfig.js';
import { createUserDocument, getClaims } from '../../functions/src/accounts/userDocument.js';
import { writeDocuments } from './emulatorDocuments.js';
import { requestEmulator } from './emulatorRequest.js';

const ACCOUNTS_PATH = `/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const PASSWORD = 'test-password';

function postToAuth(path, body) {
  return requestEmulator({ port: PORTS.auth, method: 'POST', path, body });
}

/** Returns an address that no other test uses, so that tests share the emulators without a reset. */
export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@dosewave.test`;
}

/** Creates an Auth user that has not chosen a role. Returns `{ uid, email, password }`. */
export async function createAuthUser({ email = createEmail(), isEmailVerified = true } = {}) {
  const { localId } = await postToAuth(ACCOUNTS_PATH, {
    email,
    password: PASSWORD,
    emailVerified: isEmailVerified,
  });
  return { uid: localId, email, password: PASSWORD };
}

async function createAccount({ email, isEmailVerified, ...userFields }) {
  const account = await createAuthUser({ email, isEmailVerified });
  const now = Date.now();
  const user = {
    ...createUserDocument({ ...account, ...userFields, noticeAcceptedAt: now, now }),
    ...userFields,
  };
  await postToAuth(`${ACCOUNTS_PATH}:update`, {
    localId: account.uid,
    customAttributes: JSON.stringify(getClaims(user)),
  });
  await writeDocuments('users', [user]);
  return { ...account, displayName: user.displayName };
}

/** Creates a patient, with a profile if one is given. Other options override `users` fields. */
export async function createPatient({ profile, ...options } = {}) {
  const account = await createAccount({ role: 'patient', displayName: 'Patient A', ...options });
  if (profile) {
    await writeDocuments('profiles', [{ ...profile, id: account.uid, userId: account.uid }]);
  }
  return account;
}

/** Creates a professional, verified unless `hcpStatus` says otherwise. */
export function createHcp(options) {
  return createAccount({
    role: 'hcp',
    displayName: 'Professional A',
    hcpStatus: 'verified',
    licenceNumber: 'TEST-0001',
    specialty: 'General practice',
    ...options,
  });
}

/** Creates an account with the `admin` claim. */
export function createAdmin(options) {
  return createAccount({ role: 'admin', displayName: 'Admin', ...options });
}

/**
 * Returns the newest `{ oobCode, oobLink }` that Auth issued to `email`, or null.
 * `requestType` is `EMAIL_SIGNIN`, `VERIFY_EMAIL` or `PASSWORD_RESET`.
 */
export async function findOobCode({ email, requestType }) {
  const path = `/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await requestEmulator({ port: PORTS.auth, path });
  return (
    oobCodes.findLast((code) => code.email === email && code.requestType === requestType) ?? null
  );
}

/** Opens the verification link that the app requested for `email`. */
export async function verifyEmail(email) {
  const code = await findOobCode({ email, requestType: 'VERIFY_EMAIL' });
  if (!code) throw new Error(`Auth issued no VERIFY_EMAIL code to ${email}`);
  const { pathname, search } = new URL(code.oobLink);
  await requestEmulator({ port: PORTS.auth, path: `${pathname}${search}` });
}
