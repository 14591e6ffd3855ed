import { buildDrug } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildAsNeededPlan,
  buildIntake,
  buildInventory,
  buildPlan,
  TIME_ZONE,
} from '../../../../test/factories/records.js';
import {
  buildFixtureCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_A,
  DRUG_B,
} from '../../../../test/factories/simulation.js';
import { matchDoseToPlan } from '../../plans/index.js';
import { addRefill, describeSupply, getSupplies } from '../index.js';

// 10 tablets were counted at the start of 1 February. The plan is half a tablet twice a day.
const plan = buildPlan({ doseMg: 200, timesOfDay: ['08:00', '20:00'], startDate: '2027-02-01' });
const asNeededPlan = buildAsNeededPlan();

function getSupply({ time = '02-01 07:00', inventory, ...overrides } = {}) {
  const records = {
    plans: [plan],
    inventories: [buildInventory(inventory)],
    timeZone: TIME_ZONE,
    now: getParisAt(time),
  };
  return getSupplies(buildPatientRecords({ ...records, ...overrides }))[0];
}

const getForecast = (overrides) => describeSupply(getSupply(overrides)).forecast;
const takeDosesUntil = (time) => buildPlanIntakes([plan], getParisAt(time));

describe('the count', () => {
  it('is 9.5 after half a tablet', () => {
    const supply = getSupply({ time: '02-01 09:00', intakes: takeDosesUntil('02-01 09:00') });
    expect(describeSupply(supply).amount).toBe('9.5 tablets left');
  });

  it.each([
    ['a skipped dose', { status: 'skipped' }],
    ['a snoozed dose', { status: 'snoozed' }],
    ['another drug', { drugId: DRUG_B }],
    ['a dose from before it', { at: getParisAt('01-31 23:59') }],
  ])('ignores %s', (_name, fields) => {
    const intakes = [buildIntake({ at: getParisAt('02-01 06:00'), ...fields })];
    expect(getSupply({ intakes }).remainingUnitCount).toBe(10);
  });

  it('never falls below zero', () => {
    expect(
      getSupply({ time: '02-20 07:00', intakes: takeDosesUntil('02-20 07:00') }).remainingUnitCount,
    ).toBe(0);
  });

  it('is in mL for a liquid', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ unitVolumeMl: 5 })] });
    expect(describeSupply(getSupply({ catalog })).amount).toBe('50 mL left');
  });

  it('is unknown until the history has loaded', () => {
    expect(getSupply({ isHistoryComplete: false }).remainingUnitCount).toBeNull();
  });
});

describe('a count that is older than the history', () => {
  const usage = {
    startAt: getParisAt('02-01 00:00'),
    endAt: getParisAt('03-20 00:00'),
    unitCount: 4,
  };
  const getRemainingUnitCount = (earlierUsage) =>
    getSupply({
      time: '06-01 07:00',
      historyStartAt: getParisAt('03-01 00:00'),
      intakes: ['03-10 08:00', '05-01 08:00'].map((time) => buildIntake({ at: getParisAt(time) })),
      earlierUsages: { [DRUG_A]: earlierUsage },
    }).remainingUnitCount;

  it('subtracts the earlier usage and only the intakes after it', () => {
    expect(getRemainingUnitCount(usage)).toBe(5);
  });

  it.each([
    ['is missing', undefined],
    ['belongs to another count', { ...usage, startAt: getParisAt('01-15 00:00') }],
    ['ends before the history', { ...usage, endAt: getParisAt('02-28 00:00') }],
  ])('is unknown if the earlier usage %s', (_name, earlierUsage) => {
    expect(getRemainingUnitCount(earlierUsage)).toBeNull();
  });
});

