import { getActivityReason } from '../curve/activity.js';
import { containsInstant } from '../curve/planPeriods.js';
import { getDrugIds } from './findings.js';

function containsIngredient(drug, ingredient) {
  return drug.ingredients.some(({ ingredientId }) => ingredientId === ingredient.id);
}

/**
 * Returns the doses and plan periods of another ingredient. Two ingredients of one
 * product never interact, so a product that combines the same pair as the dose is left out.
 */
export function getOtherUse(context, exposure, ingredient) {
  const isCombinedInDose = containsIngredient(exposure.dose.drug, ingredient);
  const isSeparateProduct = ({ drug }) =>
    !(isCombinedInDose && containsIngredient(drug, exposure.ingredient));
  return {
    ingredient,
    getDoses: () => context.getOtherDoses(ingredient).filter(isSeparateProduct),
    planPeriods: context.getPlanPeriods(ingredient).filter(isSeparateProduct),
  };
}

/** Finds a dose or plan that starts after the dose, while the dose's ingredient is still active. */
function findLaterUse({ profile }, exposure, { doses, planPeriods }) {
  const { ingredient, dose, takenDoses, assumedDoses } = exposure;
  const [nextUse] = [...doses, ...planPeriods.map(({ drug, startAt }) => ({ drug, at: startAt }))]
    .filter(({ at }) => at > dose.at)
    .sort((first, second) => first.at - second.at);
  if (!nextUse) return null;
  const ownDoses = [...assumedDoses, ...takenDoses].filter(({ at }) => at <= dose.at);
  const isActive = getActivityReason({ ingredient, profile, doses: ownDoses, at: nextUse.at });
  return isActive ? { activityReason: 'later', drugIds: getDrugIds([dose, nextUse]) } : null;
}

/**
 * Returns `{ activityReason, drugIds }` if another ingredient acts at the same time as the dose,
 * else null. The reason is `plan`, `later`, or one of `getActivityReason`.
 */
export function findConcurrentUse(context, exposure, { ingredient, getDoses, planPeriods }) {
  const { dose } = exposure;
  const scheduledPeriods = planPeriods.filter(({ isScheduled }) => isScheduled);
  const currentPeriods = scheduledPeriods.filter((period) => containsInstant(period, dose.at));
  if (currentPeriods.length > 0) {
    return { activityReason: 'plan', drugIds: getDrugIds([dose, ...currentPeriods]) };
  }

  const doses = getDoses();
  const { profile } = context;
  const activityReason = getActivityReason({ ingredient, profile, doses, at: dose.at });
  if (!activityReason)
    return findLaterUse(context, exposure, { doses, planPeriods: scheduledPeriods });
  const latestDose = doses.filter(({ at }) => at <= dose.at).at(-1);
  return { activityReason, drugIds: getDrugIds([dose, latestDose]) };
}

/** Returns `{ activityReason, drugIds }` if the other ingredient has a current as-needed plan. */
export function findAsNeededUse({ dose }, { planPeriods }) {
  const periods = planPeriods.filter(
    (period) => !period.isScheduled && containsInstant(period, dose.at),
  );
  if (periods.length === 0) return null;
  return { activityReason: 'asNeeded', drugIds: getDrugIds([dose, ...periods]) };
}
