import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import { getDayRange, getLocalDate } from '../../time/index.js';
import {
  expandPlan,
  expandPlans,
  findNextOccurrence,
  getAssumedDoses,
  getCurrentPlans,
  scheduleTaperSteps,
} from '../index.js';

const getTimes = (occurrences) => occurrences.map((occurrence) => occurrence.at);
const getRange = (start, end) => ({ startAt: getParisAt(start), endAt: getParisAt(end) });
const getPlanTimes = (fields, start, end) =>
  getTimes(expandPlan({ plan: buildPlan(fields), ...getRange(start, end) }));

describe('expandPlan', () => {
  it('identifies an occurrence by series, date and time', () => {
    const plan = buildPlan({ id: 'patient1_version2', seriesId: 'patient1_series' });
    const [occurrence] = expandPlan({ plan, ...getRange('01-12 00:00', '01-13 00:00') });
    expect(occurrence.id).toBe('patient1_series_2027-01-12_0800');
  });

  it('includes startAt and excludes endAt', () => {
    expect(getPlanTimes({}, '01-12 08:00', '01-13 08:00')).toEqual([getParisAt('01-12 08:00')]);
  });

  it('keeps 08:00 local across the change to summer time', () => {
    expect(getPlanTimes({}, '03-27 00:00', '03-29 00:00')).toEqual(
      ['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map(Date.parse),
    );
  });

  it('moves a skipped time forward by the gap', () => {
    expect(getPlanTimes({ timesOfDay: ['02:30'] }, '03-28 00:00', '03-29 00:00')).toEqual([
      Date.parse('2027-03-28T01:30Z'),
    ]);
  });

  it('gives a repeated time once, at its first instant', () => {
    expect(getPlanTimes({ timesOfDay: ['02:30'] }, '10-31 00:00', '11-01 00:00')).toEqual([
      Date.parse('2027-10-31T00:30Z'),
    ]);
  });

  it('counts an interval in calendar days across a clock change', () => {
    const fields = { startDate: '2027-03-26', recurrence: { type: 'interval', intervalDays: 2 } };
    expect(getPlanTimes(fields, '03-20 00:00', '04-02 00:00')).toEqual(
      ['03-26 08:00', '03-28 08:00', '03-30 08:00', '04-01 08:00'].map(getParisAt),
    );
  });

  it('gives a weekly plan only on its weekdays', () => {
    const fields = { startDate: '2027-02-01', recurrence: { type: 'weekly', weekdays: [1] } };
    expect(getPlanTimes(fields, '01-20 00:00', '03-01 00:00')).toEqual(
      ['02-01 08:00', '02-08 08:00', '02-15 08:00', '02-22 08:00'].map(getParisAt),
    );
  });

  it('gives no dose on the inactive days of a cycle', () => {
    const recurrence = { type: 'cycle', activeDays: 21, inactiveDays: 7 };
    expect(
      getPlanTimes({ startDate: '2027-02-01', recurrence }, '02-21 00:00', '03-02 00:00'),
    ).toEqual(['02-21 08:00', '03-01 08:00'].map(getParisAt));
  });

  it('includes endDate', () => {
    expect(getPlanTimes({ endDate: '2027-01-12' }, '01-12 00:00', '01-20 00:00')).toEqual([
      getParisAt('01-12 08:00'),
    ]);
  });

  it.each([
    ['an as-needed plan', { recurrence: { type: 'asNeeded' }, timesOfDay: [] }],
    ['a proposal', { status: 'proposed', validFrom: null }],
  ])('gives no occurrence for %s', (_, fields) => {
    expect(getPlanTimes(fields, '01-01 00:00', '02-01 00:00')).toEqual([]);
  });

  it.each(['2027-01-12T00:05+13:00', '2027-01-12T23:55+13:00'])(
    'gives the same two doses for the Auckland day at %s',
    (nowText) => {
      const timeZone = 'Pacific/Auckland';
      const plan = buildPlan({ timeZone, timesOfDay: ['08:00', '20:00'] });
      const range = getDayRange(getLocalDate(Date.parse(nowText), timeZone), timeZone);
      expect(getTimes(expandPlan({ plan, ...range }))).toEqual(
        ['2027-01-12T08:00+13:00', '2027-01-12T20:00+13:00'].map(Date.parse),
      );
    },
  );
});

describe('expandPlans', () => {
  it('orders the occurrences of several plans by time', () => {
    const plans = [
      buildPlan({ id: 'patient1_a', timesOfDay: ['08:00', '20:00'] }),
      buildPlan({ id: 'patient1_b', timesOfDay: ['12:00'] }),
    ];
    expect(getTimes(expandPlans({ plans, ...getRange('01-12 00:00', '01-13 00:00') }))).toEqual(
      ['01-12 08:00', '01-12 12:00', '01-12 20:00'].map(getParisAt),
    );
  });

  it('gives a taper of three 3-day steps one dose a day, nine in all', () => {
    const steps = [400, 200, 100].map((doseMg) => ({
      id: `patient1_${doseMg}`,
      doseMg,
      dayCount: 3,
    }));
    const plans = scheduleTaperSteps({ startDate: '2027-02-01', steps }).map(buildPlan);
    const occurrences = expandPlans({ plans, ...getRange('01-01 00:00', '03-01 00:00') });
    expect(occurrences).toMatchObject(
      [400, 400, 400, 200, 200, 200, 100, 100, 100].map((doseMg, index) => ({
        doseMg,
        at: getParisAt(`02-0${index + 1} 08:00`),
      })),
    );
  });
});

describe('findNextOccurrence', () => {
  const at = getParisAt('01-12 10:00');

  it('finds a dose that is months away', () => {
    const plans = [buildPlan({ recurrence: { type: 'interval', intervalDays: 181 } })];
    expect(findNextOccurrence({ plans, at }).at).toBe(getParisAt('07-01 08:00'));
  });

  it('finds the first dose of a plan that starts years later', () => {
    const plans = [buildPlan({ startDate: '2030-01-01' })];
    expect(findNextOccurrence({ plans, at }).at).toBe(Date.parse('2030-01-01T08:00+01:00'));
  });

  it('returns null after the last dose', () => {
    expect(findNextOccurrence({ plans: [buildPlan({ endDate: '2027-01-12' })], at })).toBeNull();
  });
});

describe('getAssumedDoses', () => {
  const plans = [
    buildPlan({
      takenSinceDate: '2027-01-10',
      startDate: '2027-01-12',
      validFrom: getParisAt('01-12 10:00'),
    }),
  ];
  const range = getRange('01-01 00:00', '01-14 00:00');

  it('covers takenSinceDate to the moment the plan was entered', () => {
    expect(getTimes(getAssumedDoses({ plans, ...range }))).toEqual(
      ['01-10 08:00', '01-11 08:00', '01-12 08:00'].map(getParisAt),
    );
  });

  it('leaves out a dose that an intake already records', () => {
    const intakes = [buildIntake({ at: getParisAt('01-12 09:15') })];
    expect(getTimes(getAssumedDoses({ plans, intakes, ...range }))).toEqual(
      ['01-10 08:00', '01-11 08:00'].map(getParisAt),
    );
  });

  it('does not make assumed doses occurrences', () => {
    expect(getTimes(expandPlans({ plans, ...range }))).toEqual([getParisAt('01-13 08:00')]);
  });
});

describe('getCurrentPlans', () => {
  it.each([
    ['a plan on its last day', { endDate: '2027-01-12' }, 1],
    ['a plan that starts later', { startDate: '2027-02-01' }, 1],
    ['a plan after its last day', { endDate: '2027-01-11' }, 0],
    ['a proposal', { status: 'proposed', validFrom: null }, 0],
  ])('counts %s', (_, fields, expectedCount) => {
    const plans = [buildPlan(fields)];
    expect(getCurrentPlans({ plans, now: getParisAt('01-12 23:00') })).toHaveLength(expectedCount);
  });
});
