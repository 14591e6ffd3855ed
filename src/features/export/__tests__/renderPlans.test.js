import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan, TIME_ZONE } from '../../../../test/factories/records.js';
import { buildPatientRecords } from '../../../../test/factories/simulation.js';
import { renderPlans } from '../report/renderRecords.js';

function renderEditedPlan(changes) {
  const plan = buildPlan();
  const editedPlan = {
    ...plan,
    id: 'edited',
    previousPlanId: plan.id,
    validFrom: getParisAt('02-08 12:00'),
    ...changes,
  };
  const report = {
    ...buildPatientRecords({ plans: [plan, editedPlan] }),
    currentPlans: [editedPlan],
    endedPlans: [],
    timeZone: TIME_ZONE,
    uses24HourClock: true,
  };
  return renderPlans(report).markup;
}

it('dates a change of dose', () => {
  expect(renderEditedPlan({ doseMg: 200 })).toContain('Changed 8 Feb 2027');
});

it('keeps the start date after a move to another time zone', () => {
  expect(renderEditedPlan({ timeZone: 'Asia/Tokyo' })).toContain('From 1 Jan 2027');
});

it("names a plan's time zone if it differs from the report's", () => {
  expect(renderEditedPlan({ timeZone: 'Asia/Tokyo' })).toContain('08:00 (Tokyo time)');
});
