import { DAY_MS, getLookBackMs } from '@dosewave/domain';

/** A plan edit that was made offline longer ago than this changes no older alert. */
const MAX_PLAN_EDIT_AGE_MS = 30 * DAY_MS;

const RANGE_GETTERS = {
  intakes({ drugId, at, plannedAt }, { catalog, profile }) {
    const times = [at, plannedAt ?? at];
    const endAt = Math.max(...times) + getLookBackMs({ catalog, profile, drugId });
    return { startAt: Math.min(...times) - DAY_MS, endAt };
  },
  plans({ updatedAt }, { now }) {
    return { startAt: Math.max(updatedAt, now - MAX_PLAN_EDIT_AGE_MS) - DAY_MS, endAt: Infinity };
  },
  profiles: (profile, { now }) => ({ startAt: now - DAY_MS, endAt: Infinity }),
  symptoms: ({ at }) => ({ startAt: at, endAt: at }),
};

/** A range that reaches the present has no end, since an intake can be recorded ahead of time. */
function extendToPresent({ startAt, endAt }, now) {
  return endAt < now
    ? { startAt, endAt }
    : { startAt: Math.min(startAt, now - DAY_MS), endAt: Infinity };
}

/**
 * Returns the time ranges in which a write to `collection` can create or resolve an alert: one, or
 * two if an edit moved a record far in time. `before` or `after` is null for a create or a delete.
 */
export function getAffectedRanges({ collection, before, after }, { catalog, profile, now }) {
  // A plan edit changes nothing before its own time. Deriving earlier alerts again would check old
  // doses against today's profile.
  const records = collection === 'plans' ? [after ?? before] : [before, after];
  const [first, second = first] = records
    .filter(Boolean)
    .map((record) => RANGE_GETTERS[collection](record, { catalog, profile, now }))
    .map((range) => extendToPresent(range, now))
    .sort((left, right) => left.startAt - right.startAt);
  if (second.startAt > first.endAt) return [first, second];
  return [{ startAt: first.startAt, endAt: Math.max(first.endAt, second.endAt) }];
}
