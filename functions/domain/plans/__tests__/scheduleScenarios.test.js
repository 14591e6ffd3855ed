import { getParisAt } from '../../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan } from '../../../../test/factories/records.js';
import {
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_B,
} from '../../../../test/factories/simulation.js';
import {
  DAY_MS,
  deriveAlerts,
  endPlan,
  evaluateDose,
  findNextOccurrence,
  getCurves,
  getReminders,
  mergeAlerts,
  mergeById,
  movePlanToTimeZone,
  revisePlan,
} from '../../index.js';

// These tests follow a schedule into reminders, alerts, curves and verdicts.
const { seriesId } = buildPlan();
const id = 'patient1_successor';

function getReminderTimes(records) {
  const options = { settings: { remindersEnabled: true }, formatTime: String, maxCount: 60 };
  return getReminders({ ...records, ...options })
    .filter(({ kind }) => kind === 'dose')
    .map(({ at }) => at);
}

function getMissedTimes(records) {
  return deriveAlerts({ ...records, startAt: records.now - 7 * DAY_MS })
    .filter(({ kind }) => kind === 'missed')
    .map(({ plannedAt }) => plannedAt);
}

/** The records of a patient who took every dose of `plan` until `now`, and then changed it. */
function buildRecordsAfterChange({ plan, now, getDocuments }) {
  const intakes = buildPlanIntakes([plan], now);
  const documents = getDocuments({ plans: [plan], seriesId, id, intakes, now });
  return buildPatientRecords({ plans: mergeById([plan], documents), intakes, now });
}

it('gives a Monday plan no missed alert on other days', () => {
  const plan = buildPlan({
    startDate: '2027-02-01',
    recurrence: { type: 'weekly', weekdays: [1] },
  });
  const records = buildPatientRecords({ plans: [plan], now: getParisAt('02-07 23:00') });

  expect(getMissedTimes(records)).toEqual([getParisAt('02-01 08:00')]);
});

it('resolves the missed alert of 08:00 when that dose is marked at 11:45', () => {
  const plans = [buildPlan({ startDate: '2027-02-01', timesOfDay: ['08:00', '13:00'] })];
  const now = getParisAt('02-01 11:45');
  const records = buildPatientRecords({ plans, now, startAt: now - DAY_MS });
  const occurrence = findNextOccurrence({ plans, at: records.startAt });
  const intakes = [buildOccurrenceIntake(occurrence, { at: now })];

  const alerts = mergeAlerts({
    ...records,
    storedAlerts: deriveAlerts(records),
    derivedAlerts: deriveAlerts({ ...records, intakes }),
  });

  expect(alerts).toMatchObject([{ kind: 'missed', resolvedAt: now }]);
});

describe.each([
  ['keeps Paris time', () => [], '2027-01-13T20:00+01:00'],
  [
    'moves to New York time',
    (options) => movePlanToTimeZone({ ...options, timeZone: 'America/New_York' }).documents,
    '2027-01-13T20:00-05:00',
  ],
])('a plan that %s an hour after its 20:00 dose', (_name, getDocuments, nextDoseTime) => {
  const plan = buildPlan({ timesOfDay: ['20:00'] });
  const records = buildRecordsAfterChange({ plan, now: getParisAt('01-12 21:00'), getDocuments });

  it('next reminds on the following day', () => {
    expect(getReminderTimes(records)[0]).toBe(Date.parse(nextDoseTime));
  });

  it('has no missed alert until then', () => {
    expect(getMissedTimes({ ...records, now: Date.parse(nextDoseTime) })).toEqual([]);
  });
});

it('gives no missed alert for 14:00 after the time moves to 15:30', () => {
  const records = buildRecordsAfterChange({
    plan: buildPlan({ timesOfDay: ['14:00'] }),
    now: getParisAt('01-12 10:00'),
    getDocuments: (options) => revisePlan({ ...options, changes: { timesOfDay: ['15:30'] } }),
  });

  expect(getMissedTimes({ ...records, now: getParisAt('01-12 16:00') })).toEqual([]);
});

it('keeps the curve of the first five days when the dose changes on day 6', () => {
  const plan = buildPlan();
  const records = buildRecordsAfterChange({
    plan,
    now: getParisAt('01-06 07:00'),
    getDocuments: (options) => revisePlan({ ...options, changes: { doseMg: 200 } }),
  });

  const [curve] = getCurves({ ...records, startAt: getParisAt('01-05 00:00'), endAt: records.now });

  // One 400 mg dose peaks at 5.99 mg/L, and the dose of the day before adds 0.06.
  expect(curve.peak.concentrationMgL).toBeCloseTo(6.05, 1);
});

describe('a plan that ends at 10:00, after its 08:00 dose', () => {
  const records = buildRecordsAfterChange({
    plan: buildPlan({ timesOfDay: ['08:00', '20:00'] }),
    now: getParisAt('01-12 10:00'),
    getDocuments: endPlan,
  });

  it('has no reminder', () => {
    expect(getReminderTimes(records)).toEqual([]);
  });

  it('keeps the 08:00 dose in the curve', () => {
    const day = { startAt: getParisAt('01-12 00:00'), endAt: getParisAt('01-13 00:00') };
    const [{ doses }] = getCurves({ ...records, ...day });

    expect(doses.at(-1)).toMatchObject({ at: getParisAt('01-12 08:00'), status: 'taken' });
  });

  it('still interacts', () => {
    const dose = { drugId: DRUG_B, doseMg: 400, at: records.now };

    expect(evaluateDose({ ...records, dose }).verdict).toBe('danger');
  });
});
