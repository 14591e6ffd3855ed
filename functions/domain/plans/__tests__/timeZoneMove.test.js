import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import { mergeById } from '../../collections.js';
import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { expandPlans, getPlansInOtherZones, movePlanToTimeZone } from '../index.js';

function movePlan({ timesOfDay, timeZone, now }) {
  const plan = buildPlan({ timesOfDay });
  const { seriesId } = plan;
  const move = movePlanToTimeZone({
    plans: [plan],
    seriesId,
    id: 'patient1_moved',
    timeZone,
    intakes: [],
    now,
  });
  const plans = mergeById([plan], move.documents);
  const nextDoses = expandPlans({ plans, startAt: now, endAt: now + 3 * DAY_MS });
  return { ...move, nextTimes: nextDoses.slice(0, 2).map((dose) => dose.at) };
}

describe('movePlanToTimeZone', () => {
  const westward = {
    timesOfDay: ['20:00'],
    timeZone: 'America/New_York',
    now: getParisAt('01-12 21:00'),
  };

  it('does not repeat the 20:00 Paris dose at 20:00 in New York', () => {
    expect(movePlan(westward).nextTimes[0]).toBe(Date.parse('2027-01-13T20:00-05:00'));
  });

  it('reports the gap before the first dose on local time', () => {
    expect(movePlan(westward).gapMs).toBe(30 * HOUR_MS);
  });

  it('moves the remaining doses of the day to local time', () => {
    const { nextTimes } = movePlan({
      ...westward,
      timesOfDay: ['08:00', '20:00'],
      now: getParisAt('01-12 17:00'),
    });
    expect(nextTimes[0]).toBe(Date.parse('2027-01-12T20:00-05:00'));
  });

  it('keeps one dose on home time if its local time has already passed', () => {
    const { nextTimes } = movePlan({
      timesOfDay: ['08:00'],
      timeZone: 'Asia/Tokyo',
      now: getParisAt('01-12 06:00'),
    });
    expect(nextTimes).toEqual([getParisAt('01-12 08:00'), Date.parse('2027-01-13T08:00+09:00')]);
  });

  it('leaves out a dose that would follow within half of the usual gap', () => {
    const { nextTimes } = movePlan({
      timesOfDay: ['08:00', '20:00'],
      timeZone: 'Australia/Sydney',
      now: getParisAt('01-12 20:30'),
    });
    expect(nextTimes[0]).toBe(Date.parse('2027-01-13T20:00+11:00'));
  });
});

describe('getPlansInOtherZones', () => {
  it.each([
    ['America/New_York', 1],
    ['Europe/Berlin', 0],
  ])('compares the clock of a Paris plan with %s', (timeZone, expectedCount) => {
    const plans = getPlansInOtherZones({
      plans: [buildPlan()],
      timeZone,
      now: getParisAt('01-12 10:00'),
    });
    expect(plans).toHaveLength(expectedCount);
  });
});
