/** A clock that moves only when a test moves it. With `now` null, it follows the real time. */
export function createFakeClock({ now, timeZone }) {
  const state = { now, timeZone };
  const getNow = () => state.now ?? Date.now();

  return {
    getNow,
    getTimeZone: () => state.timeZone,
    uses24HourClock: () => true,

    setNow(newNow) {
      state.now = newNow;
    },
    advanceBy(durationMs) {
      state.now = getNow() + durationMs;
    },
    setTimeZone(newTimeZone) {
      state.timeZone = newTimeZone;
    },
  };
}
