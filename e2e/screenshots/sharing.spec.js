import { DAY_MS, getLocalDate } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { buildCareLink, buildInvite, buildProposal } from '../../test/factories/care.js';
import { buildPlan, buildProfile, TIME_ZONE } from '../../test/factories/records.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';

test('sharing', async ({ page }) => {
  const patient = await createPatient({ profile: buildProfile() });
  await signIn(page, patient);
  await page.goto('/sharing');
  await expect(page.getByText('Nobody follows you')).toBeVisible();
  await captureScreen(page, 'sharing-empty');

  await pressButton(page, 'Invite a professional');
  await enterText(page, 'Their email', 'doctor@');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'sharing-invite-error');
  await pressButton(page, 'Close');

  const now = Date.now();
  const fields = { patientId: patient.uid, expiresAt: now + 14 * DAY_MS };
  await writeDocuments('careLinks', [
    buildCareLink({ ...fields, activatedAt: now - 5 * DAY_MS }),
    buildInvite({ ...fields, hcpEmail: 'cardiology.outpatients@hospital.example' }),
    buildInvite({ ...fields, hcpEmail: 'nurse@example.com', mailStatus: 'failed' }),
    buildInvite({ ...fields, hcpEmail: 'pharmacy@example.com', expiresAt: now - DAY_MS }),
  ]);
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'sharing');
  await pressButton(page, /^nurse@/);
  await captureScreen(page, 'sharing-not-sent');
  await pressButton(page, 'Close');
  await pressButton(page, /^Professional A/);
  await captureScreen(page, 'sharing-revoke');
});

test('a proposed plan', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.patientA);
  await expect(page.getByText('Waiting for your answer')).toBeVisible();
  await captureScreen(page, 'proposal-card');

  await pressButton(page, /Proposed by Professional A/);
  await captureScreen(page, 'proposal-new', { height: 1100 });
});

test('other proposals', async ({ page }) => {
  const patient = await createPatient({ profile: buildProfile() });
  const now = Date.now();
  const fields = { userId: patient.uid, createdAt: now, startDate: getLocalDate(now, TIME_ZONE) };
  const sertraline = {
    ...fields,
    drugId: 'sertraline-50mg-tablet',
    doseMg: 50,
    timesOfDay: ['08:00'],
    seriesId: `${patient.uid}_sertraline`,
  };
  const proposals = {
    change: {
      ...sertraline,
      proposalKind: 'change',
      doseMg: 100,
      note: 'Call me if you feel unwell.',
    },
    stop: { ...sertraline, proposalKind: 'stop' },
    danger: { ...fields, drugId: 'phenelzine-15mg-tablet', doseMg: 15 },
  };
  await writeDocuments('plans', [
    buildPlan({ ...sertraline, validFrom: now }),
    ...Object.entries(proposals).map(([name, proposal]) =>
      buildProposal({ ...proposal, id: `${patient.uid}_${name}` }),
    ),
  ]);
  await signIn(page, patient);

  for (const name of Object.keys(proposals)) {
    await page.goto(`/proposal?planId=${patient.uid}_${name}`);
    await expect(getButton(page, 'Accept')).toBeVisible();
    await captureScreen(page, `proposal-${name}`);
  }
  await pressButton(page, 'Accept');
  await captureScreen(page, 'proposal-danger-confirm');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline it');
  await expect(page.getByText('You declined this proposal')).toBeVisible();
  await captureScreen(page, 'proposal-declined');
});
