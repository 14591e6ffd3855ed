import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildExpiredCatalog,
  buildPatientRecords,
  buildPlanIntakes,
  DRUG_A,
  DRUG_B,
  NOW,
} from '../../../../test/factories/simulation.js';
import { DAY_MS, deriveAlerts, HOUR_MS, mergeAlerts } from '../../index.js';

/** Derives the alerts of the last day and merges them into `storedAlerts`. */
function mergeRecentAlerts({ storedAlerts = [], ...overrides }) {
  const records = buildPatientRecords(overrides);
  const input = { startAt: records.now - DAY_MS, ...records };
  return mergeAlerts({ ...input, storedAlerts, derivedAlerts: deriveAlerts(input) });
}

describe('the alert of one overdose', () => {
  const intakes = [buildEarlierIntake(1, { doseMg: 1600 })];
  const [alert] = mergeRecentAlerts({ intakes });

  it('keeps its identity when nothing changed', () => {
    expect(mergeRecentAlerts({ intakes, storedAlerts: [alert] })[0]).toBe(alert);
  });

  it('is resolved when its intake is deleted', () => {
    expect(mergeRecentAlerts({ storedAlerts: [alert] })).toEqual([{ ...alert, resolvedAt: NOW }]);
  });

  it('is reopened when its intake is restored', () => {
    expect(mergeRecentAlerts({ intakes, storedAlerts: [{ ...alert, resolvedAt: NOW }] })).toEqual([
      alert,
    ]);
  });

  it('takes new numbers from an edit and keeps its delivery state', () => {
    const state = { pushedAt: NOW, acknowledged: true, sharedWith: ['hcp1'] };
    const editedIntakes = [{ ...intakes[0], doseMg: 1800 }];
    expect(
      mergeRecentAlerts({ intakes: editedIntakes, storedAlerts: [{ ...alert, ...state }] }),
    ).toMatchObject([{ ...state, message: expect.stringContaining('1,800 mg') }]);
  });

  it('keeps an acknowledgement that was stored before its content', () => {
    const storedAlerts = [{ id: alert.id, acknowledged: true }];
    expect(mergeRecentAlerts({ intakes, storedAlerts })).toEqual([
      { ...alert, acknowledged: true },
    ]);
  });

  it('is left out while only its acknowledgement exists', () => {
    expect(mergeRecentAlerts({ storedAlerts: [{ id: alert.id, acknowledged: true }] })).toEqual([]);
  });

  it.each([
    ['before startAt', { startAt: NOW }],
    ['after endAt', { endAt: NOW - 2 * HOUR_MS }],
    ['with an incomplete history', { isHistoryComplete: false }],
    ['on an expired device', { catalog: buildExpiredCatalog() }],
  ])('is not resolved %s', (_, overrides) => {
    expect(mergeRecentAlerts({ storedAlerts: [alert], ...overrides })).toEqual([alert]);
  });
});

describe('a standing alert', () => {
  const plans = [DRUG_A, DRUG_B].map((drugId) => buildPlan({ drugId }));

  function mergeAlertsOnDay(storedAlerts, dayIndex, overrides) {
    const now = getParisAt('01-01 12:00') + dayIndex * DAY_MS;
    const range = { startAt: now - 2 * DAY_MS, now, ...overrides };
    return mergeRecentAlerts({
      storedAlerts,
      plans,
      intakes: buildPlanIntakes(plans, now),
      ...range,
    });
  }

  it('counts each dose once over overlapping ranges', () => {
    const alerts = [0, 1, 1, 2, 3, 4].reduce(
      (stored, dayIndex) => mergeAlertsOnDay(stored, dayIndex),
      [],
    );
    expect(alerts).toMatchObject([{ repeatCount: 10, createdAt: getParisAt('01-01 08:00') }]);
  });

  it('keeps counting after its list of causes is full', () => {
    const storedAlerts = mergeAlertsOnDay([], 109, { startAt: getParisAt('01-01 00:00') });
    const [alert] = mergeAlertsOnDay(storedAlerts, 110);
    expect([alert.repeatCount, alert.causeTimes.length]).toEqual([222, 200]);
  });
});

describe('a missed alert', () => {
  const plans = [buildPlan({ startDate: '2027-01-12' })];
  const storedAlerts = mergeRecentAlerts({ plans });

  it('is resolved by a late mark', () => {
    const intakes = buildPlanIntakes(plans).map((intake) => ({ ...intake, at: NOW }));
    expect(mergeRecentAlerts({ plans, intakes, storedAlerts })).toMatchObject([
      { kind: 'missed', resolvedAt: NOW },
    ]);
  });

  it('is not resolved by a clock that is behind the server’s', () => {
    expect(mergeRecentAlerts({ plans, storedAlerts, now: getParisAt('01-12 08:59') })).toEqual(
      storedAlerts,
    );
  });

  it('is listed after an older danger alert', () => {
    const intakes = [buildEarlierIntake(20, { doseMg: 1600 })];
    expect(mergeRecentAlerts({ plans, intakes, storedAlerts }).map(({ kind }) => kind)).toEqual([
      'overdose',
      'missed',
    ]);
  });
});
