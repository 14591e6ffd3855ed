import { buildProfile } from '../../../../test/factories/records.js';
import {
  convertProfileFormUnits,
  createProfileFormSchema,
  createProfileFormValues,
  isLargeWeightChange,
} from '../index.js';

function parseForm(changes, { profile = buildProfile(), unitSystem = 'metric' } = {}) {
  const values = { ...createProfileFormValues({ profile, unitSystem }), ...changes };
  const { data, error } = createProfileFormSchema({ profile, todayDate: '2027-02-01' }).safeParse(
    values,
  );
  return { fields: data, message: error?.issues[0].message };
}

describe('createProfileFormSchema', () => {
  it.each([
    ['weight', '2', { weightKg: 2 }],
    ['weight', '300', { weightKg: 300 }],
    ['weight', ' 72,5 ', { weightKg: 72.5 }],
    ['heightCm', '40', { heightCm: 40 }],
    ['heightCm', '250', { heightCm: 250 }],
    ['clearance', ' ', { crClMlMin: null }],
    ['birthDate', '2027-02-01', { birthDate: '2027-02-01' }],
  ])('accepts %s %p', (field, text, expectedFields) => {
    expect(parseForm({ [field]: text }).fields).toMatchObject(expectedFields);
  });

  it.each([
    ['weight', '1.9', 'between 2 and 300 kg'],
    ['weight', '300.1', 'between 2 and 300 kg'],
    ['weight', '3.500', 'can be read in two ways'],
    ['heightCm', '39.9', 'between 40 and 250 cm'],
    ['heightCm', '250.1', 'between 40 and 250 cm'],
    ['clearance', '0.9', 'between 1 and 250 mL/min'],
    ['birthDate', '2027-02-02', 'cannot be in the future'],
    ['sex', '', 'Choose female or male'],
  ])('refuses %s %p', (field, text, expectedMessage) => {
    expect(parseForm({ [field]: text }).message).toContain(expectedMessage);
  });

  it('stores no pregnancy for a male profile', () => {
    expect(parseForm({ sex: 'male', pregnant: true }).fields.pregnant).toBe(false);
  });

  it('converts pounds, feet and inches', () => {
    const { fields } = parseForm(
      { weight: '200', heightFeet: '6', heightInches: '' },
      { unitSystem: 'imperial' },
    );

    expect(fields).toMatchObject({ weightKg: 90.72, heightCm: 182.9 });
  });

  it('refuses fractional feet', () => {
    expect(parseForm({ heightFeet: '5.7' }, { unitSystem: 'imperial' }).message).toContain(
      'whole feet',
    );
  });

  it('keeps the stored measurements when only the unit system changes', () => {
    const profile = buildProfile({ weightKg: 70, heightCm: 171 });
    const values = createProfileFormValues({ profile, unitSystem: 'metric' });
    const changes = convertProfileFormUnits({ values, unitSystem: 'imperial', profile });

    expect(parseForm(changes, { profile }).fields).toMatchObject({ weightKg: 70, heightCm: 171 });
  });
});

describe('isLargeWeightChange', () => {
  it.each([
    [83.9, false],
    [84, false],
    [84.1, true],
    [55.9, true],
  ])('from 70 kg to %p kg is %p', (nextKg, expected) => {
    expect(isLargeWeightChange(70, nextKg)).toBe(expected);
  });
});
