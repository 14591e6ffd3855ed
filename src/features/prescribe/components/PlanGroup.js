import { ListGroup } from '../../../components/ui/index.js';
import { PlanSummaryRow } from '../../proposals/index.js';

/** A titled list of plans or proposals; nothing when there are none. */
export function PlanGroup({ plans, getRowProps, ...groupProps }) {
  if (plans.length === 0) return null;
  return (
    <ListGroup {...groupProps}>
      {plans.map((plan) => (
        <PlanSummaryRow key={plan.id} plan={plan} {...getRowProps?.(plan)} />
      ))}
    </ListGroup>
  );
}
