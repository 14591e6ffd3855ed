import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan, TIME_ZONE } from '../../../../test/factories/records.js';
import { DRUG_B } from '../../../../test/factories/simulation.js';
import { createCatalog } from '../../catalog/index.js';
import { mergeById } from '../../collections.js';
import { endPlan, findNextOccurrence, revisePlan } from '../../plans/index.js';
import { formatTime } from '../../time/index.js';
import { getReminders } from '../index.js';

const catalog = createCatalog(buildFixtureSnapshot());
const planA = buildPlan();
const planB = buildPlan({ drugId: DRUG_B });

const getFirstDose = (plan) => findNextOccurrence({ plans: [plan], at: getParisAt('01-12 00:00') });
const buildSnooze = (plan, untilText) =>
  buildOccurrenceIntake(getFirstDose(plan), {
    status: 'snoozed',
    snoozedUntil: getParisAt(untilText),
  });
const filterByKind = (reminders, kind) => reminders.filter((reminder) => reminder.kind === kind);
const getTimes = (reminders) => reminders.map((reminder) => reminder.at);

function getRemindersAt(nowText, { plans = [planA], intakes = [], settings } = {}) {
  return getReminders({
    plans,
    intakes,
    catalog,
    settings: { remindersEnabled: true, showDrugNames: false, ...settings },
    formatTime: (at) => formatTime(at, { timeZone: TIME_ZONE, uses24HourClock: true }),
    maxCount: 60,
    now: getParisAt(nowText),
  });
}

describe('dose reminders', () => {
  it('gives the doses of one time slot one reminder with their occurrence ids', () => {
    const [reminder] = getRemindersAt('01-12 07:00', { plans: [planA, planB] });
    expect(reminder).toMatchObject({
      at: getParisAt('01-12 08:00'),
      occurrenceIds: [getFirstDose(planA).id, getFirstDose(planB).id],
    });
  });

  it('gives each coming slot one reminder after a restart with a dose unanswered', () => {
    const plans = [buildPlan({ timesOfDay: ['08:00', '20:00'], endDate: '2027-01-13' })];
    expect(getTimes(filterByKind(getRemindersAt('01-12 08:10', { plans }), 'dose'))).toEqual(
      ['01-12 20:00', '01-13 08:00', '01-13 20:00'].map(getParisAt),
    );
  });

  it('still reminds at the next 23:30 after a dose is answered at 00:10', () => {
    const plan = buildPlan({ timesOfDay: ['23:30'] });
    const intakes = [buildOccurrenceIntake(getFirstDose(plan), { at: getParisAt('01-13 00:10') })];
    const [reminder] = getRemindersAt('01-13 00:10', { plans: [plan], intakes });
    expect(reminder.at).toBe(getParisAt('01-13 23:30'));
  });

  it('does not remind of a dose that was taken early', () => {
    const intakes = [buildOccurrenceIntake(getFirstDose(planA), { at: getParisAt('01-12 07:30') })];
    expect(getRemindersAt('01-12 07:30', { intakes })[0].at).toBe(getParisAt('01-13 08:00'));
  });

  it('reminds of a weekly plan only on its weekday', () => {
    const recurrence = { type: 'weekly', weekdays: [1] };
    const plans = [buildPlan({ recurrence, startDate: '2027-02-01', endDate: '2027-02-28' })];
    expect(getTimes(filterByKind(getRemindersAt('01-12 07:00', { plans }), 'dose'))).toEqual(
      ['02-01 08:00', '02-08 08:00', '02-15 08:00', '02-22 08:00'].map(getParisAt),
    );
  });

  it('gives one reminder after the only time moves from 14:00 to 15:30', () => {
    const plan = buildPlan({ timesOfDay: ['14:00'], endDate: '2027-01-12' });
    const documents = revisePlan({
      plans: [plan],
      seriesId: plan.seriesId,
      id: 'patient1_version2',
      changes: { timesOfDay: ['15:30'] },
      intakes: [],
      now: getParisAt('01-12 10:00'),
    });
    const reminders = getRemindersAt('01-12 10:00', { plans: mergeById([plan], documents) });
    expect(getTimes(filterByKind(reminders, 'dose'))).toEqual([getParisAt('01-12 15:30')]);
  });
});

