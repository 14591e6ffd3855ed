import { formatCount } from '../text.js';
import { getAgeYears } from '../time/index.js';

/** '40 years', or '18 months' under the age of two. */
export function formatAge(birthDate, now) {
  const ageYears = Math.max(getAgeYears(birthDate, now), 0);
  return ageYears >= 2
    ? formatCount(Math.floor(ageYears), 'year')
    : formatCount(Math.floor(ageYears * 12), 'month');
}
