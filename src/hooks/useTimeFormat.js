import { formatRelativeDate, formatTime, getLocalDate } from '@dosewave/domain';
import { useMemo } from 'react';
import { useServices } from '../contexts/ClientContext.js';
import { usePatientSource } from '../contexts/PatientSourceContext.js';
import { capitalize } from '../utils/capitalize.js';
import { usePatient } from './usePatient.js';

function createTimeFormat({ timeZone, uses24HourClock, todayDate }) {
  const formatClockTime = (at) => formatTime(at, { timeZone, uses24HourClock });
  const formatDay = (date) => capitalize(formatRelativeDate(date, todayDate));
  return {
    timeZone,
    uses24HourClock,
    formatTime: formatClockTime,
    /** 'Today', 'Yesterday' or 'Mon 11 Jan'. */
    formatDay,
    /** 'Today at 14:00' or 'Mon 11 Jan at 08:00'. */
    formatDayAtTime: (at) => `${formatDay(getLocalDate(at, timeZone))} at ${formatClockTime(at)}`,
    /** '14:00' for today; otherwise 'tomorrow 08:00' or 'Mon 11 Jan 08:00'. */
    formatDayTime(at) {
      const date = getLocalDate(at, timeZone);
      const time = formatClockTime(at);
      return date === todayDate ? time : `${formatRelativeDate(date, todayDate)} ${time}`;
    },
  };
}

/** Returns formatters for the phone's zone, or for the patient's zone in the Mirror view. */
export function useTimeFormat() {
  const { clock } = useServices();
  const { isReadOnly } = usePatientSource();
  const patientTimeZone = usePatient((patient) => patient.profile?.timeZone);
  const timeZone = (isReadOnly && patientTimeZone) || clock.getTimeZone();
  const uses24HourClock = clock.uses24HourClock();
  const todayDate = getLocalDate(clock.getNow(), timeZone);
  return useMemo(
    () => createTimeFormat({ timeZone, uses24HourClock, todayDate }),
    [timeZone, uses24HourClock, todayDate],
  );
}
