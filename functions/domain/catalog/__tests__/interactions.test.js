import {
  buildIngredient,
  buildInteraction,
  buildSnapshot,
} from '../../../../test/factories/catalog.js';
import { createCatalog, findInteraction, findInteractions } from '../index.js';

const CLASS_RULE = { id: 'class', drugA: 'class-a', drugB: 'class-b', severity: 'major' };

function createQuery(rules, ingredientIds = ['drug-a', 'drug-b']) {
  const ingredients = [
    buildIngredient({ id: 'drug-a', name: 'Alphamine', classIds: ['class-a', 'shared'] }),
    buildIngredient({ id: 'drug-b', name: 'Betazole', classIds: ['class-b', 'shared'] }),
  ];
  const interactions = rules.map(buildInteraction);
  return { catalog: createCatalog(buildSnapshot({ ingredients, interactions })), ingredientIds };
}

const findRuleIds = (rules) => findInteractions(createQuery(rules)).map(({ id }) => id);

describe('findInteraction', () => {
  it('returns null when no rule applies', () => {
    expect(findInteraction(createQuery([]))).toBeNull();
  });

  it('returns null for an ingredient with itself', () => {
    const query = createQuery([{ drugA: 'shared', drugB: 'shared' }], ['drug-a', 'drug-a']);

    expect(findInteraction(query)).toBeNull();
  });

  it('returns the most severe class rule', () => {
    const rules = [{ drugA: 'shared', drugB: 'shared', severity: 'moderate' }, CLASS_RULE];

    expect(findInteraction(createQuery(rules)).id).toBe('class');
  });

  it('orients the sides and gaps to the order of ingredientIds', () => {
    const query = createQuery([{ minGapH: 6, reverseMinGapH: 2 }], ['drug-b', 'drug-a']);

    expect(findInteraction(query)).toMatchObject({
      drugA: 'drug-b',
      minGapH: 2,
      reverseMinGapH: 6,
    });
  });

  it.each([
    ['drug-a', 'drug-b'],
    ['drug-b', 'drug-a'],
  ])('names each ingredient in its own role for %s with %s', (...ingredientIds) => {
    const rule = { ...CLASS_RULE, mechanism: '{b} raises {a}. {a} builds up.' };

    expect(findInteraction(createQuery([rule], ingredientIds)).mechanism).toBe(
      'Betazole raises alphamine. Alphamine builds up.',
    );
  });
});

describe('findInteractions', () => {
  it('lists a rule within one class once', () => {
    expect(findRuleIds([{ id: 'class', drugA: 'shared', drugB: 'shared' }])).toEqual(['class']);
  });

  it('lets a rule on the two ingredients override a more severe class rule', () => {
    expect(findRuleIds([CLASS_RULE, { id: 'pair', severity: 'minor' }])).toEqual(['pair']);
  });

  it.each([
    [{ keepsClassRules: true }],
    [{ spacingOnly: true, minGapH: 2 }],
    [{ aboveDailyMg: { ingredientId: 'drug-a', amountMg: 20 } }],
  ])('keeps the class rule beside a pair rule with %j', (fields) => {
    const pairRule = { id: 'pair', severity: 'minor', ...fields };

    expect(findRuleIds([CLASS_RULE, pairRule])).toEqual(['class', 'pair']);
  });
});
