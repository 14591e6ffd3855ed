import {
  createPlan,
  endPlan,
  expandPlan,
  findNextOccurrence,
  getCurrentPlans,
  getDayRange,
  getLocalDate,
  mergeById,
  MINUTE_MS,
  revisePlan,
  simulatePlan,
} from '@dosewave/domain';

const VERDICT_RANKS = { ok: 0, caution: 1, danger: 2 };

/**
 * Returns the plan `documents` that saving `steps` writes, and the new version of each step.
 * A step of `editedPlans` that is no longer in `steps` is ended.
 */
export function createDraft(
  { steps, editedPlans, createId, timeZone, now },
  { userId, plans, intakes },
) {
  const taperId = editedPlans[0]?.taperId ?? (steps.length > 1 ? createId() : null);
  const stepDocuments = steps.map(({ seriesId, ...stepFields }) => {
    const fields = { ...stepFields, taperId };
    return seriesId === null
      ? [createPlan({ id: createId(), userId, fields, timeZone, now })]
      : revisePlan({ plans, seriesId, id: createId(), changes: fields, intakes, now });
  });
  const endedDocuments = editedPlans
    .filter(({ seriesId }) => steps.every((step) => step.seriesId !== seriesId))
    .flatMap(({ seriesId }) => endPlan({ plans, seriesId, now }));

  return {
    versions: stepDocuments.map(([version]) => version),
    documents: [...stepDocuments.flat(), ...endedDocuments],
  };
}

/** True for a new course that starts today after one of its times, and so is a dose short. */
function isShortenedCourse(plan) {
  const { previousPlanId, startDate, endDate, validFrom, timeZone } = plan;
  if (previousPlanId || !endDate || startDate !== getLocalDate(validFrom, timeZone)) return false;
  const { startAt } = getDayRange(startDate, timeZone);
  return (
    expandPlan({ plan: { ...plan, validFrom: startAt }, startAt, endAt: validFrom }).length > 0
  );
}

/**
 * Describes the patient's regimen as it would be once `steps` are saved: the `simulatePlan` result
 * of the step with the worst verdict, the plan's `nextDose`, and the number of current plans.
 */
export function previewDraft(options, records) {
  const { now } = options;
  let idCount = 0;
  const { versions, documents } = createDraft(
    { ...options, createId: () => `preview${idCount++}` },
    records,
  );
  const plans = mergeById(records.plans, documents);

  const [simulation] = versions
    .map((plan) => simulatePlan({ ...records, plans, plan, now }))
    .sort((first, second) => VERDICT_RANKS[second.verdict] - VERDICT_RANKS[first.verdict]);
  const draftPlans = plans.filter(({ seriesId }) =>
    versions.some((plan) => plan.seriesId === seriesId),
  );
  return {
    ...simulation,
    nextDose: findNextOccurrence({ plans: draftPlans, at: now - (now % MINUTE_MS) }),
    isShortenedCourse: isShortenedCourse(versions[0]),
    currentPlanCount: getCurrentPlans({ plans, now }).length,
  };
}
