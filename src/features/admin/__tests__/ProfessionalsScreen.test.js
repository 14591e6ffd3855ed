import { screen } from '@testing-library/react-native';
import { buildHcp } from '../../../../test/factories/care.js';
import { buildUser } from '../../../../test/factories/records.js';
import { createTestServices } from '../../../../test/support/createTestServices.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton, selectOption } from '../../../../test/support/screenActions.js';

const HCPS = [
  buildHcp(),
  buildHcp({ id: 'hcp2', displayName: 'Professional B', hcpStatus: 'pending' }),
  buildHcp({
    id: 'hcp3',
    displayName: 'Professional C',
    hcpStatus: 'pending',
    licenceNumber: 'TEST-0003',
  }),
];

async function renderProfessionals() {
  const services = createTestServices({
    user: buildUser({ id: 'admin1', role: 'admin' }),
    records: { users: HCPS },
  });
  await renderApp({ services, url: '/admin/professionals' });
  return Object.assign(services.server.callables, { reviewHcp: jest.fn() });
}

it.each([
  { buttonName: 'Verify', hcpStatus: 'verified' },
  { buttonName: 'Reject', hcpStatus: 'rejected' },
])('sends $hcpStatus for a pending professional', async ({ buttonName, hcpStatus }) => {
  const { reviewHcp } = await renderProfessionals();

  await pressButton(/Professional B/);
  await pressButton(buttonName);

  expect(reviewHcp).toHaveBeenCalledWith({ hcpId: 'hcp2', hcpStatus }, expect.anything());
});

it('withdraws a verification after stating its effect', async () => {
  const { reviewHcp } = await renderProfessionals();
  await selectOption('Verified');
  await pressButton(/Professional A/);
  expect(screen.getByText(/ends their access to all their patients/)).toBeOnTheScreen();

  await pressButton('Withdraw verification');

  expect(reviewHcp).toHaveBeenCalledWith(
    { hcpId: 'hcp1', hcpStatus: 'rejected' },
    expect.anything(),
  );
});

it('finds a professional by licence number', async () => {
  await renderProfessionals();

  await enterText('Name, email or licence', 'test-0003');

  expect(await screen.findByText('Professional C')).toBeOnTheScreen();
  expect(screen.queryByText('Professional B')).toBeNull();
});
