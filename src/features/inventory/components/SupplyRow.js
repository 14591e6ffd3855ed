import { describeSupply, formatDrugName } from '@dosewave/domain';
import { DrugTile } from '../../../components/dose/index.js';
import {
  Column,
  Icon,
  ListRow,
  PendingMark,
  Row,
  StackedBar,
  Text,
  TONE_ICONS,
} from '../../../components/ui/index.js';
import { usePatient } from '../../../hooks/usePatient.js';

/** The bar shows days, not units, so that the supplies of different drugs can be compared. */
const FULL_BAR_DAY_COUNT = 30;

const OUTLOOKS_WITHOUT_BAR = ['unknown', 'unused'];

export function SupplyRow({ supply, onPress }) {
  const { drug, inventory, outlook, remainingDayCount, isLow } = supply;
  const isPending = usePatient((patient) => patient.pendingIds.has(inventory.id));
  const { amount, forecast } = describeSupply(supply);
  const segment = {
    value: Math.min(remainingDayCount ?? Infinity, FULL_BAR_DAY_COUNT),
    color: isLow ? 'cautionFill' : 'brand',
  };

  return (
    <ListRow leading={<DrugTile drug={drug} />} title={formatDrugName(drug)} onPress={onPress}>
      <Column gap="xs">
        <Text>{amount}</Text>
        {!OUTLOOKS_WITHOUT_BAR.includes(outlook) && (
          <StackedBar segments={[segment]} total={FULL_BAR_DAY_COUNT} height={6} />
        )}
        <Row gap="xs" align="flex-start">
          {isLow && <Icon name={TONE_ICONS.caution} size={16} color="caution" />}
          <Text variant="caption" color={isLow ? 'caution' : 'textMuted'}>
            {forecast}
          </Text>
        </Row>
        {isPending && <PendingMark />}
      </Column>
    </ListRow>
  );
}
