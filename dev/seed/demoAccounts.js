export const DEMO_PASSWORD = 'dosewave';

function createDemoAccount(uid, fields) {
  return { uid, email: `${uid}@dosewave.test`, password: DEMO_PASSWORD, ...fields };
}

function createDemoPatient(letter, description) {
  return createDemoAccount(`patient-${letter.toLowerCase()}`, {
    role: 'patient',
    displayName: `Patient ${letter}`,
    description,
  });
}

/** The test logins. They exist in the emulators only. */
export const DEMO_ACCOUNTS = {
  patientA: createDemoPatient('A', 'Several plans, a dose over the limit and a proposed plan'),
  patientB: createDemoPatient('B', 'Older patient on five medicines, with a missed dose'),
  patientC: createDemoPatient('C', 'Ordinary regimen with no alert'),
  patientD: createDemoPatient('D', 'Weekly medicine'),
  patientE: createDemoPatient('E', 'Lives in another time zone and has not synced for days'),
  newPatient: createDemoAccount('new-patient', {
    role: 'patient',
    displayName: 'New Patient',
    description: 'No profile and no history',
  }),
  hcp: createDemoAccount('professional', {
    role: 'hcp',
    hcpStatus: 'verified',
    displayName: 'Professional A',
    licenceNumber: 'DEMO-0001',
    specialty: 'General practice',
    description: 'Verified; follows patients A to E',
  }),
  pendingHcp: createDemoAccount('pending-professional', {
    role: 'hcp',
    hcpStatus: 'pending',
    displayName: 'Professional B',
    licenceNumber: 'DEMO-0002',
    specialty: 'Cardiology',
    description: 'Waits for verification; invited by Patient A',
  }),
  admin: createDemoAccount('admin', {
    role: 'admin',
    displayName: 'Admin',
    description: 'Verifies professionals',
  }),
};
