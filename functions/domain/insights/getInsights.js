import { groupBy } from '../collections.js';
import { getUnitCount } from '../curve/index.js';
import { formatUnitCount } from '../input/index.js';
import { formatCount } from '../text.js';
import { getLocalDate } from '../time/index.js';
import { getDrugName } from '../verdict/index.js';
import { countByDayPart, countTimings, getAdherence, getSettledDoses } from './adherence.js';
import { getPeriod } from './period.js';

const getTakenFraction = ({ counts }) => counts.taken / counts.planned;
const compareByCount = (first, second) => second.count - first.count;

/** Returns how often `records` occur: in all, on each date of the period, and on how many days. */
function getFrequency(records, { dates, timeZone }) {
  const recordsByDate = groupBy(records, ({ at }) => getLocalDate(at, timeZone));
  return {
    count: records.length,
    dayCount: recordsByDate.size,
    dailyCounts: dates.map((date) => recordsByDate.get(date)?.length ?? 0),
  };
}

/** Returns '12 tablets', or '6 doses' for a drug that the catalog lacks. */
function formatTotal(drug, intakes) {
  if (drug === null) return formatCount(intakes.length, 'dose');
  const unitCount = intakes.reduce((total, intake) => total + getUnitCount(drug, intake), 0);
  return formatUnitCount({ drug, unitCount });
}

/** Returns one entry for each drug in `records`, with the fields that `summarize` gives for it. */
function summarizeByDrug(catalog, records, summarize) {
  return [...groupBy(records, ({ drugId }) => drugId)].map(([drugId, drugRecords]) => ({
    drugId,
    name: getDrugName(catalog, drugId),
    ...summarize(drugRecords),
  }));
}

/**
 * Summarizes the last `dayCount` days. `intakes` and `symptoms` must be complete from
 * `historyStartAt`. Drugs are sorted by rising adherence, the other lists by falling count.
 */
export function getInsights({
  catalog,
  plans,
  intakes,
  symptoms,
  historyStartAt = -Infinity,
  dayCount,
  timeZone,
  now,
}) {
  const period = getPeriod({ dayCount, timeZone, now });
  const isInPeriod = ({ at }) => at >= period.startAt && at <= period.endAt;
  const doses = getSettledDoses({ plans, intakes, historyStartAt, period });
  const unscheduledIntakes = intakes.filter(
    (intake) => intake.plannedAt === null && intake.status === 'taken' && isInPeriod(intake),
  );
  const symptomsByTerm = groupBy(symptoms.filter(isInPeriod), ({ term }) => term.toLowerCase());

  return {
    period,
    adherence: getAdherence(doses, period),
    drugs: summarizeByDrug(catalog, doses, (drugDoses) => getAdherence(drugDoses, period)).sort(
      (first, second) => getTakenFraction(first) - getTakenFraction(second),
    ),
    timing: countTimings(doses),
    dayParts: countByDayPart(doses),
    unscheduledUses: summarizeByDrug(catalog, unscheduledIntakes, (drugIntakes) => ({
      ...getFrequency(drugIntakes, period),
      totalText: formatTotal(catalog.getDrug(drugIntakes[0].drugId), drugIntakes),
    })).sort(compareByCount),
    symptoms: [...symptomsByTerm.values()]
      .map((records) => ({
        name: records[0].term,
        totalText: formatCount(records.length, 'time'),
        ...getFrequency(records, period),
      }))
      .sort(compareByCount),
  };
}
