import {
  ADMIN,
  expectRefusal,
  HCP,
  NOW,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { grantAdmin } from '../grantAdmin.js';
import { resubmitCredentials } from '../resubmitCredentials.js';
import { reviewHcp } from '../reviewHcp.js';
import { setUserRole } from '../setUserRole.js';

const { context, readDocument, addAccount, addLinkedAccounts, callHandler } = setUpBackend();

const NEW_USER = { uid: 'user1', email: 'user@example.com' };
const PATIENT_INPUT = { role: 'patient', displayName: ' Patient A ', noticeAcceptedAt: NOW };
const CREDENTIALS = { licenceNumber: 'TEST-0002', specialty: 'Cardiology' };
const HCP_INPUT = { ...PATIENT_INPUT, ...CREDENTIALS, role: 'hcp' };

const readClaims = async ({ uid }) => (await context.auth.getUser(uid)).customClaims;

describe('setUserRole', () => {
  it('creates the document and claims of a patient', async () => {
    await addAccount({ ...NEW_USER, isEmailVerified: false });

    await callHandler(setUserRole, NEW_USER, PATIENT_INPUT);

    expect(await readDocument('users/user1')).toMatchObject({
      role: 'patient',
      displayName: 'Patient A',
    });
    expect(await readClaims(NEW_USER)).toEqual({ role: 'patient', hcpStatus: null, admin: false });
  });

  it('leaves a professional pending whatever the input claims', async () => {
    await addAccount(NEW_USER);

    await callHandler(setUserRole, NEW_USER, { ...HCP_INPUT, hcpStatus: 'verified', admin: true });

    expect(await readClaims(NEW_USER)).toEqual({ role: 'hcp', hcpStatus: 'pending', admin: false });
  });

  it('refuses the admin role', async () => {
    await addAccount(NEW_USER);

    await expectRefusal(
      callHandler(setUserRole, NEW_USER, { ...PATIENT_INPUT, role: 'admin' }),
      'invalidInput',
    );
  });

  it('refuses a professional whose email is not verified', async () => {
    await addAccount({ ...NEW_USER, isEmailVerified: false });

    await expectRefusal(callHandler(setUserRole, NEW_USER, HCP_INPUT), 'emailNotVerified');
  });

  it('refuses a change of role', async () => {
    await addAccount(PATIENT);

    await expectRefusal(callHandler(setUserRole, PATIENT, HCP_INPUT), 'roleAlreadySet');
  });

  it('keeps the credentials of a verified professional when it is called again', async () => {
    await addAccount(HCP);

    await callHandler(setUserRole, HCP, HCP_INPUT);

    expect(await readDocument('users/hcp1')).toMatchObject({
      hcpStatus: 'verified',
      licenceNumber: 'TEST-0001',
    });
  });

  it('refuses the token of a deleted account', async () => {
    await expectRefusal(callHandler(setUserRole, NEW_USER, PATIENT_INPUT), 'signedOut');
  });
});

describe('reviewHcp', () => {
  it.each(['verified', 'rejected'])('sets %s in the document and the claims', async (hcpStatus) => {
    await Promise.all([addAccount(ADMIN), addAccount({ ...HCP, hcpStatus: 'pending' })]);

    await callHandler(reviewHcp, ADMIN, { hcpId: HCP.uid, hcpStatus });

    expect(await readDocument('users/hcp1')).toMatchObject({ hcpStatus });
    expect(await readClaims(HCP)).toMatchObject({ hcpStatus });
  });

  it('revokes the links of a professional whose verification is withdrawn', async () => {
    await Promise.all([addAccount(ADMIN), addLinkedAccounts()]);

    await callHandler(reviewHcp, ADMIN, { hcpId: HCP.uid, hcpStatus: 'rejected' });

    expect(await readDocument('careLinks/patient1_hcp@example.com')).toMatchObject({
      status: 'revoked',
      summary: null,
    });
  });

  it('does not verify a patient', async () => {
    await Promise.all([addAccount(ADMIN), addAccount(PATIENT)]);

    await expectRefusal(
      callHandler(reviewHcp, ADMIN, { hcpId: PATIENT.uid, hcpStatus: 'verified' }),
      'hcpNotFound',
    );
  });
});

describe('resubmitCredentials', () => {
  it('returns a rejected professional to pending', async () => {
    await addAccount({ ...HCP, hcpStatus: 'rejected' });

    await callHandler(resubmitCredentials, HCP, CREDENTIALS);

    expect(await readDocument('users/hcp1')).toMatchObject({
      ...CREDENTIALS,
      hcpStatus: 'pending',
    });
  });

  it.each(['pending', 'verified'])('refuses a %s professional', async (hcpStatus) => {
    await addAccount({ ...HCP, hcpStatus });

    await expectRefusal(callHandler(resubmitCredentials, HCP, CREDENTIALS), 'notRejected');
  });
});

describe('grantAdmin', () => {
  const grantAdminRole = ({ email }) => grantAdmin(context, { email, displayName: 'Admin' });

  it('gives the admin claim to an account with no role', async () => {
    await addAccount(NEW_USER);

    await grantAdminRole(NEW_USER);

    expect(await readClaims(NEW_USER)).toMatchObject({ role: 'admin', admin: true });
  });

  it('refuses an unverified address', async () => {
    await addAccount({ ...NEW_USER, isEmailVerified: false });

    await expect(grantAdminRole(NEW_USER)).rejects.toThrow('No account has the verified email');
  });

  it('refuses a patient', async () => {
    await addAccount(PATIENT);

    await expect(grantAdminRole(PATIENT)).rejects.toThrow('has role patient');
  });
});
