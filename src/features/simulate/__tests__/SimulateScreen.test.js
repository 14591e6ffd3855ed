import { HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { buildIntake, buildPlan, buildProfile } from '../../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { resumeAppAt } from '../../../../test/support/resumeApp.js';
import { enterText, pickDrug, pressButton } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';
import * as sourceLinks from '../../../components/verdict/SourceLinks.js';
import * as drugText from '../../drugs/drugText.js';

function renderSimulation({ drugId = 'drug-a-400mg-tablet', ...records } = {}) {
  return renderPatientApp({ url: `/simulate?drugId=${drugId}`, records });
}

describe('dose entry', () => {
  it('simulates one tablet of the selected drug', async () => {
    await renderPatientApp({ url: '/simulate' });
    await pressButton('Choose a medicine');
    await pickDrug('Drug A');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('400');
    expect(screen.getByText('No problem found')).toBeOnTheScreen();
  });

  it.each([
    ['1,000', /can be read in two ways/],
    ['0', /above 0/],
    ['4001', /One entry can hold up to 4,000 mg/],
  ])('keeps %p, explains it and removes the verdict', async (text, message) => {
    await renderSimulation();
    await enterText('Dose', text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue(text);
    expect(screen.queryByText('No problem found')).toBeNull();
  });

  it('does not re-render the drug field when the dose changes', async () => {
    const formatProduct = jest.spyOn(drugText, 'formatProduct');
    await renderSimulation();
    expect(formatProduct).toHaveBeenCalled();

    formatProduct.mockClear();
    await enterText('Dose', '800');
    expect(formatProduct).not.toHaveBeenCalled();
  });

  it('does not re-render a finding that a dose change leaves unchanged', async () => {
    const renderSources = jest.spyOn(sourceLinks, 'CollapsibleSourceLinks');
    await renderSimulation({ profiles: [buildProfile({ allergyIds: ['drug-a'] })] });
    expect(renderSources).toHaveBeenCalled();

    renderSources.mockClear();
    await enterText('Dose', '200');
    expect(renderSources).not.toHaveBeenCalled();
  });

  it('resets the amount when the drug changes', async () => {
    await renderSimulation();
    await enterText('Dose', '800');
    await pressButton('Change medicine');
    await pickDrug('Drug D');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('400');
  });
});

describe('a recent medicine', () => {
  function renderAfterTwoTablets() {
    const intakes = [buildIntake({ doseMg: 800, at: DEFAULT_NOW - 5 * HOUR_MS })];
    return renderPatientApp({ url: '/simulate', records: { intakes } });
  }

  it('shows its last dose', async () => {
    await renderAfterTwoTablets();

    expect(screen.getByText('Last taken 07:00 · 2 tablets')).toBeOnTheScreen();
  });

  it('starts from its last amount', async () => {
    await renderAfterTwoTablets();
    await pressButton('Drug A');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('800');
  });

  it('is not recorded by the second tap of a double tap on its row', async () => {
    const { services } = await renderAfterTwoTablets();

    fireEvent.press(screen.getByRole('button', { name: 'Drug A' }));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Record as taken' }));

    expect(services.server.listDocuments('intakes')).toHaveLength(1);
  });

  it('does not pass its last amount to another drug', async () => {
    await renderAfterTwoTablets();
    await pressButton('Drug A');
    await pressButton('Change medicine');
    await pickDrug('Drug D');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('400');
  });
});

describe('dose time', () => {
  async function selectTime(label) {
    const { services } = await renderSimulation();
    await pressButton('When, Now');
    await pressButton(label);
    return services;
  }

  it('says that a future result is not for now', async () => {
    await selectTime('In 2 h');

    expect(screen.getByText('For 14:00, not for now')).toBeOnTheScreen();
  });

  it('records at the current time once a future time has passed', async () => {
    const services = await selectTime('In 2 h');
    await resumeAppAt(services, DEFAULT_NOW + 5 * HOUR_MS);
    await pressButton('Record as taken');

    expect(services.server.listDocuments('intakes')).toMatchObject([
      { at: DEFAULT_NOW + 5 * HOUR_MS },
    ]);
  });

  it('keeps a time that was past when it was chosen', async () => {
    const services = await selectTime('1 h ago');
    await resumeAppAt(services, DEFAULT_NOW + HOUR_MS);
    await pressButton('Record as taken');

    expect(services.server.listDocuments('intakes')).toMatchObject([{ at: DEFAULT_NOW - HOUR_MS }]);
  });

  it('returns to now 2 h after a past time was chosen', async () => {
    const services = await selectTime('1 h ago');
    await resumeAppAt(services, DEFAULT_NOW + 2 * HOUR_MS);

    expect(screen.getByRole('button', { name: 'When, Now' })).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('names the age and weight that it is for', async () => {
    await renderSimulation({ profiles: [buildProfile({ birthDate: '2022-09-10', weightKg: 16 })] });

    expect(screen.getByText('Profile: 4 years, 16 kg')).toBeOnTheScreen();
  });

  it('moves the dose to the earliest time within the limits in one press', async () => {
    await renderSimulation({
      intakes: [buildIntake({ doseMg: 1000, at: DEFAULT_NOW - 20 * HOUR_MS })],
    });
    await pressButton('Within the limits from 16:00');

    expect(screen.getByRole('button', { name: 'When, 16:00' })).toBeOnTheScreen();
    expect(screen.getByText('No problem found')).toBeOnTheScreen();
  });

  it('checks the limits of an uncovered drug without a curve', async () => {
    await renderSimulation({ drugId: 'drug-e-400mg-tablet' });
    await enterText('Dose', '1600');

    expect(screen.getByText(/^Danger/)).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('says so when the dose does not reach the effective level', async () => {
    await renderSimulation();
    await enterText('Dose', '100');

    expect(screen.getByText(/does not reach the effective level/)).toBeOnTheScreen();
  });

  it('never shows an effect that starts before the dose', async () => {
    const { services } = await renderSimulation({
      intakes: [buildIntake({ at: DEFAULT_NOW - 4 * HOUR_MS })],
    });
    await resumeAppAt(services, DEFAULT_NOW + MINUTE_MS);

    expect(screen.getByLabelText('Effect from 12:01')).toBeOnTheScreen();
  });

  it('explains how the profile changed the estimate', async () => {
    await renderSimulation({ profiles: [buildProfile({ hepatic: 'moderate' })] });
    await pressButton('What was checked');

    expect(screen.getByText('Leaves your body 25% more slowly')).toBeOnTheScreen();
  });
});

describe('with a dose that another phone recorded while this one was offline', () => {
  async function renderOffline() {
    const { services } = await renderSimulation();
    await setOnline(services, false);
    const intake = buildIntake({ doseMg: 1000, at: DEFAULT_NOW - 4 * HOUR_MS });
    services.server.writeDocuments('intakes', [intake]);
    return services;
  }

  it('says that the check may miss it', async () => {
    await renderOffline();

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText(/may miss doses recorded on another phone/)).toBeOnTheScreen();
  });

  it('keeps the notice while the server has not answered', async () => {
    const services = await renderOffline();
    jest.spyOn(services.database, 'watchQuery').mockReturnValue(() => {});

    await setOnline(services, true);

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  it('updates the verdict on reconnection', async () => {
    const services = await renderOffline();

    await setOnline(services, true);

    expect(screen.getByText(/^Danger/)).toBeOnTheScreen();
    expect(screen.queryByText(/may miss doses/)).toBeNull();
  });
});

describe('recording', () => {
  it('refuses a dose more than 1 h ahead', async () => {
    await renderSimulation();
    await pressButton('When, Now');
    await pressButton('In 2 h');

    expect(screen.getByRole('button', { name: 'Record as taken' })).toBeDisabled();
    expect(screen.getByText('That is in 2 h, too far ahead to record.')).toBeOnTheScreen();
  });

  it('stores one intake for a double press', async () => {
    const { services } = await renderSimulation();
    const button = screen.getByRole('button', { name: 'Record as taken' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.server.listDocuments('intakes')).toHaveLength(1);
  });

  it('answers the planned dose that is due', async () => {
    const plan = buildPlan({ timesOfDay: ['12:00'], startDate: '2027-02-01' });
    const { services } = await renderSimulation({ plans: [plan] });
    await pressButton('Record as taken');

    expect(services.server.listDocuments('intakes')).toMatchObject([
      { planId: plan.id, plannedAt: DEFAULT_NOW },
    ]);
  });
});
