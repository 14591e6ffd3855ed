import { groupBy } from '../collections.js';
import { getAgendaDoses, isAnswered } from '../plans/index.js';
import { DAY_MS, MINUTE_MS } from '../time/index.js';
import { getReminderText, OPEN_APP_TEXT } from './reminderText.js';

const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;
const FOLLOW_UP_SLOT_COUNT = 4;

/** Tried in order until one fills `maxCount`, so that a dense schedule is expanded only briefly. */
const HORIZONS_DAYS = [8, 64, 512];

const groupDoses = (doses, getKey) => [...groupBy(doses, getKey).values()];

function getDoseEvents(doses) {
  const plannedDoses = doses.filter((dose) => dose.status === 'planned');
  return groupDoses(plannedDoses, (dose) => dose.at).map((slotDoses) => ({
    kind: 'dose',
    at: slotDoses[0].at,
    doses: slotDoses,
  }));
}

/** Doses of one slot that were snoozed in the same minute share a reminder. */
function getSnoozeEvents(doses) {
  const snoozedDoses = doses.filter((dose) => dose.status === 'snoozed');
  const getKey = (dose) => `${dose.at}_${Math.floor(dose.intake.snoozedUntil / MINUTE_MS)}`;
  return groupDoses(snoozedDoses, getKey).map((slotDoses) => ({
    kind: 'snooze',
    at: Math.max(...slotDoses.map((dose) => dose.intake.snoozedUntil)),
    doses: slotDoses,
  }));
}

function getFollowUpEvents(doses, now) {
  const followedDoses = doses.filter(
    (dose) => dose.at + FOLLOW_UP_DELAY_MS > Math.max(now, dose.intake?.snoozedUntil ?? now),
  );
  return groupDoses(followedDoses, (dose) => dose.at)
    .slice(0, FOLLOW_UP_SLOT_COUNT)
    .map((slotDoses) => ({
      kind: 'followUp',
      at: slotDoses[0].at + FOLLOW_UP_DELAY_MS,
      doses: slotDoses,
    }));
}

/** Returns the events after `now`, earliest first: more than `maxCount`, if that many exist. */
function getComingEvents({ plans, intakes, now, maxCount }) {
  const startAt = intakes
    .filter((intake) => intake.status === 'snoozed' && intake.snoozedUntil > now)
    .reduce((at, intake) => Math.min(at, intake.plannedAt), now - FOLLOW_UP_DELAY_MS);

  let events = [];
  for (const horizonDays of HORIZONS_DAYS) {
    const endAt = now + horizonDays * DAY_MS;
    const doses = getAgendaDoses({ plans, intakes, startAt, endAt, now }).filter(
      (dose) => !isAnswered(dose),
    );
    events = [...getDoseEvents(doses), ...getSnoozeEvents(doses), ...getFollowUpEvents(doses, now)];
    if (events.length > maxCount) break;
  }
  return events.sort((first, second) => first.at - second.at);
}

/**
 * Returns the notifications that should be pending at `now`, earliest first. If there are more
 * than `maxCount`, the last one asks the user to open the app, which schedules the next ones.
 * @returns {{ id: string, kind: 'dose'|'snooze'|'followUp'|'openApp', at: number, title: string,
 * body: string, plannedAt: number, occurrenceIds: string[] }[]}
 */
export function getReminders({ plans, intakes, catalog, settings, formatTime, maxCount, now }) {
  if (!settings.remindersEnabled) return [];
  const { showDrugNames } = settings;
  const events = getComingEvents({ plans, intakes, now, maxCount });

  return events.slice(0, maxCount).map(({ kind, at, doses }, index) => {
    if (index === maxCount - 1 && events.length > maxCount) {
      return {
        id: `openApp_${at}`,
        kind: 'openApp',
        at,
        ...OPEN_APP_TEXT,
        plannedAt: at,
        occurrenceIds: [],
      };
    }
    return {
      id: `${kind}_${doses[0].at}_${at}`,
      kind,
      at,
      ...getReminderText({ kind, doses, catalog, showDrugNames, formatTime }),
      plannedAt: doses[0].at,
      occurrenceIds: doses.map((dose) => dose.id),
    };
  });
}
