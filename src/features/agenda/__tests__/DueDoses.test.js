import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake } from '../../../../test/factories/records.js';
import { planA, planD, renderAt } from './agendaFixtures.js';

describe('"Take all" on Home with large text', () => {
  async function renderTakeButtons(intakes) {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });
    await renderAt('08:20', { url: '/home', plans: [planA, planD], intakes });
    return screen.getAllByRole('button', { name: /^Take / });
  }

  it('precedes the doses', async () => {
    const buttons = await renderTakeButtons([]);
    expect(buttons[0]).toHaveAccessibleName('Take all at 08:00');
  });

  it('follows the doses when one has a repeat warning', async () => {
    const buttons = await renderTakeButtons([buildIntake({ at: getParisAt('02-01 04:00') })]);
    expect(buttons.at(-1)).toHaveAccessibleName('Take all at 08:00');
  });
});

it('names a recent unplanned intake of another strength', async () => {
  const otherStrength = buildDrug({ strengthMg: 200 });
  const snapshot = buildFixtureSnapshot({ drugs: [buildDrug(), otherStrength] });
  const intakes = [buildIntake({ drugId: otherStrength.id, at: getParisAt('02-01 04:00') })];

  await renderAt('08:20', { url: '/home', snapshot, intakes });

  expect(screen.getByText(/^Last taken 04:00/)).toBeOnTheScreen();
});
