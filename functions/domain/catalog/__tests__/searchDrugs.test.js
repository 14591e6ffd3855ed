import { buildDrug, buildIngredient, buildSnapshot } from '../../../../test/factories/catalog.js';
import { addCustomDrugs, createCatalog, groupDrugs, searchDrugs } from '../index.js';

const catalog = createCatalog(
  buildSnapshot({
    ingredients: [
      buildIngredient({ id: 'examplin', aliases: ['Samplamol'] }),
      buildIngredient({ id: 'examplon', category: 'Fever reducer' }),
      buildIngredient({ id: 'additive' }),
    ],
    drugs: [
      buildDrug({
        id: 'combination',
        ingredients: [
          { ingredientId: 'additive', amountMg: 400 },
          { ingredientId: 'examplin', amountMg: 1 },
        ],
      }),
      buildDrug({ id: 'extended', ingredientId: 'examplin', release: 'extended' }),
      buildDrug({
        id: 'brand',
        ingredientId: 'examplin',
        form: 'capsule',
        brandNames: ['Calm-Aid'],
      }),
      ...[1000, 2.5, 1].map((strengthMg) =>
        buildDrug({ id: `${strengthMg}mg`, ingredientId: 'examplin', strengthMg }),
      ),
      buildDrug({ id: 'look-alike', ingredientId: 'examplon' }),
    ],
  }),
);

const searchIds = (query) => searchDrugs({ catalog, query }).map(({ id }) => id);

describe('searchDrugs', () => {
  it.each([
    ['a prefix', 'exam', '1mg'],
    ['upper case and accents', ' EXÁMPLIN ', '1mg'],
    ['a stray space', 'exam plin', '1mg'],
    ['a wrong letter', 'exomplin', '1mg'],
    ['swapped letters', 'exmaplin', '1mg'],
    ['an international name', 'samplamol', '1mg'],
    ['a brand name', 'calm aid', 'brand'],
    ['a brand name without its hyphen', 'calmaid', 'brand'],
    ['a strength', 'examplin 1000 mg', '1000mg'],
    ['a strength without a space', 'examplin1000', '1000mg'],
    ['a decimal comma', 'examplin 2,5', '2.5mg'],
    ['a release', 'examplin XR', 'extended'],
    ['two ingredients in any order', 'examplin additive', 'combination'],
  ])('ranks the expected drug first for %s', (description, query, drugId) => {
    expect(searchIds(query)[0]).toBe(drugId);
  });

  it('ranks a combination after the single-ingredient drugs', () => {
    expect(searchIds('examplin').at(-1)).toBe('combination');
  });

  it('lists no look-alike for a correctly spelled name', () => {
    expect(searchIds('examplin')).not.toContain('look-alike');
  });

  it('finds a category when includesCategories is set', () => {
    expect(searchDrugs({ catalog, query: 'fever', includesCategories: true })).toMatchObject([
      { id: 'look-alike' },
    ]);
  });

  it.each(['', '  ', '(*', 'tablet', 'fever', 'unrelated'])('finds nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it.each(['Fish oil', 'Рыбий жир', '=1+1'])('finds a custom drug named "%s"', (name) => {
    const userCatalog = addCustomDrugs(catalog, [{ id: 'patient1_custom', name, form: 'capsule' }]);

    expect(searchDrugs({ catalog: userCatalog, query: name })).toMatchObject([{ name }]);
  });
});

describe('groupDrugs', () => {
  it('lists each group once, with its best match first', () => {
    const groups = groupDrugs(searchDrugs({ catalog, query: 'examplin 1000' }));

    expect(groups.map(({ drugs }) => drugs[0].id)).toEqual(['1000mg', 'combination']);
  });
});
