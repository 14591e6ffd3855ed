import { createCatalog } from '@dosewave/domain';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { describeFindings } from '../describeFindings.js';

function describeTwoIngredients(severity, rule = 'noClearance') {
  const findings = ['drug-a', 'drug-b'].map((ingredientId) => ({
    rule,
    severity,
    ingredientIds: [ingredientId],
    drugIds: ['drug-a-400mg-tablet'],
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

it('lists findings with identical text once', () => {
  expect(describeTwoIngredients('caution', 'noDoseLimit')).toMatchObject([
    { message: 'Dosewave has no dose limit that covers this use of Drug A 400 mg.' },
  ]);
});
