import { screen } from '@testing-library/react-native';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';

describe('two doses that were missed together', () => {
  beforeEach(() => {
    const plans = ['drug-a-400mg-tablet', 'drug-d-400mg-tablet'].map((drugId) =>
      buildPlan({ drugId, startDate: '2027-02-01', timesOfDay: ['20:00'] }),
    );
    return renderPatientApp({ now: getParisAt('02-02 07:00'), records: { plans } });
  });

  it('share one row on Home', () => {
    expect(screen.getByRole('button', { name: /2 doses not recorded/ })).toHaveTextContent(
      /Drug A 400 mg and Drug D 400 mg/,
    );
  });

  it('open their day in the Agenda', async () => {
    await pressButton(/2 doses not recorded/);

    expect(
      screen.getByRole('button', { name: /^Drug A 400 mg, 20:00.*No record/ }),
    ).toBeOnTheScreen();
  });
});
