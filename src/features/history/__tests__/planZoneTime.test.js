import { screen } from '@testing-library/react-native';

import { buildProposal } from '../../../../test/factories/care.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pickDateTime } from '../../../../test/support/screenActions.js';

const plan = buildPlan({ validFrom: getParisAt('01-01 00:00') });
const intake = buildIntake({ at: getParisAt('02-01 08:00') });

function renderHistory({ plans = [plan], url = '/history', timeZone = 'America/New_York' } = {}) {
  return renderPatientApp({ url, timeZone, records: { plans, intakes: [intake] } });
}

describe('after a change of time zone', () => {
  it("lists a dose with its time in the plans' zone too", async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: /Taken at 02:00/ })).toHaveTextContent(
      /08:00 Paris time/,
    );
  });

  it('converts the time entered in the editor', async () => {
    await renderHistory({ url: `/intake?intakeId=${intake.id}` });

    await pickDateTime('Time taken', '03:30');

    expect(screen.getByText('New York time. That is 09:30 Paris time.')).toBeOnTheScreen();
  });

  it.each([
    ['a proposal', buildProposal()],
    ['a plan that had finished', { ...plan, endDate: '2027-01-10' }],
  ])('ignores the zone of %s', async (_description, otherPlan) => {
    await renderHistory({ plans: [otherPlan] });

    expect(screen.getByRole('button', { name: /Taken at 02:00/ })).not.toHaveTextContent(/Paris/);
  });

  it('lists one time where both zones have the same offset', async () => {
    await renderHistory({ timeZone: 'Europe/Berlin' });

    expect(screen.queryByText(/Paris time/)).toBeNull();
  });
});
