import { evaluateDose, matchDoseToPlan } from '@dosewave/domain';
import { useClient, useServices } from '../contexts/ClientContext.js';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics.js';
import { getConfirmation, selectWarnings } from '../utils/intakeFeedback.js';
import { showToast } from '../utils/toast.js';
import { useCatalog } from './useCatalog.js';
import { useWriteIntakes } from './useWriteIntakes.js';

function createIntake(client, enteredDose) {
  const { plans, intakes } = client.patientSource.store.getState();
  const isLinked = Boolean(enteredDose.id ?? enteredDose.planId);
  const dose = isLinked ? enteredDose : matchDoseToPlan({ plans, intakes, dose: enteredDose });
  return {
    id: dose.id ?? client.createDocumentId(),
    drugId: dose.drugId,
    doseMg: dose.doseMg ?? null,
    unitCount: dose.unitCount ?? null,
    at: dose.at,
    planId: dose.planId ?? null,
    plannedAt: dose.plannedAt ?? null,
    snoozedUntil: null,
    status: 'taken',
    source: dose.source ?? 'manual',
    updatedAt: dose.updatedAt,
  };
}

/**
 * Returns `recordIntake(...doses)`, which stores doses as taken, runs their verdicts and offers
 * undo. A dose is `{ drugId, doseMg, unitCount, at }`; with an `id` it answers that occurrence or
 * edits that intake. It resolves to false, after telling the user, if nothing could be stored.
 *
 * A danger verdict is saved in the `intakeWarnings` preference, which `IntakeWarningSheet` shows
 * over any screen until the user has read it, even after a restart.
 */
export function useRecordIntake() {
  const client = useClient();
  const { clock } = useServices();
  const catalog = useCatalog();
  const writeIntakes = useWriteIntakes();

  return async function recordIntake(...doses) {
    const intakes = doses.map((dose) => createIntake(client, dose));
    const { isSaved, undoAction } = await writeIntakes(
      intakes.map((intake) => ({ type: 'set', id: intake.id, data: intake })),
    );
    if (!isSaved) return false;

    const records = { ...client.patientSource.store.getState(), catalog, now: clock.getNow() };
    const results = intakes.map((intake) => ({
      intake,
      ...evaluateDose({ ...records, dose: intake }),
    }));
    const preferences = client.preferencesStore.getState();
    const { warnings, shownAlertIds } = selectWarnings({
      records,
      results,
      shownAlertIds: preferences.shownAlertIds,
    });

    if (warnings.length === 0) {
      playSuccessHaptic();
      showToast({ ...getConfirmation(catalog, results), action: undoAction });
    } else {
      playWarningHaptic();
      const intakeWarnings = [...preferences.intakeWarnings, ...warnings];
      await client.setPreferences({ intakeWarnings, shownAlertIds });
    }
    return true;
  };
}
