import { formatDrugName, getCurrentPlans, getSupplies } from '@dosewave/domain';
import { useMemo, useState } from 'react';
import { DrugTile } from '../../components/dose/index.js';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import {
  Banner,
  Card,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';
import { useSession } from '../../hooks/useSession.js';
import { useSupplyRecords } from '../../hooks/useSupplyRecords.js';
import { ReminderWarning } from '../reminders/index.js';
import { SupplyRow } from './components/SupplyRow.js';
import { SupplySheet } from './components/SupplySheet.js';
import { EarlierUsageLoader } from './components/EarlierUsageLoader.js';

const getSortKey = ({ remainingDayCount }) => remainingDayCount ?? Number.MAX_SAFE_INTEGER;

export function InventoryScreen() {
  const records = usePatientRecords();
  const supplyRecords = useSupplyRecords();
  const now = useNow();
  const [selection, setSelection] = useState(null);
  const selectDrug = (drug) => setSelection({ drug });
  const supplies = useMemo(
    () =>
      getSupplies({ ...records, ...supplyRecords, now }).sort(
        (first, second) => getSortKey(first) - getSortKey(second),
      ),
    [records, supplyRecords, now],
  );

  if (!records.isHistoryComplete) {
    return (
      <Screen title="Supply">
        <RecordsPlaceholder />
      </Screen>
    );
  }

  const plannedDrugIds = getCurrentPlans({ plans: records.plans, now }).map((plan) => plan.drugId);
  const findSupply = (drugId) => supplies.find(({ drug }) => drug.id === drugId);
  const uncountedDrugs = [...new Set(plannedDrugIds)]
    .filter((drugId) => !findSupply(drugId))
    .map(records.catalog.getDrug)
    .filter(Boolean);

  return (
    <Screen
      title="Supply"
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label="Count a medicine"
          onPress={() => selectDrug(null)}
        />
      }
    >
      {supplies.length > 0 ? (
        <SupplyLists supplies={supplies} onSelect={selectDrug} />
      ) : (
        <Card>
          <EmptyState
            icon="cube"
            title="Know when to get a refill"
            message="Count a medicine once. Dosewave subtracts each dose and reminds you before it runs out."
            action={{
              label: 'Start counting',
              onPress: () => selectDrug(uncountedDrugs[0] ?? null),
            }}
          />
        </Card>
      )}
      {uncountedDrugs.length > 0 && <UncountedDrugs drugs={uncountedDrugs} onSelect={selectDrug} />}
      {selection && (
        <SupplySheet
          drug={selection.drug}
          supply={findSupply(selection.drug?.id)}
          onChangeDrug={selectDrug}
          onClose={() => setSelection(null)}
        />
      )}
      <EarlierUsageLoader reloadsCurrent />
    </Screen>
  );
}

function SupplyLists({ supplies, onSelect }) {
  const isOnline = useSession((session) => session.isOnline);
  const groups = [
    { title: 'Refill soon', groupSupplies: supplies.filter(({ isLow }) => isLow) },
    { title: 'Counted', groupSupplies: supplies.filter(({ isLow }) => !isLow) },
  ].filter(({ groupSupplies }) => groupSupplies.length > 0);

  return (
    <>
      {!isOnline && supplies.some(({ outlook }) => outlook === 'unknown') && (
        <Banner
          tone="caution"
          message="This phone cannot work out what is left of a medicine, so it gives no refill reminder. Go online, or count it again."
        />
      )}
      <ReminderWarning />
      {groups.map(({ title, groupSupplies }) => (
        <ListGroup key={title} title={title}>
          {groupSupplies.map((supply) => (
            <SupplyRow key={supply.drug.id} supply={supply} onPress={() => onSelect(supply.drug)} />
          ))}
        </ListGroup>
      ))}
      <Text variant="caption" align="center">
        Only doses recorded as taken are subtracted.
      </Text>
    </>
  );
}

function UncountedDrugs({ drugs, onSelect }) {
  return (
    <ListGroup title="Not counted yet">
      {drugs.map((drug) => (
        <ListRow
          key={drug.id}
          leading={<DrugTile drug={drug} />}
          title={formatDrugName(drug)}
          onPress={() => onSelect(drug)}
        />
      ))}
    </ListGroup>
  );
}
