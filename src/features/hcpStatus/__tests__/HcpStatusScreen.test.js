import { act, screen } from '@testing-library/react-native';
import { buildHcp } from '../../../../test/factories/care.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import { enterText, pressButton } from '../../../../test/support/screenActions.js';

it.each([
  { from: 'pending', to: 'verified', expectedHeading: 'Patients' },
  { from: 'pending', to: 'rejected', expectedHeading: 'We could not verify your licence' },
  { from: 'verified', to: 'rejected', expectedHeading: 'We could not verify your licence' },
])(
  'follows a change from $from to $to without a new sign-in',
  async ({ from, to, expectedHeading }) => {
    const { services } = await renderHcpApp({ user: buildHcp({ hcpStatus: from }) });

    await act(async () => services.server.writeDocuments('users', [buildHcp({ hcpStatus: to })]));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);

it('lets a rejected professional correct their licence number', async () => {
  const { services } = await renderHcpApp({ user: buildHcp({ hcpStatus: 'rejected' }) });
  services.server.callables.resubmitCredentials = jest.fn();

  await enterText('Licence number', ' TEST-0002 ');
  await pressButton('Ask for a new review');

  expect(services.server.callables.resubmitCredentials).toHaveBeenCalledWith(
    { licenceNumber: 'TEST-0002', specialty: 'General practice' },
    expect.anything(),
  );
});
