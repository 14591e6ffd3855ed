import { estimateClearance, parseCreatinine } from '../index.js';

describe('estimateClearance', () => {
  it.each([
    ['male', 80],
    ['female', 68],
  ])('gives a %s of 60 years and 72 kg at 1 mg/dL %p mL/min', (sex, expected) => {
    expect(estimateClearance({ sex, ageYears: 60.5, weightKg: 72, creatinineMgDl: 1 })).toBe(
      expected,
    );
  });
});

describe('parseCreatinine', () => {
  it('converts µmol/L to mg/dL', () => {
    expect(parseCreatinine('176,8', 'µmol/L')).toEqual({ value: 2 });
  });

  it.each([
    ['90', 'mg/dL'],
    ['1.1', 'µmol/L'],
  ])('refuses %s %s as a value of the other unit', (text, unit) => {
    expect(parseCreatinine(text, unit).error).toContain('change the unit');
  });
});
