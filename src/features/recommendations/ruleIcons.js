export const ICONS_BY_RULE = {
  delayedDose: 'hourglass',
  missedDose: 'calendar',
  spacing: 'swap-horizontal',
  prolongedUse: 'medkit',
  refill: 'cube',
  nextDose: 'time',
  childWeight: 'scale',
  reminderTime: 'alarm',
  clearance: 'water',
};
