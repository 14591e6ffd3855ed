import { buildDrug } from '../../../../test/factories/catalog.js';
import {
  convertDoseInput,
  createDoseInput,
  formatEquivalentDose,
  parseDoseInput,
  stepDoseInput,
} from '../doseInput.js';

const DRUGS = {
  tablet: buildDrug({ strengthMg: 200 }),
  microgram: buildDrug({ strengthMg: 0.075, displayUnit: 'mcg' }),
  liquid: buildDrug({ strengthMg: 160, unitVolumeMl: 5, form: 'suspension' }),
  inhaler: buildDrug({ strengthMg: null, form: 'inhaler' }),
};

it.each([
  ['tablet', '400', 'mass', { doseMg: 400, unitCount: null }],
  ['tablet', ' 1,5 ', 'count', { doseMg: 300, unitCount: null }],
  ['microgram', '225', 'mass', { doseMg: 0.225, unitCount: null }],
  ['liquid', '7.5', 'count', { doseMg: 240, unitCount: null }],
  ['inhaler', '2', 'count', { doseMg: null, unitCount: 2 }],
])('parses a %s dose of %p by %s', (drugName, text, unit, expected) => {
  expect(parseDoseInput({ drug: DRUGS[drugName], input: { text, unit } })).toEqual(expected);
});

it('shows a stored liquid dose in mL', () => {
  expect(createDoseInput({ drug: DRUGS.liquid, doseMg: 80 })).toEqual({
    text: '2.5',
    unit: 'count',
  });
});

it('parses a volume with repeating decimals as the doseMg that it was created from', () => {
  const drug = buildDrug({ strengthMg: 120, unitVolumeMl: 5, form: 'suspension' });
  const input = createDoseInput({ drug, doseMg: 100 });

  expect(parseDoseInput({ drug, input }).doseMg).toBe(100);
});

it('keeps the amount when the unit changes', () => {
  const input = { text: '300', unit: 'mass' };

  expect(convertDoseInput({ drug: DRUGS.tablet, input, unit: 'count' }).text).toBe('1.5');
});

it('names the amount in the other unit', () => {
  expect(formatEquivalentDose({ drug: DRUGS.microgram, input: { text: '2', unit: 'count' } })).toBe(
    '150 mcg',
  );
});

it.each([
  ['200', 1, '400'],
  ['300', 1, '400'],
  ['300', -1, '200'],
  ['200', -1, '200'],
  ['', 1, '200'],
])('steps %p by %p tablet to %p', (text, direction, expectedText) => {
  expect(stepDoseInput({ drug: DRUGS.tablet, input: { text, unit: 'mass' }, direction }).text).toBe(
    expectedText,
  );
});
