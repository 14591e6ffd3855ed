import { PORTS } from '../../dev/emulatorConfig.js';
import { buildCareLink } from '../factories/care.js';
import { buildProfile } from '../factories/records.js';
import { createHcp, createPatient } from './emulatorAccounts.js';
import { writeDocuments } from './emulatorDocuments.js';
import { requestEmulator } from './emulatorRequest.js';

/** Creates a patient with a profile, a verified professional and an active link between them. */
export async function createLinkedAccounts(patientOptions) {
  const [patient, hcp] = await Promise.all([
    createPatient({ profile: buildProfile(), ...patientOptions }),
    createHcp(),
  ]);
  const summary = { patientName: patient.displayName, lastSyncedAt: Date.now() };
  await writeDocuments('careLinks', [
    buildCareLink({
      patientId: patient.uid,
      hcpId: hcp.uid,
      hcpEmail: hcp.email,
      activatedAt: Date.now(),
      summary,
    }),
  ]);
  return { patient, hcp };
}

/** Returns the messages that the local SMTP server received for `email`. */
export async function listMail(email) {
  const messages = await requestEmulator({ port: PORTS.panel, path: '/mail' });
  return messages.filter(({ recipients }) => recipients.includes(email));
}
