/** Absorbs binary rounding, so that 3 × 0.1 mg does not exceed 0.3 mg. */
const RELATIVE_TOLERANCE = 1e-9;

export function exceedsLimit(amount, limit) {
  return amount > limit * (1 + RELATIVE_TOLERANCE);
}

/** Sums ingredient doses. A dose of unknown amount adds nothing. */
export function getTotalMg(doses) {
  return doses.reduce((totalMg, dose) => totalMg + (dose.amountMg ?? 0), 0);
}

/** Returns the doses that are less than `distanceMs` before or after `at`. */
export function getDosesNear(doses, at, distanceMs) {
  return doses.filter((dose) => dose.at > at - distanceMs && dose.at < at + distanceMs);
}

function getWindowFrom(doses, startAt, durationMs) {
  const windowDoses = doses.filter(({ at }) => at >= startAt && at < startAt + durationMs);
  return { doses: windowDoses, totalMg: getTotalMg(windowDoses) };
}

/**
 * Returns the rolling windows `{ doses, totalMg }` that contain the instant `at`, highest total
 * first. Doses exactly `durationMs` apart are in different windows.
 */
export function getRollingWindows({ doses, at, durationMs }) {
  const nearbyDoses = getDosesNear(doses, at, durationMs);
  return nearbyDoses
    .filter((dose) => dose.at <= at)
    .map((dose) => getWindowFrom(nearbyDoses, dose.at, durationMs))
    .sort((first, second) => second.totalMg - first.totalMg);
}

/** Returns the highest total of any rolling window, or 0 for no doses. */
export function getHighestTotalMg(doses, durationMs) {
  return Math.max(0, ...doses.map(({ at }) => getWindowFrom(doses, at, durationMs).totalMg));
}
