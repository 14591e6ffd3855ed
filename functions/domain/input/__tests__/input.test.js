import * as fc from 'fast-check';
import { buildDrug } from '../../../../test/factories/catalog.js';
import {
  emailSchema,
  formatAmount,
  formatDecimalInput,
  formatDose,
  formatDrugDose,
  formatUnitCount,
  getDecimalErrorMessage,
  nameSchema,
  noteSchema,
  parseDecimal,
} from '../index.js';

describe('parseDecimal', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2.5 ', 2.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['5,', 5],
    ['1000', 1000],
    ['1000.125', 1000.125],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each([
    ['1,000', 'ambiguous'],
    ['1.000', 'ambiguous'],
    ['12.500', 'ambiguous'],
    ['1.2.3', 'invalid'],
    ['1e3', 'invalid'],
    ['0x10', 'invalid'],
    ['1 5', 'invalid'],
    ['.', 'invalid'],
    ['-2', 'negative'],
    ['  ', 'empty'],
  ])('refuses "%s" as %s', (text, errorCode) => {
    expect(parseDecimal(text)).toEqual({ errorCode });
  });

  it('reads back every value that formatDecimalInput writes', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(formatDecimalInput(value))).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});

describe('getDecimalErrorMessage', () => {
  it.each([
    ['1,000', 'Write 1000 or 1.'],
    ['2.500', 'Write 2500 or 2.5.'],
    ['3.125', 'Write 3125 or 3.1250.'],
  ])('says how to write both readings of "%s"', (text, expectedAdvice) => {
    expect(getDecimalErrorMessage('ambiguous', text)).toContain(expectedAdvice);
  });
});

describe('amounts', () => {
  it.each([
    [1400, 'mg', '1,400 mg'],
    [0.5, 'mg', '0.5 mg'],
    [0.1 + 0.2, 'mg', '0.3 mg'],
    [0.137, 'mcg', '137 mcg'],
  ])('shows %d mg in %s as %s', (amountMg, displayUnit, expected) => {
    expect(formatAmount(amountMg, displayUnit)).toBe(expected);
  });

  it.each([
    [0.5, '0.5 tablet'],
    [1, '1 tablet'],
    [1.5, '1.5 tablets'],
  ])('counts %d as %s', (unitCount, expected) => {
    expect(formatUnitCount({ drug: buildDrug(), unitCount })).toBe(expected);
  });

  it('shows a liquid in mL', () => {
    const drug = buildDrug({ form: 'suspension', unitVolumeMl: 5 });
    expect(formatUnitCount({ drug, unitCount: 1.5 })).toBe('7.5 mL');
  });

  it('shows a dose with no doseMg in units', () => {
    const drug = buildDrug({ form: 'inhaler', strengthMg: null });
    expect(formatDose({ drug, doseMg: null, unitCount: 2 })).toBe('2 puffs');
  });

  it('names a dose by its amount, not by the strength', () => {
    const drug = buildDrug({ strengthMg: 200 });
    expect(formatDrugDose({ drug, doseMg: 400, unitCount: null })).toBe('Drug A 400 mg');
  });

  it('names a dose of a liquid with its volume', () => {
    const drug = buildDrug({ form: 'suspension', strengthMg: 160, unitVolumeMl: 5 });
    expect(formatDrugDose({ drug, doseMg: 240, unitCount: null })).toBe('Drug A 240 mg (7.5 mL)');
  });

  it('names a dose of a combination in units', () => {
    const ingredients = [
      { ingredientId: 'drug-a', amountMg: 5 },
      { ingredientId: 'drug-b', amountMg: 325 },
    ];
    const drug = buildDrug({ strengthMg: 5, strengthText: '5/325 mg', ingredients });
    expect(formatDrugDose({ drug, doseMg: 10, unitCount: null })).toBe(
      'Drug A/Drug B 5/325 mg, 2 tablets',
    );
  });
});

describe('schemas', () => {
  it('trims and lower-cases an email address', () => {
    expect(emailSchema.parse(' Name@Example.COM ')).toBe('name@example.com');
  });

  it('refuses an email address with no domain', () => {
    expect(emailSchema.safeParse('name@').success).toBe(false);
  });

  it.each([
    [0, false],
    [100, true],
    [101, false],
  ])('validates a name of %i characters as %s', (length, expected) => {
    expect(nameSchema.safeParse('x'.repeat(length)).success).toBe(expected);
  });

  it.each([
    [1000, true],
    [1001, false],
  ])('validates a note of %i characters as %s', (length, expected) => {
    expect(noteSchema.safeParse('x'.repeat(length)).success).toBe(expected);
  });

  it('stores a blank note as null', () => {
    expect(noteSchema.parse('  ')).toBeNull();
  });
});
