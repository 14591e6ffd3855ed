export { addDays, getAgeYears, getDaysBetween, getWeekday, getWeekStartDate } from './dates.js';
export { DAY_PARTS, getDayPart } from './dayParts.js';
export { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
export {
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeOfDay,
  formatTimeZone,
} from './format.js';
export {
  getDayRange,
  getInstant,
  getInstantNear,
  getLocalDate,
  getLocalTime,
  getTimeOfDayMs,
} from './localTime.js';
export { getZoneOffsetMs } from './zoneOffsets.js';
