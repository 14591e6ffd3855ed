import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@dosewave/domain';
import { buildEarlierIntake, NOW } from '../../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton, selectOption } from '../../../../test/support/screenActions.js';

async function openSheet() {
  const { services } = await renderPatientApp({
    url: '/alerts',
    now: NOW,
    records: { intakes: [buildEarlierIntake(2)] },
  });
  await pressButton('Log a symptom');
  return services;
}

it('logs a symptom with a second tap and relates it to an active drug', async () => {
  const { server } = await openSheet();
  await pressButton('Nausea');
  expect(await screen.findByText('Nausea may be a side effect')).toBeOnTheScreen();
  expect(server.listDocuments('symptoms')).toMatchObject([{ term: 'Nausea', at: NOW }]);
});

it('logs an earlier start', async () => {
  const { server } = await openSheet();
  await selectOption('4 h ago');
  await pressButton('Nausea');
  expect(server.listDocuments('symptoms')).toMatchObject([{ at: NOW - 4 * HOUR_MS }]);
});

it('finds a listed term whatever its case and spacing', async () => {
  await openSheet();
  await enterText('Search symptoms', '  rASH ');
  expect(screen.getAllByRole('button', { name: /rash/i })).toHaveLength(1);
});

it('finds a listed term by a synonym', async () => {
  await openSheet();
  await enterText('Search symptoms', 'feeling sick');
  expect(screen.getByRole('button', { name: 'Nausea' })).toBeOnTheScreen();
});

it('logs a custom term', async () => {
  const { server } = await openSheet();
  await enterText('Search symptoms', ' cold  feet');
  await pressButton('Log “cold feet”');
  expect(server.listDocuments('symptoms')).toMatchObject([{ term: 'Cold feet' }]);
});

it('shows the urgent advice for chest pain, although no active drug lists it', async () => {
  await openSheet();
  await enterText('Search symptoms', 'chest pain');
  await pressButton('Log “chest pain”');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Get medical help now/);
});

it('deletes the symptom on Undo', async () => {
  const { server } = await openSheet();
  await pressButton('Nausea');
  await pressButton('Undo');
  expect(server.listDocuments('symptoms')).toEqual([]);
});

it('stays open and says so when the save fails', async () => {
  const { storage } = await openSheet();
  storage.setQuota(0);
  await pressButton('Nausea');
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
});
