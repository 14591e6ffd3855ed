import { isUnusualWeight } from '../index.js';

it.each([
  [0, 3],
  [0.5, 8],
  [4, 13],
  [4, 22],
  [10, 32],
  [12, 90],
  [85, 38],
  [40, 200],
])('accepts %d years with %d kg', (ageYears, weightKg) => {
  expect(isUnusualWeight({ ageYears, weightKg })).toBe(false);
});

it.each([
  ['an infant’s pounds as kg', 0.5, 17],
  ['a child’s pounds as kg', 4, 35],
  ['a child’s kg as pounds', 4, 7.3],
  ['an adult’s age with a child’s weight', 40, 16],
])('detects %s', (description, ageYears, weightKg) => {
  expect(isUnusualWeight({ ageYears, weightKg })).toBe(true);
});
