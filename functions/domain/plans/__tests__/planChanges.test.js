import * as fc from 'fast-check';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan } from '../../../../test/factories/records.js';
import { mergeById } from '../../collections.js';
import { MINUTE_MS } from '../../time/index.js';
import {
  createPlan,
  endPlan,
  expandPlans,
  getAgendaDoses,
  getCurrentPlans,
  revisePlan,
} from '../index.js';

const { seriesId } = buildPlan();

function getRevision(plans, nowText, changes, { intakes = [] } = {}) {
  const now = getParisAt(nowText);
  return revisePlan({ plans, seriesId, id: `patient1_${now}`, changes, intakes, now });
}

const applyRevision = (plans, ...rest) => mergeById(plans, getRevision(plans, ...rest));
const expandRange = (plans, start, end) =>
  expandPlans({ plans, startAt: getParisAt(start), endAt: getParisAt(end) });
/** Returns the dose times of 12 and 13 January. */
const getTimes = (plans) => expandRange(plans, '01-12 00:00', '01-14 00:00').map((dose) => dose.at);

describe('createPlan', () => {
  const createPlanAt = (now) =>
    createPlan({
      id: seriesId,
      userId: 'patient1',
      fields: buildPlan(),
      timeZone: 'Europe/Paris',
      now,
    });

  it('plans no dose before the plan was entered', () => {
    expect(getTimes([createPlanAt(getParisAt('01-12 10:00'))])).toEqual([
      getParisAt('01-13 08:00'),
    ]);
  });

  it('keeps a dose planned for the current minute', () => {
    const plan = createPlanAt(getParisAt('01-12 08:00') + 30_000);
    expect(getTimes([plan])).toContain(getParisAt('01-12 08:00'));
  });
});

describe('revisePlan', () => {
  it('starts new times tomorrow if a dose was already due today', () => {
    const plans = applyRevision([buildPlan({ timesOfDay: ['07:00'] })], '01-12 08:00', {
      timesOfDay: ['09:00'],
    });
    expect(getTimes(plans)).toEqual(['01-12 07:00', '01-13 09:00'].map(getParisAt));
  });

  it('starts new times today if no dose was due yet', () => {
    const plans = applyRevision([buildPlan({ timesOfDay: ['14:00'] })], '01-12 10:00', {
      timesOfDay: ['15:30'],
    });
    expect(getTimes(plans)).toEqual(['01-12 15:30', '01-13 15:30'].map(getParisAt));
  });

  it('starts new times tomorrow if a dose was taken early today', () => {
    const original = [buildPlan()];
    const [dose] = expandRange(original, '01-12 00:00', '01-13 00:00');
    const intakes = [buildOccurrenceIntake(dose, { at: getParisAt('01-12 07:00') })];
    const plans = applyRevision(original, '01-12 07:05', { timesOfDay: ['09:00'] }, { intakes });
    expect(getTimes(plans)).toEqual(['01-12 08:00', '01-13 09:00'].map(getParisAt));
  });

  it('leaves ten taken days with no missed dose after the time changes', () => {
    const original = [buildPlan({ timesOfDay: ['07:00'] })];
    const intakes = expandRange(original, '01-01 00:00', '01-11 00:00').map((dose) =>
      buildOccurrenceIntake(dose),
    );
    const plans = applyRevision(original, '01-10 08:00', { timesOfDay: ['09:00'] }, { intakes });
    const now = getParisAt('01-10 23:59');
    const doses = getAgendaDoses({
      plans,
      intakes,
      startAt: getParisAt('01-01 00:00'),
      endAt: now,
      now,
    });
    expect(doses.map((dose) => dose.status)).toEqual(Array(10).fill('taken'));
  });

  it('keeps the old dose on the five days before a dose change', () => {
    const plans = applyRevision([buildPlan()], '01-06 07:00', { doseMg: 200 });
    const doses = expandRange(plans, '01-01 00:00', '01-07 00:00');
    expect(doses.map((dose) => dose.doseMg)).toEqual([400, 400, 400, 400, 400, 200]);
  });

  it('does not let a second edit bring forward times that start tomorrow', () => {
    const retimed = applyRevision([buildPlan()], '01-12 09:00', { timesOfDay: ['20:00'] });
    const plans = applyRevision(retimed, '01-12 10:00', { doseMg: 200 });
    expect(getTimes(plans)).toEqual(['01-12 08:00', '01-13 20:00'].map(getParisAt));
  });

  it('supersedes a version written by a phone whose clock was a year ahead', () => {
    const original = [buildPlan({ createdAt: Date.parse('2028-01-12') })];
    const plans = applyRevision(original, '01-12 10:00', { doseMg: 200 });
    expect(getCurrentPlans({ plans, now: getParisAt('01-12 11:00') })).toMatchObject([
      { doseMg: 200 },
    ]);
  });

  it.each([
    ['the time', { timesOfDay: ['09:00'] }, 'hcp1'],
    ['the dose', { doseMg: 800 }, null],
    ['the number of doses a day', { timesOfDay: ['08:00', '20:00'] }, null],
    ['the recurrence', { recurrence: { type: 'weekly', weekdays: [1] } }, null],
  ])('sets prescribedBy after a change of %s', (_, changes, expected) => {
    const [version] = getRevision([buildPlan({ prescribedBy: 'hcp1' })], '01-12 10:00', changes);
    expect(version.prescribedBy).toBe(expected);
  });
});

