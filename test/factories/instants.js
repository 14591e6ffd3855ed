const SUMMER_TIME_2027 = { start: '03-28 03:00', end: '10-31 03:00' };

/** Returns the instant of 'MM-DD HH:mm' in Paris in 2027, without using the domain's time rules. */
export function getParisAt(localText) {
  const isSummerTime = localText >= SUMMER_TIME_2027.start && localText < SUMMER_TIME_2027.end;
  return Date.parse(`2027-${localText.replace(' ', 'T')}:00${isSummerTime ? '+02:00' : '+01:00'}`);
}
