export function createOwnLinksQuery(patientId) {
  return { collection: 'careLinks', where: [['patientId', '==', patientId]] };
}

/** Sends or resends an invitation. Resolves to the link's `{ status, mailStatus }`. */
export function inviteHcp(functions, hcpEmail) {
  return functions.call('inviteHcp', { hcpEmail });
}

/** Ends a professional's access, or cancels their invitation. */
export function revokeCareLink(functions, hcpEmail) {
  return functions.call('revokeCareLink', { hcpEmail });
}
