import { groupBy } from '../collections.js';
import { getDaysBetween, getLocalDate } from '../time/index.js';
import { forecastSupply } from './forecastSupply.js';
import { getRemainingUnitCount } from './unitCounts.js';

export const DEFAULT_REFILL_LEAD_DAYS = 7;

const UNKNOWN_FORECAST = { outlook: 'unknown', runOutAt: null };

function createSupply({ timeZone, ...records }) {
  const { drug, inventory, intakes, now } = records;
  const remainingUnitCount = getRemainingUnitCount(records);
  const { outlook, runOutAt } =
    remainingUnitCount === null
      ? UNKNOWN_FORECAST
      : forecastSupply({ ...records, remainingUnitCount });
  const runOutDate = runOutAt === null ? null : getLocalDate(runOutAt, timeZone);
  const remainingDayCount = runOutDate && getDaysBetween(getLocalDate(now, timeZone), runOutDate);
  const leadDays = inventory.refillLeadDays ?? DEFAULT_REFILL_LEAD_DAYS;

  return {
    drug,
    inventory,
    remainingUnitCount,
    outlook,
    runOutDate,
    remainingDayCount,
    isLow: runOutDate !== null && remainingDayCount <= leadDays,
    changedAt: intakes
      .filter(({ plannedAt }) => plannedAt === null)
      .reduce((latestAt, { at }) => Math.max(latestAt, at), inventory.countedAt),
  };
}

/**
 * Returns one supply for each inventory whose drug the catalog has.
 *
 * - `remainingUnitCount` is null and `outlook` is `unknown` while intakes since the count are
 *   missing; `forecastSupply` lists the other outlooks. `earlierUsages` is keyed by drug id.
 * - `runOutDate` is the first day that is not fully covered, `remainingDayCount` days from today.
 * - `changedAt` is the time of the count or of the last unscheduled dose.
 */
export function getSupplies({
  catalog,
  plans,
  intakes,
  inventories = [],
  earlierUsages = {},
  historyStartAt = -Infinity,
  isHistoryComplete = true,
  timeZone,
  now,
}) {
  if (inventories.length === 0) return [];
  const intakesByDrugId = groupBy(intakes, ({ drugId }) => drugId);
  return inventories
    .filter(({ drugId }) => catalog.getDrug(drugId) !== null)
    .map((inventory) =>
      createSupply({
        drug: catalog.getDrug(inventory.drugId),
        inventory,
        plans,
        intakes: intakesByDrugId.get(inventory.drugId) ?? [],
        earlierUsage: earlierUsages[inventory.drugId],
        historyStartAt: isHistoryComplete ? historyStartAt : Infinity,
        timeZone,
        now,
      }),
    );
}
