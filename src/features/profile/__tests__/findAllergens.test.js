import { createCatalog } from '@dosewave/domain';
import { buildDrug, buildIngredient, buildSnapshot } from '../../../../test/factories/catalog.js';
import { findAllergens } from '../findAllergens.js';

const ingredients = [
  buildIngredient({ id: 'alpha', name: 'Alpha' }),
  buildIngredient({ id: 'beta', name: 'Beta' }),
];
const combination = buildDrug({
  name: 'Alpha + beta',
  brandNames: ['Duobrand'],
  ingredients: ingredients.map(({ id }) => ({ ingredientId: id, amountMg: 200 })),
});
const catalog = createCatalog(buildSnapshot({ ingredients, drugs: [combination] }));

it('offers only the ingredient that the query names', () => {
  expect(findAllergens({ catalog, query: 'alph' }).ingredients).toMatchObject([{ id: 'alpha' }]);
});

it('offers every ingredient of a brand', () => {
  expect(findAllergens({ catalog, query: 'duobrand' }).ingredients).toMatchObject([
    { id: 'alpha' },
    { id: 'beta' },
  ]);
});
