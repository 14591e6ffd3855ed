import { DAY_MS, expandPlans } from '@dosewave/domain';
import { fireEventAsync, getDefaultNormalizer, screen } from '@testing-library/react-native';

import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildCustomDrug,
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
  buildSymptom,
} from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import {
  enterText,
  pickDateTime,
  pickDrug,
  pressButton,
  selectOption,
} from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';
import * as drugColorIndexes from '../../../styles/drugColorIndexes.js';

// The clock reads 1 February 2027, 12:00 in Paris.
const intake = buildIntake({ at: getParisAt('02-01 08:00') });
const symptom = buildSymptom({ at: getParisAt('02-01 09:00') });

const OLD_AT = Date.parse('2026-03-10T23:00:00+01:00');
const oldIntake = buildIntake({ at: OLD_AT, doseMg: 600 });

async function renderHistory(records, options) {
  const { services } = await renderPatientApp({ url: '/history', records, ...options });
  return services;
}

const getRowTitles = () =>
  screen
    .queryAllByText(/^(Drug \w [\d,]+ mg|Nausea)$/)
    .map((title) => getDefaultNormalizer()(title.props.children));

async function filterByDates(startDate, endDate) {
  await pressButton(/^Filter by date/);
  await pickDateTime('From', startDate);
  await pickDateTime('To', endDate);
  await pressButton('Show these dates');
}

describe('the list', () => {
  it('shows doses and symptoms newest first', async () => {
    const earlierIntake = buildIntake({ at: getParisAt('01-31 20:00'), doseMg: 200 });
    await renderHistory({ intakes: [earlierIntake, intake], symptoms: [symptom] });

    expect(getRowTitles()).toEqual(['Nausea', 'Drug A 400 mg', 'Drug A 200 mg']);
  });

  it('does not list a snoozed dose', async () => {
    await renderHistory({ intakes: [{ ...intake, status: 'snoozed' }] });

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });

  it('filters by drug, in the cache and on the server', async () => {
    const drugId = 'drug-b-400mg-tablet';
    const otherIntakes = [
      buildIntake({ drugId, doseMg: 100 }),
      buildIntake({ drugId, doseMg: 200, at: OLD_AT }),
    ];
    await renderHistory({ intakes: [intake, oldIntake, ...otherIntakes], symptoms: [symptom] });

    await pressButton(/^Filter by medicine/);
    await selectOption('Drug B 400 mg tablet');

    // The first text is the filter's own label.
    expect(getRowTitles()).toEqual(['Drug B 400 mg', 'Drug B 100 mg', 'Drug B 200 mg']);
  });

  it('includes the whole first and last day of a date range', async () => {
    const intakes = ['01-31 23:59', '02-01 00:00', '02-07 23:50', '02-08 00:00'].map(
      (time, index) => buildIntake({ at: getParisAt(time), doseMg: index + 1 }),
    );
    await renderHistory({ intakes }, { now: getParisAt('02-10 12:00') });

    await filterByDates('2027-02-01', '2027-02-07');

    expect(getRowTitles()).toEqual(['Drug A 3 mg', 'Drug A 2 mg']);
  });

  it('refuses a date range that ends before it starts', async () => {
    await renderHistory({ intakes: [intake] });

    await filterByDates('2027-01-20', '2027-01-10');

    expect(screen.getByText(/Choose a date on or after/)).toBeOnTheScreen();
  });

  it('loads the next page from the server at the end of the list', async () => {
    const intakes = Array.from({ length: 70 }, (_, index) =>
      buildIntake({ at: OLD_AT - index * DAY_MS }),
    );
    await renderHistory({ intakes, symptoms: [{ ...symptom, at: OLD_AT - 60 * DAY_MS }] });
    const list = screen.getByLabelText('Doses and symptoms');
    const getRowCount = () => list.props.data.flatMap((section) => section.data).length;
    expect(getRowCount()).toBe(50);

    await fireEventAsync(list, 'endReached');

    expect(getRowCount()).toBe(71);
  });

  it('offers a retry when older entries cannot be loaded', async () => {
    const services = await renderHistory({ intakes: [oldIntake] });
    await setOnline(services, false);
    await filterByDates('2026-03-01', '2026-03-31');
    expect(screen.getByText('Older entries need a connection')).toBeOnTheScreen();

    await setOnline(services, true);
    await pressButton('Try again');

    expect(getRowTitles()).toEqual(['Drug A 600 mg']);
  });

  it('assigns no colours again when it opens for a patient with a custom drug', async () => {
    await renderHistory({ intakes: [intake], customDrugs: [buildCustomDrug()] }, { url: '/home' });
    const assignColorIndexes = jest.spyOn(drugColorIndexes, 'assignColorIndexes');

    await pressButton('History');

    expect(screen.getByText('Taken at 08:00')).toBeOnTheScreen();
    expect(assignColorIndexes).not.toHaveBeenCalled();
  });

  it('deletes a symptom', async () => {
    const { server } = await renderHistory({ symptoms: [symptom] });

    await pressButton('Delete Nausea');

    expect(server.listDocuments('symptoms')).toEqual([]);
  });
});

