import { PERIOD_DAY_COUNTS } from '@dosewave/domain';
import { SegmentedControl } from '../../../components/ui/index.js';

const OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

/** `value` is a number of days. */
export function PeriodControl({ value, onChange }) {
  return <SegmentedControl label="Period" options={OPTIONS} value={value} onChange={onChange} />;
}
