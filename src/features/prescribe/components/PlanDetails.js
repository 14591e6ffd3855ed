import { DetailList } from '../../../components/ui/index.js';
import { formatProduct } from '../../drugs/index.js';
import { useDescribePlan } from '../../proposals/index.js';

/** Every field of a plan or proposal, for a sheet. */
export function PlanDetails({ plan }) {
  const { drug, dose, schedule, dates } = useDescribePlan()(plan);
  const details = [
    { label: 'Dose', value: dose },
    drug && { label: 'Product', value: formatProduct(drug) },
    { label: 'When', value: schedule },
    { label: 'Dates', value: dates },
    plan.note && { label: 'Note', value: plan.note },
  ];
  return <DetailList details={details.filter(Boolean)} />;
}
