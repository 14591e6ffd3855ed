import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan, TIME_ZONE } from '../../../../test/factories/records.js';
import {
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_B,
} from '../../../../test/factories/simulation.js';
import { formatPercent } from '../../text.js';
import { MINUTE_MS } from '../../time/index.js';
import {
  describeDrugAdherence,
  describeMissedDoses,
  describeSymptom,
  describeUnscheduledUse,
  formatPeriod,
  getInsights,
} from '../index.js';

// It is Tuesday 12 January, 12:00. The plan is daily at 08:00 from 1 January.
const plans = [buildPlan()];
const intakes = buildPlanIntakes(plans);

function computeInsights(overrides) {
  return getInsights(
    buildPatientRecords({ symptoms: [], dayCount: 7, timeZone: TIME_ZONE, ...overrides }),
  );
}

const changeLastIntake = (changes) => [...intakes.slice(0, -1), { ...intakes.at(-1), ...changes }];

describe('the period', () => {
  it('starts at local midnight and includes today', () => {
    expect(computeInsights().period.startAt).toBe(getParisAt('01-06 00:00'));
  });

  it('keeps 7 local days over a clock change', () => {
    expect(computeInsights({ now: getParisAt('03-30 00:30') }).period.startAt).toBe(
      getParisAt('03-24 00:00'),
    );
  });

  it('splits 30 days into weeks that start on Monday', () => {
    const labels = computeInsights({ dayCount: 30 }).period.buckets.map(({ label }) => label);
    expect(labels).toEqual(['14 Dec', '21 Dec', '28 Dec', '4 Jan', '11 Jan']);
  });

  it('names both years when they differ', () => {
    expect(formatPeriod(computeInsights({ dayCount: 30 }).period)).toBe(
      '14 Dec 2026 to 12 Jan 2027',
    );
  });
});

describe('adherence', () => {
  it('counts taken, skipped and missed doses separately', () => {
    const answers = changeLastIntake({ status: 'skipped' }).filter(
      ({ at }) => at >= getParisAt('01-08 00:00'),
    );
    const { counts } = computeInsights({ plans, intakes: answers }).adherence;
    expect(counts).toEqual({ planned: 7, taken: 4, skipped: 1, missed: 2 });
  });

  it.each([
    ['09:00', 6],
    ['09:01', 7],
  ])('at %s with the 08:00 dose unanswered, counts %i planned doses', (time, expectedCount) => {
    const insights = computeInsights({
      plans,
      intakes: intakes.slice(0, -1),
      now: getParisAt(`01-12 ${time}`),
    });
    expect(insights.adherence.counts.planned).toBe(expectedCount);
  });

  it('counts each week separately', () => {
    const { bucketCounts } = computeInsights({ plans, intakes, dayCount: 30 }).adherence;
    expect(bucketCounts.map(({ taken }) => taken)).toEqual([0, 0, 3, 7, 2]);
  });

  it('does not count the doses assumed before a plan was entered', () => {
    const plan = buildPlan({ takenSinceDate: '2026-06-01' });
    expect(computeInsights({ plans: [plan], intakes, dayCount: 90 }).adherence.counts.planned).toBe(
      12,
    );
  });

  it('does not count a proposal', () => {
    expect(
      computeInsights({ plans: [buildPlan({ status: 'proposed', validFrom: null })] }).drugs,
    ).toEqual([]);
  });

  it('does not count a dose as missed whose intake may lie before the history', () => {
    const historyStartAt = getParisAt('01-10 07:30');
    const insights = computeInsights({ plans, intakes: intakes.slice(-2), historyStartAt });
    expect(insights.adherence.counts.missed).toBe(0);
  });

  it('names the drug that was taken least regularly', () => {
    const otherPlan = buildPlan({ drugId: DRUG_B });
    const { drugs } = computeInsights({
      plans: [...plans, otherPlan],
      intakes: [...intakes, ...buildPlanIntakes([otherPlan]).slice(-5)],
    });
    expect(describeDrugAdherence(drugs)).toBe(
      'Drug B 400 mg was taken least regularly: 71% of the doses.',
    );
  });
});

it.each([
  [-61, 'early'],
  [-60, 'onTime'],
  [60, 'onTime'],
  [61, 'late'],
  [180, 'late'],
  [181, 'veryLate'],
])('classifies a dose taken %i min after its planned time as %s', (delayMin, timingName) => {
  const intake = { ...intakes.at(-1), at: getParisAt('01-12 08:00') + delayMin * MINUTE_MS };
  expect(computeInsights({ plans, intakes: [intake] }).timing[timingName]).toBe(1);
});

describe('missed doses', () => {
  it('names the part of the day with the highest share, not the highest count', () => {
    const plan = buildPlan({
      timesOfDay: ['06:00', '08:00', '10:00', '20:00'],
      startDate: '2027-01-11',
    });
    const answers = buildPlanIntakes([plan]).filter(({ id }) => /_(0600|0800)$/.test(id));
    expect(describeMissedDoses(computeInsights({ plans: [plan], intakes: answers }).dayParts)).toBe(
      '100% of evening doses were not recorded, more than at other times.',
    );
  });

  it('keeps a morning dose in the morning when the phone is in another zone', () => {
    const { dayParts } = computeInsights({ plans, timeZone: 'Pacific/Auckland' });
    expect(dayParts.map(({ dayPart }) => dayPart)).toEqual(['Morning']);
  });
});

describe('unscheduled use', () => {
  it('counts doses and days inside the period', () => {
    const doses = ['01-05 23:50', '01-06 00:10', '01-06 23:50', '01-09 10:00'].map((time) =>
      buildIntake({ at: getParisAt(time) }),
    );
    expect(computeInsights({ intakes: doses }).unscheduledUses.map(describeUnscheduledUse)).toEqual(
      ['3 doses on 2 of 7 days, at most 2 in a day.'],
    );
  });

  it('totals the amounts in tablets', () => {
    const doses = [
      buildIntake({ doseMg: 800 }),
      buildIntake({ doseMg: 200, at: getParisAt('01-09 10:00') }),
    ];
    expect(computeInsights({ intakes: doses }).unscheduledUses[0].totalText).toBe('2.5 tablets');
  });

  it('leaves out the doses that answer an occurrence', () => {
    expect(computeInsights({ plans, intakes }).unscheduledUses).toEqual([]);
  });

  it('lists a drug that the catalog lacks', () => {
    const { unscheduledUses } = computeInsights({ intakes: [buildIntake({ drugId: 'unknown' })] });
    expect(unscheduledUses.map(describeUnscheduledUse)).toEqual(['1 dose on 1 of 7 days.']);
  });
});

it('counts a symptom whatever its case', () => {
  const { symptoms, period } = computeInsights({
    symptoms: [
      { term: 'Back pain', at: getParisAt('01-07 10:00') },
      { term: 'Back Pain', at: getParisAt('01-10 10:00') },
    ],
  });
  expect(symptoms.map((symptom) => describeSymptom(symptom, period))).toEqual([
    'Logged on 2 days, last on 10 Jan.',
  ]);
});

it.each([
  [0, '0%'],
  [0.001, '1%'],
  [0.505, '51%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});
