import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
} from '../../../../test/factories/records.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { resumeAppAt } from '../../../../test/support/resumeApp.js';
import { pressButton, selectOption } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

import {
  asNeededPlan,
  getRow,
  morningDose,
  planA,
  planB,
  planD,
  renderAt,
  startDate,
} from './agendaFixtures.js';

describe('a due dose', () => {
  it('is taken at the actual time by its button', async () => {
    const { getIntakes } = await renderAt('08:20');
    await pressButton('Take Drug A 400 mg');
    expect(getIntakes()).toMatchObject([
      { id: morningDose.id, status: 'taken', at: getParisAt('02-01 08:20'), source: 'agenda' },
    ]);
  });

  it('is taken by a swipe to the right', async () => {
    const { getIntakes } = await renderAt('08:20');
    await fireEventAsync(getRow(), 'swipeableWillOpen', 'right');
    expect(getIntakes()).toMatchObject([{ status: 'taken' }]);
  });

  it('is not answered by a swipe to the left alone', async () => {
    const { getIntakes } = await renderAt('08:20');
    await fireEventAsync(getRow(), 'swipeableWillOpen', 'left');
    expect(getIntakes()).toEqual([]);
  });

  it.each([
    ['Take', 'taken'],
    ['Snooze', 'snoozed'],
    ['Skip', 'skipped'],
  ])('has the accessibility action %s', async (actionLabel, status) => {
    const { getIntakes } = await renderAt('08:20');
    const { name } = getRow().props.accessibilityActions.find(({ label }) => label === actionLabel);
    await fireEventAsync(getRow(), 'accessibilityAction', { nativeEvent: { actionName: name } });
    expect(getIntakes()).toMatchObject([{ status }]);
  });

  it('is snoozed for 10 min', async () => {
    await renderAt('08:20');
    await pressButton('Snooze Drug A 400 mg');
    expect(screen.getByText('08:00 · until 08:30')).toBeOnTheScreen();
  });

  it('gives one intake when Take is tapped twice', async () => {
    const { getIntakes } = await renderAt('08:20');
    const button = screen.getByRole('button', { name: 'Take Drug A 400 mg' });
    fireEvent.press(button);
    await fireEventAsync.press(button);
    expect(getIntakes()).toHaveLength(1);
  });

  it('has no intake after Undo', async () => {
    const { getIntakes } = await renderAt('08:20');
    await pressButton('Take Drug A 400 mg');
    await pressButton('Undo');
    expect(getIntakes()).toEqual([]);
  });

  it('stays taken by another phone when its skip is undone', async () => {
    const { services, getIntakes } = await renderAt('08:20');
    await pressButton('Skip Drug A 400 mg');
    const intake = buildOccurrenceIntake(morningDose, { updatedAt: getParisAt('02-01 08:21') });
    await act(async () => services.server.writeDocuments('intakes', [intake]));
    await pressButton('Undo');
    expect(getIntakes()).toMatchObject([{ status: 'taken' }]);
  });

  it('shows as pending when taken offline', async () => {
    const { services } = await renderAt('08:20');
    await setOnline(services, false);
    await pressButton('Take Drug A 400 mg');
    expect(getRow(/Taken, Pending$/)).toBeOnTheScreen();
  });

  it('reports that it was not saved when the storage is full', async () => {
    const { services } = await renderAt('08:20');
    services.storage.setQuota(0);
    await pressButton('Take Drug A 400 mg');
    expect(screen.getByText(/not saved/)).toBeOnTheScreen();
  });

  it('is one tap from Home', async () => {
    const { getIntakes } = await renderAt('08:20', { url: '/home' });
    await pressButton('Take Drug A 400 mg');
    expect(getIntakes()).toMatchObject([{ status: 'taken' }]);
  });

  it.each(['/home', '/agenda'])(
    'counts its tablets on %s when it is not one whole',
    async (url) => {
      await renderAt('08:20', { url, plans: [buildPlan({ startDate, doseMg: 200 })] });
      expect(screen.getAllByText(/0.5 tablet of 400 mg/)[0]).toBeOnTheScreen();
    },
  );

  it.each(['/home', '/agenda'])('names a recent unplanned intake on %s', async (url) => {
    await renderAt('08:20', { url, intakes: [buildIntake({ at: getParisAt('02-01 04:00') })] });
    expect(screen.getByText(/^Last taken 04:00. Ask a pharmacist/)).toBeOnTheScreen();
  });

  it('does not name the previous dose that was taken on time', async () => {
    const plans = [{ ...planA, timesOfDay: ['08:00', '12:00'] }];
    await renderAt('12:00', { plans, intakes: [buildOccurrenceIntake(morningDose)] });
    expect(screen.queryByText(/^Last taken/)).toBeNull();
  });

  it('keeps its card on Home just after it is taken', async () => {
    await renderAt('08:20', { url: '/home' });
    await pressButton('Take Drug A 400 mg');
    expect(screen.getByText('Done · 08:00')).toBeOnTheScreen();
  });

  it('has no card on Home a minute after it is taken', async () => {
    const { services } = await renderAt('08:20', { url: '/home' });
    await pressButton('Take Drug A 400 mg');
    await resumeAppAt(services, getParisAt('02-01 08:21'));
    expect(screen.queryByText('Done · 08:00')).toBeNull();
  });

  it('is still due on Home after a restart with no network', async () => {
    const { services } = await renderAt('08:00');
    await screen.unmountAsync();
    services.network.setOnline(false);
    services.clock.setNow(getParisAt('02-01 08:10'));
    await renderApp({ services, url: '/home' });
    expect(await screen.findByText('Due now · 08:00')).toBeOnTheScreen();
  });
});

