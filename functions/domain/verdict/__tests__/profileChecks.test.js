import { buildDrug, buildIngredient } from '../../../../test/factories/catalog.js';
import { buildProfile } from '../../../../test/factories/records.js';
import {
  buildCatalogWithLimits,
  buildDoseArguments,
  buildEarlierIntake,
  buildFixtureCatalog,
  DRUG_A,
  getSeveritiesByRule,
} from '../../../../test/factories/simulation.js';
import { addCustomDrugs, evaluateDose } from '../../index.js';

function buildCatalogWithCondition(condition) {
  const conditions = [{ severity: 'danger', advice: 'Ask your prescriber.', ...condition }];
  return buildFixtureCatalog({ ingredients: [buildIngredient({ conditions })] });
}

describe('a label condition', () => {
  it.each([
    [{ crClBelow: 30 }, { crClMlMin: 29 }, true],
    [{ crClBelow: 30 }, { crClMlMin: 30 }, false],
    [{ crClBelow: 30 }, { crClMlMin: 31 }, false],
    [{ crClAtLeast: 30, crClBelow: 45 }, { crClMlMin: 29 }, false],
    [{ crClAtLeast: 30, crClBelow: 45 }, { crClMlMin: 30 }, true],
    [{ crClAtLeast: 30, crClBelow: 45 }, { crClMlMin: 31 }, true],
    [{ hepaticAtLeast: 'moderate' }, { hepatic: 'mild' }, false],
    [{ hepaticAtLeast: 'moderate' }, { hepatic: 'moderate' }, true],
    [{ hepaticAtLeast: 'moderate' }, { hepatic: 'severe' }, true],
    [{ ageAtLeast: 65 }, { birthDate: '1962-01-13' }, false],
    [{ ageAtLeast: 65 }, { birthDate: '1962-01-12' }, true],
    [{ ageBelow: 25 }, { birthDate: '2002-01-13' }, true],
    [{ ageBelow: 25 }, { birthDate: '2002-01-12' }, false],
    [{ pregnant: true }, { pregnant: true }, true],
    [{ sex: 'male' }, { sex: 'female' }, false],
    [{ smoker: true, ageAtLeast: 35 }, { smoker: true }, true],
    [{ smoker: true, ageAtLeast: 35 }, { smoker: false }, false],
  ])('on %j for a profile with %j is met: %s', (when, profileFields, isMet) => {
    const catalog = buildCatalogWithCondition({ when });
    const severities = getSeveritiesByRule({ catalog, profile: buildProfile(profileFields) });
    expect(severities).toEqual(isMet ? { condition: 'danger' } : {});
  });

  it.each([
    [399, {}],
    [400, {}],
    [401, { condition: 'danger' }],
  ])('above 400 mg a day, for %s mg, gives %j', (doseMg, expected) => {
    const catalog = buildCatalogWithCondition({ when: { crClBelow: 30 }, aboveDailyMg: 400 });
    const profile = buildProfile({ crClMlMin: 20 });
    expect(getSeveritiesByRule({ catalog, profile, dose: { doseMg } })).toEqual(expected);
  });

  it('on clearance says that the kidneys were not checked when there is no value', () => {
    const catalog = buildCatalogWithCondition({ when: { crClBelow: 30 } });
    const { findings, checks } = evaluateDose(buildDoseArguments({ catalog }));
    expect(findings).toMatchObject([{ rule: 'noClearance', severity: 'info' }]);
    expect(checks.items).toContainEqual(
      expect.objectContaining({ name: 'kidneys', isChecked: false }),
    );
  });
});

