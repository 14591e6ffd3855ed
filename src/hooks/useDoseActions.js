import { getOccurrenceDose, SNOOZE_MS } from '@dosewave/domain';
import { useServices } from '../contexts/ClientContext.js';
import { playSelectionHaptic } from '../utils/haptics.js';
import { showToast } from '../utils/toast.js';
import { useRecordIntake } from './useRecordIntake.js';
import { useTimeFormat } from './useTimeFormat.js';
import { useWriteIntakes } from './useWriteIntakes.js';

/** Skip and Snooze never replace a dose that another phone has marked as taken. */
function createUntakenWrite(occurrence, { status, snoozedUntil = null }) {
  const data = {
    ...getOccurrenceDose(occurrence, occurrence.at),
    status,
    snoozedUntil,
    source: 'agenda',
  };
  return { type: 'set', id: occurrence.id, data, preservesTaken: true };
}

/** Returns the answers to occurrences of one time slot, for screens and notifications alike. */
export function useDoseActions() {
  const { clock } = useServices();
  const { formatDayTime } = useTimeFormat();
  const recordIntake = useRecordIntake();
  const writeIntakes = useWriteIntakes();

  async function saveAnswers(writes, message) {
    playSelectionHaptic();
    const { isSaved, undoAction } = await writeIntakes(writes);
    if (isSaved) showToast({ message, action: undoAction });
  }

  return {
    takeDoses: (doses, at = clock.getNow()) =>
      recordIntake(...doses.map((dose) => ({ ...getOccurrenceDose(dose, at), source: 'agenda' }))),

    skipDoses: (doses) =>
      saveAnswers(
        doses.map((dose) => createUntakenWrite(dose, { status: 'skipped' })),
        doses.length === 1 ? 'Dose skipped' : `${doses.length} doses skipped`,
      ),

    snoozeDoses(doses) {
      const snoozedUntil = Math.max(clock.getNow(), doses[0].at) + SNOOZE_MS;
      return saveAnswers(
        doses.map((dose) => createUntakenWrite(dose, { status: 'snoozed', snoozedUntil })),
        `Snoozed until ${formatDayTime(snoozedUntil)}`,
      );
    },

    unmarkDose: (dose) => saveAnswers([{ type: 'delete', id: dose.intake.id }], 'Record removed'),
  };
}
