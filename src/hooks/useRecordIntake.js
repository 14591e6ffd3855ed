import {
  DAY_MS,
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

const MAX_SHOWN_ALERT_COUNT = 100;

const isDanger = ({ severity }) => severity === 'danger';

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
 * Returns the ids of the danger alerts that a newly marked occurrence raises or repeats. A finding
 * that comes with every dose of a plan keeps one id. Any other intake gets none, and so always warns.
 */
function getRepeatableAlertIds(records, intake) {
  const isEdit = intake.updatedAt !== undefined;
  if (isEdit || intake.plannedAt === null) return [];
  return deriveAlerts({ ...records, startAt: intake.at, endAt: intake.at + DAY_MS })
    .filter((alert) => isDanger(alert) && alert.drugIds.includes(intake.drugId))
    .map((alert) => alert.id);
}

/** Selects the danger results that the user has not seen, and adds their alerts to `shownAlertIds`. */
function selectWarnings({ records, results, shownAlertIds }) {
  const knownIds = new Set(shownAlertIds);
  const warnings = [];
  for (const { intake, verdict, findings } of results) {
    if (verdict !== 'danger') continue;
    const alertIds = getRepeatableAlertIds(records, intake);
    const isRepeat = alertIds.length > 0 && alertIds.every((id) => knownIds.has(id));
    if (!isRepeat) warnings.push({ intake, findings: findings.filter(isDanger) });
    alertIds.forEach((id) => knownIds.add(id));
  }
  return { warnings, shownAlertIds: [...knownIds].slice(-MAX_SHOWN_ALERT_COUNT) };
}

/** These rules report a mistake in one dose, which the check of its plan cannot have shown. */
const DOSING_MISTAKE_RULES = ['doubledDose', 'minInterval', 'repeatedDose', 'recentOverdose'];

/** The findings of a plan were shown when it was saved; only an overdose is worth repeating. */
function isNoteworthy({ kind, rule, severity }, intake) {
  if (DOSING_MISTAKE_RULES.includes(rule)) return true;
  if (intake.planId !== null) return kind === 'overdose' && severity === 'danger';
  return severity === 'caution' && kind !== 'unchecked';
}

function getConfirmation(catalog, results) {
  const [{ intake }] = results;
  const subject =
    results.length === 1
      ? formatDrugDose({ ...intake, drug: catalog.getDrug(intake.drugId) })
      : `${results.length} doses`;
  const [finding] = results.flatMap((result) =>
    result.findings.filter((item) => isNoteworthy(item, result.intake)),
  );
  if (!finding) return { message: `${subject} recorded` };
  const { title } = describeFinding({ catalog, finding, isTaken: true });
  return { tone: finding.severity, message: `${subject} recorded. ${title}.` };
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
      const intakeWarnings = [...(preferences.intakeWarnings ?? []), ...warnings];
      await client.setPreferences({ intakeWarnings, shownAlertIds });
    }
    return true;
  };
}
