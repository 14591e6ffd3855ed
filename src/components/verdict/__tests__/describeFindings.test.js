import { createCatalog } from '@dosewave/domain';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { describeFindings } from '../describeFindings.js';

function describeTwoIngredients(severity) {
  const findings = ['drug-a', 'drug-b'].map((ingredientId) => ({
    rule: 'noClearance',
    severity,
    ingredientIds: [ingredientId],
    drugIds: [],
    sourceRefs: [],
  }));
  return describeFindings({ catalog: createCatalog(buildFixtureSnapshot()), findings });
}

it('merges notes with the same title, and keeps both messages', () => {
  expect(describeTwoIngredients('info')).toMatchObject([
    { message: expect.stringMatching(/drug A.*drug B/i) },
  ]);
});

it.each(['caution', 'danger'])('keeps findings of severity %s apart', (severity) => {
  expect(describeTwoIngredients(severity)).toHaveLength(2);
});
