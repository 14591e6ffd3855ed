import { DAY_MS } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildInventory, buildPlan } from '../../../../test/factories/records.js';
import { createTestServices } from '../../../../test/support/createTestServices.js';
import { renderApp, renderPatientApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton, selectOption } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';
import { startClient, waitForState } from '../../../../test/support/testClient.js';

// The 08:00 half tablet is due, and the 10 tablets counted today run out on 11 February.
const now = getParisAt('02-01 08:05');
const plans = [buildPlan({ doseMg: 200, timesOfDay: ['08:00', '20:00'], startDate: '2027-02-01' })];
const inventory = buildInventory();

async function renderSupply({ records, ...options } = {}) {
  const { services } = await renderPatientApp({
    url: '/inventory',
    now,
    records: { plans, inventories: [inventory], ...records },
    ...options,
  });
  return services;
}

async function saveAmount(label, text) {
  await enterText(label, text);
  await pressButton('Save');
}

const openSupply = () => pressButton(/Drug A 400 mg/);
const navigateTo = (path) => act(async () => router.navigate(path));
const findRefillReminder = ({ notifications }) =>
  notifications.getPendingReminders().find(({ kind }) => kind === 'refill');

describe('counting', () => {
  it('stores a first count typed with a decimal comma', async () => {
    const { server } = await renderSupply({ records: { inventories: [] } });
    await pressButton('Start counting');
    await saveAmount('Amount you have now', ' 12,5');

    expect(server.readDocument('inventories', inventory.id)).toMatchObject({
      unitCount: 12.5,
      countedAt: now,
      refillLeadDays: 7,
    });
  });

  it('takes a liquid in mL', async () => {
    const snapshot = buildFixtureSnapshot({ drugs: [buildDrug({ unitVolumeMl: 5 })] });
    const { server } = await renderSupply({ snapshot, records: { inventories: [] } });
    await openSupply();
    await saveAmount('Amount you have now', '100');

    expect(server.readDocument('inventories', inventory.id).unitCount).toBe(20);
  });

  it.each([
    ['', 'Enter a number.'],
    ['10001', 'Enter at most 10,000 tablets.'],
  ])('refuses the first count "%s"', async (text, expectedMessage) => {
    await renderSupply({ records: { inventories: [] } });
    await openSupply();
    await saveAmount('Amount you have now', text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('adds a refill to what is left', async () => {
    await renderSupply();
    await openSupply();
    await saveAmount('Amount added', '30');

    expect(await screen.findByText('40 tablets left')).toBeOnTheScreen();
  });

  it('keeps the count when only the reminder changes', async () => {
    const { server } = await renderSupply();
    await openSupply();
    await selectOption('Off');
    await pressButton('Save');

    expect(server.readDocument('inventories', inventory.id)).toMatchObject({
      unitCount: 10,
      countedAt: inventory.countedAt,
      refillLeadDays: null,
    });
  });

  it('keeps the typed amount when the phone cannot store it', async () => {
    const { storage } = await renderSupply();
    await openSupply();
    storage.setQuota(0);
    await saveAmount('Amount added', '30');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount added')).toHaveDisplayValue('30');
  });

  it('can undo Stop counting', async () => {
    await renderSupply();
    await openSupply();
    await pressButton('Stop counting');
    await screen.findByText('Not counted yet');
    await pressButton('Undo');

    expect(await screen.findByText('10 tablets left')).toBeOnTheScreen();
  });
});

it('shows 9.5 tablets after a dose, and 10 after its undo', async () => {
  await renderSupply({ url: '/home' });
  await pressButton(/^Take\b/);
  await navigateTo('/inventory');
  expect(await screen.findByText('9.5 tablets left')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByText('10 tablets left')).toBeOnTheScreen();
});

describe('a count that is older than the cache', () => {
  const records = {
    inventories: [buildInventory({ countedAt: now - 200 * DAY_MS })],
    intakes: [210, 150, 80, 1].map((ageDays) => buildIntake({ at: now - ageDays * DAY_MS })),
  };

  it('subtracts each dose since the count once', async () => {
    await renderSupply({ records });
    expect(await screen.findByText('7 tablets left')).toBeOnTheScreen();
  });

  it('is still known after a restart offline', async () => {
    const services = await renderSupply({ records, url: '/you' });
    await screen.unmountAsync();
    services.network.setOnline(false);
    await renderApp({ services, url: '/inventory' });

    expect(await screen.findByText('7 tablets left')).toBeOnTheScreen();
  });

  it('shows no number until the older doses can be downloaded', async () => {
    const services = createTestServices({ now, records });
    const client = await startClient(services);
    await waitForState(client.patientSource.store, (patient) => patient.isHistoryComplete);
    await client.stop();
    services.network.setOnline(false);
    await renderApp({ services, url: '/inventory' });
    expect(await screen.findByText('Count not available')).toBeOnTheScreen();

    await setOnline(services, true);
    expect(await screen.findByText('7 tablets left')).toBeOnTheScreen();
  });
});

describe('the refill reminder', () => {
  it('is scheduled within the limit of 60 notifications', async () => {
    const services = await renderSupply();

    expect(findRefillReminder(services).at).toBe(getParisAt('02-04 10:00'));
    expect(services.notifications.getPendingReminders()).toHaveLength(60);
  });

  it('moves after a refill', async () => {
    const services = await renderSupply();
    await openSupply();
    await saveAmount('Amount added', '10');

    expect(findRefillReminder(services).at).toBe(getParisAt('02-14 10:00'));
  });

  it('opens Supply when tapped', async () => {
    const services = await renderSupply({ url: '/you' });
    await act(async () =>
      services.notifications.respondToReminder(findRefillReminder(services), 'open'),
    );

    expect(await screen.findByText('Lasts through 10 February')).toBeOnTheScreen();
  });

  it('is also a recommendation that leads to Supply', async () => {
    await renderSupply({
      url: '/recommendations',
      records: { inventories: [buildInventory({ unitCount: 3 })] },
    });
    await pressButton('Open Supply');

    expect(await screen.findByText('Refill soon')).toBeOnTheScreen();
  });
});
