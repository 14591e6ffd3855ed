import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildIntake,
  buildInventory,
  buildPlan,
  buildUser,
  TIME_ZONE,
} from '../../../../test/factories/records.js';
import {
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_D,
} from '../../../../test/factories/simulation.js';
import { getRecommendations } from '../../recommendations/index.js';
import { getRefillReminders } from '../index.js';

// At half a tablet twice a day, the 10 tablets counted on 1 February run out on the 11th.
const schedule = { doseMg: 200, timesOfDay: ['08:00', '20:00'], startDate: '2027-02-01' };

function buildRecords({
  time = '02-01 07:00',
  plans = [buildPlan(schedule)],
  settings,
  ...overrides
} = {}) {
  const now = getParisAt(time);
  return buildPatientRecords({
    plans,
    intakes: buildPlanIntakes(plans, now),
    inventories: [buildInventory()],
    settings: buildUser({ settings }).settings,
    timeZone: TIME_ZONE,
    formatDayTime: String,
    formatTimeOfDay: String,
    now,
    ...overrides,
  });
}

const findRecommendation = (overrides) =>
  getRecommendations(buildRecords(overrides)).find(({ rule }) => rule === 'refill');
const getReminderTimes = (overrides) =>
  getRefillReminders(buildRecords(overrides)).map(({ at }) => at);
const getFirstBody = (overrides) => getRefillReminders(buildRecords(overrides))[0].body;

const SILENT_CASES = [
  ['the plan ends on the 8th', { plans: [buildPlan({ ...schedule, endDate: '2027-02-08' })] }],
  ['the refill reminder is off', { inventories: [buildInventory({ refillLeadDays: null })] }],
  ['the count is unknown', { historyStartAt: getParisAt('02-02 00:00') }],
];

describe('the recommendation', () => {
  it('is absent 8 days before the supply runs out', () => {
    expect(findRecommendation({ time: '02-03 23:00' })).toBeUndefined();
  });

  it('appears 7 days before', () => {
    expect(findRecommendation({ time: '02-04 07:00' })).toMatchObject({
      text: 'Get a refill of Drug A 400 mg',
      reason: '7 tablets left. Lasts through 10 February.',
    });
  });

  it('keeps its id as doses are taken, so that a dismissal lasts', () => {
    expect(findRecommendation({ time: '02-09 07:00' }).id).toBe(
      findRecommendation({ time: '02-04 07:00' }).id,
    );
  });

  it('gets a new id on the last covered day', () => {
    expect(findRecommendation({ time: '02-10 07:00' }).id).not.toBe(
      findRecommendation({ time: '02-09 07:00' }).id,
    );
  });

  it.each(SILENT_CASES)('is absent if %s', (_name, overrides) => {
    expect(findRecommendation({ time: '02-07 07:00', ...overrides })).toBeUndefined();
  });
});

describe('the notifications', () => {
  it('arrive 7 days before and on the last covered day', () => {
    expect(getReminderTimes()).toEqual([getParisAt('02-04 10:00'), getParisAt('02-10 10:00')]);
  });

  it('do not repeat one that has arrived', () => {
    expect(getReminderTimes({ time: '02-05 09:00' })).toEqual([getParisAt('02-10 10:00')]);
  });

  it('start the next morning for a supply that is low when counted', () => {
    const inventories = [buildInventory({ unitCount: 5 })];
    expect(getReminderTimes({ inventories })[0]).toBe(getParisAt('02-02 10:00'));
  });

  it('follow the as-needed dose that makes a supply low', () => {
    const intakes = ['02-02 15:00', '02-03 15:00', '02-04 15:00'].map((time) =>
      buildIntake({ doseMg: 1200, at: getParisAt(time) }),
    );
    expect(getReminderTimes({ time: '02-04 16:00', plans: [], intakes })).toEqual([
      getParisAt('02-05 10:00'),
    ]);
  });

  it('hold no drug name or id by default', () => {
    expect(JSON.stringify(getRefillReminders(buildRecords()))).not.toMatch(/drug.a/i);
  });

  it('name the drug if the user allows it', () => {
    expect(getFirstBody({ settings: { showDrugNames: true } })).toBe(
      'Drug A 400 mg is running out.',
    );
  });

  it('combine the drugs of one day', () => {
    const plans = [buildPlan(schedule), buildPlan({ ...schedule, drugId: DRUG_D })];
    const inventories = plans.map(({ drugId }) => buildInventory({ drugId }));
    expect(getFirstBody({ plans, inventories })).toBe('2 of your medicines are running out.');
  });

  it.each([...SILENT_CASES, ['reminders are off', { settings: { remindersEnabled: false } }]])(
    'are absent if %s',
    (_name, overrides) => {
      expect(getReminderTimes({ time: '02-03 07:00', ...overrides })).toEqual([]);
    },
  );
});
