import { formatDrugDose } from '../input/index.js';

export const OPEN_APP_TEXT = {
  title: 'Open Dosewave to keep your reminders',
  body: 'A dose is planned now. No more reminders will arrive until you open the app.',
};

const TITLES = {
  dose: 'Time for your medicine',
  snooze: 'Snoozed reminder',
  followUp: 'No dose recorded yet',
};

function describeDoses({ doses, catalog, showDrugNames }) {
  const namedDoses = doses.map((dose) => ({ ...dose, drug: catalog.getDrug(dose.drugId) }));
  if (showDrugNames && namedDoses.every(({ drug }) => drug)) {
    return namedDoses.map(formatDrugDose).join(' + ');
  }
  return doses.length === 1 ? '1 dose' : `${doses.length} doses`;
}

/** Returns a reminder's text. It shows on the lock screen, so drug names are opt-in. */
export function getReminderText({ kind, doses, catalog, showDrugNames, formatTime }) {
  const dosesText = describeDoses({ doses, catalog, showDrugNames });
  return { title: TITLES[kind], body: `${dosesText} planned for ${formatTime(doses[0].at)}.` };
}
