import { DAY_MS, getAgendaDoses } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { playWarningHaptic } from '../../utils/haptics.js';
import { showToast } from '../../utils/toast.js';

const getDueAt = (dose) => dose.intake?.snoozedUntil ?? dose.at;

/** Without the notification permission, announces each dose that falls due while the app is open. */
export function useInAppReminders({ needsReminders, permission }) {
  const router = useRouter();
  const plans = usePatient((patient) => patient.plans);
  const intakes = usePatient((patient) => patient.intakes);
  const now = useNow();
  const checkedAtRef = useRef(now);
  const isActive = needsReminders && permission?.isGranted === false;

  useEffect(() => {
    const checkedAt = checkedAtRef.current;
    checkedAtRef.current = now;
    if (!isActive) return;

    const doses = getAgendaDoses({ plans, intakes, startAt: now - DAY_MS, endAt: now + 1, now });
    if (!doses.some((dose) => dose.status === 'due' && getDueAt(dose) > checkedAt)) return;
    playWarningHaptic();
    showToast({
      tone: 'info',
      message: 'Time for your medicine',
      action: { label: 'Show', onPress: () => router.navigate('/home') },
    });
  }, [router, plans, intakes, now, isActive]);
}
