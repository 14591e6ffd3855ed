import { groupBy } from '../collections.js';
import { getCurrentPlans, revisePlan } from '../plans/index.js';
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

/** Simulates each changed plan with the other changes applied; returns `{ verdict, findings }`. */
export function simulateScheduleChanges({ changes, ...records }) {
  const currentPlans = getCurrentPlans(records);
  const findings = changes.flatMap((change) => {
    const documents = applyScheduleChanges({
      ...records,
      changes: changes.filter((other) => other !== change),
      createId: (seriesId) => `${seriesId}_preview`,
    });
    const plansById = new Map([...records.plans, ...documents].map((plan) => [plan.id, plan]));
    const plan = currentPlans.find(({ seriesId }) => seriesId === change.seriesId);
    return simulatePlan({
      ...records,
      plans: [...plansById.values()],
      plan: { ...plan, timesOfDay: change.timesOfDay },
    }).findings;
  });
  return { verdict: getVerdict(findings), findings: rankFindings(findings) };
}
