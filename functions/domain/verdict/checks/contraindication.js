import { findDailyExcess } from '../dailyExcess.js';
import { createFinding } from '../findings.js';

const HEPATIC_LEVELS = ['none', 'mild', 'moderate', 'severe'];

const CONDITION_TESTS = {
  pregnant: ({ profile }) => profile.pregnant,
  smoker: ({ profile }) => profile.smoker,
  sex: ({ profile }, sex) => profile.sex === sex,
  crClBelow: ({ profile }, clearance) => (profile.crClMlMin ?? Infinity) < clearance,
  crClAtLeast: ({ profile }, clearance) => (profile.crClMlMin ?? -Infinity) >= clearance,
  hepaticAtLeast: ({ profile }, level) =>
    HEPATIC_LEVELS.indexOf(profile.hepatic) >= HEPATIC_LEVELS.indexOf(level),
  ageBelow: ({ ageYears }, years) => ageYears < years,
  ageAtLeast: ({ ageYears }, years) => ageYears >= years,
};

function meetsCondition(context, { when }) {
  return Object.entries(when).every(([name, value]) => CONDITION_TESTS[name](context, value));
}

function exceedsConditionDose(context, exposure, { aboveDailyMg }) {
  return !aboveDailyMg || findDailyExcess(context, exposure, aboveDailyMg) !== null;
}

/** Reports each condition of the ingredient's label that the profile meets. */
export function checkConditions(context, exposure) {
  if (!context.profile) return [];
  return exposure.ingredient.conditions.flatMap((condition, conditionIndex) => {
    if (!meetsCondition(context, condition)) return [];
    if (!exceedsConditionDose(context, exposure, condition)) return [];
    return createFinding(exposure, {
      kind: 'contraindication',
      rule: 'condition',
      severity: condition.severity,
      conditionIndex,
      when: condition.when,
      aboveDailyMg: condition.aboveDailyMg ?? null,
      crClMlMin: context.profile.crClMlMin ?? null,
      advice: condition.advice,
      sourceRefs: [condition.sourceRef],
    });
  });
}

/** An allergy to one member of an allergy group, such as the penicillins, covers the others. */
function matchesAllergy(catalog, ingredient, allergyId) {
  if (allergyId === ingredient.id || ingredient.classIds.includes(allergyId)) return true;
  return (catalog.getIngredient(allergyId)?.classIds ?? []).some(
    (classId) => ingredient.classIds.includes(classId) && catalog.getClass(classId)?.isAllergyGroup,
  );
}

/** Reports each ingredient that matches an allergy. Creams and eye drops are included. */
export function checkAllergies({ catalog, profile, drug }) {
  return (drug?.ingredients ?? []).flatMap(({ ingredientId }) => {
    const ingredient = catalog.getIngredient(ingredientId);
    const allergyId =
      ingredient && profile?.allergyIds?.find((id) => matchesAllergy(catalog, ingredient, id));
    if (!allergyId) return [];
    return createFinding(
      { ingredient, dose: { drug } },
      {
        kind: 'contraindication',
        rule: 'allergy',
        severity: 'danger',
        allergyId,
        sourceRefs: [ingredient.sourceRef],
      },
    );
  });
}
