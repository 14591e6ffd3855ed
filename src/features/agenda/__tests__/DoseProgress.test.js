import { screen } from '@testing-library/react-native';
import { buildOccurrenceIntake } from '../../../../test/factories/records.js';
import { pressButton } from '../../../../test/support/screenActions.js';

import { morningDose, planA, planD, renderAt } from './agendaFixtures.js';

describe('the progress on Home', () => {
  const twiceDailyPlan = { ...planA, timesOfDay: ['08:00', '20:00'] };

  it('counts the doses taken today', async () => {
    const intakes = [buildOccurrenceIntake(morningDose)];
    await renderAt('12:00', { url: '/home', plans: [twiceDailyPlan], intakes });
    expect(screen.getByText('1 of 2 planned doses taken')).toBeOnTheScreen();
  });

  it('records a missed slot at its planned time', async () => {
    const { getIntakes } = await renderAt('09:15', { url: '/home', plans: [planA, planD] });
    await pressButton(/No record for 08:00/);
    await pressButton('I took them at 08:00');
    expect(getIntakes()).toMatchObject([{ at: morningDose.at }, { at: morningDose.at }]);
  });

  it('answers one dose of a missed slot alone', async () => {
    const { getIntakes } = await renderAt('09:15', { url: '/home', plans: [planA, planD] });
    await pressButton(/No record for 08:00/);
    await pressButton('Answer only Drug D 400 mg');
    await pressButton('Take now');
    expect(getIntakes()).toMatchObject([{ drugId: planD.drugId }]);
  });

  it('omits a missed slot once the next dose is due', async () => {
    await renderAt('20:00', { url: '/home', plans: [twiceDailyPlan] });
    expect(screen.queryByText('No record for 08:00')).toBeNull();
  });
});
