import { getLocalDate } from '@dosewave/domain';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

const TRIGGER_LABELS = { schedule: 'weekly', admin: 'manual' };

/** Returns a function that formats when and how a run started: 'Today, 05:00 · weekly'. */
export function useFormatRunStart() {
  const { timeZone, formatDay, formatTime } = useTimeFormat();
  return ({ startedAt, trigger }) => {
    const day = formatDay(getLocalDate(startedAt, timeZone));
    return `${day}, ${formatTime(startedAt)} · ${TRIGGER_LABELS[trigger]}`;
  };
}
