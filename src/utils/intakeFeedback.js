import { DAY_MS, deriveAlerts, describeFinding, formatDrugDose } from '@dosewave/domain';

// `results` is `[{ intake, verdict, findings }]`: the intakes that were just recorded.

const MAX_SHOWN_ALERT_COUNT = 100;

const isDanger = ({ severity }) => severity === 'danger';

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
export function selectWarnings({ records, results, shownAlertIds }) {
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

/** Returns the toast for recorded intakes that need no warning sheet. */
export function getConfirmation(catalog, results) {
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
