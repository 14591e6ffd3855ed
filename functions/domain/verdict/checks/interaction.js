import { findInteractions } from '../../catalog/index.js';
import { HOUR_MS } from '../../time/index.js';
import { findAsNeededUse, findConcurrentUse, getOtherUse } from '../concurrentUse.js';
import { findDailyExcess } from '../dailyExcess.js';
import { createFinding, getDrugIds } from '../findings.js';
import { exceedsLimit } from '../totals.js';

const FINDING_SEVERITIES = { major: 'danger', moderate: 'caution', minor: 'info' };

/** An unknown amount may be above any threshold. */
function isAboveThreshold(context, { dose, takenDoses }, thresholdMg) {
  return (
    dose.amountMg === null || findDailyExcess(context, { dose, takenDoses }, thresholdMg) !== null
  );
}

/** Restricts another ingredient's use to the doses and plans above a daily amount. */
function getUseAboveThreshold(context, { ingredient, getDoses, planPeriods }, thresholdMg) {
  const takenDoses = getDoses();
  const highDoses = takenDoses.filter((dose) =>
    isAboveThreshold(context, { dose, takenDoses }, thresholdMg),
  );
  const highPlanPeriods = planPeriods.filter(({ plan, drug, unitCount }) => {
    const { amountMg } = drug.ingredients.find(
      ({ ingredientId }) => ingredientId === ingredient.id,
    );
    const doseCount = Math.max(1, plan.timesOfDay.length);
    return exceedsLimit(unitCount * doseCount * (amountMg ?? Infinity), thresholdMg);
  });
  return { ingredient, getDoses: () => highDoses, planPeriods: highPlanPeriods };
}

/** Returns the use of the other ingredient that a rule applies to, or null if it applies to none. */
function getAffectedUse({ context, exposure, ingredient, interaction }) {
  const otherUse = getOtherUse(context, exposure, ingredient);
  if (!interaction.aboveDailyMg) return otherUse;
  const { ingredientId, amountMg } = interaction.aboveDailyMg;
  if (ingredientId === ingredient.id) return getUseAboveThreshold(context, otherUse, amountMg);
  return isAboveThreshold(context, exposure, amountMg) ? otherUse : null;
}

/** Returns the nearest dose that is closer than the rule's gap. `drugA` is the other ingredient. */
function findShortGap({ exposure: { dose }, otherUse, interaction }) {
  const { minGapH, reverseMinGapH = minGapH } = interaction;
  if (!minGapH && !reverseMinGapH) return null;
  const getRequiredGapH = ({ at }) =>
    Math.max(at <= dose.at ? minGapH : 0, at >= dose.at ? reverseMinGapH : 0);
  const getGapH = ({ at }) => Math.abs(at - dose.at) / HOUR_MS;

  const [otherDose] = otherUse
    .getDoses()
    .filter((candidate) => getGapH(candidate) < getRequiredGapH(candidate))
    .sort((first, second) => getGapH(first) - getGapH(second));
  if (!otherDose) return null;
  return {
    gapH: getGapH(otherDose),
    minGapH: getRequiredGapH(otherDose),
    isOtherDoseLater: otherDose.at > dose.at,
    waitAfterH: minGapH ?? 0,
    drugIds: getDrugIds([dose, otherDose]),
  };
}

function checkInteraction(pair) {
  const { context, exposure, otherUse, interaction } = pair;
  const shortGap = findShortGap(pair);
  if (interaction.spacingOnly && !shortGap) return [];
  const concurrentUse = findConcurrentUse(context, exposure, otherUse);

  const severity = FINDING_SEVERITIES[interaction.severity];
  const { summary, mechanism, advice, sourceRefs } = interaction;
  const finding = createFinding(exposure, {
    kind: 'interaction',
    ingredientIds: [exposure.ingredient.id, otherUse.ingredient.id],
    summary,
    mechanism,
    advice,
    sourceRefs,
  });
  if (shortGap) {
    const spacingSeverity = concurrentUse && severity === 'danger' ? 'danger' : 'caution';
    return [{ ...finding, ...shortGap, rule: 'spacing', severity: spacingSeverity }];
  }
  if (concurrentUse) return [{ ...finding, ...concurrentUse, rule: 'interaction', severity }];
  // A rescue drug such as nitroglycerin can be needed at any moment.
  const asNeededUse = severity === 'danger' && findAsNeededUse(exposure, otherUse);
  return asNeededUse
    ? [{ ...finding, ...asNeededUse, rule: 'interaction', severity: 'caution' }]
    : [];
}

function getOtherIngredients({ timeline }, exposure) {
  return timeline.ingredients.filter((ingredient) => ingredient !== exposure.ingredient);
}

/** Applies every interaction rule between one ingredient of the dose and the patient's others. */
export function checkInteractions(context, exposure) {
  return getOtherIngredients(context, exposure).flatMap((ingredient) => {
    const ingredientIds = [ingredient.id, exposure.ingredient.id];
    return findInteractions({ catalog: context.catalog, ingredientIds }).flatMap((interaction) => {
      const otherUse = getAffectedUse({ context, exposure, ingredient, interaction });
      return otherUse ? checkInteraction({ context, exposure, otherUse, interaction }) : [];
    });
  });
}

/** Reports another active ingredient of a class that should not be doubled. */
export function checkDuplicateTherapy(context, exposure) {
  const classIds = exposure.ingredient.classIds.filter(
    (classId) => context.catalog.getClass(classId)?.isDuplicateTherapy,
  );
  return getOtherIngredients(context, exposure).flatMap((ingredient) => {
    const classId = classIds.find((id) => ingredient.classIds.includes(id));
    const concurrentUse =
      classId && findConcurrentUse(context, exposure, getOtherUse(context, exposure, ingredient));
    if (!concurrentUse) return [];
    return createFinding(exposure, {
      ...concurrentUse,
      kind: 'overlap',
      rule: 'duplicateTherapy',
      severity: 'caution',
      classId,
      ingredientIds: [exposure.ingredient.id, ingredient.id],
      sourceRefs: [exposure.ingredient.sourceRef],
    });
  });
}
