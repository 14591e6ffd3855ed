import { formatInSentence } from '../../catalog/index.js';
import { getUniqueValues } from '../../collections.js';
import { formatList } from '../../text.js';
import { DAY_MS, getAgeYears } from '../../time/index.js';
import { dependsOnClearance } from '../../verdict/checks/unchecked.js';
import { createDoseContext } from '../../verdict/doseContext.js';
import { indexPatient } from '../../verdict/indexPatient.js';
import { DEFAULT_ADULT_AGE_YEARS, isChild } from '../../verdict/limitScopes.js';

const RECENT_USE_MS = 7 * DAY_MS;
const MAX_CHILD_WEIGHT_AGE_MS = 90 * DAY_MS;

/** Returns the context of one unit of each drug in use, without its history. */
function getDrugContexts({ catalog, profile, intakes, currentPlans, now }) {
  const recentIntakes = intakes.filter(
    ({ at, status }) => at > now - RECENT_USE_MS && status === 'taken',
  );
  const patient = indexPatient(
    { catalog, profile, intakes: [], plans: [], now },
    { startAt: now, endAt: now },
  );
  return getUniqueValues([...currentPlans, ...recentIntakes].map(({ drugId }) => drugId)).map(
    (drugId) => createDoseContext(patient, { drugId, unitCount: 1, at: now }),
  );
}

function selectIngredients(records, isAffected) {
  const exposures = getDrugContexts(records).flatMap((context) =>
    context.exposures.filter((exposure) => isAffected(context, exposure)),
  );
  return getUniqueValues(exposures.map(({ ingredient }) => ingredient));
}

function formatNames(ingredients) {
  return formatList(ingredients.map(({ name }) => formatInSentence(name)));
}

/** Asks an adult for a creatinine clearance when a drug in use depends on it. */
export function recommendClearance(records) {
  const { profile, now } = records;
  const isAdult = getAgeYears(profile.birthDate, now) >= DEFAULT_ADULT_AGE_YEARS;
  if (!isAdult || Number.isFinite(profile.crClMlMin)) return [];
  const ingredients = selectIngredients(records, (_, exposure) => dependsOnClearance(exposure));
  if (ingredients.length === 0) return [];
  return [
    {
      idParts: [],
      rule: 'clearance',
      text: 'Add your kidney function',
      reason: `It can change the results for ${formatNames(ingredients)}. A recent blood test (creatinine) gives the value.`,
      sourceRefs: ingredients.map(({ sourceRef }) => sourceRef),
      action: { type: 'editProfile' },
    },
  ];
}

/** Asks for a child's current weight once the recorded one is over 90 days old. */
export function recommendChildWeight(records) {
  const { profile, now } = records;
  if (now - profile.weightUpdatedAt <= MAX_CHILD_WEIGHT_AGE_MS) return [];
  const ingredients = selectIngredients(records, isChild);
  if (ingredients.length === 0) return [];
  return [
    {
      idParts: [String(profile.weightUpdatedAt)],
      rule: 'childWeight',
      text: 'Update the weight in the profile',
      reason: `It was entered over 3 months ago, and a child’s results for ${formatNames(ingredients)} depend on it.`,
      sourceRefs: ingredients.map(({ sourceRef }) => sourceRef),
      action: { type: 'editProfile' },
    },
  ];
}
