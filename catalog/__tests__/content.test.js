import { createCatalog, encodeSnapshot, searchDrugs } from '@dosewave/domain';
import { buildCatalog } from '../build/buildCatalog.js';

const { snapshot, errors } = buildCatalog();
const catalog = createCatalog(snapshot);

const getIds = (records) => records.map(({ id }) => id);

describe('the catalog', () => {
  it('builds without errors', () => {
    expect(errors).toEqual([]);
  });

  it('is under 1 MB when encoded', () => {
    expect(encodeSnapshot(snapshot).join('').length).toBeLessThan(1_000_000);
  });

  it('models at least 190 ingredients', () => {
    const modelledIds = new Set(snapshot.drugModels.map(({ ingredientId }) => ingredientId));

    expect(modelledIds.size).toBeGreaterThanOrEqual(190);
  });

  it('has positive model parameters, and a mec below the mtc', () => {
    const isValid = ({ ka, ke, vdLPerKg, bioavail, mecMgL, mtcMgL }) =>
      [ka, ke, vdLPerKg, bioavail, mecMgL].every((value) => value > 0) &&
      mecMgL < (mtcMgL ?? Infinity);

    expect(snapshot.drugModels.filter((model) => !isValid(model))).toEqual([]);
  });

  it.each(['maoi', 'strong-cyp3a-inducer', 'moderate-cyp3a-inducer'])(
    'gives every member of the class %s a washout',
    (classId) => {
      const members = catalog.ingredients.filter(({ classIds }) => classIds.includes(classId));

      expect(members).not.toEqual([]);
      expect(getIds(members.filter(({ washoutH }) => !washoutH))).toEqual([]);
    },
  );

  it('has at least two members in every class', () => {
    const countMembers = ({ id }) =>
      catalog.ingredients.filter(({ classIds }) => classIds.includes(id)).length;

    expect(getIds(catalog.classes.filter((drugClass) => countMembers(drugClass) < 2))).toEqual([]);
  });
});

describe('search', () => {
  it.each([
    ['a', 'acetaminophen-325mg-tablet'],
    ['tylenol', 'acetaminophen-325mg-tablet'],
    ['paracetamol', 'acetaminophen-325mg-tablet'],
    ['ibuprofin', 'ibuprofen-200mg-tablet'],
    ['metformin 500', 'metformin-500mg-tablet'],
    ['metformin er 500', 'metformin-500mg-extended-tablet'],
    ['Aleve', 'naproxen-220mg-tablet'],
    ['tylenol pm', 'acetaminophen-diphenhydramine-500-25mg-tablet'],
    ['excedrin', 'acetaminophen-aspirin-caffeine-250-250-65mg-tablet'],
    ['excedrin migraine', 'acetaminophen-aspirin-caffeine-migraine-250-250-65mg-tablet'],
    ['levothyroxine 50 mcg', 'levothyroxine-50mcg-tablet'],
    ['hydrocodone/acetaminophen 5/325', 'hydrocodone-acetaminophen-5-325mg-tablet'],
    ['st johns wort', 'st-johns-wort-capsule'],
  ])('for "%s" finds %s first', (query, drugId) => {
    expect(searchDrugs({ catalog, query })[0].id).toBe(drugId);
  });
});
