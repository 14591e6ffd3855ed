import { screen } from '@testing-library/react-native';
import { buildDrug, buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import {
  enterText,
  pickDrug,
  pressButton,
  selectOption,
} from '../../../../test/support/screenActions.js';

function renderWithTwoStrengths(url) {
  const drugs = [buildDrug({ strengthMg: 200 }), ...buildFixtureSnapshot().drugs];
  return renderPatientApp({ url, snapshot: buildFixtureSnapshot({ drugs }) });
}

describe('search', () => {
  it('groups the strengths of one drug in one row', async () => {
    await renderWithTwoStrengths('/drugs');
    await enterText('Search by name or brand', ' DRUG a');

    expect(screen.getByRole('button', { name: 'Drug A' })).toHaveTextContent(/200, 400 mg tablet/);
  });

  it('marks an uncovered drug as not yet modelled', async () => {
    await renderPatientApp({ url: '/drugs' });

    expect(screen.getByRole('button', { name: 'Drug E' })).toHaveTextContent(/Not yet modelled/);
  });

  it('offers a custom drug when nothing matches', async () => {
    await renderPatientApp({ url: '/drugs' });
    await enterText('Search by name or brand', 'Herbal tea');
    await pressButton('Add your own medicine');

    expect(screen.getAllByDisplayValue('Herbal tea')).toHaveLength(2);
  });

  it('offers the form that a searched brand names before the other forms', async () => {
    const brandDrugs = [400, 800].map((strengthMg) =>
      buildDrug({ form: 'suspension', strengthMg, brandNames: ['Kidbrand'] }),
    );
    const drugs = [...buildFixtureSnapshot().drugs, ...brandDrugs];
    await renderPatientApp({ url: '/simulate', snapshot: buildFixtureSnapshot({ drugs }) });
    await pressButton('Choose a medicine');
    await enterText('Search by name or brand', 'kidbrand');
    await pressButton('Drug A');

    const [firstChoice] = screen.getAllByRole('button', { name: /^400 mg/ });
    expect(firstChoice).toHaveTextContent(/suspension/);
  });

  it('asks for the strength of a catalog drug that is chosen in place of a custom one', async () => {
    await renderWithTwoStrengths('/plan');
    await pressButton(/Choose a medicine/);
    await enterText('Search by name or brand', 'Herbal tea');
    await pressButton('Add your own medicine');
    await enterText('Name', 'Drug A');
    await pressButton('Use Drug A');

    expect(screen.getByText('Which one is on your package?')).toBeOnTheScreen();
  });

  it('lists a drug as recently viewed after it was opened', async () => {
    await renderPatientApp({ url: '/drugs' });
    await pressButton('Drug B');
    await pressButton('Back');

    expect(screen.getByText('Recently viewed')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Drug B' })).toHaveLength(2);
  });
});

describe('detail', () => {
  it('shows the onset and duration of one tablet for the profile', async () => {
    await renderPatientApp({ url: '/drug?drugId=drug-a-400mg-tablet' });

    // The window runs from 11.5 to 464.9 min.
    expect(screen.getByText('About 10 min')).toBeOnTheScreen();
    expect(screen.getByText('About 8 h')).toBeOnTheScreen();
  });

  it('names the source and its revision date', async () => {
    await renderPatientApp({ url: '/drug?drugId=drug-a-400mg-tablet' });

    expect(
      screen.getByRole('link', { name: 'DailyMed · revised 1 December 2026' }),
    ).toBeOnTheScreen();
  });

  it('shows the warnings in a sheet', async () => {
    await renderPatientApp({ url: '/drug?drugId=drug-a-400mg-tablet' });
    await pressButton('Warnings');

    expect(screen.getByText('It can upset the stomach.')).toBeOnTheScreen();
  });

  it('simulates the strength that was chosen', async () => {
    await renderWithTwoStrengths('/drugs');
    await pickDrug('Drug A');
    await selectOption('400 mg');
    await pressButton('Simulate');

    expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('400');
  });
});
