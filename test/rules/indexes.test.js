import { assertAppQueryIndexed } from '../support/assertIndexed.js';

// The fake database and the function tests pass every query that they run to assertIndexed.
// These tests show that the assertion detects a missing index.
const OWNER_FILTER = ['userId', '==', 'patient1'];

it('accepts a query that has a composite index', () => {
  const query = { collection: 'intakes', where: [OWNER_FILTER], descendingBy: 'at' };

  expect(() => assertAppQueryIndexed(query)).not.toThrow();
});

it.each([
  ['another sort field', { where: [OWNER_FILTER], descendingBy: 'doseMg' }],
  ['the opposite direction', { where: [OWNER_FILTER, ['at', '>=', 0]] }],
  ['an extra filter', { where: [OWNER_FILTER, ['status', '==', 'taken']], descendingBy: 'at' }],
  ['a field that is exempt from indexing', { where: [], descendingBy: 'syncedAt' }],
])('rejects a query with %s', (name, query) => {
  expect(() => assertAppQueryIndexed({ collection: 'intakes', ...query })).toThrow(
    'does not cover',
  );
});
