import { addRefill, DEFAULT_REFILL_LEAD_DAYS } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { showStorageError } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';
import { deleteInventory, saveInventory } from './inventory.api.js';
import { createSupplyFormSchema } from './supplyForm.js';

/** Counts, refills or stops tracking `drug`. `supply` is undefined until its first count. */
export function useSupplyForm({ drug, supply, onDone }) {
  const client = useClient();
  const { clock } = useServices();
  const inventory = supply?.inventory;
  const canRefill = Number.isFinite(supply?.remainingUnitCount);
  const form = useForm({
    resolver: zodResolver(createSupplyFormSchema({ drug, isAmountOptional: Boolean(inventory) })),
    defaultValues: {
      mode: canRefill ? 'refill' : 'count',
      unitCount: '',
      refillLeadDays: inventory ? inventory.refillLeadDays : DEFAULT_REFILL_LEAD_DAYS,
    },
  });

  function getCount({ mode, unitCount }) {
    if (unitCount === null) return inventory;
    const now = clock.getNow();
    if (mode === 'count') return { unitCount, countedAt: now };
    const { intakes } = client.patientSource.store.getState();
    return addRefill({ supply, intakes, addedUnitCount: unitCount, now });
  }

  function restoreInventory() {
    saveInventory(client, inventory).catch(showStorageError);
  }

  function confirmChange(message) {
    onDone();
    playSuccessHaptic();
    showToast({ message, action: inventory && { label: 'Undo', onPress: restoreInventory } });
  }

  const saving = useAsyncAction(async ({ refillLeadDays, ...amount }) => {
    await saveInventory(client, { ...getCount(amount), drugId: drug.id, refillLeadDays });
    confirmChange('Supply saved');
  });
  const deletion = useAsyncAction(async () => {
    await deleteInventory(client, inventory);
    confirmChange('No longer counted');
  });

  return {
    control: form.control,
    canRefill,
    isSaving: saving.isRunning,
    hasFailed: Boolean(saving.error ?? deletion.error),
    saveSupply: form.handleSubmit(saving.run),
    stopCounting: deletion.run,
  };
}
