import { buildInteraction } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildFixtureCatalog,
  buildPatientRecords,
  DRUG_A,
  DRUG_C,
  DRUG_D,
} from '../../../../test/factories/simulation.js';
import { applyScheduleChanges, getRecommendations, simulateScheduleChanges } from '../../index.js';

function findSpacingRecommendation(overrides) {
  const records = {
    ...buildPatientRecords(overrides),
    formatDayTime: String,
    formatTimeOfDay: String,
  };
  return getRecommendations(records).find(({ rule }) => rule === 'spacing');
}

function getMoves(overrides) {
  return findSpacingRecommendation(overrides).action.changes.flatMap(({ drugId, moves }) =>
    moves.map(({ fromTime, toTime }) => [drugId, fromTime, toTime]),
  );
}

function buildPlans(timesByDrugId) {
  return Object.entries(timesByDrugId).map(([drugId, timesOfDay]) =>
    buildPlan({ drugId, timesOfDay }),
  );
}

function buildSpacingRule(fields) {
  return buildInteraction({ severity: 'moderate', spacingOnly: true, minGapH: 4, ...fields });
}

it('moves one dose by the smallest amount', () => {
  const plans = buildPlans({ [DRUG_A]: ['06:10'], [DRUG_C]: ['08:00', '20:00'] });
  expect(getMoves({ plans })).toEqual([[DRUG_C, '08:00', '10:10']]);
});

it('recommends nothing for plans that keep the gap exactly', () => {
  const plans = buildPlans({ [DRUG_A]: ['08:00'], [DRUG_C]: ['12:00'] });
  expect(findSpacingRecommendation({ plans })).toBeUndefined();
});

it('finds a conflict across midnight', () => {
  const plans = buildPlans({ [DRUG_A]: ['01:00'], [DRUG_C]: ['23:00'] });
  expect(getMoves({ plans })).toEqual([[DRUG_C, '23:00', '21:00']]);
});

it('uses the shorter side of an asymmetric gap', () => {
  const rule = buildSpacingRule({ drugB: 'drug-c', minGapH: 2, reverseMinGapH: 6 });
  const plans = buildPlans({ [DRUG_A]: ['14:00'], [DRUG_C]: ['14:00'] });
  expect(getMoves({ plans, catalog: buildFixtureCatalog({ interactions: [rule] }) })).toEqual([
    [DRUG_C, '14:00', '16:00'],
  ]);
});

it('moves the one drug that conflicts with two others', () => {
  const catalog = buildFixtureCatalog({ interactions: [buildSpacingRule({ drugB: 'drug-d' })] });
  const plans = buildPlans({ [DRUG_A]: ['08:00'], [DRUG_C]: ['08:00'], [DRUG_D]: ['08:00'] });
  expect(getMoves({ catalog, plans })).toEqual([[DRUG_A, '08:00', '12:00']]);
});

it('ignores plans that never share a day', () => {
  const plans = [DRUG_A, DRUG_C].map((drugId, index) =>
    buildPlan({ drugId, recurrence: { type: 'weekly', weekdays: [index + 1] } }),
  );
  expect(findSpacingRecommendation({ plans })).toBeUndefined();
});

it.each([
  ['a gap of days', { minGapH: 36 }],
  ['a major interaction that remains', { severity: 'major', spacingOnly: false }],
])('does not offer spacing for %s', (_, fields) => {
  const catalog = buildFixtureCatalog({
    interactions: [buildSpacingRule({ drugB: 'drug-c', ...fields })],
  });
  const plans = buildPlans({ [DRUG_A]: ['08:00'], [DRUG_C]: ['08:00'] });
  expect(findSpacingRecommendation({ catalog, plans })).toBeUndefined();
});

it('refers to a pharmacist when no schedule fits', () => {
  const times = ['06:00', '11:00', '17:00', '22:00'];
  const plans = buildPlans({ [DRUG_A]: times, [DRUG_C]: times });
  expect(findSpacingRecommendation({ plans })).toMatchObject({
    action: null,
    reason: expect.stringContaining('ask your pharmacist'),
  });
});

describe('changes that move several doses', () => {
  const plans = buildPlans({ [DRUG_A]: ['08:00', '20:00'], [DRUG_C]: ['08:00', '20:00'] });
  const { changes } = findSpacingRecommendation({ plans }).action;
  const records = buildPatientRecords({ plans });

  it('leave no finding in the simulated schedule', () => {
    expect(simulateScheduleChanges({ ...records, changes })).toMatchObject({
      verdict: 'ok',
      findings: [],
    });
  });

  it('start tomorrow, since a dose was already due today', () => {
    const versions = applyScheduleChanges({
      ...records,
      changes,
      createId: (seriesId) => `${seriesId}2`,
    });
    const startTimes = versions
      .filter(({ status }) => status === 'active')
      .map(({ validFrom }) => validFrom);
    expect(new Set(startTimes)).toEqual(new Set([getParisAt('01-13 00:00')]));
  });
});
