import { buildDrug, buildIngredient, buildModel } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan, buildProfile, TIME_ZONE } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildFixtureCatalog,
  buildPatientRecords,
  DRUG_A,
  DRUG_E,
  NOW,
} from '../../../../test/factories/simulation.js';
import {
  DAY_MS,
  describeCurve,
  getCurves,
  getLocalTime,
  getLookBackMs,
  MINUTE_MS,
} from '../../index.js';

const DAY = { startAt: getParisAt('01-12 00:00'), endAt: getParisAt('01-13 00:00') };

function getDayCurves(overrides) {
  return getCurves({ ...buildPatientRecords(overrides), ...DAY });
}

function describeFirstCurve({ now = NOW, ...overrides }) {
  const [curve] = getDayCurves({ now, ...overrides });
  return describeCurve({ curve, now, formatTime: (at) => getLocalTime(at, TIME_ZONE) });
}

describe('getCurves', () => {
  it('sums an ingredient over products, each in its own basis', () => {
    const salt = buildDrug({
      strengthMg: 440,
      ingredients: [{ ingredientId: 'drug-a', amountMg: 400 }],
    });
    const curves = getDayCurves({
      catalog: buildFixtureCatalog({ drugs: [salt] }),
      intakes: [buildEarlierIntake(4), buildEarlierIntake(4, { drugId: salt.id, doseMg: 440 })],
    });
    expect(curves.map(({ peak }) => peak.concentrationMgL)).toEqual([expect.closeTo(2 * 5.985)]);
  });

  it('sums releases that have different models', () => {
    const extended = buildDrug({ strengthMg: 800, release: 'extended' });
    const [curve] = getDayCurves({
      catalog: buildFixtureCatalog({
        drugs: [extended],
        drugModels: [buildModel({ release: 'extended', ka: 0.4 })],
      }),
      intakes: [buildEarlierIntake(2), buildEarlierIntake(2, { drugId: extended.id, doseMg: 800 })],
    });
    expect(curve.samples.find(({ at }) => at === NOW).concentrationMgL).toBeCloseTo(5.845 + 7.216);
  });

  it('interpolates the ends of a window', () => {
    const [{ windows }] = getDayCurves({ intakes: [buildEarlierIntake(12)] });
    expect((windows[0].startAt - DAY.startAt) / MINUTE_MS).toBeCloseTo(11.5, 0);
    expect((windows[0].endAt - DAY.startAt) / MINUTE_MS).toBeCloseTo(464.9, 0);
  });

  it('gives no endAt to a window that outlasts the range', () => {
    const intakes = [buildEarlierIntake(12), buildEarlierIntake(-9)];
    const [{ windows }] = getDayCurves({ intakes });

    expect(windows).toMatchObject([{ endAt: expect.any(Number) }, { endAt: null }]);
  });

  it.each([
    ['a skipped intake', { intakes: [buildEarlierIntake(1, { status: 'skipped' })] }],
    ['a snoozed intake', { intakes: [buildEarlierIntake(1, { status: 'snoozed' })] }],
    ['an uncovered drug', { intakes: [buildEarlierIntake(1, { drugId: DRUG_E })] }],
    ['a drug that has left the body', { intakes: [buildEarlierIntake(72)] }],
    ['missed occurrences', { plans: [buildPlan()] }],
    ['a patient with no profile', { profile: null, intakes: [buildEarlierIntake(1)] }],
  ])('gives no curve for %s', (_, overrides) => {
    expect(getDayCurves(overrides)).toEqual([]);
  });

  it('marks doses before a plan was entered as assumed, and coming ones as planned', () => {
    const plan = buildPlan({
      timesOfDay: ['08:00', '20:00'],
      takenSinceDate: '2027-01-01',
      validFrom: NOW,
    });
    expect(getDayCurves({ plans: [plan] })[0].doses).toEqual([
      { at: getParisAt('01-12 08:00'), status: 'assumed' },
      { at: getParisAt('01-12 20:00'), status: 'planned' },
    ]);
  });
});

describe('describeCurve', () => {
  it.each([
    [0, 400, 'Starts working at about 12:10'],
    [2, 400, 'Working until about 17:45'],
    [10, 400, 'Wore off at about 09:45'],
    [2, 100, 'Does not reach the effective level. That is no reason to take more'],
    [2, 2400, 'Above the level that can cause harm'],
    [24, 400, 'Leaving the body'],
  ])('describes %s h after %s mg as "%s"', (elapsedH, doseMg, expectedText) => {
    expect(describeFirstCurve({ intakes: [buildEarlierIntake(elapsedH, { doseMg })] })).toBe(
      expectedText,
    );
  });

  it('does not extend the effect by a dose that is only planned', () => {
    const plans = [buildPlan({ timesOfDay: ['16:00'] })];
    expect(describeFirstCurve({ plans, intakes: [buildEarlierIntake(2)] })).toBe(
      'Working until about 17:45',
    );
  });

  it('never says that a cumulative drug has worn off', () => {
    const catalog = buildFixtureCatalog({ drugs: [buildDrug({ effectType: 'cumulative' })] });
    expect(describeFirstCurve({ catalog, intakes: [buildEarlierIntake(10)] })).toBe(
      'Works with regular use',
    );
  });

  it('gives the window of a past day', () => {
    expect(describeFirstCurve({ now: NOW + 3 * DAY_MS, intakes: [buildEarlierIntake(2)] })).toBe(
      'Working from about 10:10 to 17:45',
    );
  });
});

describe('getLookBackMs', () => {
  it.each([
    ['a week for a short-lived drug', {}, 7],
    ['10 half-lives', { drugModels: [buildModel({ ke: Math.LN2 / 48 })] }, 20],
    [
      '10 absorption half-lives if they are longer',
      { drugModels: [buildModel({ ka: Math.LN2 / 24 })] },
      10,
    ],
    ['the washout period', { ingredients: [buildIngredient({ washoutH: 14 * 24 })] }, 14],
  ])('covers %s', (_, records, expectedDays) => {
    const catalog = buildFixtureCatalog(records);
    expect(
      getLookBackMs({ catalog, profile: buildProfile(), drugId: DRUG_A }) / DAY_MS,
    ).toBeCloseTo(expectedDays);
  });
});
