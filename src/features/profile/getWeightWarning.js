import {
  formatAge,
  formatWeight,
  getAgeYears,
  isLargeWeightChange,
  isUnusualWeight,
} from '@dosewave/domain';

/** Returns why the weight in `fields` needs confirmation, or null. `profile` is the stored one. */
export function getWeightWarning({ profile, fields: { weightKg, birthDate }, unitSystem, now }) {
  if (profile?.weightKg === weightKg && profile.birthDate === birthDate) return null;
  const weightText = formatWeight(weightKg, unitSystem);

  if (isUnusualWeight({ weightKg, ageYears: getAgeYears(birthDate, now) })) {
    return `${weightText} is unusual at ${formatAge(birthDate, now)}. Check the weight, its unit and the date of birth: every dose check depends on them.`;
  }
  if (profile && isLargeWeightChange(profile.weightKg, weightKg)) {
    return `It changes from ${formatWeight(profile.weightKg, unitSystem)} to ${weightText}. Every curve and dose check depends on it.`;
  }
  return null;
}
