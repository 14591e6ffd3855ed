import { getUnitCount } from '../curve/doses.js';
import { DAY_MS } from '../time/index.js';

/** A dose that is entered, edited or undone this long before a refill still changes the count. */
const REFILL_CORRECTION_WINDOW_MS = 7 * DAY_MS;

/** Removes the binary rounding error of a sum such as 0.1 + 0.2. */
export const roundUnitCount = (unitCount) => Math.round(unitCount * 1e6) / 1e6;

/** Returns the units of `drug` that were taken in `[startAt, endAt)`. */
export function sumTakenUnits({ drug, intakes, startAt, endAt = Infinity }) {
  return intakes
    .filter(({ drugId, status }) => drugId === drug.id && status === 'taken')
    .filter(({ at }) => at >= startAt && at < endAt)
    .reduce((total, intake) => total + getUnitCount(drug, intake), 0);
}

/**
 * Returns the counted units minus those taken since, at least 0, or null if some of those intakes
 * are unknown. `intakes` are complete from `historyStartAt`. For an older count, `earlierUsage` is
 * `{ startAt, endAt, unitCount }`: the units taken from the count to an instant inside the history.
 */
export function getRemainingUnitCount({ drug, inventory, intakes, historyStartAt, earlierUsage }) {
  const { countedAt } = inventory;
  const usesEarlierUsage = countedAt < historyStartAt && earlierUsage?.startAt === countedAt;
  const earlier = usesEarlierUsage ? earlierUsage : { endAt: countedAt, unitCount: 0 };
  const takenUnitCount =
    earlier.unitCount + sumTakenUnits({ drug, intakes, startAt: earlier.endAt });

  const remainingUnitCount = roundUnitCount(inventory.unitCount - takenUnitCount);
  // Unknown intakes can only lower the count, so an empty supply needs no complete history.
  if (remainingUnitCount <= 0) return 0;
  return earlier.endAt >= historyStartAt ? remainingUnitCount : null;
}

/**
 * Returns the `unitCount` and `countedAt` of an inventory after `addedUnitCount` join a supply with
 * a known count. The count moves forward in time, so that it stays inside the cached history.
 */
export function addRefill({ supply, intakes, addedUnitCount, now }) {
  const { drug, inventory, remainingUnitCount } = supply;
  const countedAt = Math.max(inventory.countedAt, now - REFILL_CORRECTION_WINDOW_MS);
  const takenUnitCount = sumTakenUnits({ drug, intakes, startAt: countedAt });
  return {
    countedAt,
    unitCount: roundUnitCount(remainingUnitCount + addedUnitCount + takenUnitCount),
  };
}
