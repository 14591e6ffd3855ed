import { formatInSentence } from '../../catalog/index.js';
import { groupBy } from '../../collections.js';
import { addDays, getDaysBetween, getLocalDate } from '../../time/index.js';

/** Returns the unbroken run of days with an intake that ends today or yesterday, or null. */
function getCurrentRun(intakes, { timeZone, now }) {
  const dates = new Set(intakes.map(({ at }) => getLocalDate(at, timeZone)));
  const todayDate = getLocalDate(now, timeZone);
  const lastDate = [todayDate, addDays(todayDate, -1)].find((date) => dates.has(date));
  if (!lastDate) return null;
  let firstDate = lastDate;
  while (dates.has(addDays(firstDate, -1))) firstDate = addDays(firstDate, -1);
  return { lastDate, dayCount: getDaysBetween(firstDate, lastDate) + 1 };
}

/** Reports an over-the-counter drug that is used for longer than its label allows unprescribed. */
export function recommendAfterProlongedUse({ catalog, profile, intakes, currentPlans, now }) {
  const prescribedDrugIds = currentPlans
    .filter(({ prescribedBy, isPrescribed }) => prescribedBy || isPrescribed)
    .map(({ drugId }) => drugId);
  const products = [...groupBy(intakes, ({ drugId }) => drugId)]
    .map(([drugId, drugIntakes]) => ({ drug: catalog.getDrug(drugId), drugIntakes }))
    .filter(({ drug }) => drug?.isOverTheCounter && drug.limits?.maxUseDays)
    .filter(({ drug }) => !prescribedDrugIds.includes(drug.id));

  return [...groupBy(products, ({ drug }) => drug.groupId)].flatMap(([groupId, groupProducts]) => {
    const takenIntakes = groupProducts
      .flatMap(({ drugIntakes }) => drugIntakes)
      .filter(({ status }) => status === 'taken')
      .sort((first, second) => first.at - second.at);
    const run = getCurrentRun(takenIntakes, { timeZone: profile.timeZone, now });
    if (!run) return [];
    const drug = catalog.getDrug(takenIntakes.at(-1).drugId);
    if (run.dayCount <= drug.limits.maxUseDays) return [];
    return {
      // A dismissal lasts for the calendar month, since a long run starts before the cached history.
      idParts: [groupId, run.lastDate.slice(0, 7)],
      rule: 'prolongedUse',
      text: `Ask a doctor about your ${formatInSentence(drug.name)} use`,
      reason: `You have taken it ${run.dayCount} days in a row. The label allows ${drug.limits.maxUseDays} days without a doctor’s advice.`,
      sourceRefs: [drug.limits.sourceRefs.maxUseDays],
      action: { type: 'openDrug', drugId: drug.id },
    };
  });
}
