import { screen } from '@testing-library/react-native';
import { buildAsNeededPlan } from '../../../test/factories/records.js';
import { buildEarlierIntake, NOW } from '../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../test/support/renderApp.js';
import { pressButton } from '../../../test/support/screenActions.js';

it('warns after a dose of an as-needed plan that repeats a recent one', async () => {
  const plans = [buildAsNeededPlan()];
  const intakes = [buildEarlierIntake(1)];
  await renderPatientApp({ url: '/home', now: NOW, records: { plans, intakes } });
  await pressButton(/Drug A 400 mg/);
  await pressButton('Record as taken');
  expect(await screen.findByText(/recorded\. Another dose is already recorded/)).toBeOnTheScreen();
});
