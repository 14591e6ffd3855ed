import { DAY_MS } from '@dosewave/domain';
import { startSmtpServer } from '../../../../dev/startSmtpServer.js';
import { buildInvite, buildProposal } from '../../../../test/factories/care.js';
import { buildIntake } from '../../../../test/factories/records.js';
import {
  ADMIN,
  expectRefusal,
  HCP,
  NOW,
  OTHER_HCP,
  OTHER_PATIENT,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { reviewHcp } from '../../accounts/reviewHcp.js';
import { createMailer } from '../../support/createMailer.js';
import { copyUserToCareLinks } from '../copyUserToCareLinks.js';
import { inviteHcp } from '../inviteHcp.js';
import { revokeCareLink } from '../revokeCareLink.js';

const {
  context,
  readDocument,
  writeDocument,
  addAccount,
  addLinkedAccounts,
  callHandler,
  runFanOut,
  syncRecord,
} = setUpBackend();

const sendInvite = (hcpEmail = HCP.email) => callHandler(inviteHcp, PATIENT, { hcpEmail });
const revokeLink = (patient = PATIENT) =>
  callHandler(revokeCareLink, patient, { hcpEmail: HCP.email });
const readLink = () => readDocument('careLinks/patient1_hcp@example.com');

async function signUpAndVerifyHcp() {
  await Promise.all([addAccount(ADMIN), addAccount({ ...HCP, hcpStatus: 'pending' })]);
  await callHandler(reviewHcp, ADMIN, { hcpId: HCP.uid, hcpStatus: 'verified' });
}

describe('activation', () => {
  beforeEach(() => addAccount(PATIENT));

  it('links a professional who was verified before the invite, however the address is typed', async () => {
    await addAccount(HCP);

    await sendInvite(' HCP@Example.com ');

    expect(await readLink()).toMatchObject({
      status: 'active',
      hcpId: HCP.uid,
      hcpName: 'Professional A',
      summary: { patientName: 'Patient A' },
    });
  });

  it.each([
    { delayMs: 14 * DAY_MS - 1, expectedStatus: 'active' },
    { delayMs: 14 * DAY_MS, expectedStatus: 'invited' },
  ])(
    'is $expectedStatus when verification follows the invite by $delayMs ms',
    async ({ delayMs, expectedStatus }) => {
      await sendInvite();
      context.clock.advanceBy(delayMs);

      await signUpAndVerifyHcp();

      expect(await readLink()).toMatchObject({ status: expectedStatus });
    },
  );

  it.each(['pending', 'rejected'])('does not link a %s professional', async (hcpStatus) => {
    await addAccount({ ...HCP, hcpStatus });

    await sendInvite();

    expect(await readLink()).toMatchObject({ status: 'invited', hcpId: null, summary: null });
  });

  it('does not link a professional who changed their address to the invited one', async () => {
    await Promise.all([addAccount(ADMIN), addAccount(OTHER_HCP)]);
    await context.auth.updateUser(OTHER_HCP.uid, { email: HCP.email, emailVerified: false });

    await sendInvite();
    await callHandler(reviewHcp, ADMIN, { hcpId: OTHER_HCP.uid, hcpStatus: 'verified' });

    expect(await readLink()).toMatchObject({ status: 'invited', hcpId: null });
  });

  it('renews an expired invite for 14 days', async () => {
    await sendInvite();
    context.clock.advanceBy(20 * DAY_MS);

    await sendInvite();

    expect(await readLink()).toMatchObject({ expiresAt: NOW + 34 * DAY_MS });
  });
});

describe('limits', () => {
  const addInvites = (count) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        writeDocument('careLinks', buildInvite({ hcpEmail: `hcp${index}@example.com` })),
      ),
    );

  beforeEach(() => addAccount(PATIENT));

  it("refuses the patient's own address", async () => {
    await expectRefusal(sendInvite(PATIENT.email), 'ownEmail');
  });

  it('refuses a professional who already has access', async () => {
    await addAccount(HCP);
    await sendInvite();

    await expectRefusal(sendInvite(), 'alreadyLinked');
  });

  it('allows the 20th link and refuses the 21st', async () => {
    await addInvites(19);
    await sendInvite();

    await expectRefusal(sendInvite(OTHER_HCP.email), 'tooManyLinks');
  });

  it('refuses an 11th invite until 24 h have passed', async () => {
    for (let index = 0; index < 10; index += 1) await sendInvite();
    await expectRefusal(sendInvite(), 'tooManyInvites');

    context.clock.advanceBy(DAY_MS);

    expect(await sendInvite()).toMatchObject({ status: 'invited' });
  });
});

