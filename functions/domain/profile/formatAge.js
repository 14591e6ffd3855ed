import { getAgeYears } from '../time/index.js';

/** '40 years', or '18 months' under the age of two. */
export function formatAge(birthDate, now) {
  const ageYears = Math.max(getAgeYears(birthDate, now), 0);
  if (ageYears >= 2) return `${Math.floor(ageYears)} years`;
  const monthCount = Math.floor(ageYears * 12);
  return monthCount === 1 ? '1 month' : `${monthCount} months`;
}
