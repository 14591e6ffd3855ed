import { isUrgentSymptom } from '../../index.js';

it.each([
  'Fast or irregular heartbeat',
  'Confusion',
  'Black or bloody stools',
  'black stools',
  'tight chest',
  'passed out',
  'can’t breathe',
  'swelling of my tongue',
  'throat swelling',
  'my lips are swollen',
  'blood in my stool',
  'my chest hurts',
])('treats "%s" as urgent', (term) => {
  expect(isUrgentSymptom(term)).toBe(true);
});

it.each(['Heartburn', 'Sore throat', 'Swollen legs or ankles', 'bad breath'])(
  'does not treat "%s" as urgent',
  (term) => {
    expect(isUrgentSymptom(term)).toBe(false);
  },
);
