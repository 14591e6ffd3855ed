import { formatTimeZone, getPlansInOtherZones } from '@dosewave/domain';
import { useEffect, useState } from 'react';
import { Banner } from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { TimeZoneSheet } from './TimeZoneSheet.js';

/**
 * Asks which time the plans should follow when the phone's clock differs from theirs. After "Keep",
 * it stays hidden until the zone changes again, unless `isPersistent`.
 */
export function TimeZonePrompt({ isPersistent }) {
  const client = useClient();
  const { isReadOnly } = usePatientSource();
  const timeZone = useServices().clock.getTimeZone();
  const plans = usePatient((patient) => patient.plans);
  const declinedTimeZone = usePreferences((preferences) => preferences.declinedTimeZone);
  const movedPlans = getPlansInOtherZones({ plans, timeZone, now: useNow() });
  const [isOpen, setIsOpen] = useState(false);
  const isDeclined = declinedTimeZone === timeZone;

  useEffect(() => {
    if (declinedTimeZone && !isDeclined) client.setPreferences({ declinedTimeZone: null });
  }, [client, declinedTimeZone, isDeclined]);

  if (isReadOnly || movedPlans.length === 0 || (isDeclined && !isPersistent)) return null;

  function keepHomeTime() {
    setIsOpen(false);
    client.setPreferences({ declinedTimeZone: timeZone });
  }

  return (
    <>
      <Banner
        icon="airplane"
        title={`Your phone is on ${formatTimeZone(timeZone)} time`}
        message={`Your plans still follow ${formatTimeZone(movedPlans[0].timeZone)} time.`}
        action={{ label: 'Choose which time to follow', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <TimeZoneSheet
          movedPlans={movedPlans}
          onKeepHomeTime={keepHomeTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
