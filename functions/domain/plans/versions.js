import { groupBy } from '../collections.js';
import { DAY_MS, getDayRange, getLocalDate } from '../time/index.js';
import { expandSchedule } from './expandPlan.js';

/** The id breaks ties, so that every phone and the server agree on the order. */
function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1);
}

/** Returns one array per series with its versions, newest first. Proposals are left out. */
export function groupVersionsBySeries(plans) {
  const acceptedPlans = plans.filter((plan) => plan.validFrom !== null);
  const versionsBySeriesId = groupBy(acceptedPlans, (plan) => plan.seriesId);
  return [...versionsBySeriesId.values()].map((versions) => versions.sort(compareNewestFirst));
}

/** Returns the versions of one series, newest first. Proposals are left out. */
export function getSeriesVersions(plans, seriesId) {
  return plans
    .filter((plan) => plan.seriesId === seriesId && plan.validFrom !== null)
    .sort(compareNewestFirst);
}

/** Returns the whole series of each plan for `drugIds`, since a later version can change the drug. */
export function getDrugSeriesPlans(plans, drugIds) {
  const seriesIds = plans
    .filter((plan) => drugIds.includes(plan.drugId))
    .map((plan) => plan.seriesId);
  return plans.filter((plan) => seriesIds.includes(plan.seriesId));
}

/** Two versions with the same times give the same occurrence ids on a dosing day. */
export function hasSameTimes(first, second) {
  return first.timeZone === second.timeZone && first.timesOfDay.join() === second.timesOfDay.join();
}

function clampRange({ plan, startAt, endAt }, minAt, maxAt) {
  return { plan, startAt: Math.max(startAt, minAt), endAt: Math.min(endAt, maxAt) };
}

/**
 * A phone that edits offline does not know the doses of another phone's version. So the rule that
 * new times wait for the end of a day that already had a dose is applied again to `olderRanges`.
 */
function getEffectiveStartAt(plan, olderRanges) {
  const day = getDayRange(getLocalDate(plan.validFrom, plan.timeZone), plan.timeZone);
  const earlierDoses = olderRanges
    .filter((range) => range.plan.timeZone === plan.timeZone && !hasSameTimes(range.plan, plan))
    .flatMap((range) => expandSchedule(clampRange(range, day.startAt, plan.validFrom)));
  return earlierDoses.length > 0 ? day.endAt : plan.validFrom;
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
  // A version takes effect within a day of its validFrom, so any before this one has been replaced.
  const oldestIndex = versions.findIndex((plan) => plan.validFrom < startAt - 2 * DAY_MS);
  const recentVersions = versions.slice(0, oldestIndex === -1 ? versions.length : oldestIndex + 1);

  let ranges = [];
  for (const plan of recentVersions.reverse()) {
    const planStartAt = ranges.length > 0 ? getEffectiveStartAt(plan, ranges) : plan.validFrom;
    ranges = [
      ...ranges.map((range) => clampRange(range, -Infinity, planStartAt)),
      { plan, startAt: planStartAt, endAt: getVersionEndAt(plan, stopTimes) },
    ];
  }
  return ranges.map((range) => clampRange(range, startAt, endAt));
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
