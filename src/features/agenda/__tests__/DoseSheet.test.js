import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  buildFixtureSnapshot,
  buildIngredient,
  buildInteraction,
} from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
} from '../../../../test/factories/records.js';
import { pressButton } from '../../../../test/support/screenActions.js';

import {
  getRow,
  morningDose,
  planA,
  planB,
  planD,
  renderAt,
  ROW_NAME,
  startDate,
} from './agendaFixtures.js';

describe('the checks before a dose', () => {
  const interactions = ['drug-b', 'drug-d'].map((drugB) =>
    buildInteraction({ drugB, severity: 'moderate' }),
  );
  const options = {
    plans: [planA, planB, planD],
    snapshot: buildFixtureSnapshot({ interactions }),
  };

  it('lists several standing cautions by title until they are opened', async () => {
    await renderAt('08:20', options);
    await pressButton(ROW_NAME);
    expect(screen.queryByText(/^Caution: /)).toBeNull();
    await pressButton('Read these cautions');
    expect(screen.getAllByText(/^Caution: /)).toHaveLength(2);
  });

  it('shows a danger in full among standing cautions', async () => {
    const intakes = [buildIntake({ doseMg: 1000, at: getParisAt('02-01 01:00') })];
    await renderAt('08:20', { ...options, intakes });
    await pressButton(ROW_NAME);
    expect(screen.getByText(/^Danger: /)).toBeOnTheScreen();
  });
});

describe('a dose far from its planned time', () => {
  it('is taken without a confirmation 2 h early', async () => {
    const { getIntakes } = await renderAt('06:00');
    await fireEventAsync(getRow(), 'swipeableWillOpen', 'right');
    expect(getIntakes()).toHaveLength(1);
  });

  it('waits for a confirmation more than 2 h early', async () => {
    const { getIntakes } = await renderAt('05:59');
    await fireEventAsync(getRow(), 'swipeableWillOpen', 'right');
    expect(getIntakes()).toEqual([]);
    await pressButton('Take early');
    expect(getIntakes()).toHaveLength(1);
  });

  it('can be recorded at its planned time once it is missed', async () => {
    const { getIntakes } = await renderAt('11:45');
    await pressButton(ROW_NAME);
    await pressButton('I took it at 08:00');
    expect(getIntakes()).toMatchObject([{ at: morningDose.at }]);
  });

  it('cannot be taken now once the next dose is due', async () => {
    const plans = [buildPlan({ startDate, timesOfDay: ['08:00', '13:00'] })];
    await renderAt('13:00', { plans });
    await pressButton(ROW_NAME);
    expect(screen.getByRole('button', { name: 'I took it at 08:00' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take now' })).toBeNull();
  });

  it('warns when the next dose is nearer than the missed one', async () => {
    await renderAt('18:00', { plans: [{ ...planA, timesOfDay: ['08:00', '20:00'] }] });
    await pressButton(ROW_NAME);
    expect(screen.getByText('Taking it now puts two doses 2 h apart.')).toBeOnTheScreen();
  });

  it('can be unmarked later', async () => {
    const { getIntakes } = await renderAt('18:00', {
      intakes: [buildOccurrenceIntake(morningDose)],
    });
    await pressButton(ROW_NAME);
    await pressButton('Mark as not taken');
    expect(getIntakes()).toEqual([]);
  });
});

describe('the advice on a missed dose', () => {
  const missedDose = 'Take it on the same day.';
  const snapshot = buildFixtureSnapshot({ ingredients: [buildIngredient({ missedDose })] });

  it('comes from the label', async () => {
    await renderAt('11:45', { snapshot });
    await pressButton(ROW_NAME);
    expect(screen.getByText(missedDose)).toBeOnTheScreen();
  });

  it('is withheld after an unplanned intake of the drug', async () => {
    const intakes = [buildIntake({ doseMg: 200, at: getParisAt('02-01 09:00') })];
    await renderAt('11:45', { snapshot, intakes });
    await pressButton(ROW_NAME);
    expect(screen.queryByText(missedDose)).toBeNull();
  });
});
