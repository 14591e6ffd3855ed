import { getLocalDate, isAnswered, isSuperseded } from '@dosewave/domain';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useDoseActions } from '../../hooks/useDoseActions.js';
import { showToast } from '../../utils/toast.js';
import { getReminderDoses } from './reminders.api.js';

/** Returns why a reminder's button cannot be applied to `doses`, in the user's words, or null. */
function getRefusalMessage({ plans, now }, doses) {
  if (doses.length === 0) return 'That dose is no longer planned. Nothing was recorded.';
  if (doses.every(isAnswered)) return 'That dose is already marked. Nothing was changed.';
  // Recording an old dose at the present time would count it together with the current one.
  if (doses.some((dose) => !isAnswered(dose) && isSuperseded({ plans, occurrence: dose, now }))) {
    return 'That reminder is out of date. Choose the dose that you want to record.';
  }
  return null;
}

/** Applies Taken, Snooze and Skip from a notification, including the one that launched the app. */
export function useReminderResponses() {
  const client = useClient();
  const router = useRouter();
  const { clock, notifications } = useServices();
  const { takeDoses, snoozeDoses, skipDoses } = useDoseActions();

  const handleResponse = useEffectEvent((response) => {
    // Android can deliver the response that launched the app again, even after an undo.
    const responseId = `${response.reminderId}_${response.action}`;
    if (responseId === client.preferencesStore.getState().lastResponseId) return;
    client.setPreferences({ lastResponseId: responseId });

    if (response.kind === 'refill') {
      router.navigate('/inventory');
      return;
    }
    const records = { ...client.patientSource.store.getState(), now: clock.getNow() };
    const doses = getReminderDoses(records, response);
    const answerDoses = { take: takeDoses, snooze: snoozeDoses, skip: skipDoses }[response.action];
    const refusalMessage = answerDoses && getRefusalMessage(records, doses);

    if (answerDoses && !refusalMessage) {
      answerDoses(doses.filter((dose) => !isAnswered(dose)));
      return;
    }
    if (refusalMessage) showToast({ tone: 'caution', message: refusalMessage });
    const date = getLocalDate(response.plannedAt, clock.getTimeZone());
    const isToday = date === getLocalDate(records.now, clock.getTimeZone());
    router.navigate({ pathname: '/agenda', params: isToday ? {} : { date } });
  });

  // The start route redirects to Home, which would replace a screen opened before it has.
  const isRedirecting = usePathname() === '/';
  useEffect(() => {
    if (isRedirecting) return undefined;
    return notifications.watchResponses((response) => handleResponse(response));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an Effect Event is not a dependency
  }, [notifications, isRedirecting]);
}
