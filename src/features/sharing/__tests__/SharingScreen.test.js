import { screen } from '@testing-library/react-native';
import { buildCareLink, buildInvite } from '../../../../test/factories/care.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

async function renderSharing(careLinks = []) {
  const { services } = await renderPatientApp({ url: '/sharing', records: { careLinks } });
  const callables = Object.assign(services.server.callables, {
    inviteHcp: jest.fn().mockResolvedValue({ status: 'invited', mailStatus: 'sent' }),
    revokeCareLink: jest.fn(),
  });
  return { ...callables, services };
}

async function sendInvitation(email) {
  await pressButton('Invite a professional');
  await enterText('Their email', email);
  await pressButton('Send invitation');
}

it('says what would be shared before anyone is invited', async () => {
  await renderSharing();

  expect(await screen.findByText('Nobody follows you')).toBeOnTheScreen();
  expect(screen.getByText(/profile, plans, doses, symptoms and alerts/)).toBeOnTheScreen();
});

it('invites the trimmed, lower-case address', async () => {
  const { inviteHcp } = await renderSharing();

  await sendInvitation(' HCP@Example.com ');

  expect(inviteHcp).toHaveBeenCalledWith({ hcpEmail: 'hcp@example.com' }, expect.anything());
});

it('keeps an invalid address and says how to write one', async () => {
  const { inviteHcp } = await renderSharing();

  await sendInvitation('hcp@');

  expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('hcp@');
  expect(inviteHcp).not.toHaveBeenCalled();
});

it("explains the server's refusal", async () => {
  const { inviteHcp } = await renderSharing();
  inviteHcp.mockRejectedValue({ details: { reason: 'tooManyInvites' } });

  await sendInvitation('hcp@example.com');

  expect(screen.getByText(/You can send 10 invitations a day/)).toBeOnTheScreen();
});

it('offers to resend an invitation whose mail failed', async () => {
  const { inviteHcp } = await renderSharing([buildInvite({ mailStatus: 'failed' })]);

  await pressButton(/hcp@example.com. Not sent/);
  await pressButton('Send again');

  expect(inviteHcp).toHaveBeenCalledWith({ hcpEmail: 'hcp@example.com' }, expect.anything());
});

it('explains an invitation whose mail failed', async () => {
  await renderSharing([buildInvite({ mailStatus: 'failed' })]);

  await pressButton(/hcp@example.com. Not sent/);

  expect(screen.getByText(/The email could not be sent/)).toBeOnTheScreen();
});

it('marks an invitation expired at its expiry time', async () => {
  await renderSharing([buildInvite({ expiresAt: DEFAULT_NOW })]);

  expect(await screen.findByRole('button', { name: /hcp@example.com. Expired/ })).toBeOnTheScreen();
});

it('says that revoking needs a connection', async () => {
  const { services } = await renderSharing([buildCareLink()]);
  await pressButton(/Professional A. Active/);
  await setOnline(services, false);

  await pressButton('Revoke access');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