describe('endPlan', () => {
  it('removes later doses and keeps earlier ones', () => {
    const original = [buildPlan({ timesOfDay: ['08:00', '20:00'] })];
    const plans = endPlan({ plans: original, seriesId, now: getParisAt('01-12 10:00') });
    expect(getTimes(plans)).toEqual([getParisAt('01-12 08:00')]);
  });

  it('also ends a version that would start tomorrow', () => {
    const retimed = applyRevision([buildPlan()], '01-12 09:00', { timesOfDay: ['20:00'] });
    const ended = endPlan({ plans: retimed, seriesId, now: getParisAt('01-12 10:00') });
    expect(getTimes(mergeById(retimed, ended))).toEqual([getParisAt('01-12 08:00')]);
  });
});

describe('two phones that change one plan offline', () => {
  const original = [buildPlan({ timesOfDay: ['20:00'] })];
  const firstEdit = getRevision(original, '01-12 07:00', { timesOfDay: ['08:00'] });

  it('follow the later edit', () => {
    const secondEdit = getRevision(original, '01-12 07:30', { timesOfDay: ['21:00'] });
    expect(getTimes(mergeById(firstEdit, secondEdit))).toEqual(
      ['01-12 21:00', '01-13 21:00'].map(getParisAt),
    );
  });

  it('do not double a dose that fell due between the edits', () => {
    const secondEdit = getRevision(original, '01-12 10:00', { timesOfDay: ['21:00'] });
    expect(getTimes(mergeById(firstEdit, secondEdit))).toEqual(
      ['01-12 08:00', '01-13 21:00'].map(getParisAt),
    );
  });

  it('do not ask again for a dose that the other phone took at the replaced time', () => {
    const [staleDose] = expandRange(original, '01-12 00:00', '01-13 00:00');
    const doses = getAgendaDoses({
      plans: applyRevision(original, '01-12 07:00', { timesOfDay: ['23:00'] }),
      intakes: [buildOccurrenceIntake(staleDose)],
      startAt: getParisAt('01-12 22:00'),
      endAt: getParisAt('01-14 00:00'),
      now: getParisAt('01-12 23:00'),
    });
    expect(doses.map((dose) => dose.status)).toEqual(['taken', 'planned']);
  });

  it('follow a stop that came after the other edit', () => {
    const stop = endPlan({ plans: original, seriesId, now: getParisAt('01-12 07:30') });
    expect(getTimes(mergeById(firstEdit, stop))).toEqual([]);
  });

  it('never give a once-daily plan two doses on one date', () => {
    const editArbitrary = fc.record({
      phoneIndex: fc.nat(1),
      delayMinutes: fc.integer({ min: 1, max: 600 }),
      time: fc.constantFrom('00:30', '08:00', '12:00', '20:00', '23:30'),
    });
    fc.assert(
      fc.property(fc.array(editArbitrary, { maxLength: 6 }), (edits) => {
        const plansByPhone = [original, original];
        let serverPlans = original;
        let now = getParisAt('01-12 00:00');
        for (const { phoneIndex, delayMinutes, time } of edits) {
          now += delayMinutes * MINUTE_MS;
          const plans = plansByPhone[phoneIndex];
          const changes = { timesOfDay: [time] };
          const documents = revisePlan({
            plans,
            seriesId,
            id: `patient1_${now}`,
            changes,
            intakes: [],
            now,
          });
          plansByPhone[phoneIndex] = mergeById(plans, documents);
          serverPlans = mergeById(serverPlans, documents);
        }
        const dates = expandRange(serverPlans, '01-11 00:00', '01-18 00:00').map(({ id }) =>
          id.split('_').at(-2),
        );
        expect(dates).toEqual([...new Set(dates)]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
