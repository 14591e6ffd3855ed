import { z } from 'zod';
import { formatDecimalInput } from '../input/index.js';
import { getHeightInputs, getWeightInput } from './bodyUnits.js';
import { parseClearance, parseHeight, parseWeight } from './measurements.js';

export const MIN_BIRTH_DATE = '1900-01-01';
const MAX_ALLERGY_COUNT = 50;

const EMPTY_VALUES = {
  sex: '',
  birthDate: null,
  weight: '',
  heightCm: '',
  heightFeet: '',
  heightInches: '',
  clearance: '',
  hepatic: 'none',
  smoker: false,
  pregnant: false,
  allergyIds: [],
};

/** Returns the form's values for a stored `profile`, or empty ones when it is null. */
export function createProfileFormValues({ profile, unitSystem }) {
  if (!profile) return { ...EMPTY_VALUES, unitSystem };
  const { sex, birthDate, hepatic, smoker, pregnant, allergyIds, crClMlMin } = profile;
  return {
    unitSystem,
    sex,
    birthDate,
    weight: getWeightInput(profile.weightKg, unitSystem),
    ...getHeightInputs(profile.heightCm),
    clearance: crClMlMin === null ? '' : formatDecimalInput(crClMlMin),
    hepatic,
    smoker,
    pregnant,
    allergyIds,
  };
}

/** Returns the values that change when the form moves to `unitSystem`. Invalid text is kept. */
export function convertProfileFormUnits({ values, unitSystem, profile }) {
  const weightKg = parseWeight(values, profile?.weightKg).value;
  const heightCm = parseHeight(values, profile?.heightCm).value;
  return {
    unitSystem,
    ...(weightKg && { weight: getWeightInput(weightKg, unitSystem) }),
    ...(heightCm && getHeightInputs(heightCm)),
  };
}

function getBirthDateError(birthDate, todayDate) {
  if (!birthDate || birthDate < MIN_BIRTH_DATE) return 'Choose a date of birth.';
  return birthDate > todayDate ? 'The date of birth cannot be in the future.' : null;
}

/** Returns the schema that turns the form's values into the fields of a profile. */
export function createProfileFormSchema({ profile, todayDate }) {
  return z.transform((values, context) => {
    const { sex, birthDate, hepatic, smoker, allergyIds } = values;
    const weight = parseWeight(values, profile?.weightKg);
    const height = parseHeight(values, profile?.heightCm);
    const clearance = parseClearance(values.clearance);
    const messagesByField = {
      sex: sex === '' && 'Choose female or male.',
      birthDate: getBirthDateError(birthDate, todayDate),
      weight: weight.error,
      [values.unitSystem === 'metric' ? 'heightCm' : 'heightFeet']: height.error,
      clearance: clearance.error,
      allergyIds: allergyIds.length > MAX_ALLERGY_COUNT && `List at most ${MAX_ALLERGY_COUNT}.`,
    };
    for (const [field, message] of Object.entries(messagesByField)) {
      if (message) context.issues.push({ code: 'custom', path: [field], message, input: values });
    }

    return {
      sex,
      birthDate,
      weightKg: weight.value,
      heightCm: height.value,
      crClMlMin: clearance.value,
      hepatic,
      smoker,
      pregnant: sex === 'female' && values.pregnant,
      allergyIds,
    };
  });
}

/** A change of over 20% is more often a typing or unit mistake than a real one. */
export function isLargeWeightChange(previousKg, nextKg) {
  return Math.abs(nextKg - previousKg) > previousKg / 5;
}
