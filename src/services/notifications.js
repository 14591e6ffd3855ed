import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { createTaskQueue } from '../utils/createTaskQueue.js';

/** Android fixes a channel's importance at creation, so other settings need a new id. */
const CHANNEL_ID = 'doseRemindersV1';
const CHANNEL = {
  name: 'Dose reminders',
  description: 'Tells you when a planned dose is due.',
  importance: Notifications.AndroidImportance.HIGH,
};

const CATEGORY_ID = 'doseReminder';
/** Every action opens the app: iOS does not deliver a background action to a terminated app. */
const ACTIONS = [
  { identifier: 'take', buttonTitle: 'Taken' },
  { identifier: 'snooze', buttonTitle: 'Snooze 10 min' },
  { identifier: 'skip', buttonTitle: 'Skip' },
].map((action) => ({ ...action, options: { opensAppToForeground: true } }));

/** iOS truncates a trigger to whole seconds and rejects one that is not in the future. */
const MIN_LEAD_TIME_MS = 2000;
const ANDROID_12_API_LEVEL = 31;

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel() {
  return Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL)
    : null;
}

async function readPermission() {
  const channel = await createChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return { isGranted: false, canAskAgain: false };
  }
  // On Android, `granted` can be true while notifications are turned off; no prompt appears then.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: status === 'granted', canAskAgain: canAskAgain && !granted };
}

function createRequest({ id, kind, at, title, body, plannedAt, occurrenceIds }) {
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: kind === 'refill' ? 'active' : 'timeSensitive',
      ...(occurrenceIds.length > 0 && { categoryIdentifier: CATEGORY_ID }),
      data: { kind, plannedAt, occurrenceIds },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  };
}

/** Returns `{ kind, plannedAt, occurrenceIds }`, or null for a notification that is not a reminder. */
function getReminderData({ request }) {
  return request.content.data?.occurrenceIds ? request.content.data : null;
}

/**
 * Calls `listener({ reminderId, action, kind, plannedAt, occurrenceIds })` for each tap on a
 * reminder, starting with the one that launched the app. `action` is take, snooze, skip or open.
 */
function watchResponses(listener) {
  function handleResponse(response) {
    const data = response && getReminderData(response.notification);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    const isDefaultAction = response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    listener({
      ...data,
      reminderId: response.notification.request.identifier,
      action: isDefaultAction ? 'open' : response.actionIdentifier,
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Removes the delivered reminders for which `isObsolete({ plannedAt, occurrenceIds })` holds. */
async function dismissReminders(isObsolete) {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const data = getReminderData(notification);
    if (data && isObsolete(data)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

/** Returns the adapter for local reminders, which are those of `getReminders`. */
export function createNotifications({ clock }) {
  const runTask = createTaskQueue();
  const permissionListeners = new Set();

  Notifications.setNotificationHandler({
    // Android shows no banner in the foreground without the sound.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function replaceReminders(reminders) {
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, ACTIONS);
    // Cancelling only the obsolete ones keeps the rest pending if the app is killed midway.
    const reminderIds = new Set(reminders.map((reminder) => reminder.id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!reminderIds.has(identifier)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    // Android still lists alarms that the system has cancelled, so each one is scheduled again.
    for (const reminder of reminders) {
      if (reminder.at < clock.getNow() + MIN_LEAD_TIME_MS) continue;
      await Notifications.scheduleNotificationAsync(createRequest(reminder));
    }
  }

  async function clearReminders() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }

  return {
    /** iOS silently drops requests above 64; Android throws above 500. */
    maxPendingCount: Platform.OS === 'ios' ? 60 : 120,

    /** Without "Alarms & reminders", Android delivers up to 1 h late. The SDK cannot read it. */
    needsExactAlarmAccess: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    openSettings: () => Linking.openSettings(),

    /** Calls `listener({ isGranted, canAskAgain })` now, on each foreground and after a request. */
    watchPermission(listener) {
      async function reportPermission() {
        const permission = await readPermission();
        if (permissionListeners.has(listener)) listener(permission);
      }

      permissionListeners.add(listener);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') reportPermission();
      });
      reportPermission();
      return () => {
        permissionListeners.delete(listener);
        subscription.remove();
      };
    },

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
      const permission = await readPermission();
      permissionListeners.forEach((listener) => listener(permission));
    },

    replaceReminders: (reminders) => runTask(() => replaceReminders(reminders)),
    clearReminders: () => runTask(clearReminders),
    dismissReminders,
    watchResponses,
  };
}
