import { revisePlan } from '@dosewave/domain';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { buildAsNeededPlan, buildPlan } from '../../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import {
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

// The app's clock is at 12:00 on Monday 1 February 2027.
const NEW_PLAN_URL = '/plan?drugId=drug-a-400mg-tablet';
const storedPlan = buildPlan({ startDate: '2027-02-01' });
const EDIT_URL = `/plan?seriesId=${storedPlan.seriesId}`;

async function renderScreen(url, { plans = [], ...options } = {}) {
  const { services } = await renderPatientApp({ url, records: { plans }, ...options });
  return { services, getPlans: () => services.server.listDocuments('plans') };
}

const toggleCheckbox = (name) => fireEventAsync.press(screen.getByRole('checkbox', { name }));

async function savePlan() {
  await pressButton('Review plan');
  await pressButton('Save plan');
}

describe('a new plan', () => {
  it('shows its doses on the agenda once saved', async () => {
    await renderScreen(NEW_PLAN_URL);
    await selectOption('2');
    await savePlan();
    expect(await screen.findByRole('button', { name: /^Drug A 400 mg, 20:00/ })).toBeOnTheScreen();
  });

  it('says offline that its review may miss doses from another phone', async () => {
    const { services } = await renderScreen(NEW_PLAN_URL);
    await setOnline(services, false);
    await pressButton('Review plan');
    expect(screen.getByText(/may miss doses recorded on another phone/)).toBeOnTheScreen();
  });

  it.each([
    ['Days of the week', { type: 'weekly', weekdays: [1] }],
    ['Every few days', { type: 'interval', intervalDays: 2 }],
    ['In cycles', { type: 'cycle', activeDays: 21, inactiveDays: 7 }],
    ['As needed', { type: 'asNeeded' }],
  ])('stores the recurrence of "%s"', async (label, recurrence) => {
    const { getPlans } = await renderScreen(NEW_PLAN_URL);
    await selectOption(label);
    await savePlan();
    expect(getPlans()[0].recurrence).toEqual(recurrence);
  });

  it('is a single dose when it comes from a dose simulated for later', async () => {
    const { getPlans } = await renderScreen(
      `${NEW_PLAN_URL}&at=${Date.parse('2027-02-01T22:00+01:00')}`,
    );
    await savePlan();
    expect(getPlans()).toMatchObject([{ timesOfDay: ['22:00'], endDate: '2027-02-01' }]);
  });

  it('reads a dose with a decimal comma', async () => {
    const { getPlans } = await renderScreen(NEW_PLAN_URL);
    await enterText('Dose', ' 2,5 ');
    await savePlan();
    expect(getPlans()[0].doseMg).toBe(2.5);
  });

  it('stores a taper as consecutive dated plans', async () => {
    const { getPlans } = await renderScreen(NEW_PLAN_URL);
    await selectOption('In steps (taper)');
    await pickDateTime('First day', '2027-02-02');
    await enterText('Days of step 1', '3');
    await enterText('Dose of step 2', '200');
    await savePlan();
    expect(getPlans()).toMatchObject([
      { doseMg: 400, startDate: '2027-02-02', endDate: '2027-02-04' },
      { doseMg: 200, startDate: '2027-02-05', endDate: '2027-02-11' },
    ]);
  });

  it('says that a course which starts today leaves out a time that has passed', async () => {
    await renderScreen(NEW_PLAN_URL);
    await toggleCheckbox('Ends on a set day');
    await pressButton('Review plan');
    expect(screen.getByText(/earlier times have passed/)).toBeOnTheScreen();
  });

  it('stores takenSinceDate for a drug that is already taken', async () => {
    const { getPlans } = await renderScreen(NEW_PLAN_URL);
    await toggleCheckbox('I am already taking it');
    await pickDateTime('Taking it since', '2026-06-01');
    await savePlan();
    expect(getPlans()[0].takenSinceDate).toBe('2026-06-01');
  });

  it('starts as a weekly plan for a weekly product', async () => {
    const snapshot = buildFixtureSnapshot({ drugs: [buildDrug({ frequency: 'weekly' })] });
    await renderScreen(NEW_PLAN_URL, { snapshot });
    expect(screen.getByRole('radio', { name: 'Days of the week' })).toBeChecked();
  });

  it('previews the time in the effective range', async () => {
    await renderScreen(NEW_PLAN_URL);
    // One dose is effective from 11.5 to 464.9 min: 31% of a day, or 32% with the previous dose.
    expect(screen.getByText(/^In the effective range 3[12]% of the time$/)).toBeOnTheScreen();
  });

  it('needs an explicit confirmation of a danger verdict', async () => {
    const { getPlans } = await renderScreen(NEW_PLAN_URL);
    await selectOption('4');
    await pressButton('Review plan');
    expect(screen.queryByRole('button', { name: 'Save plan' })).toBeNull();
    await pressButton('I understand, save anyway');
    expect(getPlans()).toHaveLength(1);
  });

  it('is checked again when an interacting plan syncs during its review', async () => {
    const { services } = await renderScreen(NEW_PLAN_URL);
    await pressButton('Review plan');
    const syncedPlan = buildPlan({ drugId: 'drug-b-400mg-tablet', updatedAt: DEFAULT_NOW });
    await act(async () => services.server.writeDocuments('plans', [syncedPlan]));
    expect(screen.getByText('This plan could be harmful')).toBeOnTheScreen();
  });

  it('can be for a custom drug', async () => {
    const { services, getPlans } = await renderScreen('/plan');
    await pressButton(/Choose a medicine/);
    await enterText('Search by name or brand', 'Herbal mix');
    await pressButton(/own medicine/);
    await pressButton('Save medicine');
    await savePlan();
    const [customDrug] = services.server.listDocuments('customDrugs');
    expect(getPlans()).toMatchObject([{ drugId: customDrug.id, doseMg: null, unitCount: 1 }]);
  });
});

