import { addCustomDrugs } from '@dosewave/domain';
import Papa from 'papaparse';
import { buildDrug } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, TIME_ZONE } from '../../../../test/factories/records.js';
import { buildFixtureCatalog } from '../../../../test/factories/simulation.js';
import { formatHistoryCsv } from '../formatHistoryCsv.js';

function getRow(record, catalog = buildFixtureCatalog()) {
  const csv = formatHistoryCsv({ records: [record], catalog, timeZone: TIME_ZONE });
  return Papa.parse(csv, { header: true }).data[0];
}

const getDrugRow = (drug, doseMg) =>
  getRow(buildIntake({ drugId: drug.id, doseMg }), buildFixtureCatalog({ drugs: [drug] }));

it('gives the local time, the amount and the UTC instant of a dose', () => {
  const intake = buildIntake({
    at: getParisAt('02-01 00:30'),
    plannedAt: getParisAt('01-31 23:30'),
    doseMg: 200,
  });

  expect(getRow(intake)).toEqual({
    Date: '2027-02-01',
    Time: '00:30',
    'Time zone': 'Europe/Paris',
    Entry: 'Dose taken',
    Name: 'Drug A 400 mg',
    'Dose (mg)': '200',
    Quantity: '0.5',
    Unit: 'tablet',
    'Planned for': '2027-01-31 23:30',
    UTC: '2027-01-31T23:30:00.000Z',
  });
});

it('marks a skipped dose', () => {
  expect(getRow(buildIntake({ status: 'skipped' })).Entry).toBe('Dose skipped');
});

it('gives a liquid in mL', () => {
  expect(getDrugRow(buildDrug({ strengthMg: 100, unitVolumeMl: 5 }), 150)).toMatchObject({
    Quantity: '7.5',
    Unit: 'mL',
  });
});

it('gives a combination in tablets only', () => {
  const ingredients = [
    { ingredientId: 'drug-a', amountMg: 5 },
    { ingredientId: 'drug-b', amountMg: 325 },
  ];

  expect(getDrugRow(buildDrug({ strengthMg: 5, ingredients }), 10)).toMatchObject({
    'Dose (mg)': '',
    Quantity: '2',
  });
});

it.each([
  ['=1+1', "'=1+1"],
  ['=1+1\n+2', "'=1+1\n+2"],
  ['<b>x</b>', '<b>x</b>'],
  ['Thé, "vert"', 'Thé, "vert"'],
])('writes a custom drug named %j as %j', (name, expectedName) => {
  const catalog = addCustomDrugs(buildFixtureCatalog(), [{ id: 'custom', name, form: 'tablet' }]);
  const intake = buildIntake({ drugId: 'custom', doseMg: null, unitCount: 1 });

  expect(getRow(intake, catalog).Name).toBe(expectedName);
});

it('escapes a symptom that starts like a formula', () => {
  expect(getRow({ term: '@home', at: getParisAt('02-01 10:00') })).toMatchObject({
    Entry: 'Symptom',
    Name: "'@home",
  });
});
