import { getCalendars } from 'expo-localization';

/** The device's time. The zone is read from the OS, because Hermes caches it until a restart. */
export const clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
