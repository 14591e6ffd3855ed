import { getActiveUser, hasChanges } from '../support/documents.js';
import { createConditionalWrite, writeUntilStable } from '../support/writeUntilStable.js';
import { queryActiveLinks } from './careLinkDocument.js';

async function getHcpWrites({ db }, hcp) {
  const links = await db.collection('careLinks').where('hcpId', '==', hcp.id).get();
  return links.docs
    .filter((link) => link.get('hcpName') !== hcp.displayName)
    .map((link) => createConditionalWrite(link, { hcpName: hcp.displayName }));
}

async function getPatientWrites(context, patient) {
  const changes = { patientName: patient.displayName, lastSyncedAt: patient.lastSyncedAt };
  const links = await queryActiveLinks(context, patient.id).get();
  return links.docs
    .filter((link) => link.get('summary') && hasChanges(link.get('summary'), changes))
    .map((link) =>
      createConditionalWrite(link, { summary: { ...link.get('summary'), ...changes } }),
    );
}

/** Keeps the copies of a user's name and last sync time on their links current. */
export async function copyUserToCareLinks(context, { id, before, after }) {
  const isRenamed = before.displayName !== after.displayName;
  const hasSynced = after.role === 'patient' && before.lastSyncedAt !== after.lastSyncedAt;
  if (!isRenamed && !hasSynced) return;

  await writeUntilStable(context, id, async () => {
    const user = await getActiveUser(context, id);
    if (!user) return [];
    return user.role === 'hcp' ? getHcpWrites(context, user) : getPatientWrites(context, user);
  });
}
