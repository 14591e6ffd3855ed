import { formatDrugName } from '../catalog/index.js';
import { getUniqueValues, groupBy } from '../collections.js';
import { formatList } from '../text.js';
import { addDays, getInstant, getLocalDate } from '../time/index.js';
import { getSupplies } from './getSupplies.js';

/** Pharmacies are open by then. */
const REMINDER_TIME = '10:00';

/** Refill reminders share the phone's limit on pending notifications with dose reminders. */
const MAX_REMINDER_COUNT = 4;

/** Returns the day on which a supply becomes low and, on a schedule, its last covered day. */
function getReminderDates({ inventory, outlook, runOutDate, isLow, changedAt }, timeZone) {
  if (runOutDate === null || inventory.refillLeadDays === null) return [];
  // A count or an unscheduled dose can make a supply low after the day's reminder time.
  const earliestDate = addDays(getLocalDate(changedAt, timeZone), 1);
  // An estimate moves with each dose, so it is announced only once it holds.
  if (outlook === 'estimated') return isLow ? [earliestDate] : [];

  const lowDate = addDays(runOutDate, -inventory.refillLeadDays);
  return getUniqueValues([
    lowDate > earliestDate ? lowDate : earliestDate,
    addDays(runOutDate, -1),
  ]);
}

/** The text shows on the lock screen, so drug names are opt-in. */
function formatBody(drugs, { showDrugNames }) {
  const hiddenNames =
    drugs.length === 1 ? 'One of your medicines' : `${drugs.length} of your medicines`;
  const subject = showDrugNames ? formatList(drugs.map(formatDrugName)) : hiddenNames;
  return `${subject} ${drugs.length === 1 ? 'is' : 'are'} running out.`;
}

/**
 * Returns the next refill notifications, at most one a day, in the shape of `getReminders`.
 * `records` are the arguments of `getSupplies`.
 */
export function getRefillReminders({ settings, ...records }) {
  if (!settings.remindersEnabled) return [];
  const { timeZone, now } = records;
  const events = getSupplies(records)
    .flatMap((supply) =>
      getReminderDates(supply, timeZone).map((date) => ({
        drug: supply.drug,
        at: getInstant({ date, time: REMINDER_TIME, timeZone }),
      })),
    )
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at - second.at);

  return [...groupBy(events, ({ at }) => at)]
    .slice(0, MAX_REMINDER_COUNT)
    .map(([at, dayEvents]) => ({
      id: `refill_${at}`,
      kind: 'refill',
      at,
      title: 'Time for a refill',
      body: formatBody(
        dayEvents.map(({ drug }) => drug),
        settings,
      ),
      plannedAt: at,
      occurrenceIds: [],
    }));
}
