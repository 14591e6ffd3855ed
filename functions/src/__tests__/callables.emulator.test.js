import {
  ADMIN,
  expectRefusal,
  HCP,
  PATIENT,
  setUpBackend,
} from '../../../test/support/emulatorBackend.js';
import { deleteAccount } from '../accounts/deleteAccount.js';
import { resubmitCredentials } from '../accounts/resubmitCredentials.js';
import { reviewHcp } from '../accounts/reviewHcp.js';
import { setUserRole } from '../accounts/setUserRole.js';
import { inviteHcp } from '../careLinks/inviteHcp.js';
import { markAlertsViewed } from '../careLinks/markAlertsViewed.js';
import { revokeCareLink } from '../careLinks/revokeCareLink.js';
import { proposePlan } from '../proposals/proposePlan.js';
import { respondToProposal } from '../proposals/respondToProposal.js';
import { withdrawProposal } from '../proposals/withdrawProposal.js';

const { addAccount, callHandler } = setUpBackend();

const ACCOUNTS = [PATIENT, HCP, ADMIN, { uid: 'user1', email: 'no.role@example.com' }];

const ROLE_CALLABLES = [
  {
    handler: resubmitCredentials,
    caller: HCP,
    invalidInput: { licenceNumber: ' ', specialty: 'A' },
  },
  { handler: reviewHcp, caller: ADMIN, invalidInput: { hcpId: 'hcp1', hcpStatus: 'pending' } },
  {
    handler: inviteHcp,
    caller: PATIENT,
    invalidInput: { hcpEmail: 'a@example.com,b@example.com' },
  },
  { handler: revokeCareLink, caller: PATIENT, invalidInput: { hcpEmail: 'a/b@example.com' } },
  { handler: markAlertsViewed, caller: HCP, invalidInput: { patientId: 'a_b', alertIds: [] } },
  { handler: proposePlan, caller: HCP, invalidInput: { kind: 'new', patientId: 'patient1' } },
  { handler: withdrawProposal, caller: HCP, invalidInput: { proposalId: 'patient1_a/b' } },
  {
    handler: respondToProposal,
    caller: PATIENT,
    invalidInput: { proposalId: 'patient1_a', isAccepted: 'no' },
  },
];

describe.each(ROLE_CALLABLES)('$handler.name', ({ handler, caller, invalidInput }) => {
  it('refuses a signed-out caller', async () => {
    await expectRefusal(callHandler(handler, null, {}), 'signedOut');
  });

  it(`refuses every role but ${caller.role}`, async () => {
    for (const account of ACCOUNTS.filter((other) => other !== caller)) {
      await addAccount(account);
      await expectRefusal(callHandler(handler, account, {}), 'wrongRole');
    }
  });

  it('refuses invalid or absent input', async () => {
    await addAccount(caller);

    await expectRefusal(callHandler(handler, caller, invalidInput), 'invalidInput');
    await expectRefusal(callHandler(handler, caller, null), 'invalidInput');
  });
});

it.each([{ handler: setUserRole }, { handler: deleteAccount }])(
  '$handler.name refuses a signed-out caller',
  async ({ handler }) => {
    await expectRefusal(callHandler(handler, null, {}), 'signedOut');
  },
);
