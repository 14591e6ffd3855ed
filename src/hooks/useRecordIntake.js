import {
  deriveAlerts,
  describeFinding,
  evaluateDose,
  formatDrugDose,
  matchDoseToPlan,
} from '@dosewave/domain';
import { useClient, useServices } from '../contexts/ClientContext.js';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics.js';
import { showToast } from '../utils/toast.js';
import { useCatalog } from './useCatalog.js';
import { useWriteIntakes } from './useWriteIntakes.js';

const MAX_SHOWN_ALERT_COUNT = 200;

const isDanger = ({ severity }) => severity === 'danger';

function createIntake(client, enteredDose) {
  const { plans, intakes } = client.patientSource.store.getState();
  const dose = enteredDose.id
    ? enteredDose
    : matchDoseToPlan({ plans, intakes, dose: enteredDose });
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

/** Returns the ids of the danger alerts that an intake raises or repeats. */
function getAlertIds(records, intake) {
  return deriveAlerts({ ...records, startAt: intake.at, now: intake.at })
    .filter((alert) => isDanger(alert) && alert.drugIds.includes(intake.drugId))
    .map((alert) => alert.id);
}

/**
 * Returns `{ intake, findings, alertIds, needsWarning }`. A finding that comes with every dose of
 * a plan keeps one alert id, so it warns once.
 */
function checkIntake({ records, intake, shownAlertIds }) {
  const { verdict, findings } = evaluateDose({ ...records, dose: intake });
  if (verdict !== 'danger') return { intake, findings, alertIds: [], needsWarning: false };

  const alertIds = getAlertIds(records, intake);
  const isEdit = intake.updatedAt !== undefined;
  const isRepeat =
    !isEdit && alertIds.length > 0 && alertIds.every((id) => shownAlertIds.includes(id));
  return { intake, findings, alertIds, needsWarning: !isRepeat };
}

/** Names a caution only for an unplanned dose: those of a plan were shown when it was saved. */
function getConfirmation(catalog, results) {
  if (results.length > 1) return { message: `${results.length} doses recorded` };
  const [{ intake, findings }] = results;
  const message = `${formatDrugDose({ ...intake, drug: catalog.getDrug(intake.drugId) })} recorded`;
  const finding = findings.find(
    ({ severity, kind }) => severity === 'caution' && kind !== 'unchecked',
  );
  if (!finding || intake.planId !== null) return { message };
  const { title } = describeFinding({ catalog, finding, isTaken: true });
  return { tone: 'caution', message: `${message}. Caution: ${title}` };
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
    const { shownAlertIds = [], intakeWarnings = [] } = client.preferencesStore.getState();
    const results = intakes.map((intake) => checkIntake({ records, intake, shownAlertIds }));
    const warnings = results.filter((result) => result.needsWarning);

    if (warnings.length === 0) {
      playSuccessHaptic();
      showToast({ ...getConfirmation(catalog, results), action: undoAction });
      return true;
    }
    playWarningHaptic();
    const newAlertIds = warnings.flatMap((warning) => warning.alertIds);
    await client.setPreferences({
      intakeWarnings: [...intakeWarnings, ...warnings],
      shownAlertIds: [...shownAlertIds, ...newAlertIds].slice(-MAX_SHOWN_ALERT_COUNT),
    });
    return true;
  };
}
