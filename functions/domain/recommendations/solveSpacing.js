import { getUniqueValues } from '../collections.js';
import { HOUR_MS, MINUTE_MS } from '../time/index.js';
import { isSatisfied, moveSlot } from './spacingConstraints.js';

const EARLIEST_TIME_MS = 6 * HOUR_MS;
const LATEST_TIME_MS = 23 * HOUR_MS;
const GRID_STEP_MS = 30 * MINUTE_MS;
const GRID_TIMES_MS = Array.from(
  { length: (LATEST_TIME_MS - EARLIEST_TIME_MS) / GRID_STEP_MS + 1 },
  (_, index) => EARLIEST_TIME_MS + index * GRID_STEP_MS,
);

/** Added for each moved dose, so that of two equal total shifts the one with fewer moves wins. */
const MOVE_COST_MS = MINUTE_MS;

/** Bounds the search, which is exponential when no schedule exists. */
const MAX_NODE_COUNT = 1000;

/** Returns the waking times for `slot` that keep its gaps to the moved slots. */
function getMoves({ constraints, slot, timesMs, movedSlots }) {
  const ownConstraints = constraints.filter(
    ({ first, second }) => first === slot || second === slot,
  );
  const boundaryTimesMs = ownConstraints
    .filter(({ interaction }) => interaction !== null)
    .flatMap(({ first, second, minGapMs, reverseMinGapMs }) =>
      first === slot
        ? [timesMs[second.index] - minGapMs, timesMs[second.index] + reverseMinGapMs]
        : [timesMs[first.index] + minGapMs, timesMs[first.index] - reverseMinGapMs],
    );
  const fixedConstraints = ownConstraints.filter(
    ({ first, second }) => movedSlots.includes(first) || movedSlots.includes(second),
  );
  return getUniqueValues([...GRID_TIMES_MS, ...boundaryTimesMs])
    .filter(
      (timeMs) => timeMs >= EARLIEST_TIME_MS && timeMs <= LATEST_TIME_MS && timeMs !== slot.timeMs,
    )
    .map((timeMs) => ({
      costMs: Math.abs(timeMs - slot.timeMs) + MOVE_COST_MS,
      timesMs: moveSlot(timesMs, slot, timeMs),
    }))
    .filter((move) =>
      fixedConstraints.every((constraint) => isSatisfied(constraint, move.timesMs)),
    );
}

/**
 * Returns the times of day (ms, by slot index) that satisfy all constraints with the smallest total
 * shift, or null if none is found. Doses move only to times from 06:00 to 23:00.
 *
 * Branch and bound: one slot of a violated constraint has to move, and each slot moves once.
 */
export function solveSpacing({ slots, constraints }) {
  let best = { timesMs: null, costMs: Infinity };
  let nodeCount = 0;

  function searchMoves({ timesMs, costMs, movedSlots }) {
    nodeCount += 1;
    const violated = constraints.find((constraint) => !isSatisfied(constraint, timesMs));
    if (!violated) {
      best = { timesMs, costMs };
      return;
    }
    // Moves that satisfy the constraint come first, which gives a bound early.
    const moves = [violated.second, violated.first]
      .filter((slot) => !movedSlots.includes(slot))
      .flatMap((slot) =>
        getMoves({ constraints, slot, timesMs, movedSlots }).map((move) => ({
          timesMs: move.timesMs,
          costMs: costMs + move.costMs,
          movedSlots: [...movedSlots, slot],
          rank: isSatisfied(violated, move.timesMs) ? 0 : 1,
        })),
      )
      .sort((first, second) => first.rank - second.rank || first.costMs - second.costMs);
    for (const move of moves) {
      if (move.costMs < best.costMs && nodeCount < MAX_NODE_COUNT) searchMoves(move);
    }
  }

  searchMoves({ timesMs: slots.map(({ timeMs }) => timeMs), costMs: 0, movedSlots: [] });
  return best.timesMs;
}
