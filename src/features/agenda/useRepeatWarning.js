import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { findRecentExtraIntake } from './doseStatus.js';

/** Returns a warning if taking the due or snoozed `dose` would double a recent intake, or null. */
export function useRepeatWarning(dose) {
  const { formatDayTime } = useTimeFormat();
  const catalog = useCatalog();
  const intakes = usePatient((patient) => patient.intakes);
  const isOpen = dose.status === 'due' || dose.status === 'snoozed';
  const intake = isOpen && findRecentExtraIntake({ catalog, intakes, dose });
  if (!intake) return null;
  return `Last taken ${formatDayTime(intake.at)}. Ask a pharmacist before you take it again.`;
}
