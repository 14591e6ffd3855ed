import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/factories/records.js';
import { createTestServices, DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { TEST_PASSWORD } from '../../../../test/support/fakes/fakeServer.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton, selectOption } from '../../../../test/support/screenActions.js';

const { email: EMAIL } = buildUser();

async function renderSignUp() {
  const services = createTestServices({ isSignedIn: false });
  await renderApp({ services });
  await pressButton('I understand and accept');
  return services;
}

async function renderSignIn() {
  const services = await renderSignUp();
  await selectOption('Sign in');
  return services;
}

async function submitCredentials({ email, password, buttonName = 'Sign in' }) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function requestLink() {
  const services = await renderSignIn();
  await pressButton('Email me a link instead');
  await enterText('Email', EMAIL);
  await pressButton('Send link');
  return { services, url: services.server.sentEmails[0].url };
}

async function renderRoleChoice() {
  const { server } = await renderSignUp();
  server.callables.setUserRole = jest.fn((fields, { uid }) =>
    server.writeDocuments('users', [buildUser({ ...fields, id: uid })]),
  );
  await submitCredentials({
    email: 'new@example.com',
    password: 'long enough',
    buttonName: 'Create account',
  });
  return server;
}

describe('first run', () => {
  it('offers no sign-in until the notice is accepted', async () => {
    await renderApp({ services: createTestServices({ isSignedIn: false }) });

    expect(await screen.findByText(/not a substitute/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  it('shows the expiry date', async () => {
    await renderSignUp();

    expect(screen.getByText(/valid until 1 January 2029/)).toBeOnTheScreen();
  });
});

describe('password', () => {
  it('ignores case and spaces in the address', async () => {
    await renderSignIn();
    await submitCredentials({ email: ` ${EMAIL.toUpperCase()} `, password: TEST_PASSWORD });

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('reports a wrong password inline and keeps the address', async () => {
    await renderSignIn();
    await submitCredentials({ email: EMAIL, password: 'wrong' });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The email or password is not right.',
    );
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('refuses a new password of 7 characters', async () => {
    await renderSignUp();
    await submitCredentials({
      email: 'new@example.com',
      password: '1234567',
      buttonName: 'Create account',
    });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('sends a reset link to the address that was already typed', async () => {
    const { server } = await renderSignIn();
    await enterText('Email', EMAIL);
    await pressButton('Forgot your password?');
    await pressButton('Send reset link');

    expect(server.sentEmails).toMatchObject([{ type: 'passwordReset', email: EMAIL }]);
  });
});

describe('email link', () => {
  const linkingUrlSpy = jest.spyOn(jest.requireMock('expo-linking'), 'useLinkingURL');

  afterEach(() => linkingUrlSpy.mockReturnValue(null));

  it('signs in with a pasted link', async () => {
    const { url } = await requestLink();
    await enterText('Sign-in link', ` ${url}\n`);
    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('signs in when the link starts the app', async () => {
    const { services, url } = await requestLink();
    screen.unmount();
    linkingUrlSpy.mockReturnValue(url);
    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('does not offer a used link again after a sign-out', async () => {
    const { services, url } = await requestLink();
    screen.unmount();
    linkingUrlSpy.mockReturnValue(url);
    jest
      .spyOn(jest.requireMock('expo-linking'), 'clearInitialURL')
      .mockImplementationOnce(() => linkingUrlSpy.mockReturnValue(null));
    await renderApp({ services });
    await screen.findByRole('heading', { name: 'Today' });
    await act(() => services.auth.signOut());

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('reports an expired link inline', async () => {
    const { services, url } = await requestLink();
    jest
      .spyOn(services.auth, 'signInWithLink')
      .mockRejectedValue({ code: 'auth/expired-action-code' });
    await enterText('Sign-in link', url);
    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(/link has expired/);
  });
});

describe('role choice', () => {
  it('sends a verification email at sign-up', async () => {
    const server = await renderRoleChoice();

    expect(server.sentEmails).toMatchObject([{ type: 'verification', email: 'new@example.com' }]);
  });

  it('leads a patient to profile setup', async () => {
    await renderRoleChoice();
    await enterText('Your name', 'Patient A');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
  });

  it('sends the time at which the notice was accepted', async () => {
    const server = await renderRoleChoice();
    await enterText('Your name', 'Patient A');
    await pressButton('Continue');

    expect(server.callables.setUserRole.mock.lastCall[0].noticeAcceptedAt).toBe(DEFAULT_NOW);
  });

  it('removes the request to confirm the email once it is confirmed', async () => {
    const server = await renderRoleChoice();
    server.callables.setUserRole.mockImplementation(() =>
      Promise.reject({ details: { reason: 'emailNotVerified' } }),
    );
    await enterText('Your name', 'Patient A');
    await pressButton('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Confirm your email first/);

    for (const account of server.accounts.values()) account.isEmailVerified = true;
    await pressButton('I opened it');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('requires a licence number from a professional', async () => {
    const server = await renderRoleChoice();
    await selectOption('Professional');
    await enterText('Your name', 'Professional A');
    await enterText('Specialty', 'Cardiology');
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your licence number.');
    expect(server.callables.setUserRole).not.toHaveBeenCalled();
  });
});
