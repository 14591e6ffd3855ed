import { createEmulatorServices } from '../../../test/support/createEmulatorServices.js';
import {
  createAuthUser,
  createEmail,
  findOobCode,
  verifyEmail,
} from '../../../test/support/emulatorAccounts.js';

let services;

beforeEach(() => {
  services = createEmulatorServices();
});
afterEach(() => services.dispose());

async function requestSignInLink(email) {
  await services.auth.sendSignInLink(email);
  const { oobLink } = await findOobCode({ email, requestType: 'EMAIL_SIGNIN' });
  return oobLink;
}

it('reports a verified email address after a reload', async () => {
  const email = createEmail();
  await services.auth.signUp({ email, password: 'test-password' });
  await services.auth.sendVerificationEmail();
  await verifyEmail(email);

  await services.auth.reloadAccount();

  expect(services.auth.getAccount()).toMatchObject({ email, isEmailVerified: true });
});

it('signs in with an email link', async () => {
  const { uid, email } = await createAuthUser();

  await services.auth.signInWithLink({ email, url: await requestSignInLink(email) });

  expect(services.auth.getAccount().uid).toBe(uid);
});

it('reauthenticates with an email link only once', async () => {
  const account = await createAuthUser();
  await services.auth.signIn(account);
  const url = await requestSignInLink(account.email);

  await services.auth.reauthenticateWithLink(url);

  await expect(services.auth.reauthenticateWithLink(url)).rejects.toMatchObject({
    code: 'auth/invalid-action-code',
  });
});

it('changes the password after a reauthentication', async () => {
  const account = await createAuthUser();
  await services.auth.signIn(account);
  await services.auth.reauthenticateWithPassword(account.password);

  await services.auth.changePassword('new-password');
  await services.auth.signOut();
  await services.auth.signIn({ email: account.email, password: 'new-password' });

  expect(services.auth.getAccount().uid).toBe(account.uid);
});
