import { getDayRange, getLocalDate } from '../time/index.js';
import { expandPlan } from './expandPlan.js';

/** The id breaks ties, so that every phone and the server agree on the order. */
function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1);
}

/** Returns one array per series with its versions, newest first. Proposals are left out. */
export function groupVersionsBySeries(plans) {
  const versionsBySeriesId = new Map();
  for (const plan of plans) {
    if (plan.validFrom === null) continue;
    const versions = versionsBySeriesId.get(plan.seriesId);
    if (versions) versions.push(plan);
    else versionsBySeriesId.set(plan.seriesId, [plan]);
  }
  return [...versionsBySeriesId.values()].map((versions) => versions.sort(compareNewestFirst));
}

/** Returns the versions of one series, newest first. Proposals are left out. */
export function getSeriesVersions(plans, seriesId) {
  return plans
    .filter((plan) => plan.seriesId === seriesId && plan.validFrom !== null)
    .sort(compareNewestFirst);
}

/** Two versions with the same times give the same occurrence ids on a dosing day. */
export function hasSameTimes(first, second) {
  return first.timeZone === second.timeZone && first.timesOfDay.join() === second.timesOfDay.join();
}

/**
 * Versions overlap when two phones edited offline. Neither knew the other's doses, so the rule
 * that new times wait until tomorrow once a dose was due is applied here.
 */
function getEffectiveStartAt(plan, olderPlan) {
  const isOverlapping = olderPlan && (olderPlan.validUntil ?? Infinity) > plan.validFrom;
  if (!isOverlapping || hasSameTimes(plan, olderPlan)) return plan.validFrom;

  const date = getLocalDate(plan.validFrom, olderPlan.timeZone);
  const day = getDayRange(date, olderPlan.timeZone);
  const dueDoses = expandPlan({ plan: olderPlan, startAt: day.startAt, endAt: plan.validFrom });
  if (dueDoses.length === 0) return plan.validFrom;
  return Math.max(day.endAt, getDayRange(date, plan.timeZone).endAt);
}

/** Returns the instants at which a series was stopped. */
function getStopTimes(versions) {
  return versions.filter((plan) => plan.endReason === 'stopped').map((plan) => plan.validUntil);
}

/** A stop also ends a version that another phone had created offline before it. */
function getVersionEndAt(plan, stopTimes) {
  const laterStopTimes = stopTimes.filter((stoppedAt) => stoppedAt > plan.createdAt);
  return Math.min(plan.validUntil ?? Infinity, ...laterStopTimes);
}

/**
 * Splits [startAt, endAt) among the versions of one series (newest first), so that at most one
 * applies at any instant. An older version never resumes once a newer one has started.
 * @returns {{ plan: object, startAt: number, endAt: number }[]}
 */
export function getVersionRanges({ versions, startAt, endAt }) {
  const stopTimes = getStopTimes(versions);
  const ranges = [];
  let newerStartAt = endAt;
  for (let index = 0; index < versions.length && newerStartAt > startAt; index += 1) {
    const plan = versions[index];
    const effectiveStartAt = getEffectiveStartAt(plan, versions[index + 1]);
    ranges.push({
      plan,
      startAt: Math.max(startAt, effectiveStartAt),
      endAt: Math.min(newerStartAt, getVersionEndAt(plan, stopTimes)),
    });
    newerStartAt = Math.min(newerStartAt, effectiveStartAt);
  }
  return ranges;
}

function isSeriesCurrent(versions, now) {
  const [plan] = versions;
  return (
    plan.status === 'active' &&
    (!plan.endDate || plan.endDate >= getLocalDate(now, plan.timeZone)) &&
    getVersionEndAt(plan, getStopTimes(versions)) > now
  );
}

/** Returns the newest version of each series that is running at `now` or starts later. */
export function getCurrentPlans({ plans, now }) {
  return groupVersionsBySeries(plans)
    .filter((versions) => isSeriesCurrent(versions, now))
    .map(([plan]) => plan);
}

/** Returns the newest version of each series that was stopped or has passed its `endDate`. */
export function getPastPlans({ plans, now }) {
  return groupVersionsBySeries(plans)
    .filter((versions) => !isSeriesCurrent(versions, now))
    .map(([plan]) => plan);
}
