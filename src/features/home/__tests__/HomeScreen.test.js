import { HOUR_MS } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { buildIntake, buildProfile } from '../../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';
import * as curvePaths from '../../../components/chart/curvePaths.js';

/** 400 mg of Drug A at 11:00 is effective for 464.9 min. */
function renderHomeAfterDose() {
  return renderPatientApp({ records: { intakes: [buildIntake({ at: DEFAULT_NOW - HOUR_MS })] } });
}

function dragToChartStart() {
  act(() => getByGestureTestId('chart-drag').handlers.onUpdate({ x: 0 }));
}

it('explains how to add the first plan when there are no drugs', async () => {
  await renderPatientApp();

  expect(await screen.findByRole('button', { name: 'Add a plan' })).toBeOnTheScreen();
});

it('gives screen readers the sentence of each curve', async () => {
  await renderHomeAfterDose();

  expect(await screen.findByRole('img')).toHaveAccessibleName(/Drug A: Working until about 18:45/);
});

it('recomputes the curve when the profile changes', async () => {
  const { services } = await renderHomeAfterDose();
  await act(async () =>
    services.server.writeDocuments('profiles', [
      buildProfile({ weightKg: 35, updatedAt: DEFAULT_NOW }),
    ]),
  );

  // Half the weight doubles the level, which adds one half-life of 208 min.
  expect(await screen.findByText('Working until about 22:15')).toBeOnTheScreen();
});

it('shows the thresholds of a selected drug', async () => {
  await renderHomeAfterDose();
  await pressButton('Working until about 18:45');

  expect(screen.getByText('Effective from 2 mg/L · too high above 30 mg/L')).toBeOnTheScreen();
});

it('shows an open danger alert before the chart', async () => {
  const intakes = [buildIntake({ doseMg: 2000, at: DEFAULT_NOW - HOUR_MS })];
  await renderPatientApp({ records: { intakes } });

  const [firstHeading] = await screen.findAllByText(/^(Needs attention|In your body)$/);
  expect(firstHeading).toHaveTextContent('Needs attention');
});

it('shows the time and level under a drag', async () => {
  await renderHomeAfterDose();
  dragToChartStart();

  expect(screen.getByText('00:00 · 0 mg/L')).toBeOnTheScreen();
});

it('redraws no curve during a drag', async () => {
  const getCurvePaths = jest.spyOn(curvePaths, 'getCurvePaths');
  await renderHomeAfterDose();
  expect(getCurvePaths).toHaveBeenCalled();

  getCurvePaths.mockClear();
  dragToChartStart();
  expect(getCurvePaths).not.toHaveBeenCalled();
});

it('warns in the last 60 days before the device expires', async () => {
  const deviceInfo = { lastContentUpdate: '2025-04-02', version: '1' };
  await renderPatientApp({ snapshot: buildFixtureSnapshot({ deviceInfo }) });

  expect(await screen.findByText('Dosewave expires soon')).toBeOnTheScreen();
});