describe('the forecast', () => {
  it('lasts through 10 February', () => {
    expect(getForecast()).toBe('Lasts through 10 February');
  });

  it('does not move while doses are taken as planned', () => {
    expect(getForecast({ time: '02-05 12:00', intakes: takeDosesUntil('02-05 12:00') })).toBe(
      'Lasts through 10 February',
    );
  });

  it('reserves a dose that is due', () => {
    expect(getForecast({ time: '02-01 08:30', inventory: { unitCount: 9.5 } })).toBe(
      'Lasts through 9 February',
    );
  });

  it('does not subtract a dose twice when it is taken early', () => {
    const intakes = takeDosesUntil('02-01 09:00').map((intake) => ({
      ...intake,
      at: getParisAt('02-01 06:50'),
    }));
    expect(getForecast({ intakes })).toBe('Lasts through 10 February');
  });

  it('does not subtract a snoozed dose twice when it is entered hours late', () => {
    const [answer] = takeDosesUntil('02-01 09:00');
    const snooze = { ...answer, status: 'snoozed', snoozedUntil: getParisAt('02-01 11:05') };
    const dose = buildIntake({ doseMg: 200, at: getParisAt('02-01 11:00') });
    const intakes = [snooze, matchDoseToPlan({ plans: [plan], intakes: [snooze], dose })];
    expect(getForecast({ time: '02-01 11:00', intakes })).toBe('Lasts through 10 February');
  });

  it('gains a day from a day of missed doses', () => {
    expect(getForecast({ time: '02-02 07:00' })).toBe('Lasts through 11 February');
  });

  it('follows a weekly plan', () => {
    const weeklyPlan = {
      ...plan,
      doseMg: 1600,
      timesOfDay: ['08:00'],
      recurrence: { type: 'weekly', weekdays: [1] },
    };
    expect(getSupply({ plans: [weeklyPlan] }).runOutDate).toBe('2027-02-15');
  });

  it('is exact for amounts that have no binary representation', () => {
    const plans = [{ ...plan, doseMg: 40, timesOfDay: ['08:00'] }];
    expect(getForecast({ plans, inventory: { unitCount: 0.3 } })).toBe('Lasts through 3 February');
  });

  it.each([
    [0, 'Get a refill before the next dose'],
    [0.5, 'Not enough for today'],
    [1.5, 'Not enough for tomorrow'],
    [334, 'Lasts through 31 December 2027'],
    [1000, 'Lasts more than a year'],
  ])('describes %d tablets as "%s"', (unitCount, expectedText) => {
    expect(getForecast({ inventory: { unitCount } })).toBe(expectedText);
  });

  it('is enough for a plan that ends on the last covered day', () => {
    expect(getForecast({ plans: [{ ...plan, endDate: '2027-02-10' }] })).toBe(
      'Enough to finish the plan',
    );
  });

  it('is estimated from the last 30 days for an as-needed drug', () => {
    const intakes = [10, 11, 12, 13, 14].map((day) =>
      buildIntake({ doseMg: 1200, at: getParisAt(`01-${day} 08:00`) }),
    );
    expect(getForecast({ plans: [asNeededPlan], intakes })).toBe(
      'May last until about 21 February',
    );
  });

  it('is not estimated from the doses of a finished course', () => {
    const plans = [buildPlan({ endDate: '2027-01-20' })];
    expect(getForecast({ plans, intakes: [buildIntake()] })).toBe('Not in use at the moment');
  });
});

describe('addRefill', () => {
  function addRefillAt(time) {
    const intakes = takeDosesUntil(time);
    const supply = getSupply({ time, intakes });
    return {
      time,
      intakes,
      inventory: addRefill({ supply, intakes, addedUnitCount: 30, now: getParisAt(time) }),
    };
  }

  it('adds to what is left', () => {
    expect(getSupply(addRefillAt('02-10 07:00')).remainingUnitCount).toBe(31);
  });

  it('starts from zero when more was taken than counted', () => {
    expect(getSupply(addRefillAt('02-20 07:00')).remainingUnitCount).toBe(30);
  });

  it('still restores a dose from before the refill that is undone', () => {
    const refill = addRefillAt('02-10 07:00');
    expect(getSupply({ ...refill, intakes: refill.intakes.slice(0, -1) }).remainingUnitCount).toBe(
      31.5,
    );
  });
});
