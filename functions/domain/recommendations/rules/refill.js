import { formatDrugName } from '../../catalog/index.js';
import { describeSupply, getSupplies } from '../../inventory/index.js';

/** Reports each supply that runs out within its `refillLeadDays`, soonest first. */
export function recommendRefill(records) {
  return getSupplies(records)
    .filter(({ isLow, inventory }) => isLow && inventory.refillLeadDays !== null)
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount)
    .map((supply) => {
      const { drug, inventory, remainingDayCount } = supply;
      const { amount, forecast } = describeSupply(supply);
      const stage = remainingDayCount <= 1 ? 'lastDay' : 'low';
      return {
        // A dismissal lasts until the last covered day, or until the next count or refill.
        idParts: [drug.id, inventory.countedAt, inventory.unitCount, stage],
        rule: 'refill',
        text: `Get a refill of ${formatDrugName(drug)}`,
        reason: `${amount}. ${forecast}.`,
        sourceRefs: [],
        action: { type: 'openInventory' },
      };
    });
}
