import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildAsNeededPlan,
  buildIntake,
  buildOccurrenceIntake,
  buildPlan,
} from '../../../../test/factories/records.js';
import { DRUG_B } from '../../../../test/factories/simulation.js';
import { findNextOccurrence, getAgendaDoses, matchDoseToPlan } from '../index.js';

const plan = buildPlan({ timesOfDay: ['08:00', '20:00'] });
const morningDose = findNextOccurrence({ plans: [plan], at: getParisAt('01-12 00:00') });

function matchDoseAt(time, { plans = [plan], intakes = [], ...fields } = {}) {
  const dose = { drugId: plan.drugId, doseMg: 400, at: getParisAt(`01-12 ${time}`), ...fields };
  return matchDoseToPlan({ plans, intakes, dose });
}

describe('matchDoseToPlan', () => {
  it.each(['06:00', '08:20', '10:00'])(
    'gives a dose at %s the id of the 08:00 occurrence',
    (time) => {
      expect(matchDoseAt(time)).toMatchObject({ id: morningDose.id, plannedAt: morningDose.at });
    },
  );

  it('gives a dose more than 2 h late its own id', () => {
    expect(matchDoseAt('10:01').id).not.toBe(morningDose.id);
  });

  it.each([
    ['unanswered', []],
    [
      'snoozed',
      [
        buildOccurrenceIntake(morningDose, {
          status: 'snoozed',
          snoozedUntil: getParisAt('01-12 08:10'),
        }),
      ],
    ],
  ])('marks the %s 08:00 occurrence taken with a dose at 13:00', (_, intakes) => {
    const lateIntake = buildIntake(matchDoseAt('13:00', { intakes }));
    const doses = getAgendaDoses({
      plans: [plan],
      intakes: [lateIntake, ...intakes],
      startAt: morningDose.at,
      endAt: getParisAt('01-13 00:00'),
      now: lateIntake.at,
    });
    expect(doses.map((dose) => dose.status)).toEqual(['taken', 'planned']);
  });

  it.each([
    ['more than 2 h early', '05:59', {}],
    ['of another amount', '08:00', { doseMg: 200 }],
    ['of another drug', '08:00', { drugId: DRUG_B }],
    ['after the occurrence was taken', '08:30', { intakes: [buildOccurrenceIntake(morningDose)] }],
  ])('answers no occurrence with a dose %s', (_, time, options) => {
    expect(matchDoseAt(time, options).id).toBeUndefined();
  });

  it('links a dose to the as-needed plan of its drug', () => {
    const plans = [buildAsNeededPlan()];
    expect(matchDoseAt('08:00', { plans }).planId).toBe(plans[0].id);
  });
});
