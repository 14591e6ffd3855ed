import { getUniqueValues, groupBy } from '../collections.js';
import { containsInstant } from '../curve/planPeriods.js';
import { getLocalDate } from '../time/index.js';
import { getLimitWindowMs } from '../verdict/checks/weekly.js';
import { describeFinding } from '../verdict/describeFinding.js';
import { isDanger } from '../verdict/findings.js';
import { getFindings } from '../verdict/getFindings.js';
import { findAsNeededPlan, isOnSchedule, isPlannedAmount } from '../verdict/schedule.js';
import { getDosesNear } from '../verdict/totals.js';

const ALERT_KINDS = ['overdose', 'interaction', 'contraindication'];

/** All overdose findings of a dose share an alert; each label condition has its own. */
function getTopic({ kind, rule, conditionIndex = '', ingredientIds }) {
  if (kind === 'overdose') return kind;
  const name = kind === 'contraindication' ? `${rule}${conditionIndex}` : kind;
  return [name, ...[...ingredientIds].sort()].join('_');
}

function getScheduledPlanIds({ dose, getPlanPeriods }, ingredient) {
  return getPlanPeriods(ingredient)
    .filter((period) => period.isScheduled && containsInstant(period, dose.plannedAt ?? dose.at))
    .map(({ plan }) => plan.id);
}

/** Returns the id of the plan whose amount a dose keeps to, or null for an off-plan dose. */
function findFollowedPlanId({ plans, getPlanPeriods }, ingredient, dose) {
  if (isPlannedAmount(plans, dose)) return dose.planId;
  return findAsNeededPlan(getPlanPeriods(ingredient), dose)?.id ?? null;
}

/** An excess belongs to the latest dose that left the schedule, or else to the plans themselves. */
function getExcessOriginIds(context, { ingredient, dose, takenDoses }) {
  const distanceMs = getLimitWindowMs(dose.drug);
  const offScheduleDose = getDosesNear(takenDoses, dose.at, distanceMs)
    .filter((other) => !isOnSchedule(context.plans, other))
    .at(-1);
  if (offScheduleDose) return [offScheduleDose.id];
  return [dose.planId, ...getScheduledPlanIds(context, ingredient)];
}

/**
 * Each off-plan danger has its own alert. Off-plan cautions on one topic share an alert for the
 * calendar month (UTC), or a user with no plans would get a new one at every dose.
 */
function getOffPlanOriginIds({ dose }, finding, offPlanDose) {
  return [isDanger(finding) ? offPlanDose.id : getLocalDate(dose.at, 'UTC').slice(0, 7)];
}

/**
 * Returns the ids of the intake or the plan versions that a finding stems from. Doses with the
 * same origin share one alert, whichever drug of an interacting pair they are for.
 */
function getOriginIds(context, finding) {
  const { catalog, exposures, getOtherDoses } = context;
  const [ingredientId, otherIngredientId] = finding.ingredientIds;
  const exposure = exposures.find(({ ingredient }) => ingredient.id === ingredientId);
  // A cream or eye drop has no exposure, and only an allergy as a finding.
  if (!exposure) return [context.dose.planId ?? context.dose.id];
  const { dose } = exposure;
  const isExcess = finding.kind === 'overdose' || (finding.aboveDailyMg && isDanger(finding));
  if (isExcess) return getExcessOriginIds(context, exposure);
  const planId = findFollowedPlanId(context, exposure.ingredient, dose);
  if (!planId) return getOffPlanOriginIds(context, finding, dose);

  const planIds = [planId, ...getScheduledPlanIds(context, exposure.ingredient)];
  if (!otherIngredientId) return planIds;
  const otherIngredient = catalog.getIngredient(otherIngredientId);
  const otherPlanIds = getScheduledPlanIds(context, otherIngredient);
  const otherDose = getOtherDoses(otherIngredient).at(-1);
  if (otherPlanIds.length > 0 || !otherDose) return [...planIds, ...otherPlanIds];
  const otherPlanId = findFollowedPlanId(context, otherIngredient, otherDose);
  return otherPlanId ? [...planIds, otherPlanId] : getOffPlanOriginIds(context, finding, otherDose);
}

/** Returns one cause for each overdose, interaction or contraindication of a taken dose. */
export function getVerdictCauses(context) {
  const alertFindings = getFindings(context).filter(
    ({ kind, severity }) => ALERT_KINDS.includes(kind) && severity !== 'info',
  );
  return [...groupBy(alertFindings, getTopic)].map(([topic, findings]) => {
    const [finding] = findings;
    const { catalog, dose } = context;
    const { title, message, advice } = describeFinding({ catalog, finding, isTaken: true });
    const originIds = findings
      .filter(({ severity }) => severity === finding.severity)
      .flatMap((worstFinding) => getOriginIds(context, worstFinding));
    return {
      idParts: [topic, finding.severity, ...getUniqueValues(originIds).sort()],
      at: dose.at,
      kind: finding.kind,
      severity: finding.severity,
      title,
      message,
      advice,
      findings,
      drugIds: getUniqueValues(findings.flatMap(({ drugIds }) => drugIds)),
      sourceRefs: getUniqueValues(findings.flatMap(({ sourceRefs }) => sourceRefs)),
    };
  });
}
