import { MINUTE_MS } from '../time/index.js';
import { findCurrentOrNextWindow } from './samples.js';

const ESTIMATE_PRECISION_MS = 5 * MINUTE_MS;

/** Rounds an estimated instant to 5 min, so that it does not suggest a precision it lacks. */
export function roundEstimatedTime(at) {
  return Math.round(at / ESTIMATE_PRECISION_MS) * ESTIMATE_PRECISION_MS;
}

function describeCumulativeCurve({ samples, windows }) {
  if (windows.length === 0) return 'Builds up with regular use';
  const isAlwaysInRange = windows[0].startAt === samples[0].at && windows[0].endAt === null;
  return isAlwaysInRange ? 'In the usual range all day' : 'Works with regular use';
}

function describeOtherDay({ samples, windows }, formatEstimate) {
  if (windows.length === 0) return 'Below the effective level';
  if (windows.length > 1) return `At the effective level for ${windows.length} periods`;
  const [{ startAt, endAt }] = windows;
  if (startAt === samples[0].at) {
    return endAt === null ? 'Working all day' : `Working until about ${formatEstimate(endAt)}`;
  }
  const start = `Working from about ${formatEstimate(startAt)}`;
  return endAt === null ? start : `${start} to ${formatEstimate(endAt)}`;
}

function describeCurrentEffect({ takenWindows, doses }, now, formatEstimate) {
  const window = findCurrentOrNextWindow(takenWindows, now);
  if (window?.startAt > now) return `Starts working at about ${formatEstimate(window.startAt)}`;
  if (window?.endAt === null) return 'Working for the rest of the day';
  if (window) return `Working until about ${formatEstimate(window.endAt)}`;
  if (takenWindows.length > 0) {
    return `Wore off at about ${formatEstimate(takenWindows.at(-1).endAt)}`;
  }
  if (doses.length === 0) return 'Leaving the body';
  const isOnlyPlanned = doses.every(({ status }) => status === 'planned');
  return isOnlyPlanned
    ? 'Planned, not taken yet'
    : 'Does not reach the effective level. That is no reason to take more';
}

/**
 * Returns one sentence about a day's curve. It never counts on a dose that is only planned to say
 * that a drug is working, and never says that a cumulative drug has worn off.
 */
export function describeCurve({ curve, now, formatTime }) {
  const { samples, mtcMgL, peak } = curve;
  const formatEstimate = (at) => formatTime(roundEstimatedTime(at));
  const containsNow = samples[0].at <= now && now <= samples.at(-1).at;
  const sample = containsNow ? samples.find(({ at }) => at >= now) : peak;

  if (mtcMgL !== null && sample.concentrationMgL > mtcMgL) {
    return containsNow
      ? 'Above the level that can cause harm'
      : `Above the level that can cause harm at about ${formatEstimate(peak.at)}`;
  }
  if (curve.effectType === 'cumulative') return describeCumulativeCurve(curve);
  return containsNow
    ? describeCurrentEffect(curve, now, formatEstimate)
    : describeOtherDay(curve, formatEstimate);
}