describe('an allergy', () => {
  const cream = buildDrug({ strengthMg: null, form: 'cream', isSystemic: false });
  const catalog = buildFixtureCatalog({
    classes: [
      { id: 'penicillin', name: 'Penicillins', isAllergyGroup: true },
      { id: 'sedative', name: 'Sedatives' },
    ],
    ingredients: [
      buildIngredient({ classIds: ['penicillin', 'sedative'] }),
      buildIngredient({ id: 'drug-b', classIds: ['penicillin'] }),
      buildIngredient({ id: 'drug-c', classIds: ['sedative'] }),
    ],
    drugs: [cream],
  });

  it.each([
    ['the ingredient', 'drug-a', 'danger'],
    ['its class', 'penicillin', 'danger'],
    ['a member of its allergy group', 'drug-b', 'danger'],
    ['a member of another of its classes', 'drug-c', undefined],
  ])('to %s (%s) has the severity %s', (_, allergyId, expected) => {
    const profile = buildProfile({ allergyIds: [allergyId] });
    expect(getSeveritiesByRule({ catalog, profile }).allergy).toBe(expected);
  });

  it('applies to a cream', () => {
    const profile = buildProfile({ allergyIds: ['drug-a'] });
    const dose = { drugId: cream.id, doseMg: null, unitCount: 1 };
    expect(getSeveritiesByRule({ catalog, profile, dose }).allergy).toBe('danger');
  });
});

describe('an unchecked dose', () => {
  const buildCatalogWithDrug = (fields) =>
    buildFixtureCatalog({ drugs: [buildDrug({ id: DRUG_A, ...fields })] });

  it.each([
    ['no profile', { profile: null }, 'noProfile'],
    ['an incomplete history', { isHistoryComplete: false }, 'incompleteHistory'],
    ['an unknown drug', { dose: { drugId: 'unknown' } }, 'unreviewedDrug'],
    [
      'an unreviewed drug',
      { catalog: buildCatalogWithDrug({ isReviewed: false }) },
      'unreviewedDrug',
    ],
    ['no limit', { catalog: buildCatalogWithLimits({}) }, 'noDoseLimit'],
    ['a cream', { catalog: buildCatalogWithDrug({ isSystemic: false }) }, 'noDoseLimit'],
    [
      'no amount in mg',
      { catalog: buildCatalogWithDrug({ strengthMg: null }), dose: { doseMg: null, unitCount: 2 } },
      'noDoseLimit',
    ],
    [
      'a repeat with only a single-dose limit',
      { catalog: buildCatalogWithLimits({ maxSingleMg: 400 }), intakes: [buildEarlierIntake(6)] },
      'noDoseLimit',
    ],
    [
      'a child with no paediatric limit',
      { profile: buildProfile({ birthDate: '2009-01-13' }) },
      'noChildLimit',
    ],
    [
      'a pregnancy with no statement',
      { profile: buildProfile({ pregnant: true }) },
      'noPregnancyData',
    ],
    [
      'an unknown drug in the history',
      { intakes: [buildEarlierIntake(1, { drugId: 'unknown' })] },
      'otherUnknownDrug',
    ],
  ])('is a caution for %s', (_, overrides, rule) => {
    expect(getSeveritiesByRule(overrides)).toEqual({ [rule]: 'caution' });
  });

  it('is still an overdose for an unreviewed product of a known ingredient', () => {
    const catalog = buildCatalogWithDrug({ isReviewed: false });
    expect(getSeveritiesByRule({ catalog, dose: { doseMg: 1600 } }).dailyLimit).toBe('danger');
  });

  it('is no overdose for an unreviewed strength that the label’s limit cannot describe', () => {
    const catalog = buildCatalogWithDrug({ isReviewed: false, strengthMg: 1600 });
    expect(getSeveritiesByRule({ catalog, dose: { doseMg: 1600 } })).toEqual({
      unreviewedDrug: 'caution',
    });
  });

  it('notes an active custom drug as info', () => {
    const catalog = addCustomDrugs(buildFixtureCatalog(), [
      { id: 'custom', name: 'Tea', form: 'drink' },
    ]);
    const intakes = [buildEarlierIntake(1, { drugId: 'custom', doseMg: null, unitCount: 1 })];
    expect(getSeveritiesByRule({ catalog, intakes })).toEqual({ otherUnreviewedDrug: 'info' });
  });
});
