import { groupBy, mergeById } from '../collections.js';
import { findNextOccurrence, getCurrentPlans, revisePlan } from '../plans/index.js';
import { getLocalTime } from '../time/index.js';
import { getVerdict, rankFindings } from '../verdict/findings.js';
import { simulatePlan } from '../verdict/simulatePlan.js';

/** Returns `{ seriesId, drugId, timesOfDay, moves }` for each plan whose times `timesMs` changes. */
export function getScheduleChanges(slots, timesMs) {
  return [...groupBy(slots, ({ plan }) => plan)]
    .map(([{ seriesId, drugId }, planSlots]) => {
      const times = planSlots.map(({ index, time }) => ({
        fromTime: time,
        toTime: getLocalTime(timesMs[index], 'UTC'),
      }));
      return {
        seriesId,
        drugId,
        timesOfDay: times.map(({ toTime }) => toTime).sort(),
        moves: times.filter(({ fromTime, toTime }) => fromTime !== toTime),
      };
    })
    .filter(({ moves }) => moves.length > 0);
}

/** Returns the plan documents to write together. `createId` gives each new version's id. */
export function applyScheduleChanges({ plans, intakes, changes, createId, now }) {
  return changes.flatMap(({ seriesId, timesOfDay }) =>
    revisePlan({ plans, seriesId, id: createId(seriesId), changes: { timesOfDay }, intakes, now }),
  );
}

function getChangedPlans(records, changes) {
  const createId = (seriesId) => `${seriesId}_preview`;
  const documents = applyScheduleChanges({ ...records, changes, createId });
  return mergeById(records.plans, documents);
}

/**
 * Simulates each changed plan with the other changes applied. Returns the `verdict`, the `findings`
 * and `nextDoseTimes`: for each change, the instant of its plan's next dose, or null.
 */
export function simulateScheduleChanges({ changes, ...records }) {
  const currentPlans = getCurrentPlans(records);
  const findings = changes.flatMap(({ seriesId, timesOfDay }) => {
    const otherChanges = changes.filter((change) => change.seriesId !== seriesId);
    const plan = { ...currentPlans.find((current) => current.seriesId === seriesId), timesOfDay };
    return simulatePlan({ ...records, plans: getChangedPlans(records, otherChanges), plan })
      .findings;
  });
  const changedPlans = getChangedPlans(records, changes);
  const nextDoseTimes = changes.map(({ seriesId }) => {
    const plans = changedPlans.filter((plan) => plan.seriesId === seriesId);
    return findNextOccurrence({ plans, at: records.now })?.at ?? null;
  });
  return { verdict: getVerdict(findings), findings: rankFindings(findings), nextDoseTimes };
}
