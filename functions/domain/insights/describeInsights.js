import { formatNumber } from '../input/index.js';
import { formatCount, formatList, formatPercent } from '../text.js';
import { DAY_MS, formatDate, formatDuration, HOUR_MS } from '../time/index.js';

// The sentences say neither "you" nor "the patient", since professionals read the same ones.

const getVerb = (count) => (count === 1 ? 'was' : 'were');

/** Returns the items for which `getValue` is highest. */
function selectHighest(items, getValue) {
  const highestValue = Math.max(...items.map(getValue));
  return items.filter((item) => getValue(item) === highestValue);
}

export function describeAdherence({ planned, taken }) {
  const verb = getVerb(planned === 1 ? planned : taken);
  return `${formatNumber(taken)} of ${formatCount(planned, 'planned dose')} ${verb} taken.`;
}

/** Returns null if all were taken. A missed dose is "not recorded", since it may have been taken. */
export function describeOmissions({ skipped, missed }) {
  const omissions = [
    skipped > 0 && `${formatNumber(skipped)} skipped`,
    missed > 0 && `${formatNumber(missed)} not recorded`,
  ].filter(Boolean);
  return omissions.length === 0 ? null : `${omissions.join(', ')}.`;
}

/** Names the drugs with the lowest adherence. */
export function describeDrugAdherence(drugs) {
  const lowestDrugs = selectHighest(drugs, ({ counts }) => -counts.taken / counts.planned);
  const { taken, planned } = lowestDrugs[0].counts;
  const percent = formatPercent(taken / planned);
  if (taken === planned) return 'Every dose of every medicine was taken.';
  if (lowestDrugs.length === drugs.length) return `${percent} of each medicine’s doses were taken.`;

  const names = lowestDrugs.map(({ name }) => name);
  const subject = names.length > 2 ? formatCount(names.length, 'medicine') : formatList(names);
  return `${subject} ${getVerb(names.length)} taken least regularly: ${percent} of the doses.`;
}

export function describeTiming({ taken, onTime }) {
  return onTime === taken
    ? 'Every dose taken was within 1 hour of its planned time.'
    : `${formatPercent(onTime / taken)} of the doses taken were within 1 hour of their planned time.`;
}

/** Names the parts of the day with the highest share of missed doses. There must be one. */
export function describeMissedDoses(dayParts) {
  const worstParts = selectHighest(dayParts, ({ counts }) => counts.missed / counts.planned);
  const { missed, planned } = worstParts[0].counts;
  const names = formatList(worstParts.map(({ dayPart }) => dayPart.toLowerCase()));
  const text = `${formatPercent(missed / planned)} of ${names} doses were not recorded`;
  return worstParts.length < dayParts.length ? `${text}, more than at other times.` : `${text}.`;
}

/**
 * Returns `{ summary, warning }` for a result of `getBandTime`. The plan's own share is stated, so
 * that a low share which the prescriber intends does not read as a reason to take more.
 */
export function describeBandTime({
  effectType,
  durationMs,
  inBandMs,
  aboveBandMs,
  plannedInBandMs,
}) {
  const band = effectType === 'cumulative' ? 'In the usual range' : 'At the effective level';
  const percent = formatPercent(inBandMs / durationMs);
  const plannedPercent = formatPercent(plannedInBandMs / durationMs);
  const days = formatCount(Math.round(durationMs / DAY_MS), 'day');
  const comparison = percent === plannedPercent ? ', as planned' : ` (plan: ${plannedPercent})`;
  const aboveBandText = formatDuration(Math.ceil(aboveBandMs / HOUR_MS) * HOUR_MS);

  return {
    summary: `${band} for ${percent} of ${days}${comparison}.`,
    warning:
      aboveBandMs > 0 ? `Above the level that can cause harm for about ${aboveBandText}.` : null,
  };
}

export function describeUnscheduledUse({ count, dayCount, dailyCounts }) {
  const frequency = `${formatCount(count, 'dose')} on ${dayCount} of ${dailyCounts.length} days`;
  const isUneven = count > dayCount && dayCount > 1;
  const maximum = isUneven ? `, at most ${Math.max(...dailyCounts)} in a day` : '';
  return `${frequency}${maximum}.`;
}

export function describeSymptom({ dayCount, dailyCounts }, { dates }) {
  const lastDate = formatDate(dates.filter((_, index) => dailyCounts[index] > 0).at(-1), 'D MMM');
  return dayCount === 1
    ? `Logged on ${lastDate}.`
    : `Logged on ${dayCount} days, last on ${lastDate}.`;
}