describe("a day's curve", () => {
  // Drug A's 400 mg dose is effective until 464.9 min after it: from 23:00, that is 06:45.
  it('includes a dose from the evening before, also outside the cache', async () => {
    await renderHistory({ intakes: [intake, buildIntake({ at: OLD_AT })] });
    await pressButton('See curve, Today');

    await pickDateTime('Day', '2026-03-11');

    expect(await screen.findByText('Working until about 06:45')).toBeOnTheScreen();
  });

  it('is not drawn offline for a day outside the cache', async () => {
    const services = await renderHistory({ intakes: [intake] });
    await setOnline(services, false);
    await pressButton('See curve, Today');

    await pickDateTime('Day', '2026-03-11');

    expect(await screen.findByText('This day is not on this phone')).toBeOnTheScreen();
  });

  it('names only the active drugs that list a symptom', async () => {
    const sideEffects = ['drug-a', 'drug-d'].map((ingredientId) => ({
      ingredientId,
      term: 'Nausea',
      frequency: 'common',
    }));
    const inactiveIntake = buildIntake({
      drugId: 'drug-d-400mg-tablet',
      at: getParisAt('01-10 08:00'),
    });
    await renderHistory(
      { intakes: [inactiveIntake, intake], symptoms: [symptom] },
      { snapshot: { ...buildFixtureSnapshot(), sideEffects } },
    );

    await pressButton('See curve, Today');

    expect(screen.getByText(/^Listed as a side effect of Drug A\./)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('adds a backdated dose typed with a decimal comma', async () => {
    const { server } = await renderHistory();
    await pressButton('Add a dose');
    await pressButton(/^Medicine/);
    await pickDrug('Drug A');
    await enterText(/^Dose/, '200,5');
    await pickDateTime('Date taken', '2027-01-30');
    await pickDateTime('Time taken', '21:15');

    await pressButton('Record as taken');

    expect(server.listDocuments('intakes')).toMatchObject([
      { doseMg: 200.5, at: getParisAt('01-30 21:15'), status: 'taken' },
    ]);
  });

  it('refuses a time more than 1 h ahead', async () => {
    const { server } = await renderHistory({ intakes: [intake] });
    await pressButton(/Drug A 400 mg/);
    await pickDateTime('Time taken', '13:01');

    await pressButton('Save');

    expect(screen.getByText(/more than 1 hour from now/)).toBeOnTheScreen();
    expect(server.listDocuments('intakes')).toMatchObject([{ at: intake.at }]);
  });

  it('keeps the instant of an old dose in a repeated hour when only its amount changes', async () => {
    const at = Date.parse('2026-10-25T02:30:20+01:00');
    const { server } = await renderHistory({ intakes: [buildIntake({ at })] });
    await pressButton(/Drug A 400 mg/);
    await enterText(/^Dose\b/, '200');

    await pressButton('Save');

    expect(server.listDocuments('intakes')).toMatchObject([{ doseMg: 200, at }]);
    expect(getRowTitles()).toEqual(['Drug A 200 mg']);
  });

  it('changes a planned dose from taken to skipped', async () => {
    const plans = [buildPlan()];
    const [occurrence] = expandPlans({ plans, startAt: intake.at, endAt: intake.at + 1 });
    const { server } = await renderHistory({
      plans,
      intakes: [buildOccurrenceIntake(occurrence, { at: getParisAt('02-01 08:20') })],
    });
    await pressButton(/Drug A 400 mg/);
    await selectOption('Skipped');

    await pressButton('Save');

    expect(server.listDocuments('intakes')).toMatchObject([
      { status: 'skipped', at: occurrence.at },
    ]);
  });

  it('keeps what was typed when the storage is full', async () => {
    const { storage } = await renderHistory({ intakes: [intake] });
    await pressButton(/Drug A 400 mg/);
    await enterText(/^Dose\b/, '200');
    storage.setQuota(0);

    await pressButton('Save');

    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('200')).toBeOnTheScreen();
  });

  it.each([
    ['cached', intake],
    ['paged', oldIntake],
  ])('undoes the deletion of a %s dose', async (_name, deletedIntake) => {
    const { id, doseMg } = deletedIntake;
    const { server } = await renderHistory({ intakes: [deletedIntake] });
    await pressButton(/Drug A/);
    await pressButton('Delete this dose');
    expect(getRowTitles()).toEqual([]);

    await pressButton('Undo');

    expect(getRowTitles()).toEqual([`Drug A ${doseMg} mg`]);
    expect(server.listDocuments('intakes')).toMatchObject([{ id, doseMg }]);
  });
});
