import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { LevelsCard } from '../../../components/chart/index.js';
import { MedicalNotice, SectionTitle } from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';

function describeTimeInBand({ timeInBandRatio, effectType }) {
  const rangeName = effectType === 'cumulative' ? 'usual' : 'effective';
  return `In the ${rangeName} range ${Math.round(timeInBandRatio * 100)}% of the time`;
}

/** The verdict and steady-state curve of the plan in a `usePlanForm`, while its fields are valid. */
export function PlanPreview({ form }) {
  const { control, schema, getPreview } = form;
  // `compute` keeps its result while it is deeply equal, so typing a note runs no simulation.
  const values = useWatch({
    control,
    compute: (allValues) => structuredClone({ ...allValues, note: '' }),
  });
  return (
    <PlanSimulation values={useDeferredValue(values)} schema={schema} getPreview={getPreview} />
  );
}

const PlanSimulation = memo(function PlanSimulation({ values, schema, getPreview }) {
  const { data: steps } = schema.safeParse(values);
  if (!steps) return null;
  const { verdict, findings, curves, startAt, endAt, isSteadyState } = getPreview(steps);
  const unsteadyTitle =
    steps[0].timesOfDay.length === 0 ? 'After one dose' : 'On the last simulated day';

  return (
    <>
      <SectionTitle>If taken as planned</SectionTitle>
      <ExpiryBanner />
      <VerdictCard verdict={verdict} findings={findings} />
      {curves.length > 0 && (
        <LevelsCard
          title={isSteadyState ? 'Once levels are steady' : unsteadyTitle}
          curves={curves}
          startAt={startAt}
          endAt={endAt}
          describe={describeTimeInBand}
        />
      )}
      <MedicalNotice />
    </>
  );
});
