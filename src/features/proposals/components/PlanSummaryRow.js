import { DrugTile } from '../../../components/dose/index.js';
import { ListRow, Text } from '../../../components/ui/index.js';
import { useDescribePlan } from '../useDescribePlan.js';

/** A plan or proposal as a list row. `detail` follows its dates; other props go to ListRow. */
export function PlanSummaryRow({ plan, detail, ...rowProps }) {
  const { drug, dose, schedule, dates } = useDescribePlan()(plan);
  return (
    <ListRow leading={<DrugTile drug={drug} />} title={dose} subtitle={schedule} {...rowProps}>
      <Text variant="caption">{detail ? `${dates} · ${detail}` : dates}</Text>
    </ListRow>
  );
}
