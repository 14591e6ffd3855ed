import {
  formatAge,
  formatHeight,
  formatNumber,
  formatTimeZone,
  formatWeight,
} from '@dosewave/domain';
import { capitalize } from './capitalize.js';
import { formatLongDate } from './dateFormats.js';

/** Below this clearance, labels commonly ask for a lower dose (moderate renal impairment). */
const REDUCED_CLEARANCE_ML_MIN = 60;

export const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', label: 'kg, cm' },
  { value: 'imperial', label: 'lb, ft' },
];

export const formatYesNo = (value) => (value ? 'Yes' : 'No');
const formatClearance = (crClMlMin) => `${formatNumber(crClMlMin, { maxDecimalCount: 1 })} mL/min`;

/** An allergy's id is that of an ingredient or of a class. */
export function getAllergenName(catalog, id) {
  return (catalog.getIngredient(id) ?? catalog.getClass(id))?.name ?? id;
}

function formatAllergies({ allergyIds }, catalog) {
  return allergyIds.map((id) => getAllergenName(catalog, id)).join(', ');
}

/** Returns 'Female · 40 years · 70 kg'. */
export function formatProfileLine(profile, { unitSystem, now }) {
  return [
    capitalize(profile.sex),
    formatAge(profile.birthDate, now),
    formatWeight(profile.weightKg, unitSystem),
  ].join(' · ');
}

/** Returns short labels for the values of a profile that restrict what can be prescribed. */
export function getProfileFlags(profile, catalog) {
  const { allergyIds, pregnant, hepatic, crClMlMin } = profile;
  return [
    allergyIds.length > 0 && `Allergy: ${formatAllergies(profile, catalog)}`,
    pregnant && 'Pregnant',
    hepatic !== 'none' && `${capitalize(hepatic)} hepatic impairment`,
    crClMlMin !== null &&
      crClMlMin < REDUCED_CLEARANCE_ML_MIN &&
      `Clearance ${formatClearance(crClMlMin)}`,
  ].filter(Boolean);
}

/** Returns every value of a profile as `{ label, value }`. */
export function getProfileDetails(profile, { catalog, unitSystem }) {
  const { sex, crClMlMin } = profile;
  return [
    { label: 'Sex', value: capitalize(sex) },
    { label: 'Date of birth', value: formatLongDate(profile.birthDate) },
    { label: 'Weight', value: formatWeight(profile.weightKg, unitSystem) },
    { label: 'Height', value: formatHeight(profile.heightCm, unitSystem) },
    {
      label: 'Creatinine clearance',
      value: crClMlMin === null ? 'Not given' : formatClearance(crClMlMin),
    },
    { label: 'Hepatic impairment', value: capitalize(profile.hepatic) },
    { label: 'Smoker', value: formatYesNo(profile.smoker) },
    sex === 'female' && { label: 'Pregnant', value: formatYesNo(profile.pregnant) },
    { label: 'Allergies', value: formatAllergies(profile, catalog) || 'None given' },
    { label: 'Time zone', value: formatTimeZone(profile.timeZone) },
  ].filter(Boolean);
}
