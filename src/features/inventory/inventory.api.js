import { DAY_MS, sumTakenUnits } from '@dosewave/domain';
import { loadAllRecords } from '../../sync/loadRecords.js';
import { mergeRecords } from '../../sync/patientState.js';

/** A sum is loaded this long before it is needed, so that a count survives as long offline. */
const OFFLINE_MARGIN_MS = 15 * DAY_MS;

export function saveInventory(client, { drugId, unitCount, countedAt, refillLeadDays }) {
  const id = `${client.sessionStore.getState().uid}_${drugId}`;
  const data = { drugId, unitCount, countedAt, refillLeadDays };
  return client.enqueueWrite([{ type: 'set', collection: 'inventories', id, data }]);
}

export function deleteInventory(client, inventory) {
  return client.enqueueWrite([
    { type: 'delete', collection: 'inventories', id: inventory.id, data: inventory },
  ]);
}

/** A sum that has used up the count never needs to be extended. */
function isUsageCurrent({ usage, inventory, requiredEndAt }) {
  if (usage?.startAt !== inventory.countedAt) return false;
  return usage.endAt >= requiredEndAt || usage.unitCount >= inventory.unitCount;
}

async function loadUsage(source, { drug, startAt, endAt }) {
  const loadedRecords = await loadAllRecords(source, {
    collection: 'intakes',
    drugId: drug.id,
    startAt,
    endAt,
  });
  const { intakes: storedRecords, deletedIds } = source.store.getState();
  const intakes = mergeRecords({ loadedRecords, storedRecords, deletedIds });
  return { startAt, endAt, unitCount: sumTakenUnits({ drug, intakes, startAt, endAt }) };
}

/**
 * For each count that has left the cached history or soon will, sums the units taken since from the
 * server. The sums stay on this phone, in the preference `earlierUsages`: writing them into the
 * inventory could overwrite a newer count from another phone.
 */
export async function updateEarlierUsages({ client, catalog, reloadsCurrent }) {
  const source = client.patientSource;
  const { userId, inventories, historyStartAt } = source.store.getState();
  const getUsages = () => client.preferencesStore.getState().earlierUsages;
  const requiredEndAt = historyStartAt + OFFLINE_MARGIN_MS;

  for (const inventory of inventories) {
    const drug = catalog.getDrug(inventory.drugId);
    if (drug === null || inventory.countedAt >= requiredEndAt) continue;
    const isCurrent = isUsageCurrent({ usage: getUsages()[drug.id], inventory, requiredEndAt });
    if (isCurrent && !reloadsCurrent) continue;

    const endAt = requiredEndAt + OFFLINE_MARGIN_MS;
    const usage = await loadUsage(source, { drug, startAt: inventory.countedAt, endAt });
    if (source.store.getState().userId !== userId) return;
    await client.setPreferences({ earlierUsages: { ...getUsages(), [drug.id]: usage } });
  }
}