describe('follow-ups', () => {
  it('follow the due slot and the next three after 30 min', () => {
    expect(getTimes(filterByKind(getRemindersAt('01-12 08:10'), 'followUp'))).toEqual(
      ['01-12 08:30', '01-13 08:30', '01-14 08:30', '01-15 08:30'].map(getParisAt),
    );
  });

  it('do not interrupt a snooze', () => {
    const reminders = getRemindersAt('01-12 08:25', {
      intakes: [buildSnooze(planA, '01-12 08:35')],
    });
    expect(reminders[0].at).toBe(getParisAt('01-12 08:35'));
  });
});

describe('snoozes', () => {
  it('reminds only of the snoozed dose that is still unmarked', () => {
    const intakes = [buildOccurrenceIntake(getFirstDose(planA)), buildSnooze(planB, '01-12 08:10')];
    const [reminder] = getRemindersAt('01-12 08:04', { plans: [planA, planB], intakes });
    expect(reminder).toMatchObject({
      at: getParisAt('01-12 08:10'),
      occurrenceIds: [getFirstDose(planB).id],
    });
  });

  it('names the planned time in the reminder that ends a snooze', () => {
    const [reminder] = getRemindersAt('01-12 08:55', {
      intakes: [buildSnooze(planA, '01-12 09:05')],
    });
    expect(reminder).toMatchObject({
      at: getParisAt('01-12 09:05'),
      body: '1 dose planned for 08:00.',
    });
  });

  it('leaves no reminder when the plan ends', () => {
    const plans = endPlan({
      plans: [planA],
      seriesId: planA.seriesId,
      now: getParisAt('01-12 08:05'),
    });
    const intakes = [buildSnooze(planA, '01-12 08:10')];
    expect(getRemindersAt('01-12 08:05', { plans, intakes })).toEqual([]);
  });

  it('leaves no reminder when reminders are turned off', () => {
    const intakes = [buildSnooze(planA, '01-12 08:10')];
    expect(
      getRemindersAt('01-12 08:05', { intakes, settings: { remindersEnabled: false } }),
    ).toEqual([]);
  });
});

describe('with 5 plans of 4 different times each', () => {
  const plans = [0, 1, 2, 3, 4].map((index) =>
    buildPlan({
      id: `patient1_${index}`,
      timesOfDay: ['08', '12', '16', '20'].map((hour) => `${hour}:0${index}`),
    }),
  );
  const reminders = getRemindersAt('01-12 07:00', { plans });

  it('returns maxCount reminders', () => {
    expect(reminders).toHaveLength(60);
  });

  it('orders them soonest first', () => {
    expect(getTimes(reminders)).toEqual(
      getTimes(reminders).sort((first, second) => first - second),
    );
  });

  it('asks to open the app at the first slot that has no reminder', () => {
    // 4 follow-ups leave room for 55 slots: two days of 20, and 15 on the third.
    expect(reminders[59]).toMatchObject({ kind: 'openApp', at: getParisAt('01-14 20:00') });
  });
});

describe('drug names', () => {
  it.each(['dose', 'followUp', 'snooze'])('are hidden by default in a %s reminder', (kind) => {
    const reminders = getRemindersAt('01-12 08:05', {
      intakes: [buildSnooze(planA, '01-12 08:10')],
    });
    const [{ title, body }] = filterByKind(reminders, kind);
    expect(`${title} ${body}`).not.toMatch(/drug a|400/i);
  });

  it('appear with showDrugNames', () => {
    const [reminder] = getRemindersAt('01-12 07:00', {
      plans: [planA, planB],
      settings: { showDrugNames: true },
    });
    expect(reminder.body).toBe('Drug A 400 mg + Drug B 400 mg planned for 08:00.');
  });
});
