import { formatPercent } from '@dosewave/domain';
import { useMemo } from 'react';
import { LevelsCard } from '../../../components/chart/index.js';
import { MedicalNotice, SectionTitle, Text } from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';

function describeTimeInBand({ timeInBandRatio, effectType }) {
  const rangeName = effectType === 'cumulative' ? 'usual' : 'effective';
  return `In the ${rangeName} range ${formatPercent(timeInBandRatio)} of the time`;
}

/** The verdict and the curves of `simulation`, the result of `simulatePlan` for `plan`. */
export function PlanResult({ plan, simulation }) {
  const { verdict, findings, curves, startAt, endAt, isSteadyState } = simulation;
  const unsteadyTitle =
    plan.timesOfDay.length === 0 ? 'After one dose' : 'On the last simulated day';

  // The chart redraws whenever its curves change identity.
  const forecastCurves = useMemo(
    () => curves.map((curve) => ({ ...curve, isForecast: true })),
    [curves],
  );

  return (
    <>
      <SectionTitle>If taken as planned</SectionTitle>
      <ExpiryBanner />
      <VerdictCard verdict={verdict} findings={findings} />
      {curves.length > 0 && (
        <LevelsCard
          title={isSteadyState ? 'Once levels are steady' : unsteadyTitle}
          curves={forecastCurves}
          startAt={startAt}
          endAt={endAt}
          describeLevel={describeTimeInBand}
        />
      )}
      {curves.some((curve) => curve.timeInBandRatio < 1) && (
        <Text variant="caption" align="center">
          Many medicines work without being in range all the time, so 100% is not a goal.
        </Text>
      )}
      <MedicalNotice />
    </>
  );
}
