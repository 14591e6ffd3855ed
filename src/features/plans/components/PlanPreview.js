import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { PlanResult } from './PlanResult.js';

/**
 * Simulates the plan in a `usePlanForm` while its fields are valid, and renders
 * `<Result plan simulation editedPlan />`.
 */
export function PlanPreview({ form, Result = PlanResult }) {
  const { control, schema, getPreview, editedPlans } = form;
  // `compute` keeps its result while it is deeply equal, so typing a note runs no simulation.
  const values = useWatch({
    control,
    compute: (allValues) => structuredClone({ ...allValues, note: '' }),
  });
  const deferredValues = useDeferredValue(values);
  return (
    <PlanSimulation
      values={deferredValues}
      schema={schema}
      getPreview={getPreview}
      editedPlan={editedPlans[0]}
      Result={Result}
    />
  );
}

const PlanSimulation = memo(function PlanSimulation({
  values,
  schema,
  getPreview,
  editedPlan,
  Result,
}) {
  const { data: steps } = schema.safeParse(values);
  if (!steps) return null;
  return <Result plan={steps[0]} simulation={getPreview(steps)} editedPlan={editedPlan} />;
});