describe('mail', () => {
  let smtpController;
  let messages;

  beforeEach(async () => {
    smtpController = new AbortController();
    const server = await startSmtpServer({ port: 0, signal: smtpController.signal });
    messages = server.messages;
    context.mailer = createMailer(() => ({
      smtpUrl: `smtp://127.0.0.1:${server.port}`,
      senderAddress: 'no-reply@dosewave.test',
      appUrl: 'https://dosewave.test',
    }));
  });

  afterEach(() => smtpController.abort());

  it('names the patient', async () => {
    await Promise.all([addAccount(PATIENT), addAccount(HCP)]);

    expect(await sendInvite()).toEqual({ status: 'active', mailStatus: 'sent' });
    expect(messages[0].text).toContain('Patient A invited you');
  });

  it('holds no health data', async () => {
    await Promise.all([addAccount(PATIENT), addAccount(HCP)]);
    await syncRecord('intakes', buildIntake({ at: NOW, doseMg: 1600 }));

    await sendInvite();

    expect(messages).toHaveLength(1);
    expect(JSON.stringify(messages)).not.toMatch(/drug.a|\bmg\b|\bkg\b|1987|danger/i);
  });

  it('keeps a name with markup and line breaks as text', async () => {
    await addAccount({ ...PATIENT, displayName: '<b>x</b>\r\nBcc: other@example.com' });

    await sendInvite();

    expect(messages).toEqual([
      {
        recipients: [HCP.email],
        subject: 'A patient invited you to Dosewave',
        text: expect.stringContaining('<b>x</b> Bcc: other@example.com invited you'),
        html: expect.stringContaining('&lt;b&gt;x&lt;/b&gt; Bcc: other@example.com invited you'),
      },
    ]);
  });

  it('keeps the invite and marks its mail failed when the server is down', async () => {
    await addAccount(PATIENT);
    smtpController.abort();

    await sendInvite();

    expect(await readLink()).toMatchObject({ status: 'invited', mailStatus: 'failed' });
  });

  it('logs a mail failure without any address or name', async () => {
    await addAccount(PATIENT);
    smtpController.abort();

    await sendInvite();

    expect(context.logger.error.mock.calls).toEqual([
      ['The invite mail was not sent', { code: 'ESOCKET' }],
    ]);
  });
});

describe('revokeCareLink', () => {
  beforeEach(addLinkedAccounts);

  it('clears all patient data from the link', async () => {
    await syncRecord('intakes', buildIntake({ at: NOW, doseMg: 1600 }));
    await runFanOut();

    await revokeLink();

    expect(await readLink()).toMatchObject({
      status: 'revoked',
      summary: null,
      unviewedAlertIds: [],
    });
  });

  it("withdraws that professional's open proposals only", async () => {
    await writeDocument('plans', buildProposal());
    await writeDocument(
      'plans',
      buildProposal({ id: 'patient1_other', prescribedBy: OTHER_HCP.uid }),
    );

    await revokeLink();

    expect(await readDocument('plans/patient1_proposal')).toMatchObject({ endReason: 'withdrawn' });
    expect(await readDocument('plans/patient1_other')).toMatchObject({ status: 'proposed' });
  });

  it("cannot end another patient's link", async () => {
    await addAccount(OTHER_PATIENT);

    await revokeLink(OTHER_PATIENT);

    expect(await readLink()).toMatchObject({ status: 'active' });
  });
});

describe('copyUserToCareLinks', () => {
  async function updateUser({ uid }, changes) {
    await copyUserToCareLinks(
      context,
      await writeDocument('users', { ...(await readDocument(`users/${uid}`)), ...changes }),
    );
  }

  beforeEach(addLinkedAccounts);

  it("copies a patient's last sync time to the summary", async () => {
    await updateUser(PATIENT, { lastSyncedAt: NOW });

    expect((await readLink()).summary.lastSyncedAt).toBe(NOW);
  });

  it("copies a professional's new name", async () => {
    await updateUser(HCP, { displayName: 'Professional B' });

    expect(await readLink()).toMatchObject({ hcpName: 'Professional B' });
  });
});
