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
