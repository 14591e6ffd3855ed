import { LABEL_SET_ID } from '../../test/factories/catalog.js';
import {
  buildCatalogFiles,
  buildFigure,
  buildIngredientFile,
  LABELS,
} from '../../test/factories/catalogFiles.js';
import { buildCatalog } from '../build/buildCatalog.js';

function buildFromIngredient(fields) {
  return buildCatalog(buildCatalogFiles({ ingredientFiles: [buildIngredientFile(fields)] }));
}

function buildFromRule(fields) {
  const rule = { id: 'rule', severity: 'major', sources: ['main#drug_interactions'], ...fields };
  const labels = { ...LABELS, first: LABELS.main, second: LABELS.main };
  return buildCatalog(
    buildCatalogFiles({
      ingredientFiles: ['first', 'second', 'third'].map((id) => buildIngredientFile({ id })),
      interactionFiles: [{ filePath: 'interactions/topic.json', labels, rules: [rule] }],
    }),
  );
}

describe('drugs', () => {
  it.each([
    [{ form: 'tablet', strengths: [1000] }, 'examplin-1000mg-tablet'],
    [{ form: 'chewable tablet', strengths: [2.5] }, 'examplin-2.5mg-chewable-tablet'],
    [{ form: 'tablet', release: 'extended', strengths: [500] }, 'examplin-500mg-extended-tablet'],
    [{ form: 'solution', unitVolumeMl: 5, strengths: [100] }, 'examplin-100mg-5ml-solution'],
  ])('gives %j the id %s', (product, id) => {
    expect(buildFromIngredient({ products: [product] }).snapshot.drugs[0].id).toBe(id);
  });

  it.each([[{ release: 'extended' }], [{ route: 'transdermal' }], [{ isModelled: false }]])(
    'leaves a product with %j uncovered',
    (fields) => {
      const products = [{ form: 'tablet', strengths: [400], ...fields }];

      expect(buildFromIngredient({ products }).snapshot.drugs[0].covered).toBe(false);
    },
  );

  it('keeps the printed strength of a salt apart from its amount of the ingredient', () => {
    const products = [{ form: 'tablet', strengths: [{ strengthMg: 220, amountMg: 200 }] }];

    expect(buildFromIngredient({ products }).snapshot.drugs).toMatchObject([
      { strengthMg: 220, ingredients: [{ amountMg: 200 }] },
    ]);
  });
});

describe('limits', () => {
  it.each([
    [buildFigure(4, 'g'), 4000],
    [buildFigure(300, 'mcg'), 0.3],
    [buildFigure([100, 200], 'mg', { doseCount: 3 }), 600],
  ])('converts a maximum of %j to %d mg', (maxDaily, maxDailyMg) => {
    const { ingredients } = buildFromIngredient({ limits: { maxDaily } }).snapshot;

    expect(ingredients[0].limits.maxDailyMg).toBe(maxDailyMg);
  });

  it('converts a product limit in mL with the strength of the product', () => {
    const limits = { maxDaily: buildFigure(30, 'mL') };
    const products = [{ form: 'solution', unitVolumeMl: 5, strengths: [100], limits }];

    expect(buildFromIngredient({ products }).snapshot.drugs[0].limits.maxDailyMg).toBe(600);
  });
});

describe('interactions', () => {
  it('lists each pair of a rule once', () => {
    const { snapshot } = buildFromRule({ between: ['first', 'second'], and: ['first', 'second'] });

    expect(snapshot.interactions).toMatchObject([{ drugA: 'first', drugB: 'second' }]);
  });

  it('cites the label of an ingredient only for its own pairs', () => {
    const sources = ['first#warnings', 'second#precautions'];

    const { snapshot } = buildFromRule({ between: ['first', 'second'], and: ['third'], sources });

    expect(snapshot.interactions[1].sourceRefs).toEqual([`${LABEL_SET_ID}#precautions`]);
  });
});

describe('errors', () => {
  it.each([
    [{ classIds: ['missing'] }, 'unknown class "missing"'],
    [{ halfLife: buildFigure(2, 'h', { source: 'missing#row' }) }, 'unknown source "missing"'],
    [{ halfLife: undefined }, 'The immediate model requires halfLife'],
  ])('names the file that has %j', (fields, message) => {
    expect(buildFromIngredient(fields).errors).toEqual([`ingredients/examplin.json: ${message}`]);
  });

  it('reports two products with the same id', () => {
    const products = [{ form: 'tablet', strengths: [400, 400] }];

    expect(buildFromIngredient({ products }).errors).toEqual([
      'duplicate id "examplin-400mg-tablet"',
    ]);
  });

  it('reports a rule that names an unknown ingredient', () => {
    expect(buildFromRule({ between: ['first'], and: ['missing'] }).errors).toEqual([
      'interactions/topic.json: unknown ingredient or class "missing"',
    ]);
  });
});