describe('Take all', () => {
  it('takes every dose of the time slot', async () => {
    const { getIntakes } = await renderAt('08:20', { plans: [planA, planD] });
    await pressButton('Take all at 08:00');
    expect(getIntakes().map(({ drugId }) => drugId)).toEqual([planA.drugId, planD.drugId]);
  });

  it('becomes "Take the rest" on Home once a dose is answered', async () => {
    const { getIntakes } = await renderAt('08:20', { url: '/home', plans: [planA, planD] });
    await pressButton('Take Drug A 400 mg');
    await pressButton('Take the rest at 08:00');
    expect(getIntakes()).toHaveLength(2);
  });
});

describe('a recorded danger verdict', () => {
  const intakes = [buildIntake({ doseMg: 1000, at: getParisAt('02-01 01:00') })];

  it('shows emergency advice for an overdose', async () => {
    await renderAt('08:00', { intakes });
    await pressButton('Take Drug A 400 mg');
    expect(screen.getByText(/emergency number/)).toBeOnTheScreen();
  });

  it('is shown again after a restart until it is read', async () => {
    const { services } = await renderAt('08:00', { intakes });
    await pressButton('Take Drug A 400 mg');
    await screen.unmountAsync();
    await renderApp({ services, url: '/home' });
    expect(await screen.findByText('This dose could be harmful')).toBeOnTheScreen();
  });

  it('lets the user remove a record made by mistake', async () => {
    const { getIntakes } = await renderAt('08:00', { intakes });
    await pressButton('Take Drug A 400 mg');
    await pressButton(/^I did not take it/);
    expect(getIntakes()).toMatchObject([{ doseMg: 1000 }]);
  });

  it('is not repeated for a standing interaction between two plans', async () => {
    const { services, getIntakes } = await renderAt('08:00', { plans: [planA, planB] });
    await pressButton('Take all at 08:00');
    await pressButton('I have read this');
    await resumeAppAt(services, getParisAt('02-02 08:00'));
    await pressButton('Take all at 08:00');
    expect(getIntakes()).toHaveLength(4);
    expect(screen.queryByText('This dose could be harmful')).toBeNull();
  });
});

describe('an as-needed dose', () => {
  it('is two taps from Home', async () => {
    const { getIntakes } = await renderAt('10:00', { url: '/home', plans: [asNeededPlan] });
    await pressButton(/Drug A 400 mg/);
    await pressButton('Record as taken');
    expect(getIntakes()).toMatchObject([{ planId: asNeededPlan.id, status: 'taken' }]);
  });

  it('shows its verdict before it is recorded', async () => {
    const intakes = [buildIntake({ doseMg: 1000, at: getParisAt('02-01 01:00') })];
    await renderAt('10:00', { plans: [asNeededPlan], intakes });
    await pressButton(/Drug A 400 mg/);
    expect(screen.getByText(/^Danger: /)).toBeOnTheScreen();
  });

  it('is not recorded when a danger verdict is answered with "Not now"', async () => {
    const intakes = [buildIntake({ doseMg: 1000, at: getParisAt('02-01 01:00') })];
    const { getIntakes } = await renderAt('10:00', { plans: [asNeededPlan], intakes });
    await pressButton(/Drug A 400 mg/);
    await pressButton('Not now');
    expect(getIntakes()).toHaveLength(1);
  });
});

describe('the calendar', () => {
  it('links to Supply', async () => {
    await renderAt('10:00');
    await pressButton(/Supply/);
    expect(screen.getByText('Know when to get a refill')).toBeOnTheScreen();
  });

  it('explains how to add the first plan', async () => {
    await renderAt('10:00', { plans: [] });
    expect(screen.getByRole('button', { name: 'Add your first plan' })).toBeOnTheScreen();
  });

  it('counts the days of a course on the chosen day', async () => {
    await renderAt('10:00', { plans: [buildPlan({ startDate, endDate: '2027-02-07' })] });
    await selectOption(/^Wednesday 3 February/);
    expect(screen.getByText('08:00 · day 3 of 7')).toBeOnTheScreen();
  });

  it('returns to today from another week', async () => {
    await renderAt('10:00');
    await pressButton('Next week');
    await pressButton('Today');
    expect(screen.getByRole('radio', { name: /^Monday 1 February/ })).toBeChecked();
  });

  it('shows the status of each dose in the week view', async () => {
    await renderAt('10:00', { intakes: [buildOccurrenceIntake(morningDose)] });
    await selectOption('Week');
    expect(screen.getByRole('button', { name: 'Drug A 400 mg, Monday: Taken' })).toBeOnTheScreen();
  });

  it('does not go back past the intakes that the phone holds', async () => {
    await renderAt('10:00', { url: '/agenda?date=2020-01-01' });
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});
