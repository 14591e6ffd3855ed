/** The format of all of an account's documents, so that a migration can find older accounts. */
const ACCOUNT_FORMAT_VERSION = 1;

/** Returns a new `users` document. `licenceNumber` and `specialty` apply to the `hcp` role only. */
export function createUserDocument({
  uid,
  role,
  email,
  displayName,
  noticeAcceptedAt,
  licenceNumber = null,
  specialty = null,
  now,
}) {
  return {
    id: uid,
    userId: uid,
    formatVersion: ACCOUNT_FORMAT_VERSION,
    role,
    email: email.toLowerCase(),
    displayName,
    hcpStatus: role === 'hcp' ? 'pending' : null,
    licenceNumber,
    specialty,
    accountStatus: 'active',
    noticeAcceptedAt,
    settings: { remindersEnabled: true, showDrugNames: false, unitSystem: 'metric' },
    lastSyncedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the custom claims that the security rules read for a `users` document. */
export function getClaims({ role, hcpStatus }) {
  return { role, hcpStatus, admin: role === 'admin' };
}
