import { DrugTile } from '../../../components/dose/index.js';
import { ListRow, Text } from '../../../components/ui/index.js';
import { useDescribePlan } from '../useDescribePlan.js';

/** A plan or proposal as a list row. `detail` is a last line; other props go to ListRow. */
export function PlanSummaryRow({ plan, detail, ...rowProps }) {
  const { drug, title, schedule, dates } = useDescribePlan()(plan);
  const isStopped = plan.proposalKind === 'stop' || plan.endReason === 'stopped';
  return (
    <ListRow
      leading={<DrugTile drug={drug} />}
      title={title}
      subtitle={isStopped ? schedule : `${schedule} · ${dates}`}
      {...rowProps}
    >
      {detail && (
        <Text variant="caption" color={plan.status === 'proposed' ? 'info' : 'textMuted'}>
          {detail}
        </Text>
      )}
    </ListRow>
  );
}
