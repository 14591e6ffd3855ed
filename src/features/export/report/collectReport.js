import {
  addDays,
  getBandTime,
  getCurrentPlans,
  getCurves,
  getDayRange,
  getExpiryStatus,
  getInsights,
  getLocalDate,
  getPastPlans,
  getScheduledIngredients,
  getSources,
  groupBy,
} from '@dosewave/domain';

/** Over more days, a curve's daily peaks merge at the size of a printed chart. */
export const CHART_DAY_COUNT = 7;

/** The adherence section counts these. */
const OMITTED_ALERT_KINDS = ['missed', 'subtherapeutic'];

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Returns the plans that ended in the period, each with its actual `endDate`. */
function getEndedPlans({ plans, timeZone, now }, period) {
  return getPastPlans({ plans, now })
    .map((plan) => {
      const stopDate = getLocalDate(Math.min(plan.validUntil ?? now, now), timeZone);
      return {
        ...plan,
        endDate: plan.endDate && plan.endDate < stopDate ? plan.endDate : stopDate,
      };
    })
    .filter(({ startDate, endDate }) => endDate >= period.dates[0] && endDate >= startDate);
}

/** An interaction has one topic for both of its drugs; each overdose keeps its own figures. */
function getAlertTopic({ kind, severity, title, message, drugIds }) {
  const subjectsByKind = { interaction: [...drugIds].sort().join(), sideEffect: title };
  return [kind, severity, subjectsByKind[kind] ?? [title, message, ...drugIds].join()].join();
}

/** Returns the period's alerts that still hold: the latest of each topic, with the topic's count. */
function getReportedAlerts(alerts, { startAt }) {
  const periodAlerts = alerts.filter(
    ({ kind, resolvedAt, lastOccurredAt }) =>
      !resolvedAt && lastOccurredAt >= startAt && !OMITTED_ALERT_KINDS.includes(kind),
  );
  return [...groupBy(periodAlerts, getAlertTopic).values()].map((group) => ({
    ...group[0],
    repeatCount: group.reduce((total, alert) => total + alert.repeatCount, 0),
    createdAt: Math.min(...group.map((alert) => alert.createdAt)),
  }));
}

/** Returns `[{ name, curve?, bandTime? }]` for each ingredient that has either. */
async function collectLevels(records, { period, chartRange, onProgress }) {
  const entries = getScheduledIngredients({ ...records, ...period });
  const levelsById = new Map();
  for (const [index, entry] of entries.entries()) {
    onProgress(index, entries.length);
    await yieldToEventLoop();
    const { id, name } = entry.ingredient;
    levelsById.set(id, { name, bandTime: getBandTime({ ...records, ...entry }) });
  }
  for (const curve of getCurves({ ...records, ...chartRange })) {
    levelsById.set(curve.ingredientId, {
      ...levelsById.get(curve.ingredientId),
      name: curve.name,
      curve,
    });
  }
  const levels = [...levelsById.values()];
  return [...levels.filter(({ curve }) => curve), ...levels.filter(({ curve }) => !curve)];
}

/** Returns the references of each drug's label and of the models behind its curves. */
function getDrugSourceRefs(catalog, drugId) {
  const drug = catalog.getDrug(drugId);
  if (!drug?.covered) return [drug?.sourceRef];
  const models = drug.ingredients.map(({ ingredientId }) =>
    catalog.getModel(ingredientId, drug.release),
  );
  return [drug.sourceRef, ...models.flatMap((model) => model?.sourceRefs ?? [])];
}

/**
 * Adds the report's figures to `records`, which are the arguments of `getInsights` with `profile`
 * and `alerts` in the order of `mergeAlerts`. It calls `onProgress(index, count)` and
 * lets the screen draw before each ingredient.
 */
export async function collectReport(records, onProgress) {
  const { catalog, timeZone, now } = records;
  const insights = getInsights(records);
  const { period } = insights;
  const chartStartDate = addDays(period.dates.at(-1), 1 - CHART_DAY_COUNT);
  const chartRange = { startAt: getDayRange(chartStartDate, timeZone).startAt, endAt: now };
  const currentPlans = getCurrentPlans(records);
  const endedPlans = getEndedPlans(records, period);
  const alerts = getReportedAlerts(records.alerts, period);
  const drugRecords = [
    ...currentPlans,
    ...endedPlans,
    ...insights.drugs,
    ...insights.unscheduledUses,
  ];

  return {
    ...records,
    insights,
    currentPlans,
    endedPlans,
    alerts,
    levels: await collectLevels(records, { period, chartRange, onProgress }),
    expiry: getExpiryStatus({ deviceInfo: catalog.deviceInfo, now }),
    sources: getSources(catalog, [
      ...drugRecords.flatMap(({ drugId }) => getDrugSourceRefs(catalog, drugId)),
      ...alerts.flatMap((alert) => alert.sourceRefs),
    ]).sort((first, second) => first.title.localeCompare(second.title)),
  };
}
