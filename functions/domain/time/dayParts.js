export const DAY_PARTS = ['Morning', 'Afternoon', 'Evening', 'Night'];

/** Returns the one of `DAY_PARTS` that contains `time` (HH:mm). */
export function getDayPart(time) {
  if (time < '05:00') return 'Night';
  if (time < '12:00') return 'Morning';
  return time < '18:00' ? 'Afternoon' : 'Evening';
}