describe('validation', () => {
  it('offers no review until a drug is chosen', async () => {
    await renderScreen('/plan');
    expect(screen.queryByRole('button', { name: 'Review plan' })).toBeNull();
  });

  it.each([
    ['1,000', /can be read in two ways/],
    ['4001', /up to 4,000 mg/],
  ])('refuses the dose "%s"', async (text, message) => {
    await renderScreen(NEW_PLAN_URL);
    await enterText('Dose', text);
    await pressButton('Review plan');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('refuses a week with no day', async () => {
    await renderScreen(NEW_PLAN_URL);
    await selectOption('Days of the week');
    await toggleCheckbox('Monday');
    await pressButton('Review plan');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('refuses a single dose at a time that has passed', async () => {
    await renderScreen(NEW_PLAN_URL);
    await selectOption('Once');
    await pressButton('Review plan');
    expect(screen.getByText(/No dose is left/)).toBeOnTheScreen();
  });

  it('accepts a corrected dose', async () => {
    await renderScreen(NEW_PLAN_URL);
    await enterText('Dose', '');
    await pressButton('Review plan');
    await enterText('Dose', '400');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses a 51st plan', async () => {
    const plans = Array.from({ length: 50 }, (_, index) =>
      buildAsNeededPlan({ drugId: 'drug-d-400mg-tablet', id: `patient1_${index}` }),
    );
    await renderScreen(NEW_PLAN_URL, { plans });
    await pressButton('Review plan');
    expect(screen.getByText(/up to 50 plans/)).toBeOnTheScreen();
  });
});

describe('a stored plan', () => {
  it('confirms that a new time starts tomorrow after a dose was due today', async () => {
    await renderScreen(EDIT_URL, { plans: [storedPlan] });
    await pickDateTime('Time 1', '18:00');
    await pressButton('Review plan');
    expect(screen.getByText('Tomorrow at 18:00, 400 mg')).toBeOnTheScreen();
  });

  it('keeps its old version when the dose changes', async () => {
    const { getPlans } = await renderScreen(EDIT_URL, { plans: [storedPlan] });
    await enterText('Dose', '200');
    await savePlan();
    expect(getPlans()).toMatchObject([
      { doseMg: 400, endReason: 'replaced' },
      { doseMg: 200, seriesId: storedPlan.seriesId, status: 'active' },
    ]);
  });

  it('is not saved over a version that synced after the form opened', async () => {
    const { services } = await renderScreen(EDIT_URL, { plans: [storedPlan] });
    const syncedPlans = revisePlan({
      plans: [storedPlan],
      seriesId: storedPlan.seriesId,
      id: 'patient1_synced',
      changes: { doseMg: 200 },
      intakes: [],
      now: DEFAULT_NOW,
    }).map((plan) => ({ ...plan, updatedAt: DEFAULT_NOW }));
    await act(async () => services.server.writeDocuments('plans', syncedPlans));
    await pressButton('Review plan');
    expect(screen.getByText(/changed or ended since you opened it/)).toBeOnTheScreen();
  });

  it('asks before unsaved changes are lost', async () => {
    await renderScreen('/plans', { plans: [storedPlan] });
    await pressButton(/Drug A 400 mg/);
    await enterText('Dose', '200');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored plan with a prescription', () => {
  const getCheckbox = () =>
    screen.getByRole('checkbox', { name: 'I have a prescription for this dose' });

  beforeEach(() => renderScreen(EDIT_URL, { plans: [{ ...storedPlan, isPrescribed: true }] }));

  it('loses it when the dose changes', async () => {
    await enterText('Dose', '800');
    expect(getCheckbox()).not.toBeChecked();
  });

  it('loses it when a time is added', async () => {
    await selectOption('2');
    expect(getCheckbox()).not.toBeChecked();
  });

  it('keeps it when the note changes', async () => {
    await enterText('Note (optional)', 'With a meal');
    expect(getCheckbox()).toBeChecked();
  });

  it('can have it declared again for the new dose', async () => {
    await enterText('Dose', '800');
    await toggleCheckbox('I have a prescription for this dose');
    expect(getCheckbox()).toBeChecked();
  });
});

describe('a stored taper', () => {
  const taperId = 'patient1_taper';
  const plans = [
    buildPlan({ id: 'patient1_step1', taperId, startDate: '2027-01-30', endDate: '2027-02-01' }),
    buildPlan({
      id: 'patient1_step2',
      taperId,
      doseMg: 200,
      startDate: '2027-02-02',
      endDate: '2027-02-04',
    }),
  ];
  const url = '/plan?seriesId=patient1_step1';

  it('moves the later steps when the current one is lengthened', async () => {
    const { getPlans } = await renderScreen(url, { plans });
    await enterText('Days of step 1', '5');
    await savePlan();
    expect(getPlans().filter(({ status }) => status === 'active')).toMatchObject([
      { doseMg: 400, endDate: '2027-02-03' },
      { doseMg: 200, startDate: '2027-02-04', endDate: '2027-02-06' },
    ]);
  });

  it('ends with all of its steps', async () => {
    const { getPlans } = await renderScreen(url, { plans });
    await pressButton('End plan');
    await pressButton('End it now');
    expect(getPlans().map(({ endReason }) => endReason)).toEqual(['stopped', 'stopped']);
  });
});
